import { randomUUID } from 'node:crypto';

import type { CourseCard } from '@golf/domain/courses';
import { getItemAt } from '@golf/domain/primitives';
import type { ProfileSettings } from '@golf/domain/profile';
import { createRound, setHoleScore } from '@golf/domain/rounds';
import { buildRoundArgs } from '@golf/domain/test/builders';
import { createGamePlan } from '@golf/server/src/strategy/create-game-plan';
import { createTestMember, type TestAccount } from '@golf/server/test/test-account';

import { seedCourses } from '../../dev/server/seed/courses.ts';
import { seedBagAndLayouts } from '../../dev/server/seed/strategy.ts';
import type { PreviewServer } from './preview-server.ts';

/** Early afternoon in San Diego, where the demo course is. */
const TEE_TIME = '2026-05-14T19:30:00.000Z';

export interface CourseGolfer {
  golfer: TestAccount;
  homeCard: CourseCard;
}

export interface StartedRound extends CourseGolfer {
  roundId: string;
  playerId: string;
  planPath: string;
}

export async function createCourseGolfer(
  server: PreviewServer,
  settings: Partial<ProfileSettings> = {},
): Promise<CourseGolfer> {
  const golfer = await createTestMember(server, settings);
  return { golfer, homeCard: getItemAt(await seedCourses(server, golfer), 0) };
}

/** Starts a round from the White tees of the home course, without a bag or a plan. */
export async function startHomeRound({ golfer, homeCard }: CourseGolfer): Promise<StartedRound> {
  const playerId = randomUUID();
  const args = buildRoundArgs(golfer.userId, {
    courseCardId: homeCard.id,
    course: homeCard.course,
    startedAt: TEE_TIME,
    players: [
      {
        id: playerId,
        userId: golfer.userId,
        name: 'Sam',
        teeSetId: getItemAt(homeCard.course.teeSets, 1).id,
        handicapIndex: 14.2,
      },
    ],
  });
  await golfer.applyMutation(createRound, args);
  return { golfer, homeCard, roundId: args.id, playerId, planPath: `/rounds/${args.id}/game-plan` };
}

/** Starts a round with the demo bag and layouts, and generates its balanced plan. */
export async function startPlannedRound(
  server: PreviewServer,
  courseGolfer: CourseGolfer,
): Promise<StartedRound> {
  const round = await startHomeRound(courseGolfer);
  await seedBagAndLayouts(round.golfer, round.homeCard);
  await createGamePlan(server, round.golfer.userId, {
    roundId: round.roundId,
    riskLevel: 'balanced',
    teeTime: TEE_TIME,
  });
  return round;
}

export async function enterStrokes(
  { golfer, roundId, playerId }: StartedRound,
  strokesByHole: number[],
): Promise<void> {
  for (const [playOrderIndex, strokes] of strokesByHole.entries())
    await golfer.applyMutation(setHoleScore, { roundId, playerId, playOrderIndex, changes: { strokes } });
}
