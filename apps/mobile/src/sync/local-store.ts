import type { Clock } from '@golf/domain/primitives';
import {
  getEditInstant,
  MutationRejection,
  parseMutationArgs,
  type DocumentType,
  type Mutation,
  type SyncDocument,
} from '@golf/domain/sync';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { RowStorage } from '../services/storage.ts';
import { createDocumentViews, serializeDocumentKey, type DocumentKey } from './document-views.ts';
import { createLocalValues, type LocalValues } from './local-values.ts';
import {
  getNextSequenceNumber,
  getOutboxWrites,
  MAX_BATCH_CHARACTER_COUNT,
  readOutbox,
  type OutboxChange,
  type OutboxEntry,
} from './outbox.ts';
import { openRowStore, type RowReader, type RowWrite } from './row-store.ts';

const CHECKPOINT_KEY = { table: 'meta', id: 'checkpoint' };

export interface SyncCheckpoint {
  cursor: number;
  syncEpoch: string | null;
  /** When a pull last reached the end of the change log; null until the first one has. */
  syncedAt: string | null;
}

export interface ServerDocument extends DocumentKey {
  document: SyncDocument | null;
}

interface StoreChange extends OutboxChange {
  serverDocuments?: ServerDocument[];
  /** Rows that are neither documents nor outbox entries. */
  rowWrites?: RowWrite[];
  checkpoint?: SyncCheckpoint;
}

/** One account's documents and outbox. Every write is on disk before it is visible, or throws `StorageError`. */
export interface LocalStore extends LocalValues {
  getDocument<Document extends SyncDocument>(
    documentType: DocumentType<Document>,
    id: string,
  ): Document | null;
  /** In no particular order. */
  getDocuments<Document extends SyncDocument>(documentType: DocumentType<Document>): readonly Document[];
  /** Throws `MutationRejection` when the domain refuses it. `occurredAt` defaults to the current time. */
  enqueueMutation<Args>(mutation: Mutation<Args>, args: NoInfer<Args>, occurredAt?: string): void;
  getOutbox(): readonly OutboxEntry[];
  getCheckpoint(): SyncCheckpoint;
  /** The stored rows. Each document type is a table of the server's documents, without pending mutations. */
  rows: RowReader;
  /** Stores every part of `change` in one transaction. */
  commitChange(change: StoreChange): void;
  subscribe(listener: () => void): () => void;
}

interface LocalStoreOptions {
  rowStorage: RowStorage;
  userId: string;
  clock: Clock;
  createId(): string;
}

export function openLocalStore({ rowStorage, userId, clock, createId }: LocalStoreOptions): LocalStore {
  const rowStore = openRowStore(rowStorage);
  const entriesBySequenceNumber = readOutbox(rowStore);
  let outbox = [...entriesBySequenceNumber.values()];
  let checkpoint = (rowStore.readValue(CHECKPOINT_KEY.table, CHECKPOINT_KEY.id) ?? {
    cursor: 0,
    syncEpoch: null,
    syncedAt: null,
  }) as SyncCheckpoint;
  const views = createDocumentViews(rowStore, () => outbox, userId);
  const listeners = new Set<() => void>();

  function notifyListeners(): void {
    for (const listener of listeners) listener();
  }

  function writeOutboxChange(change: OutboxChange, otherWrites: RowWrite[]): void {
    rowStore.writeValues([...getOutboxWrites(change), ...otherWrites]);
    for (const entry of change.savedEntries ?? []) entriesBySequenceNumber.set(entry.sequenceNumber, entry);
    for (const entry of change.removedEntries ?? []) entriesBySequenceNumber.delete(entry.sequenceNumber);
    outbox = [...entriesBySequenceNumber.values()];
  }

  return {
    ...createLocalValues(rowStore, notifyListeners),
    getDocument: <Document extends SyncDocument>({ name }: DocumentType<Document>, id: string) =>
      views.getDocument({ entityType: name, entityId: id }) as Document | null,
    getDocuments: <Document extends SyncDocument>({ name }: DocumentType<Document>) =>
      views.getDocuments(name) as readonly Document[],
    enqueueMutation(mutation, uncheckedArgs, givenInstant) {
      // The JSON round trip drops undefined fields, so this phone applies exactly what the server will receive.
      const args = parseMutationArgs(mutation, JSON.parse(JSON.stringify(uncheckedArgs)));
      if (JSON.stringify(args).length > MAX_BATCH_CHARACTER_COUNT)
        throw new MutationRejection('invalid', 'That’s too much to save at once.');
      const key = { entityType: mutation.documentType.name, entityId: mutation.getDocumentId(args, userId) };
      const previousDocument = views.getDocument(key);
      const occurredAt =
        givenInstant ?? getEditInstant(mutation.documentType, previousDocument, clock.getNow());
      const document = mutation.applyChange(previousDocument, args, { userId, occurredAt });
      const entry: OutboxEntry = {
        ...key,
        sequenceNumber: getNextSequenceNumber(outbox),
        mutation: { mutationId: createId(), name: mutation.name, args, occurredAt },
        appliedVersion: null,
        rejection: null,
      };
      writeOutboxChange({ savedEntries: [entry] }, []);
      views.setDocument(key, document);
      notifyListeners();
    },
    getOutbox: () => outbox,
    getCheckpoint: () => checkpoint,
    rows: rowStore,
    commitChange(change) {
      const { serverDocuments = [], savedEntries = [], removedEntries = [] } = change;
      writeOutboxChange(change, [
        ...serverDocuments.map(({ entityType, entityId, document }) => ({
          table: entityType,
          id: entityId,
          value: document,
        })),
        ...(change.rowWrites ?? []),
        ...(change.checkpoint ? [{ ...CHECKPOINT_KEY, value: change.checkpoint }] : []),
      ]);
      checkpoint = change.checkpoint ?? checkpoint;
      const affectedKeys = uniqBy(
        [...serverDocuments, ...savedEntries, ...removedEntries],
        serializeDocumentKey,
      );
      for (const key of affectedKeys) views.refreshDocument(key);
      notifyListeners();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
