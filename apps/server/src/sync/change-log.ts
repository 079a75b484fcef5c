import type { PullRequest, ScoreChange } from '@golf/domain/api';
import { getItemAt } from '@golf/domain/primitives';
import { and, desc, eq, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import type { Queryable } from '../database/database.ts';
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

export async function getUserVersion(
  database: Queryable,
  userId: string,
): Promise<{ version: number; syncEpoch: string }> {
  const [userVersion] = await database.select().from(userVersions).where(eq(userVersions.userId, userId));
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
  return [...entry.previousReaderIds, ...entry.readerIds];
}

async function recordChange(
  database: Queryable,
  userId: string,
  { entityType, entityId, readerIds }: ChangeEntry,
): Promise<number> {
  const { rows } = await database.execute<{ version: string }>(sql`
    with incremented as (
      insert into ${userVersions} (user_id, version) values (${userId}, 1)
      on conflict (user_id) do update set version = ${userVersions.version} + 1
      returning user_id, version
    )
    insert into ${documentChanges} (user_id, entity_type, entity_id, is_removed, version)
    select user_id, ${entityType}, ${entityId}, ${!readerIds.includes(userId)}, version from incremented
    on conflict (user_id, entity_type, entity_id)
    do update set version = excluded.version, is_removed = excluded.is_removed
    returning version`);
  return Number(getItemAt(rows, 0).version);
}

/** Gives each of `entries` the next version of every affected user. Must be a transaction's last write. */
export async function recordChanges(database: Queryable, entries: ChangeEntry[]): Promise<RecordedChange[]> {
  const changes = entries.map(({ scoreChange }): RecordedChange => ({ versionsByUserId: {}, scoreChange }));
  // Lock version rows in userId order to prevent deadlocks between concurrent transactions.
  for (const userId of uniq(entries.flatMap(getAffectedUserIds)).sort()) {
    for (const [index, entry] of entries.entries()) {
      if (getAffectedUserIds(entry).includes(userId))
        getItemAt(changes, index).versionsByUserId[userId] = await recordChange(database, userId, entry);
    }
  }
  return changes;
}
