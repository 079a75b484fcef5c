import type { Queryable } from './database.ts';
import { runPreparedStatement } from './prepared-query.ts';

/** Locks `key` until `transaction` ends. Unlike a row lock, it also covers a row that does not exist yet. */
export async function acquireAdvisoryLock(transaction: Queryable, key: string): Promise<void> {
  await runPreparedStatement(transaction, 'select pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}
