import { type MutationResult, type PullPage, type ScoreChange } from '@golf/domain/api';
import { replaceHoleScore, roundType, type Round } from '@golf/domain/rounds';

import type { LocalStore } from './local-store.ts';
import { getJournalWrites } from './mutation-journal.ts';
import type { OutboxEntry } from './outbox.ts';
import { reconcileStaleDocuments } from './restore-recovery.ts';
import { isDocumentUnreadable, parsePulledChanges } from './unreadable-documents.ts';

function getEntriesAppliedBy(store: LocalStore, cursor: number): OutboxEntry[] {
  return store.getOutbox().filter((entry) => entry.appliedVersion !== null && entry.appliedVersion <= cursor);
}

export function commitPushResults(
  store: LocalStore,
  pushedEntries: OutboxEntry[],
  results: MutationResult[],
): void {
  const savedEntries = pushedEntries.flatMap((entry) => {
    const result = results.find(({ mutationId }) => mutationId === entry.mutation.mutationId);
    if (!result) return [];
    return result.status === 'applied'
      ? { ...entry, appliedVersion: result.version }
      : { ...entry, rejection: { code: result.code, message: result.message } };
  });
  store.commitChange({ savedEntries });
}

export function commitPullPage(store: LocalStore, page: PullPage, now: Date): void {
  const { syncEpoch, cursor, hasMore } = page;
  const reconciliation = reconcileStaleDocuments(store.rows, page);
  const { serverDocuments, rowWrites } = parsePulledChanges(store.rows, [
    ...page.changes,
    ...reconciliation.deletions,
  ]);
  // Before the last page, an applied entry's document may be still to come.
  const removedEntries = hasMore ? [] : getEntriesAppliedBy(store, cursor);
  store.commitChange({
    serverDocuments,
    removedEntries,
    rowWrites: [
      ...rowWrites,
      ...reconciliation.rowWrites,
      ...getJournalWrites(store.rows, removedEntries, cursor, now),
    ],
    checkpoint: { cursor, syncEpoch, syncedAt: hasMore ? store.getCheckpoint().syncedAt : now.toISOString() },
  });
}

/** Stores a score from the socket. Returns false, and stores nothing, when only a pull can reach `version`. */
export function commitScoreChange(
  store: LocalStore,
  version: number,
  { roundId, score }: ScoreChange,
  now: Date,
): boolean {
  const key = { entityType: roundType.name, entityId: roundId };
  if (version !== store.getCheckpoint().cursor + 1 || isDocumentUnreadable(store.rows, key)) return false;
  const round = store.rows.readValue(roundType.name, roundId) as Round | null;
  if (!round) return false;
  const removedEntries = getEntriesAppliedBy(store, version);
  store.commitChange({
    serverDocuments: [{ ...key, document: replaceHoleScore(round, score) }],
    removedEntries,
    rowWrites: getJournalWrites(store.rows, removedEntries, version, now),
    checkpoint: { ...store.getCheckpoint(), cursor: version },
  });
  return true;
}

/** Queues rejected `entries` again. They get new ids, because the server repeats its answer to a known id. */
export function retryRejectedEntries(
  store: LocalStore,
  entries: OutboxEntry[],
  createId: () => string,
): void {
  store.commitChange({
    savedEntries: entries.map((entry) => ({
      ...entry,
      rejection: null,
      mutation: { ...entry.mutation, mutationId: createId() },
    })),
  });
}
