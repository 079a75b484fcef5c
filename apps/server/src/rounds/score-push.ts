import { computeLeaderboard, getGameName, getRankedGames } from '@golf/domain/formats';
import {
  findAccountPlayer,
  getHoleScore,
  getRoundMemberIds,
  roundType,
  type Round,
} from '@golf/domain/rounds';
import { difference } from 'es-toolkit';
import { z } from 'zod';

import type { JobContext } from '../context.ts';
import type { Queryable } from '../database/database.ts';
import type { Job, JobQueue } from '../jobs/job-queue.ts';
import { enqueuePush } from '../push/enqueue-push.ts';
import type { DocumentChange } from '../sync/repository.ts';

/** About two holes. */
const BATCH_WINDOW_SECONDS = 30 * 60;

export const scorePushJob: Job<{ roundId: string; firstEditAt: string }> = {
  name: 'push-scores',
  dataSchema: z.object({ roundId: z.string(), firstEditAt: z.string() }),
  // The short policy drops a job while another with its singletonKey is waiting, which forms the batch.
  queueOptions: { policy: 'short' },
};

/** Schedules one push for the strokes that are entered in a shared round during the next batch window. */
export async function scheduleScorePush(
  jobQueue: JobQueue,
  database: Queryable,
  { previousDocument: previousRound, document: round }: DocumentChange<Round>,
): Promise<void> {
  if (!previousRound || !round || getRoundMemberIds(round).length < 2) return;
  const changedScore = difference(round.scores, previousRound.scores).find(
    ({ playerId, playOrderIndex, fieldEdits }) =>
      fieldEdits.strokes !== getHoleScore(previousRound, playerId, playOrderIndex).fieldEdits.strokes,
  );
  const firstEditAt = changedScore?.fieldEdits.strokes?.occurredAt;
  if (firstEditAt === undefined) return;
  await jobQueue.enqueueJob(
    database,
    scorePushJob,
    { roundId: round.id, firstEditAt },
    { singletonKey: round.id, startAfter: BATCH_WINDOW_SECONDS },
  );
}

/** Returns the members of `round` for whom someone else has entered strokes since `firstEditAt`. */
function selectRecipientIds(round: Round, firstEditAt: string): string[] {
  const authorIds = round.scores.flatMap(({ fieldEdits: { strokes } }) =>
    strokes && strokes.occurredAt >= firstEditAt ? strokes.authorId : [],
  );
  return getRoundMemberIds(round).filter((userId) =>
    authorIds.some((authorId) => authorId !== findAccountPlayer(round, userId)?.id),
  );
}

export async function registerRoundJobs({ jobQueue, database, documentStore }: JobContext): Promise<void> {
  await jobQueue.handleJobs(scorePushJob, async ({ roundId, firstEditAt }) => {
    const [round] = await documentStore.getRepository(roundType).loadDocuments(database, [roundId]);
    if (!round) return;
    await enqueuePush(jobQueue, database, selectRecipientIds(round, firstEditAt), {
      title: `Scores from ${round.course.name}`,
      body: getRankedGames(round)
        .map((game) => `${getGameName(game)} · ${computeLeaderboard(round, game).headline}`)
        .join('\n'),
      path: `/rounds/${roundId}/leaderboard`,
    });
  });
}
