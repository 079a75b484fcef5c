import { fileURLToPath } from 'node:url';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool, or an open transaction. */
export type Queryable = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Applies pending migrations. The advisory lock lets several instances start at once. */
async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}

/** Migrates the database at `databaseUrl` and returns a connection pool for it. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  await migrateDatabase(databaseUrl);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // Without TCP keepalive, a query on a connection that the network dropped would wait forever.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // An unreachable instance must not hold a round's lock, and with it the other instances' connections.
    onConnect: (client) =>
      client.query(`set idle_in_transaction_session_timeout = '30s'; set lock_timeout = '10s'`),
  });
  // A severed connection emits `error` on the pool when idle and on the client when in use.
  // Either would end the process without a listener.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}
