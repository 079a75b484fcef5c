import type { RowStorage, StoredRow } from '../services/storage.ts';

/** The part of expo-sqlite's `SQLiteDatabase` that row storage calls. */
interface SqliteDatabase {
  execSync(source: string): void;
  getAllSync(source: string, ...parameters: string[]): unknown[];
  runSync(source: string, ...parameters: string[]): unknown;
  withTransactionSync(runTask: () => void): void;
}

export function createSqliteRowStorage(database: SqliteDatabase): RowStorage {
  // `synchronous = full` flushes each commit, so a saved score survives a loss of power.
  database.execSync(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    create table if not exists stored_rows (
      table_name text not null, id text not null, json text not null, primary key (table_name, id)
    );`);

  function selectRows(condition: string, ...parameters: string[]): StoredRow[] {
    const source = `select table_name as "table", id, json from stored_rows where ${condition}`;
    return database.getAllSync(source, ...parameters) as StoredRow[];
  }

  return {
    readRows(filter) {
      if (!filter) return selectRows('true');
      if (filter.id === undefined) return selectRows('table_name = ?', filter.table);
      return selectRows('table_name = ? and id = ?', filter.table, filter.id);
    },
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
}
