import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE classes: data exception, integrity constraint violation. */
const INVALID_DATA_CLASSES = ['22', '23'];

/** SQLSTATE classes: connection, read-only failover, rollback, resources, lock, shutdown, system. */
const TRANSIENT_CLASSES = ['08', '25', '40', '53', '55', '57', '58'];

/** The pool could not provide a connection: the database is down, or every connection is busy. */
export class DatabaseUnavailableError extends Error {}

function getSqlStateClass(error: unknown): string | undefined {
  const driverError = error instanceof DrizzleQueryError ? error.cause : error;
  return driverError instanceof pg.DatabaseError ? driverError.code?.slice(0, 2) : undefined;
}

export function isInvalidDataError(error: unknown): boolean {
  return INVALID_DATA_CLASSES.includes(getSqlStateClass(error) ?? '');
}

/** Whether a retry can succeed unchanged. A failed query without a SQLSTATE lost its connection. */
export function isTransientError(error: unknown): boolean {
  const sqlStateClass = getSqlStateClass(error);
  return sqlStateClass === undefined
    ? error instanceof DrizzleQueryError || error instanceof DatabaseUnavailableError
    : TRANSIENT_CLASSES.includes(sqlStateClass);
}
