import type { PullRequest, ScoreChange } from '@golf/domain/api';
import { getItemAt } from '@golf/domain/primitives';
import { and, desc, eq, sql } from 'drizzle-orm';
import { union } from 'es-toolkit';

import type { Queryable } from '../database/database.ts';
import { definePreparedQuery, runPreparedStatement } from '../database/prepared-query.ts';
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

interface ChangeVersions extends Pick<RecordedChange, 'versionsByUserId'> {
  changeIndex: number;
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

/**
 * `$1` has a row for each change and each user whom it affects. Version rows are locked in user_id order to
 * prevent deadlocks. A document that changed twice keeps its newest row in the log.
 */
const RECORD_CHANGES_STATEMENT = `
  with changes as (
    select * from json_to_recordset($1)
      as (change_index integer, user_id uuid, entity_type text, entity_id uuid, is_removed boolean)
  ), last_versions as (
    insert into user_versions (user_id, version)
    select user_id, count(*) from changes group by user_id order by user_id
    on conflict (user_id) do update set version = user_versions.version + excluded.version
    returning user_id, version as last_version
  ), versioned_changes as (
    select *, last_version + 1 - row_number() over (partition by user_id order by change_index desc) as version
    from changes join last_versions using (user_id)
  ), logged_changes as (
    insert into document_changes (user_id, entity_type, entity_id, is_removed, version)
    select distinct on (user_id, entity_type, entity_id) user_id, entity_type, entity_id, is_removed, version
    from versioned_changes order by user_id, entity_type, entity_id, version desc
    on conflict (user_id, entity_type, entity_id)
      do update set is_removed = excluded.is_removed, version = excluded.version
  )
  select change_index as "changeIndex", json_object_agg(user_id, version) as "versionsByUserId"
  from versioned_changes group by change_index order by change_index`;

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

/** Gives each of `entries` the next version of every affected user. Must be a transaction's last write. */
export async function recordChanges(database: Queryable, entries: ChangeEntry[]): Promise<RecordedChange[]> {
  if (entries.length === 0) return [];
  const changeRows = entries.flatMap(({ entityType, entityId, previousReaderIds, readerIds }, changeIndex) =>
    union(previousReaderIds, readerIds).map((userId) => ({
      change_index: changeIndex,
      user_id: userId,
      entity_type: entityType,
      entity_id: entityId,
      is_removed: !readerIds.includes(userId),
    })),
  );
  const { rows } = await runPreparedStatement<ChangeVersions>(database, RECORD_CHANGES_STATEMENT, [
    JSON.stringify(changeRows),
  ]);
  return rows.map(({ changeIndex, versionsByUserId }) => ({
    versionsByUserId,
    scoreChange: getItemAt(entries, changeIndex).scoreChange,
  }));
}
