import type { PullRequest, ScoreChange } from '@golf/domain/api';
import { and, desc, eq, sql } from 'drizzle-orm';
import { union, uniqBy } from 'es-toolkit';

import type { Queryable } from '../database/database.ts';
import { definePreparedQuery, getExcludedValues, selectJsonRows } from '../database/prepared-query.ts';
import { documentChanges, userVersions } from './tables.ts';

export interface ChangeEntry {
  entityType: string;
  entityId: string;
  previousReaderIds: string[];
  readerIds: string[];
  scoreChange: ScoreChange | null;
}

export interface RecordedChange {
  versionsByUserId: Record<string, number>;
  scoreChange: ScoreChange | null;
}

/** The state of an account that has no change yet. */
const INITIAL_USER_VERSION = { version: 0, syncEpoch: '00000000-0000-0000-0000-000000000000' };

const getVersionQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(userVersions)
    .where(eq(userVersions.userId, sql.placeholder('userId')))
    .prepare('select_user_version'),
);

/** Adds 1 for each occurrence in `userIds`. Rows are locked in userId order to prevent deadlocks. */
const getIncrementQuery = definePreparedQuery((database) =>
  database
    .insert(userVersions)
    .select(
      sql`select user_id, count(*), gen_random_uuid()
        from unnest(${sql.placeholder('userIds')}::uuid[]) as user_id group by user_id order by user_id`,
    )
    .onConflictDoUpdate({
      target: userVersions.userId,
      set: { version: sql`${userVersions.version} + excluded.version` },
    })
    .returning({ userId: userVersions.userId, version: userVersions.version })
    .prepare('increment_user_versions'),
);

const getUpsertChangesQuery = definePreparedQuery((database) => {
  const { userId, entityType, entityId, isRemoved, version } = documentChanges;
  return database
    .insert(documentChanges)
    .select(selectJsonRows(documentChanges))
    .onConflictDoUpdate({
      target: [userId, entityType, entityId],
      set: getExcludedValues({ isRemoved, version }),
    })
    .prepare('upsert_document_changes');
});

export async function getUserVersion(
  database: Queryable,
  userId: string,
): Promise<{ version: number; syncEpoch: string }> {
  const [userVersion] = await getVersionQuery(database).execute({ userId });
  return userVersion ?? INITIAL_USER_VERSION;
}

/**
 * Returns whether `checkpoint` belongs to the current change log of `userId`. A cursor beyond the log's end
 * proves that the database lost commits, so it starts a new epoch for every phone of the account.
 */
export async function verifyCheckpoint(
  database: Queryable,
  userId: string,
  checkpoint: PullRequest,
): Promise<boolean> {
  if (checkpoint.cursor === 0) return true;
  const { version, syncEpoch } = await getUserVersion(database, userId);
  if (checkpoint.syncEpoch !== syncEpoch) return false;
  if (checkpoint.cursor <= version) return true;
  await database
    .update(userVersions)
    .set({ syncEpoch: sql`default` })
    .where(and(eq(userVersions.userId, userId), eq(userVersions.syncEpoch, syncEpoch)));
  return false;
}

export async function listDocumentIds(
  database: Queryable,
  { userId, entityType, maxCount }: { userId: string; entityType: string; maxCount: number },
): Promise<string[]> {
  const rows = await database
    .select({ entityId: documentChanges.entityId })
    .from(documentChanges)
    .where(
      and(
        eq(documentChanges.userId, userId),
        eq(documentChanges.entityType, entityType),
        eq(documentChanges.isRemoved, false),
      ),
    )
    .orderBy(desc(documentChanges.version))
    .limit(maxCount);
  return rows.map((row) => row.entityId);
}

function getAffectedUserIds(entry: ChangeEntry): string[] {
  return union(entry.previousReaderIds, entry.readerIds);
}

/** Gives each of `entries` the next version of every affected user. Must be a transaction's last write. */
export async function recordChanges(database: Queryable, entries: ChangeEntry[]): Promise<RecordedChange[]> {
  if (entries.length === 0) return [];
  const lastVersions = await getIncrementQuery(database).execute({
    userIds: entries.flatMap(getAffectedUserIds),
  });
  const changes = entries.map((entry): ChangeEntry & RecordedChange => ({ ...entry, versionsByUserId: {} }));

  const rows: (typeof documentChanges.$inferInsert)[] = [];
  for (const { userId, version: lastVersion } of lastVersions) {
    const newestFirst = changes.filter((change) => getAffectedUserIds(change).includes(userId)).reverse();
    for (const [offset, { entityType, entityId, readerIds, versionsByUserId }] of newestFirst.entries()) {
      const version = lastVersion - offset;
      versionsByUserId[userId] = version;
      rows.push({ userId, entityType, entityId, version, isRemoved: !readerIds.includes(userId) });
    }
  }
  // A document that changed twice keeps its newest row.
  const newestRows = uniqBy(rows, (row) => row.userId + row.entityType + row.entityId);
  await getUpsertChangesQuery(database).execute({ rowsJson: JSON.stringify(newestRows) });
  return changes.map(({ versionsByUserId, scoreChange }) => ({ versionsByUserId, scoreChange }));
}
