import { DOCUMENT_TYPES, type PullPage } from '@golf/domain/api';
import { difference } from 'es-toolkit/array/difference';

import { serializeDocumentKey, type DocumentKey } from './document-views.ts';
import type { LocalStore } from './local-store.ts';
import { drainJournal } from './mutation-journal.ts';
import { getNextSequenceNumber } from './outbox.ts';
import type { RowReader, RowWrite } from './row-store.ts';

/** Holds the keys of documents that were pulled before a database restore and not since. */
const STALE_TABLE = 'staleDocuments';

/**
 * Handles a new `syncEpoch`: queues the journal ahead of the outbox and restarts the pull from version 0.
 * The stored documents stay visible meanwhile, so a live round is not interrupted.
 */
export function startRestoreRecovery(store: LocalStore, syncEpoch: string, now: Date): void {
  const journal = drainJournal(store.rows, now);
  const outbox = store.getOutbox();
  const documentKeys = DOCUMENT_TYPES.flatMap(({ name }) =>
    store.rows.getRowIds(name).map((entityId) => ({ entityType: name, entityId })),
  );
  store.commitChange({
    removedEntries: [...outbox],
    savedEntries: [...journal.entries, ...outbox].map((entry, index) => ({
      ...entry,
      sequenceNumber: getNextSequenceNumber(outbox) + index,
      appliedVersion: null,
    })),
    rowWrites: [
      ...journal.writes,
      ...documentKeys.map((key) => ({ table: STALE_TABLE, id: serializeDocumentKey(key), value: key })),
    ],
    checkpoint: { ...store.getCheckpoint(), cursor: 0, syncEpoch },
  });
}

/**
 * Returns the `rowWrites` that mark the documents of `page` as current. On the last page, `deletions` holds
 * the stale documents that remain, which the restored server does not have.
 */
export function reconcileStaleDocuments(
  rows: RowReader,
  page: PullPage,
): { deletions: PullPage['changes']; rowWrites: RowWrite[] } {
  const pulledIds = page.changes.map(serializeDocumentKey).filter((id) => rows.hasRow(STALE_TABLE, id));
  const missingIds = page.hasMore ? [] : difference(rows.getRowIds(STALE_TABLE), pulledIds);
  return {
    deletions: missingIds.map((id) => ({
      ...(rows.readValue(STALE_TABLE, id) as DocumentKey),
      document: null,
    })),
    rowWrites: [...pulledIds, ...missingIds].map((id) => ({ table: STALE_TABLE, id, value: null })),
  };
}
