import { DAY_MS } from '@golf/domain/primitives';
import { takeWhile } from 'es-toolkit/array/takeWhile';

import type { OutboxEntry } from './outbox.ts';
import type { RowReader, RowWrite } from './row-store.ts';

/** Holds recently confirmed mutations, which are pushed again if the server is restored from a backup. */
const JOURNAL_TABLE = 'mutationJournal';

/** Must stay below the server's retention of mutation results, which makes a repeated push harmless. */
const JOURNAL_RETENTION_MS = 7 * DAY_MS;

/** The row's id is the cursor at which `entries` left the outbox. */
interface JournalRow {
  confirmedAt: string;
  entries: OutboxEntry[];
}

function listRowIds(rows: RowReader): string[] {
  return rows.getRowIds(JOURNAL_TABLE).sort((first, second) => Number(first) - Number(second));
}

/** Returns null when the row `id` is absent or has expired at `now`. */
function readRetainedRow(rows: RowReader, id: string, now: Date): JournalRow | null {
  const row = rows.readValue(JOURNAL_TABLE, id) as JournalRow | null;
  return row && now.getTime() - Date.parse(row.confirmedAt) <= JOURNAL_RETENTION_MS ? row : null;
}

function createDeletion(id: string): RowWrite {
  return { table: JOURNAL_TABLE, id, value: null };
}

/** Returns the writes that append `entries`, confirmed at `cursor`, and delete the expired rows. */
export function getJournalWrites(
  rows: RowReader,
  entries: OutboxEntry[],
  cursor: number,
  now: Date,
): RowWrite[] {
  const expiredIds = takeWhile(listRowIds(rows), (id) => readRetainedRow(rows, id, now) === null);
  const writes = expiredIds.map(createDeletion);
  if (entries.length === 0) return writes;
  // A mutation that changes nothing does not advance the cursor, so the row may exist.
  const id = String(cursor);
  const earlierEntries = readRetainedRow(rows, id, now)?.entries ?? [];
  const value: JournalRow = { confirmedAt: now.toISOString(), entries: [...earlierEntries, ...entries] };
  return [...writes, { table: JOURNAL_TABLE, id, value }];
}

/** Returns the retained `entries`, oldest first, and the `writes` that empty the journal. */
export function drainJournal(rows: RowReader, now: Date): { entries: OutboxEntry[]; writes: RowWrite[] } {
  const ids = listRowIds(rows);
  return {
    entries: ids.flatMap((id) => readRetainedRow(rows, id, now)?.entries ?? []),
    writes: ids.map(createDeletion),
  };
}
