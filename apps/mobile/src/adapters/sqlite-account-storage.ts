import { deleteDatabaseSync, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { AccountStorage } from '../services/storage.ts';
import { createSqliteRowStorage } from '../sync/sqlite-row-storage.ts';

function getFileName(userId: string): string {
  return `account-${userId}.db`;
}

/** Stores each account in its own SQLite file. */
export function createSqliteAccountStorage(): AccountStorage {
  const databasesByUserId = new Map<string, SQLiteDatabase>();
  return {
    openRowStorage(userId) {
      const database = databasesByUserId.get(userId) ?? openDatabaseSync(getFileName(userId));
      databasesByUserId.set(userId, database);
      return createSqliteRowStorage(database);
    },
    deleteRowStorage(userId) {
      databasesByUserId.get(userId)?.closeSync();
      databasesByUserId.delete(userId);
      deleteDatabaseSync(getFileName(userId));
    },
  };
}
