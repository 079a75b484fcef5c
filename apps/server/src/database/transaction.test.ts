import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { afterAll, afterEach, expect, it, vi } from 'vitest';

import { createTemporaryDatabase } from '../../test/temporary-database.ts';
import { openDatabase } from './database.ts';
import { isTransientError } from './errors.ts';
import { runDatabaseTransaction } from './transaction.ts';

const temporaryDatabase = await createTemporaryDatabase();
const database = await openDatabase(temporaryDatabase.url, pino({ level: 'silent' }));
const pool = database.$client;
afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  await pool.end();
  await temporaryDatabase.dropDatabase();
});

function runEmptyTransaction() {
  return runDatabaseTransaction(database, (transaction) => transaction.execute(sql`select`));
}

it('releases a connection that is severed before begin', async () => {
  pool.once('acquire', (client) => client.connection.stream.destroy());

  await expect(runEmptyTransaction()).rejects.toSatisfy(isTransientError);

  expect(pool.totalCount - pool.idleCount).toBe(0);
});

it('reports an exhausted pool as a transient error', async () => {
  vi.spyOn(pool, 'connect').mockRejectedValue(new Error('timeout exceeded when trying to connect'));

  await expect(runEmptyTransaction()).rejects.toSatisfy(isTransientError);
});

it('limits how long an abandoned transaction holds its locks', async () => {
  const { rows } = await pool.query('show idle_in_transaction_session_timeout');

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '30s' }]);
});
