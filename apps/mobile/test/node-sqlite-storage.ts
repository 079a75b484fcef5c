import type { DatabaseSync } from 'node:sqlite';

import type { RowStorage } from '../src/services/storage.ts';
import { createSqliteRowStorage } from '../src/sync/sqlite-row-storage.ts';

/** Runs the app's SQL on `database`. Like expo-sqlite, it prepares a statement for each call. */
export function createNodeSqliteStorage(database: DatabaseSync): RowStorage {
  return createSqliteRowStorage({
    execSync: (source) => database.exec(source),
    getAllSync: (source, ...parameters) => database.prepare(source).all(...parameters),
    runSync: (source, ...parameters) => database.prepare(source).run(...parameters),
    withTransactionSync(runTask) {
      try {
        database.exec('begin');
        runTask();
        database.exec('commit');
      } catch (error) {
        database.exec('rollback');
        throw error;
      }
    },
  });
}
