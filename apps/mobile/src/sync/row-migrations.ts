import type { RowChange, RowStorage, StoredRow } from '../services/storage.ts';

/** Returns the changes that turn `rows` into the next format: documents, queued mutations and local values. */
export type RowMigration = (rows: StoredRow[]) => RowChange[];

/** The entry at index N upgrades format version N to N + 1. Version 0 is an empty database. */
export const ROW_MIGRATIONS: RowMigration[] = [() => []];

const FORMAT_VERSION_KEY = { table: 'meta', id: 'formatVersion' };

/** Upgrades `rowStorage` with one transaction per pending migration, and returns its rows. */
export function readMigratedRows(rowStorage: RowStorage, migrations: RowMigration[]): StoredRow[] {
  let rows = rowStorage.readRows();
  const formatVersion = Number(
    rows.find(({ table, id }) => table === FORMAT_VERSION_KEY.table && id === FORMAT_VERSION_KEY.id)?.json ??
      0,
  );
  if (formatVersion > migrations.length)
    throw new Error(`formatVersion must be at most ${migrations.length}, received ${formatVersion}`);
  for (const [index, migrateRows] of migrations.entries()) {
    if (index < formatVersion) continue;
    rowStorage.writeRows([...migrateRows(rows), { ...FORMAT_VERSION_KEY, json: String(index + 1) }]);
    rows = rowStorage.readRows();
  }
  return rows;
}
