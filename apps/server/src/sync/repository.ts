import type { ScoreChange } from '@golf/domain/api';
import type { DocumentType, SyncDocument } from '@golf/domain/sync';
import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Queryable } from '../database/database.ts';
import { definePreparedQuery, matchAnyId } from '../database/prepared-query.ts';

/** A database transaction whose document writes reach phones when it commits. */
export interface SyncTransaction {
  database: Queryable;
  /** Locks and loads the document `id`, then stores what `computeDocument` returns. Null deletes it. */
  updateDocument<Document extends SyncDocument>(
    documentType: DocumentType<Document>,
    id: string,
    computeDocument: (
      document: Document | null,
    ) => NoInfer<Document> | null | Promise<NoInfer<Document> | null>,
  ): Promise<Document | null>;
}

export interface DocumentChange<Document> {
  previousDocument: Document | null;
  document: Document | null;
}

/** Maps one document type to its tables. */
export interface DocumentRepository<Document extends SyncDocument = SyncDocument> {
  documentType: DocumentType<Document>;
  /** The accounts that receive `document`. Only they can push a mutation of it. */
  getReaderIds(document: Document): string[];
  loadDocuments(database: Queryable, ids: string[]): Promise<Document[]>;
  saveDocument(database: Queryable, document: Document, previousDocument: Document | null): Promise<void>;
  deleteDocument(database: Queryable, id: string): Promise<void>;
  /** Applies rules that need other records to a mutation by `userId`. Returns the document to store, or throws `MutationRejection`. */
  validateMutation?(
    database: Queryable,
    change: DocumentChange<Document>,
    userId: string,
  ): Promise<Document | null>;
  /** Runs in the transaction after every write, to update dependent documents and enqueue jobs. */
  handleChange?(transaction: SyncTransaction, change: DocumentChange<Document>): Promise<void>;
  /** Returns the hole score when it is all that changed, so that sockets can carry it. */
  findScoreChange?(change: DocumentChange<Document>): ScoreChange | null;
}

/** Loads those of `ids` that exist and that the account `userId` can read. */
export async function loadReadableDocuments<Document extends SyncDocument>(
  database: Queryable,
  repository: DocumentRepository<Document>,
  ids: string[],
  userId: string,
): Promise<Document[]> {
  const documents = await repository.loadDocuments(database, ids);
  return documents.filter((document) => repository.getReaderIds(document).includes(userId));
}

/** Creates the repository of a private document that is exactly one row of `table`. */
export function createTableRepository<Document extends SyncDocument>(
  documentType: DocumentType<Document>,
  table: PgTable & { id: PgColumn; $inferSelect: NoInfer<Document> },
  getOwnerId: (document: Document) => string,
): DocumentRepository<Document> {
  const untypedTable: PgTable = table;
  const getSelectQuery = definePreparedQuery((database) =>
    database
      .select()
      .from(untypedTable)
      .where(matchAnyId(table.id))
      .prepare(`select_${documentType.name}_documents`),
  );
  return {
    documentType,
    getReaderIds: (document) => [getOwnerId(document)],
    async loadDocuments(database, ids) {
      const rows = await getSelectQuery(database).execute({ ids });
      return rows.map((row) => documentType.schema.parse(row));
    },
    async saveDocument(database, document) {
      await database
        .insert(untypedTable)
        .values(document)
        .onConflictDoUpdate({ target: table.id, set: document });
    },
    async deleteDocument(database, id) {
      await database.delete(untypedTable).where(eq(table.id, id));
    },
  };
}
