import { createStore, type Tables } from 'tinybase/store';

import type { RowStorage } from '../services/storage.ts';
import { readMigratedRows, ROW_MIGRATIONS } from './row-migrations.ts';

/** A null `value` deletes the row. */
export interface RowWrite {
  table: string;
  id: string;
  value: unknown;
}

/** The phone's storage refused a write, so nothing was changed. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super('Not saved. Free up some space on this phone and try again.', { cause });
  }
}

export interface RowReader {
  getRowIds(table: string): string[];
  hasRow(table: string, id: string): boolean;
  /** Returns null for an absent row. */
  readValue(table: string, id: string): unknown;
}

/** The in-memory copy of an account's rows. Values are validated before they are written, not when read. */
export interface RowStore extends RowReader {
  /** Writes to disk first and to memory second. Throws `StorageError`. */
  writeValues(writes: readonly RowWrite[]): void;
}

// tinybase's persisters are not used: they report a failed save as a success.
export function openRowStore(rowStorage: RowStorage): RowStore {
  const tables: Tables = {};
  for (const { table, id, json } of readMigratedRows(rowStorage, ROW_MIGRATIONS))
    (tables[table] ??= {})[id] = { json };
  const store = createStore().setTables(tables);

  return {
    getRowIds: (table) => store.getRowIds(table),
    hasRow: (table, id) => store.hasRow(table, id),
    readValue: (table, id) => JSON.parse(String(store.getCell(table, id, 'json') ?? null)),
    writeValues(writes) {
      const changes = writes.map(({ table, id, value }) => ({
        table,
        id,
        json: value === null ? null : JSON.stringify(value),
      }));
      try {
        rowStorage.writeRows(changes);
      } catch (error) {
        throw new StorageError(error);
      }
      store.transaction(() => {
        for (const { table, id, json } of changes) {
          if (json === null) store.delRow(table, id);
          else store.setCell(table, id, 'json', json);
        }
      });
    },
  };
}
