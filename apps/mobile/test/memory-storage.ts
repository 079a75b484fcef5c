import type { LinkStorage } from '../src/services/link-storage.ts';
import type { AccountStorage, RowChange, RowFilter, RowStorage, StoredRow } from '../src/services/storage.ts';

export type RowsByKey = Record<string, StoredRow | undefined>;

export function applyRowChanges(rowsByKey: RowsByKey, changes: readonly RowChange[]): RowsByKey {
  for (const { table, id, json } of changes)
    rowsByKey[`${table}/${id}`] = json === null ? undefined : { table, id, json };
  return rowsByKey;
}

export function listRows(rowsByKey: RowsByKey, filter?: RowFilter): StoredRow[] {
  return Object.values(rowsByKey)
    .filter((row) => row !== undefined)
    .filter(({ table, id }) => table === (filter?.table ?? table) && id === (filter?.id ?? id));
}

export function createMemoryRowStorage(): RowStorage {
  const rowsByKey: RowsByKey = {};
  return {
    readRows: (filter) => listRows(rowsByKey, filter),
    writeRows: (changes) => void applyRowChanges(rowsByKey, changes),
  };
}

export function createMemoryAccountStorage(): AccountStorage {
  const storagesByUserId = new Map<string, RowStorage>();
  return {
    openRowStorage(userId) {
      const rowStorage = storagesByUserId.get(userId) ?? createMemoryRowStorage();
      storagesByUserId.set(userId, rowStorage);
      return rowStorage;
    },
    deleteRowStorage: (userId) => void storagesByUserId.delete(userId),
  };
}

export function createMemoryLinkStorage(initialUrl: string | null): LinkStorage {
  let latestUrl = initialUrl;
  return { readLatestLink: () => latestUrl, clearLatestLink: () => void (latestUrl = null) };
}
