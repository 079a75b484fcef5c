import { randomBytes } from 'node:crypto';

import pg from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/golf_improvement_dev';

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the server that `DATABASE_URL` names. */
export async function runAdminQuery(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(DATABASE_URL, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${String(error)}). Start PostgreSQL and set DATABASE_URL ` +
        'to a role that can create databases, such as postgres://user:password@localhost:5432/golf_improvement_dev.',
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

export interface TemporaryDatabase {
  url: string;
  dropDatabase(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `golf_test_${randomBytes(8).toString('hex')}`;
  await runAdminQuery(`create database ${databaseName}`);
  return {
    url: replaceDatabaseName(DATABASE_URL, databaseName),
    async dropDatabase() {
      await runAdminQuery(`drop database ${databaseName} with (force)`);
    },
  };
}
