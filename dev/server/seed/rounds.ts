import { randomUUID } from 'node:crypto';

import type { Course } from '@golf/domain/courses';
import { DAY_MS, getItemAt, toCalendarDate } from '@golf/domain/primitives';
import { addPastRound, createPlayOrder } from '@golf/domain/rounds';
import type { JobContext } from '@golf/server/src/context';
import type { TestAccount } from '@golf/server/test/test-account';
import { mapValues } from 'es-toolkit';

import { seedGroupRound } from './group-round.ts';
import {
  addFirstPuttLength,
  createRandomGenerator,
  CURRENT_SKILL,
  simulateHole,
  type SkillProfile,
} from './simulate-hole.ts';

const RANDOM_SEED = 2;
const ROUND_AGES_IN_DAYS = [
  139, 132, 124, 118, 111, 102, 97, 90, 83, 69, 62, 58, 48, 41, 34, 30, 23, 16, 9, 2,
];
const GROUP_ROUND_INDEX = 18;
const NINE_HOLE_ROUND_INDEXES = [6, 11];

const STARTING_SKILL: SkillProfile = {
  fairwayRate: 0.45,
  greenRate: 0.25,
  penaltyRate: 0.07,
  upAndDownRate: 0.1,
  repeatedChipRate: 0.34,
  threePuttRate: 0.2,
};

/** Adds a season of 20 rounds on `cards`, most of them on the first. */
export async function seedRounds(
  context: JobContext,
  golfer: TestAccount,
  cards: readonly { id: string; course: Course }[],
): Promise<void> {
  const getRandom = createRandomGenerator(RANDOM_SEED);
  const fullLengthCards = cards.filter(({ course }) => getItemAt(course.teeSets, 0).holes.length === 18);
  for (const [roundIndex, ageInDays] of ROUND_AGES_IN_DAYS.entries()) {
    const cardIndex = roundIndex % 3 === 2 ? 1 + (roundIndex % (fullLengthCards.length - 1)) : 0;
    const { id: courseCardId, course } = getItemAt(fullLengthCards, cardIndex);
    const teeSet = course.teeSets.find(({ name }) => name === 'White') ?? getItemAt(course.teeSets, 0);
    const seasonFraction = roundIndex / (ROUND_AGES_IN_DAYS.length - 1);
    const skill = mapValues(
      STARTING_SKILL,
      (rate, key) => rate + (CURRENT_SKILL[key] - rate) * seasonFraction,
    );
    const holeCount = NINE_HOLE_ROUND_INDEXES.includes(roundIndex) ? 9 : 18;
    const startDate = new Date(context.clock.getNow().getTime() - ageInDays * DAY_MS);
    const details = {
      id: randomUUID(),
      courseCardId,
      course,
      playedOn: toCalendarDate(startDate),
      startedAt: startDate.toISOString(),
      playOrder: createPlayOrder({ courseHoleCount: 18, holeCount, startHoleNumber: 1 }),
    };
    const player = {
      id: randomUUID(),
      userId: golfer.userId,
      name: 'Alex Morgan',
      teeSetId: teeSet.id,
      handicapIndex: null,
    };
    const getPuttRandom = createRandomGenerator(roundIndex);
    const holeScores = teeSet.holes
      .slice(0, holeCount)
      .map(({ par }) => addFirstPuttLength(simulateHole(par, skill, getRandom), getPuttRandom));
    if (roundIndex === GROUP_ROUND_INDEX)
      await seedGroupRound(context, golfer, { details, player, holeScores });
    else await golfer.applyMutation(addPastRound, { ...details, player, totalStrokes: null, holeScores });
  }
}
