import { DrizzleQueryError } from 'drizzle-orm';
import { isPlainObject } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import pg from 'pg';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const ERROR_LEVEL = 50;

/** Database errors quote parameters and rows, which hold injuries and chat, so only their structure is logged. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { query: error.query, ...serializeError(error.cause) };
  if (error instanceof pg.DatabaseError)
    return { type: 'DatabaseError', code: error.code, table: error.table, constraint: error.constraint };
  if (error instanceof Error) return { type: error.name, message: error.message, stack: error.stack };
  return { type: typeof error };
}

/** Logs the route pattern, because a URL can hold a signature. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** `reportError` receives the `err` of each entry at the error level or above. */
export function createLogger(
  level: LevelWithSilent,
  destination: DestinationStream,
  reportError?: (error: unknown) => void,
): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError, req: serializeRequest },
      hooks: {
        logMethod(args, writeEntry, entryLevel) {
          const [fields] = args;
          if (entryLevel >= ERROR_LEVEL && isPlainObject(fields)) reportError?.(fields.err);
          writeEntry.apply(this, args);
        },
      },
    },
    destination,
  );
}
