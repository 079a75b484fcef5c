import { findMutation, MAX_REQUEST_BYTES, type QueuedMutation } from '@golf/domain/api';
import { MutationRejection, type RejectionCode, type SyncDocument } from '@golf/domain/sync';

import type { RowStore, RowWrite } from './row-store.ts';

const OUTBOX_TABLE = 'outbox';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8; the rest is left for the envelope. */
export const MAX_BATCH_CHARACTER_COUNT = MAX_REQUEST_BYTES / 4;

export interface OutboxEntry {
  /** Orders the entries of this phone. */
  sequenceNumber: number;
  mutation: QueuedMutation;
  entityType: string;
  entityId: string;
  /** Set once the server has applied it. The entry is removed when the cursor reaches this version. */
  appliedVersion: number | null;
  /** Set once the server has refused it. The entry stays until the golfer retries or discards it. */
  rejection: { code: RejectionCode; message: string } | null;
}

export interface OutboxChange {
  /** New entries, and replacements with the same `sequenceNumber`. */
  savedEntries?: OutboxEntry[];
  removedEntries?: OutboxEntry[];
}

export function isAwaitingPush(entry: OutboxEntry): boolean {
  return entry.appliedVersion === null && entry.rejection === null;
}

export function getNextSequenceNumber(outbox: readonly OutboxEntry[]): number {
  return (outbox.at(-1)?.sequenceNumber ?? 0) + 1;
}

/** Returns the stored entries by `sequenceNumber`, in ascending order. */
export function readOutbox(rowStore: RowStore): Map<number, OutboxEntry> {
  const entries = rowStore
    .getRowIds(OUTBOX_TABLE)
    .map((id) => rowStore.readValue(OUTBOX_TABLE, id) as OutboxEntry);
  entries.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  return new Map(entries.map((entry) => [entry.sequenceNumber, entry]));
}

export function getOutboxWrites({ savedEntries = [], removedEntries = [] }: OutboxChange): RowWrite[] {
  return [
    ...savedEntries.map((entry) => ({ table: OUTBOX_TABLE, id: String(entry.sequenceNumber), value: entry })),
    ...removedEntries.map((entry) => ({
      table: OUTBOX_TABLE,
      id: String(entry.sequenceNumber),
      value: null,
    })),
  ];
}

/** Applies `entry` to `document`. An entry that no longer fits is skipped here; the server will reject it visibly. */
export function replayEntry(
  document: SyncDocument | null,
  { mutation }: OutboxEntry,
  userId: string,
): SyncDocument | null {
  const definition = findMutation(mutation.name);
  if (!definition) throw new Error(`the outbox holds the unknown mutation ${mutation.name}`);
  try {
    return definition.applyChange(document, mutation.args, { userId, occurredAt: mutation.occurredAt });
  } catch (error) {
    if (error instanceof MutationRejection) return document;
    throw error;
  }
}
