import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

import { DRIZZLE_OPTIONS, type Database, type Queryable } from './database.ts';
import { DatabaseUnavailableError } from './errors.ts';
import { runPreparedStatement } from './prepared-query.ts';

const BEGIN_STATEMENTS = {
  readWrite: 'begin',
  snapshot: 'begin isolation level repeatable read, read only',
};

/** One instance for each connection, so that its prepared queries are built once. */
const queryablesByClient = new WeakMap<pg.PoolClient, Queryable>();

/**
 * Runs `runQueries` in a transaction. Use it instead of Drizzle's `transaction`, which never releases a
 * connection whose `begin` fails, so that severed connections exhaust the pool permanently.
 */
export async function runDatabaseTransaction<Result>(
  database: Database,
  runQueries: (transaction: Queryable) => Promise<Result>,
  mode: keyof typeof BEGIN_STATEMENTS = 'readWrite',
): Promise<Result> {
  const client = await database.$client.connect().catch((error: Error) => {
    throw new DatabaseUnavailableError(`no database connection: ${error.message}`, { cause: error });
  });
  const transaction = queryablesByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  queryablesByClient.set(client, transaction);
  try {
    await runPreparedStatement(transaction, BEGIN_STATEMENTS[mode]);
    const result = await runQueries(transaction);
    await runPreparedStatement(transaction, 'commit');
    return result;
  } catch (error) {
    await runPreparedStatement(transaction, 'rollback');
    throw error;
  } finally {
    client.release();
  }
}
