import { createStore } from 'tinybase/store';

import type { RowStorage } from '../services/storage.ts';
import { migrateRowStorage, ROW_MIGRATIONS } from './row-migrations.ts';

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

/**
 * An account's rows. A table stays on disk until its ids are needed, so neither a launch nor a first sync holds
 * the whole history in memory. Values are validated before they are written, not when read.
 */
export interface RowStore extends RowReader {
  /** Writes to disk first and to memory second. Throws `StorageError`. */
  writeValues(writes: readonly RowWrite[]): void;
}

// tinybase's persisters are not used: they report a failed save as a success.
export function openRowStore(rowStorage: RowStorage): RowStore {
  migrateRowStorage(rowStorage, ROW_MIGRATIONS);
  const store = createStore();
  const loadedTables = new Set<string>();

  function loadTable(table: string): void {
    if (loadedTables.has(table)) return;
    const rows = rowStorage.readRows({ table });
    store.setTable(table, Object.fromEntries(rows.map(({ id, json }) => [id, { json }])));
    loadedTables.add(table);
  }

  return {
    getRowIds(table) {
      loadTable(table);
      return store.getRowIds(table);
    },
    hasRow(table, id) {
      loadTable(table);
      return store.hasRow(table, id);
    },
    readValue(table, id) {
      const json = loadedTables.has(table)
        ? store.getCell(table, id, 'json')
        : rowStorage.readRows({ table, id })[0]?.json;
      return JSON.parse(String(json ?? null));
    },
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
        for (const { table, id, json } of changes.filter((change) => loadedTables.has(change.table))) {
          if (json === null) store.delRow(table, id);
          else store.setCell(table, id, 'json', json);
        }
      });
    },
  };
}
