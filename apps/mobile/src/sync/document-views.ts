import type { SyncDocument } from '@golf/domain/sync';
import { replaceEqualDeep } from '@tanstack/query-core';

import { replayEntry, type OutboxEntry } from './outbox.ts';
import type { RowReader } from './row-store.ts';

export interface DocumentKey {
  entityType: string;
  entityId: string;
}

export function serializeDocumentKey({ entityType, entityId }: DocumentKey): string {
  return `${entityType}/${entityId}`;
}

/** What screens show: each server document with its pending mutations replayed. Unchanged values keep their identity. */
export interface DocumentViews {
  getDocument(key: DocumentKey): SyncDocument | null;
  getDocuments(entityType: string): readonly SyncDocument[];
  setDocument(key: DocumentKey, document: SyncDocument | null): void;
  /** Recomputes a document after its stored row or its outbox entries changed. */
  refreshDocument(key: DocumentKey): void;
}

export function createDocumentViews(
  rows: RowReader,
  getOutbox: () => readonly OutboxEntry[],
  userId: string,
): DocumentViews {
  // A row is parsed when a screen first reads it, so Live Round parses one game plan and not all of them.
  const viewsByType = new Map<string, Map<string, SyncDocument | null>>();
  const fullyLoadedTypes = new Set<string>();
  const listsByType = new Map<string, SyncDocument[]>();

  function getViews(entityType: string): Map<string, SyncDocument | null> {
    const views = viewsByType.get(entityType) ?? new Map<string, SyncDocument | null>();
    viewsByType.set(entityType, views);
    return views;
  }

  function readServerDocument({ entityType, entityId }: DocumentKey): SyncDocument | null {
    return rows.readValue(entityType, entityId) as SyncDocument | null;
  }

  function computeView(key: DocumentKey): SyncDocument | null {
    return getOutbox()
      .filter(
        ({ entityId, entityType, rejection }) =>
          entityId === key.entityId && entityType === key.entityType && rejection === null,
      )
      .reduce((document, entry) => replayEntry(document, entry, userId), readServerDocument(key));
  }

  function loadAllViews(entityType: string): Map<string, SyncDocument | null> {
    const views = getViews(entityType);
    if (fullyLoadedTypes.has(entityType)) return views;
    for (const entry of getOutbox()) if (entry.entityType === entityType) getDocument(entry);
    // The remaining documents have no outbox entry.
    for (const entityId of rows.getRowIds(entityType)) {
      if (!views.has(entityId)) views.set(entityId, readServerDocument({ entityType, entityId }));
    }
    fullyLoadedTypes.add(entityType);
    return views;
  }

  function getDocument(key: DocumentKey): SyncDocument | null {
    const views = getViews(key.entityType);
    if (!views.has(key.entityId)) views.set(key.entityId, computeView(key));
    return views.get(key.entityId) ?? null;
  }

  function setDocument({ entityType, entityId }: DocumentKey, document: SyncDocument | null): void {
    const views = getViews(entityType);
    if (document === views.get(entityId)) return;
    views.set(entityId, document);
    listsByType.delete(entityType);
  }

  return {
    getDocument,
    setDocument,
    getDocuments(entityType) {
      const list =
        listsByType.get(entityType) ??
        [...loadAllViews(entityType).values()].filter((document) => document !== null);
      listsByType.set(entityType, list);
      return list;
    },
    refreshDocument(key) {
      const previousView = getViews(key.entityType).get(key.entityId);
      if (previousView !== undefined || fullyLoadedTypes.has(key.entityType))
        setDocument(key, replaceEqualDeep(previousView, computeView(key)));
    },
  };
}
