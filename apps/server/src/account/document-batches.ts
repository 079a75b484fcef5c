import type { DocumentType, SyncDocument } from '@golf/domain/sync';
import { chunk } from 'es-toolkit';

import type { JobContext } from '../context.ts';
import { listDocumentIds } from '../sync/change-log.ts';
import { loadReadableDocuments } from '../sync/repository.ts';

/** Bounds the memory of a batch, and the time for which it occupies the event loop. */
export const DOCUMENT_BATCH_SIZE = 25;

/**
 * Yields the documents of `documentType` that the account `userId` can read, in batches that are never empty.
 * With `ids`, each batch holds the next of those, in any order.
 */
export async function* loadDocumentBatches<Document extends SyncDocument>(
  { database, documentStore }: JobContext,
  documentType: DocumentType<Document>,
  userId: string,
  ids?: string[],
): AsyncGenerator<Document[]> {
  const repository = documentStore.getRepository(documentType);
  const filter = { userId, entityType: documentType.name, maxCount: Number.MAX_SAFE_INTEGER };
  for (const batchIds of chunk(ids ?? (await listDocumentIds(database, filter)), DOCUMENT_BATCH_SIZE)) {
    const documents = await loadReadableDocuments(database, repository, batchIds, userId);
    if (documents.length > 0) yield documents;
  }
}
