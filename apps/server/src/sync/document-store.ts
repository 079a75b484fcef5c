import type { DocumentType, SyncDocument } from '@golf/domain/sync';
import type { Logger } from 'pino';

import { acquireAdvisoryLock } from '../database/advisory-lock.ts';
import type { Database, Queryable } from '../database/database.ts';
import { runDatabaseTransaction } from '../database/transaction.ts';
import { listDocumentIds, recordChanges, type ChangeEntry, type RecordedChange } from './change-log.ts';
import { publishChanges } from './change-notifications.ts';
import { loadReadableDocuments, type DocumentRepository, type SyncTransaction } from './repository.ts';

type DocumentWriter<Result> = (transaction: SyncTransaction) => Promise<Result>;

interface RecordedResult<Result> {
  result: Result;
  /** Oldest first. */
  changes: RecordedChange[];
}

/** The only path by which documents are written, for pushed mutations and server-side changes alike. */
export interface DocumentStore {
  getRepository<Document extends SyncDocument>(
    documentType: DocumentType<Document>,
  ): DocumentRepository<Document>;
  /** Returns the document `id` when the account `userId` can read it, otherwise null. */
  findDocument<Document extends SyncDocument>(
    documentType: DocumentType<Document>,
    id: string,
    userId: string,
  ): Promise<Document | null>;
  /** Returns the documents that `userId` can read: at most `maxCount`, the most recently changed. */
  listDocuments<Document extends SyncDocument>(
    documentType: DocumentType<Document>,
    userId: string,
    maxCount: number,
  ): Promise<Document[]>;
  runTransaction<Result>(writeDocuments: DocumentWriter<Result>): Promise<Result>;
  /** Like `runTransaction`, and also returns the versions that its changes received. */
  runRecordedTransaction<Result>(writeDocuments: DocumentWriter<Result>): Promise<RecordedResult<Result>>;
}

export function createDocumentStore(
  { database, logger }: { database: Database; logger: Logger },
  repositories: DocumentRepository[],
): DocumentStore {
  function getRepository<Document extends SyncDocument>(
    documentType: DocumentType<Document>,
  ): DocumentRepository<Document> {
    const repository = repositories.find(
      (candidate): candidate is DocumentRepository<Document> => candidate.documentType === documentType,
    );
    if (!repository) throw new Error(`no repository is registered for documentType ${documentType.name}`);
    return repository;
  }

  function createSyncTransaction(transactionDatabase: Queryable, entries: ChangeEntry[]): SyncTransaction {
    const transaction: SyncTransaction = {
      database: transactionDatabase,
      async updateDocument(documentType, id, computeDocument) {
        const repository = getRepository(documentType);
        await acquireAdvisoryLock(transactionDatabase, documentType.name + id);
        const [previousDocument = null] = await repository.loadDocuments(transactionDatabase, [id]);
        const document = await computeDocument(previousDocument);
        if (document === previousDocument) return document;

        if (document) await repository.saveDocument(transactionDatabase, document, previousDocument);
        else await repository.deleteDocument(transactionDatabase, id);
        const change = { previousDocument, document };
        entries.push({
          entityType: documentType.name,
          entityId: id,
          previousReaderIds: previousDocument ? repository.getReaderIds(previousDocument) : [],
          readerIds: document ? repository.getReaderIds(document) : [],
          scoreChange: repository.findScoreChange?.(change) ?? null,
        });
        await repository.handleChange?.(transaction, change);
        return document;
      },
    };
    return transaction;
  }

  async function runRecordedTransaction<Result>(
    writeDocuments: DocumentWriter<Result>,
  ): Promise<RecordedResult<Result>> {
    const recordedResult = await runDatabaseTransaction(database, async (transactionDatabase) => {
      const entries: ChangeEntry[] = [];
      return {
        result: await writeDocuments(createSyncTransaction(transactionDatabase, entries)),
        changes: await recordChanges(transactionDatabase, entries),
      };
    });
    // NOTIFY inside the transaction would serialize all commits. Phones that miss one catch up by pulling.
    await publishChanges(database, recordedResult.changes).catch((error: unknown) =>
      logger.warn({ err: error }, 'change notification failed'),
    );
    return recordedResult;
  }

  return {
    getRepository,
    async findDocument(documentType, id, userId) {
      const [document = null] = await loadReadableDocuments(
        database,
        getRepository(documentType),
        [id],
        userId,
      );
      return document;
    },
    async listDocuments(documentType, userId, maxCount) {
      const ids = await listDocumentIds(database, { userId, entityType: documentType.name, maxCount });
      return loadReadableDocuments(database, getRepository(documentType), ids, userId);
    },
    runTransaction: async (writeDocuments) => (await runRecordedTransaction(writeDocuments)).result,
    runRecordedTransaction,
  };
}
