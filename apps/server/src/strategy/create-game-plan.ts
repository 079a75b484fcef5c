import { setImmediate } from 'node:timers/promises';

import { estimateHandicap } from '@golf/domain/diagnosis';
import { findPlayedRating } from '@golf/domain/handicap';
import { profileType } from '@golf/domain/profile';
import {
  findAccountPlayer,
  getFinishedRounds,
  getPlayerHoles,
  getPlayerTeeSet,
  roundType,
} from '@golf/domain/rounds';
import {
  bagType,
  courseLayoutType,
  gamePlanType,
  generateGamePlan,
  getCourseLayoutId,
  getGamePlanId,
  MAX_HISTORY_ROUND_COUNT,
  planHoles,
  type GamePlan,
  type GamePlanRequest,
} from '@golf/domain/strategy';

import type { JobContext } from '../context.ts';
import { HttpError } from '../http/errors.ts';

/** Releases the event loop after each hole, so that live scores do not wait for the whole plan. */
async function generateHoleByHole(request: GamePlanRequest): Promise<ReturnType<typeof generateGamePlan>> {
  const modelHoles = [];
  for (const modelHole of planHoles(request)) {
    modelHoles.push(modelHole);
    await setImmediate();
  }
  return generateGamePlan(request, modelHoles);
}

/** Generates and stores the plan of the account `userId` for a round, replacing any earlier one. */
export async function createGamePlan(
  { documentStore, weatherSource }: JobContext,
  userId: string,
  { roundId, riskLevel, teeTime }: Pick<GamePlan, 'roundId' | 'riskLevel' | 'teeTime'>,
): Promise<void> {
  const [round, profile, bag] = await Promise.all([
    documentStore.findDocument(roundType, roundId, userId),
    documentStore.findDocument(profileType, userId, userId),
    documentStore.findDocument(bagType, userId, userId),
  ]);
  const player = round && findAccountPlayer(round, userId);
  if (!round || !player || !profile)
    throw new HttpError(404, 'notFound', 'We can’t find that round. It may not have synced yet.');
  if (player.status !== 'live')
    throw new HttpError(409, 'roundEnded', 'This round is over, so its plan stays as it was.');
  if (!bag) throw new HttpError(409, 'bagRequired', 'Set up your bag first.');

  const { courseCardId, course } = round;
  const [rounds, courseLayout] = await Promise.all([
    documentStore.listDocuments(roundType, userId, MAX_HISTORY_ROUND_COUNT),
    courseCardId === null
      ? null
      : documentStore.findDocument(courseLayoutType, getCourseLayoutId(userId, courseCardId), userId),
  ]);
  const finishedRounds = getFinishedRounds(rounds, userId);
  const holes = getPlayerHoles(round, player);
  const content = await generateHoleByHole({
    holes,
    rating: findPlayedRating(getPlayerTeeSet(round, player), holes),
    teeTime,
    weatherDay: course.position && weatherSource.findWeatherDay(course.position, round.playedOn),
    clubs: bag.clubs,
    handicapIndex: player.handicapIndex ?? estimateHandicap({ profile, finishedRounds }),
    riskLevel,
    finishedRounds,
    courseCardId,
    courseLayout,
  });

  const id = getGamePlanId(userId, roundId);
  await documentStore.runTransaction((transaction) =>
    transaction.updateDocument(gamePlanType, id, () => ({ ...content, id, userId, roundId })),
  );
}
