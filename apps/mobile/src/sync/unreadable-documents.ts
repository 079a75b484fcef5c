import { findDocumentType, type PullPage } from '@golf/domain/api';

import { serializeDocumentKey, type DocumentKey } from './document-views.ts';
import type { LocalStore, ServerDocument } from './local-store.ts';
import type { RowReader, RowWrite } from './row-store.ts';

/** Holds pulled documents that this release cannot parse, such as a round with a newer game format. */
const UNREADABLE_TABLE = 'unreadableDocuments';

type PulledChange = PullPage['changes'][number];

export function isDocumentUnreadable(rows: RowReader, key: DocumentKey): boolean {
  return rows.hasRow(UNREADABLE_TABLE, serializeDocumentKey(key));
}

export function countUnreadableDocuments({ rows }: LocalStore): number {
  return rows.getRowIds(UNREADABLE_TABLE).length;
}

/** Parses `changes`. One that fails is stored apart, and the last readable version of its document stays. */
export function parsePulledChanges(
  rows: RowReader,
  changes: PulledChange[],
): { serverDocuments: ServerDocument[]; rowWrites: RowWrite[] } {
  const serverDocuments: ServerDocument[] = [];
  const rowWrites: RowWrite[] = [];
  for (const change of changes) {
    const rowKey = { table: UNREADABLE_TABLE, id: serializeDocumentKey(change) };
    const document =
      change.document === null
        ? null
        : findDocumentType(change.entityType)?.schema.safeParse(change.document).data;
    if (document === undefined) {
      rowWrites.push({ ...rowKey, value: change });
      continue;
    }
    serverDocuments.push({ ...change, document });
    if (isDocumentUnreadable(rows, change)) rowWrites.push({ ...rowKey, value: null });
  }
  return { serverDocuments, rowWrites };
}

/** Stores the unreadable documents that parse now, as they do after an app update. */
export function reparseUnreadableDocuments(store: LocalStore): void {
  const changes = store.rows
    .getRowIds(UNREADABLE_TABLE)
    .map((id) => store.rows.readValue(UNREADABLE_TABLE, id) as PulledChange);
  const change = parsePulledChanges(store.rows, changes);
  if (change.serverDocuments.length > 0) store.commitChange(change);
}
