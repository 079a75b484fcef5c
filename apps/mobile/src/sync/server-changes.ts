import {
  DOCUMENT_TYPES,
  findDocumentType,
  type MutationResult,
  type PullPage,
  type ScoreChange,
} from '@golf/domain/api';
import { replaceHoleScore, roundType, type Round } from '@golf/domain/rounds';

import type { LocalStore } from './local-store.ts';
import type { OutboxEntry } from './outbox.ts';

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

/** Drops what came from a database that has since been restored, and queues its acknowledged entries again. */
function resetServerState(store: LocalStore, syncEpoch: string): void {
  store.commitChange({
    serverDocuments: DOCUMENT_TYPES.flatMap(({ name }) =>
      store.getServerDocumentIds(name).map((entityId) => ({ entityType: name, entityId, document: null })),
    ),
    savedEntries: getEntriesAppliedBy(store, Infinity).map((entry) => ({ ...entry, appliedVersion: null })),
    checkpoint: { cursor: 0, syncEpoch, syncedAt: null },
  });
}

export function commitPullPage(
  store: LocalStore,
  { syncEpoch, cursor, hasMore, changes }: PullPage,
  now: Date,
): void {
  if (store.getCheckpoint().cursor > 0 && store.getCheckpoint().syncEpoch !== syncEpoch)
    resetServerState(store, syncEpoch);
  store.commitChange({
    // A type from a newer release is skipped. That release's row migration resets the cursor to fetch it.
    serverDocuments: changes.flatMap((change) => {
      const schema = findDocumentType(change.entityType)?.schema;
      return schema
        ? { ...change, document: change.document === null ? null : schema.parse(change.document) }
        : [];
    }),
    // Before the last page, an applied entry's document may be still to come.
    removedEntries: hasMore ? [] : getEntriesAppliedBy(store, cursor),
    checkpoint: { cursor, syncEpoch, syncedAt: hasMore ? store.getCheckpoint().syncedAt : now.toISOString() },
  });
}

/** Stores a score from the socket. `version` must be the cursor plus 1. */
export function commitScoreChange(store: LocalStore, version: number, { roundId, score }: ScoreChange): void {
  const key = { entityType: roundType.name, entityId: roundId };
  const round = store.getServerDocument(key) as Round | null;
  if (!round) throw new Error(`round ${roundId} is not stored, but version ${version} changes its score`);
  store.commitChange({
    serverDocuments: [{ ...key, document: replaceHoleScore(round, score) }],
    removedEntries: getEntriesAppliedBy(store, version),
    checkpoint: { ...store.getCheckpoint(), cursor: version },
  });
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
