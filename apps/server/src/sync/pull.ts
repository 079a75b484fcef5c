import { DOCUMENT_TYPES, type PullPage, type PullRequest } from '@golf/domain/api';
import type { DocumentType } from '@golf/domain/sync';
import { and, eq, gt } from 'drizzle-orm';
import { keyBy, sortBy } from 'es-toolkit';
import { ZodError } from 'zod';

import type { JobContext } from '../context.ts';
import type { Queryable } from '../database/database.ts';
import { runDatabaseTransaction } from '../database/transaction.ts';
import { getUserVersion, verifyCheckpoint } from './change-log.ts';
import { loadReadableDocuments } from './repository.ts';
import { documentChanges } from './tables.ts';

export const PULL_PAGE_SIZE = 200;

/** A page must arrive within the phone's request timeout, also on a weak signal. */
const MAX_PAGE_CHARACTER_COUNT = 1024 * 1024;

type LogEntry = typeof documentChanges.$inferSelect;
type LoadedChange = LogEntry & { document: unknown };

/** Loads the documents of `entries`, which are of `documentType`. A row that fails its schema is omitted. */
async function loadChanges(
  context: JobContext,
  snapshot: Queryable,
  documentType: DocumentType,
  entries: LogEntry[],
): Promise<LoadedChange[]> {
  const [firstEntry] = entries;
  if (!firstEntry) return [];
  try {
    const repository = context.documentStore.getRepository(documentType);
    const ids = entries.map((entry) => entry.entityId);
    const documents = await loadReadableDocuments(snapshot, repository, ids, firstEntry.userId);
    const documentsById = keyBy(documents, (document) => document.id);
    return entries.map((entry) => ({ ...entry, document: documentsById[entry.entityId] ?? null }));
  } catch (error) {
    if (!(error instanceof ZodError)) throw error;
    if (entries.length === 1) {
      const { entityType, entityId } = firstEntry;
      context.logger.error({ err: error, entityType, entityId }, 'stored document fails its schema');
      return [];
    }
    const changes: LoadedChange[] = [];
    for (const entry of entries)
      changes.push(...(await loadChanges(context, snapshot, documentType, [entry])));
    return changes;
  }
}

/** Returns the version of the change at which `changes` exceed the page's size limit, if they do. */
function findSizeLimitVersion(changes: LoadedChange[]): number | undefined {
  let characterCount = 0;
  for (const { document, version } of sortBy(changes, ['version'])) {
    characterCount += JSON.stringify(document).length;
    if (characterCount > MAX_PAGE_CHARACTER_COUNT) return version;
  }
  return undefined;
}

async function loadPage(
  context: JobContext,
  snapshot: Queryable,
  userId: string,
  request: PullRequest,
): Promise<PullPage> {
  const { version, syncEpoch } = await getUserVersion(snapshot, userId);
  const startCursor = request.syncEpoch === syncEpoch ? request.cursor : 0;
  const entries = await snapshot
    .select()
    .from(documentChanges)
    .where(and(eq(documentChanges.userId, userId), gt(documentChanges.version, startCursor)))
    .orderBy(documentChanges.version)
    .limit(PULL_PAGE_SIZE);

  const changes: LoadedChange[] = [];
  for (const documentType of DOCUMENT_TYPES) {
    const entriesOfType = entries.filter((entry) => entry.entityType === documentType.name);
    changes.push(...(await loadChanges(context, snapshot, documentType, entriesOfType)));
  }

  const cursor = findSizeLimitVersion(changes) ?? entries.at(-1)?.version ?? version;
  return {
    syncEpoch,
    cursor,
    hasMore: cursor < version,
    changes: changes.filter((change) => change.version <= cursor),
  };
}

/** Returns the next page of documents that changed for `userId` after `request.cursor`. */
export async function pullChanges(
  context: JobContext,
  userId: string,
  request: PullRequest,
): Promise<PullPage> {
  const { database } = context;
  // Most pulls are polls that find nothing, and this answers them with one query.
  const { version, syncEpoch } = await getUserVersion(database, userId);
  if (request.cursor === version && request.syncEpoch === syncEpoch)
    return { syncEpoch, cursor: version, hasMore: false, changes: [] };

  await verifyCheckpoint(database, userId, request);
  // One snapshot, so that no document is newer than the cursor returned with it.
  return runDatabaseTransaction(
    database,
    (snapshot) => loadPage(context, snapshot, userId, request),
    'snapshot',
  );
}
