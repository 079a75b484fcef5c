import { DAY_MS } from '@golf/domain/primitives';
import { eq } from 'drizzle-orm';

import { users } from '../auth/tables.ts';
import type { ServerDependencies } from '../context.ts';
import { courseCards } from '../courses/tables.ts';
import type { Queryable } from '../database/database.ts';
import { historyEntries } from '../history/tables.ts';
import { listPlaybackKeys } from '../swings/playback-files.ts';
import { swingAnalyses } from '../swings/tables.ts';

/** A file can arrive long before its document, which waits in the outbox of an offline phone. */
const GRACE_PERIOD_MS = 30 * DAY_MS;

/** Every column that holds a media key must be read here, or its files are deleted as abandoned. */
async function listReferencedKeys(database: Queryable, userId: string): Promise<string[]> {
  const [entries, cards, swings] = await Promise.all([
    database
      .select({ mediaKey: historyEntries.mediaKey })
      .from(historyEntries)
      .where(eq(historyEntries.userId, userId)),
    database
      .select({ photoKeys: courseCards.photoKeys })
      .from(courseCards)
      .where(eq(courseCards.ownerId, userId)),
    database
      .select({ videoKey: swingAnalyses.videoKey, playback: swingAnalyses.playback })
      .from(swingAnalyses)
      .where(eq(swingAnalyses.userId, userId)),
  ]);
  return [
    ...entries.flatMap(({ mediaKey }) => mediaKey ?? []),
    ...cards.flatMap(({ photoKeys }) => photoKeys),
    ...swings.flatMap(({ videoKey, playback }) => [videoKey, ...listPlaybackKeys(playback)]),
  ];
}

/** Deletes each file older than 30 days that no document of its account refers to. */
export async function deleteAbandonedFiles({
  clock,
  database,
  mediaStore,
}: ServerDependencies): Promise<void> {
  const cutoff = new Date(clock.getNow().getTime() - GRACE_PERIOD_MS);
  for (const { userId } of await database.select({ userId: users.id }).from(users)) {
    const referencedKeys = new Set(await listReferencedKeys(database, userId));
    await mediaStore.deleteMatchingFiles(
      userId,
      ({ fileName, modifiedAt }) => modifiedAt < cutoff && !referencedKeys.has(fileName),
    );
  }
}
