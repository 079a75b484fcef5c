import type { DocumentType, SyncDocument } from '@golf/domain/sync';
import { chunk } from 'es-toolkit';

import type { JobContext } from '../context.ts';
import { listDocumentIds } from '../sync/change-log.ts';
import { loadReadableDocuments } from '../sync/repository.ts';

/** Keeps each query far below PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 1000;

/** Returns every document of `documentType` that the account `userId` can read. */
export async function loadAllDocuments<Document extends SyncDocument>(
  { database, documentStore }: JobContext,
  documentType: DocumentType<Document>,
  userId: string,
): Promise<Document[]> {
  const repository = documentStore.getRepository(documentType);
  const ids = await listDocumentIds(database, {
    userId,
    entityType: documentType.name,
    maxCount: Number.MAX_SAFE_INTEGER,
  });
  const documents: Document[] = [];
  for (const batchIds of chunk(ids, BATCH_SIZE))
    documents.push(...(await loadReadableDocuments(database, repository, batchIds, userId)));
  return documents;
}
