import { deleteDatabaseSync, openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { AccountStorage, StoredRow } from '../services/storage.ts';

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
      database.execSync(`
        pragma journal_mode = wal;
        create table if not exists stored_rows (
          table_name text not null, id text not null, json text not null, primary key (table_name, id)
        );`);
      return {
        readRows: () =>
          database.getAllSync<StoredRow>('select table_name as "table", id, json from stored_rows'),
        writeRows(changes) {
          database.withTransactionSync(() => {
            for (const { table, id, json } of changes) {
              if (json === null)
                database.runSync('delete from stored_rows where table_name = ? and id = ?', table, id);
              else database.runSync('insert or replace into stored_rows values (?, ?, ?)', table, id, json);
            }
          });
        },
      };
    },
    deleteRowStorage(userId) {
      databasesByUserId.get(userId)?.closeSync();
      databasesByUserId.delete(userId);
      deleteDatabaseSync(getFileName(userId));
    },
  };
}
