import type { Course, TeeSet } from '../src/courses/index.ts';
import { getItemAt } from '../src/primitives/index.ts';
import type { ProfileSettings } from '../src/profile/index.ts';
import {
  createRound,
  finishRound,
  setHoleScore,
  type HoleScoreChanges,
  type Round,
} from '../src/rounds/index.ts';
import { requireDocument } from '../src/sync/index.ts';

export const USER_ID = '00000000-0000-4000-8000-000000000001';

const PARS = [4, 5, 3, 4, 4, 4, 4, 3, 5, 4, 4, 3, 5, 4, 4, 3, 4, 5];
const DISTANCES = [362, 498, 155, 401, 338, 385, 372, 171, 512, 355, 410, 142, 486, 377, 329, 188, 394, 521];
const STROKE_INDEXES = [9, 7, 17, 1, 13, 5, 3, 15, 11, 12, 2, 18, 10, 6, 16, 14, 4, 8];

type RoundArgs = Parameters<typeof createRound.applyChange>[1];

export function buildProfileSettings(overrides: Partial<ProfileSettings> = {}): ProfileSettings {
  return {
    displayName: 'Sam',
    level: 'regular',
    handedness: 'right',
    coachStyle: 'encouraging',
    distanceUnit: 'yards',
    practiceMinutes: 20,
    practiceLocation: 'backyard',
    declaredHandicapIndex: null,
    hasAiConsent: null,
    ...overrides,
  };
}

/** Builds a rated par-72 tee set. */
export function buildTeeSet(overrides: Partial<TeeSet> = {}): TeeSet {
  return {
    id: crypto.randomUUID(),
    name: 'White',
    holes: PARS.map((par, index) => ({
      par,
      distance: getItemAt(DISTANCES, index),
      strokeIndex: getItemAt(STROKE_INDEXES, index),
    })),
    rating: { courseRating: 70.8, slopeRating: 125 },
    frontNineRating: null,
    backNineRating: null,
    ...overrides,
  };
}

export function buildCourse(overrides: Partial<Course> = {}): Course {
  return {
    name: 'Pine Hollow',
    distanceUnit: 'yards',
    position: null,
    teeSets: [buildTeeSet()],
    ...overrides,
  };
}

/** Builds `createRound` arguments for a solo 18-hole round of the account `userId`. */
export function buildRoundArgs(userId: string, overrides: Partial<RoundArgs> = {}): RoundArgs {
  const { course = buildCourse(), startedAt = '2026-05-14T09:00:00.000Z' } = overrides;
  return {
    id: crypto.randomUUID(),
    courseCardId: null,
    course,
    playedOn: startedAt.slice(0, 10),
    startedAt,
    playOrder: PARS.map((_par, index) => index + 1),
    players: [
      {
        id: crypto.randomUUID(),
        userId,
        name: 'Sam',
        teeSetId: getItemAt(course.teeSets, 0).id,
        handicapIndex: null,
      },
    ],
    games: [],
    ...overrides,
  };
}

/** Builds a live round of `USER_ID` with `scores` entered in play order. */
export function buildLiveRound(scores: HoleScoreChanges[] = [], overrides: Partial<RoundArgs> = {}): Round {
  const args = buildRoundArgs(USER_ID, overrides);
  const context = { userId: USER_ID, occurredAt: args.startedAt };
  const playerId = getItemAt(args.players, 0).id;
  return scores.reduce<Round>(
    (round, changes, playOrderIndex) =>
      requireDocument(
        setHoleScore.applyChange(round, { roundId: args.id, playerId, playOrderIndex, changes }, context),
      ),
    requireDocument(createRound.applyChange(null, args, context)),
  );
}

/** Builds a round of `USER_ID` with 9 or 18 `scores`, finished at its `startedAt`. */
export function buildFinishedRound(scores: HoleScoreChanges[], overrides: Partial<RoundArgs> = {}): Round {
  const round = buildLiveRound(scores, overrides);
  return requireDocument(
    finishRound.applyChange(
      round,
      { roundId: round.id, status: 'finished' },
      { userId: USER_ID, occurredAt: round.startedAt },
    ),
  );
}
