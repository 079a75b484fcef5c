import type { RowChange, RowStorage, StoredRow } from '../services/storage.ts';

/** Returns the changes that turn `rows` into the next format: documents, queued and journaled mutations, and local values. */
export type RowMigration = (rows: StoredRow[]) => RowChange[];

/** The entry at index N upgrades format version N to N + 1. Version 0 is an empty database. */
export const ROW_MIGRATIONS: RowMigration[] = [() => []];

const FORMAT_VERSION_KEY = { table: 'meta', id: 'formatVersion' };

/** Upgrades `rowStorage` with one transaction per pending migration. */
export function migrateRowStorage(rowStorage: RowStorage, migrations: RowMigration[]): void {
  const formatVersion = Number(rowStorage.readRows(FORMAT_VERSION_KEY)[0]?.json ?? 0);
  if (formatVersion > migrations.length)
    throw new Error(`formatVersion must be at most ${migrations.length}, received ${formatVersion}`);
  for (const [index, migrateRows] of migrations.entries()) {
    if (index < formatVersion) continue;
    rowStorage.writeRows([
      ...migrateRows(rowStorage.readRows()),
      { ...FORMAT_VERSION_KEY, json: String(index + 1) },
    ]);
  }
}
