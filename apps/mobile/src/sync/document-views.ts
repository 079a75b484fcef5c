import type { SyncDocument } from '@golf/domain/sync';
import { replaceEqualDeep } from '@tanstack/query-core';

import { replayEntry, type OutboxEntry } from './outbox.ts';
import type { RowStore } from './row-store.ts';

export interface DocumentKey {
  entityType: string;
  entityId: string;
}

/** What screens show: each server document with its pending mutations replayed. Unchanged values keep their identity. */
export interface DocumentViews {
  getDocument(key: DocumentKey): SyncDocument | null;
  getDocuments(entityType: string): readonly SyncDocument[];
  setDocument(key: DocumentKey, document: SyncDocument | null): void;
  /** Recomputes a document after its stored row or its outbox entries changed. */
  refreshDocument(key: DocumentKey): void;
}

export function readServerDocument(
  rowStore: RowStore,
  { entityType, entityId }: DocumentKey,
): SyncDocument | null {
  return rowStore.readValue(entityType, entityId) as SyncDocument | null;
}

export function createDocumentViews(
  rowStore: RowStore,
  getOutbox: () => readonly OutboxEntry[],
  userId: string,
): DocumentViews {
  const viewsByType = new Map<string, Map<string, SyncDocument | null>>();
  const listsByType = new Map<string, SyncDocument[]>();

  function getPendingEntries(entityType: string): OutboxEntry[] {
    return getOutbox().filter((entry) => entry.entityType === entityType && entry.rejection === null);
  }

  /** A type's rows are parsed when a screen first reads that type. */
  function loadViews(entityType: string): Map<string, SyncDocument | null> {
    const cachedViews = viewsByType.get(entityType);
    if (cachedViews) return cachedViews;
    const views = new Map(
      rowStore
        .getRowIds(entityType)
        .map((entityId) => [entityId, readServerDocument(rowStore, { entityType, entityId })]),
    );
    for (const entry of getPendingEntries(entityType))
      views.set(entry.entityId, replayEntry(views.get(entry.entityId) ?? null, entry, userId));
    viewsByType.set(entityType, views);
    return views;
  }

  function getDocument({ entityType, entityId }: DocumentKey): SyncDocument | null {
    return loadViews(entityType).get(entityId) ?? null;
  }

  function setDocument(key: DocumentKey, document: SyncDocument | null): void {
    if (document === getDocument(key)) return;
    loadViews(key.entityType).set(key.entityId, document);
    listsByType.delete(key.entityType);
  }

  return {
    getDocument,
    setDocument,
    getDocuments(entityType) {
      const list =
        listsByType.get(entityType) ??
        [...loadViews(entityType).values()].filter((document) => document !== null);
      listsByType.set(entityType, list);
      return list;
    },
    refreshDocument(key) {
      if (!viewsByType.has(key.entityType)) return;
      const document = getPendingEntries(key.entityType)
        .filter((entry) => entry.entityId === key.entityId)
        .reduce((current, entry) => replayEntry(current, entry, userId), readServerDocument(rowStore, key));
      setDocument(key, replaceEqualDeep(getDocument(key), document));
    },
  };
}
