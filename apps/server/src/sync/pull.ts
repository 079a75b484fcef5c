import { DOCUMENT_TYPES, type PullPage, type PullRequest } from '@golf/domain/api';
import { and, eq, gt } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';

import type { JobContext } from '../context.ts';
import { getUserVersion } from './change-log.ts';
import { loadReadableDocuments } from './repository.ts';
import { documentChanges } from './tables.ts';

export const PULL_PAGE_SIZE = 200;

/** Returns the next page of documents that changed for `userId` after `request.cursor`. */
export function pullChanges(
  { database, documentStore }: JobContext,
  userId: string,
  request: PullRequest,
): Promise<PullPage> {
  // One snapshot, so that no document is newer than the cursor returned with it.
  return database.transaction(
    async (snapshot) => {
      const { version, syncEpoch } = await getUserVersion(snapshot, userId);
      const cursor = request.syncEpoch === syncEpoch ? request.cursor : 0;
      const entries = await snapshot
        .select()
        .from(documentChanges)
        .where(and(eq(documentChanges.userId, userId), gt(documentChanges.version, cursor)))
        .orderBy(documentChanges.version)
        .limit(PULL_PAGE_SIZE);

      const changes: PullPage['changes'] = [];
      for (const documentType of DOCUMENT_TYPES) {
        const ids = entries
          .filter((entry) => entry.entityType === documentType.name)
          .map((entry) => entry.entityId);
        if (ids.length === 0) continue;
        const documents = await loadReadableDocuments(
          snapshot,
          documentStore.getRepository(documentType),
          ids,
          userId,
        );
        const documentsById = keyBy(documents, (document) => document.id);
        changes.push(
          ...ids.map((entityId) => ({
            entityType: documentType.name,
            entityId,
            document: documentsById[entityId] ?? null,
          })),
        );
      }

      const nextCursor = entries.at(-1)?.version ?? version;
      return { syncEpoch, cursor: nextCursor, hasMore: nextCursor < version, changes };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
