import { range, sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildFinishedRound, buildLiveRound, USER_ID } from '../../test/builders.ts';
import {
  buildGamePlan,
  buildGamePlanRequest,
  buildHoleLayout,
  buildWeatherHour,
} from '../../test/strategy-builders.ts';
import { COACH_STYLES } from '../profile/index.ts';
import { getFinishedRounds, getPlayerHoles, type HoleScoreChanges } from '../rounds/index.ts';
import { createStandardClubs } from './bag.ts';
import { generateGamePlan, type GamePlanRequest } from './generate-game-plan.ts';
import { compareWithPlan, isPlanOutdated } from './plan-comparison.ts';
import { describeRoundKey } from './round-key-text.ts';

const COURSE_CARD_ID = '00000000-0000-4000-8000-00000000000c';
const ALL_HOLES = buildGamePlanRequest().holes;

function planRound(overrides: Partial<GamePlanRequest> = {}) {
  return generateGamePlan(
    buildGamePlanRequest({ courseCardId: COURSE_CARD_ID, holes: ALL_HOLES.slice(0, 9), ...overrides }),
  );
}

/** Builds four rounds of bogeys at the planned course, changed on each hole by `getChanges`. */
function buildHistory(
  getChanges: (index: number, par: number) => HoleScoreChanges,
  courseCardId = COURSE_CARD_ID,
) {
  const scores = ALL_HOLES.map(({ par }, index) => ({ strokes: par + 1, ...getChanges(index, par) }));
  return getFinishedRounds(
    range(4).map(() => buildFinishedRound(scores, { courseCardId })),
    USER_ID,
  );
}

describe('targets', () => {
  it('add up to the rounded expected total', () => {
    const { holes } = planRound();

    expect(sumBy(holes, (hole) => hole.targetScore)).toBe(
      Math.round(sumBy(holes, (hole) => hole.expectedStrokes)),
    );
  });

  it.each([
    [0, 160, 73.8],
    [10, 144, 84.9],
    [20, 128, 95.9],
  ])(
    'are within 3 of the rated score for index %i, with the rating withheld',
    (handicapIndex, sevenIronYards, ratedScore) => {
      const { holes } = planRound({
        holes: ALL_HOLES,
        handicapIndex,
        clubs: createStandardClubs(sevenIronYards),
      });

      expect(Math.abs(sumBy(holes, (hole) => hole.expectedStrokes) - ratedScore)).toBeLessThan(3);
    },
  );

  it('rise on a hole where the golfer scores badly', () => {
    const finishedRounds = buildHistory((index) => (index === 0 ? { strokes: 9 } : {}));

    expect(planRound({ finishedRounds }).holes[0]).toMatchObject({
      targetScore: 6,
      pastScores: { playCount: 4, averageStrokes: 9 },
    });
  });

  it('ignore scores from another course', () => {
    const finishedRounds = buildHistory(() => ({ strokes: 9 }), crypto.randomUUID());

    expect(planRound({ finishedRounds }).holes[0].pastScores).toBeNull();
  });

  it('assume a typical length on a card without distances', () => {
    const holes = [{ holeNumber: 1, par: 5, strokeIndex: null, distanceYards: null }];

    expect(planRound({ holes }).holes[0]).toMatchObject({ lengthYards: 490, isLengthAssumed: true });
  });
});

describe('miss pattern', () => {
  it('aims away from the side of recent misses', () => {
    const finishedRounds = buildHistory((index) => ({ fairway: index % 3 === 0 ? 'left' : 'hit' }));

    expect(planRound({ finishedRounds }).holes[0].shots[0].aim).toMatch(/^right/);
  });

  it('is not inferred from one miss', () => {
    const finishedRounds = buildHistory((index) => (index === 1 ? { fairway: 'left' } : {})).slice(0, 1);

    expect(planRound({ finishedRounds }).holes[0].usualMiss).toBeNull();
  });
});

describe('weather', () => {
  // Each hour's temperature is 50 plus the hour.
  const weatherDay = {
    townName: 'San Diego',
    utcOffsetHours: -8,
    hours: range(5, 22).map((hour) =>
      buildWeatherHour({ datetime: `${String(hour).padStart(2, '0')}:00:00`, temp: 50 + hour }),
    ),
  };

  it('comes from the hour at which each hole is reached', () => {
    const { holes } = planRound({ holes: ALL_HOLES, weatherDay, teeTime: '2026-05-14T17:00:00.000Z' });

    expect([0, 9, 17].map((index) => holes[index].weather?.temperatureFahrenheit)).toEqual([59, 61, 63]);
  });

  it('is absent outside the hours of the table', () => {
    expect(planRound({ weatherDay, teeTime: '2026-05-14T10:00:00.000Z' }).holes[0].weather).toBeNull();
  });
});

describe('keys', () => {
  it('describe the course for a golfer without history', () => {
    expect(planRound().keys.map(({ kind }) => kind)).toEqual(['hardHoles', 'scoringHoles', 'middleOfGreen']);
  });

  it.each([
    ['threePutts', 6, (index) => ({ putts: index % 3 === 0 ? 3 : 2 })],
    ['penalties', 6, (index) => ({ penalties: index % 3 === 0 ? 1 : 0 })],
    ['missRight', 100, (index) => (index % 3 === 0 ? { fairway: 'right' } : {})],
    ['slowStart', 3, (index, par) => (index < 3 ? { strokes: par + 2 } : {})],
    ['weakFinish', 3, (index, par) => (index >= 15 ? { strokes: par + 2 } : {})],
    ['bigNumbers', 6, (index, par) => (index % 3 === 0 ? { strokes: par + 3 } : {})],
  ])('lead with %s when that is the pattern', (kind, value, getChanges) => {
    expect(planRound({ finishedRounds: buildHistory(getChanges) }).keys[0]).toMatchObject({ kind, value });
  });

  it('give the same advice in different words for each coach', () => {
    const wordings = COACH_STYLES.map((style) =>
      describeRoundKey({ kind: 'penalties', value: 3, holeNumbers: [] }, style),
    );

    expect(new Set(wordings.map(({ title }) => title)).size).toBe(1);
    expect(new Set(wordings.map(({ text }) => text)).size).toBe(4);
  });
});

describe('a saved plan', () => {
  const round = buildLiveRound([{ strokes: 4 }, { isPickedUp: true }, { strokes: 6 }]);
  const gamePlan = buildGamePlan(round);

  it('is compared on holed-out holes only', () => {
    expect(compareWithPlan(gamePlan, getPlayerHoles(round, round.players[0]))).toMatchObject({
      targetTotal: 9,
      strokeTotal: 10,
      holes: [
        { holeNumber: 1, strokesOverTarget: -1 },
        { holeNumber: 3, strokesOverTarget: 2 },
      ],
    });
  });

  it('is current while its inputs are unchanged', () => {
    expect(isPlanOutdated(gamePlan, createStandardClubs(150), null)).toBe(false);
  });

  it('is outdated by a change of bag', () => {
    expect(isPlanOutdated(gamePlan, createStandardClubs(140), null)).toBe(true);
  });

  it('is outdated by a new layout', () => {
    const courseLayout = { holes: [{ holeNumber: 4, layout: buildHoleLayout({ dogleg: 'left' }) }] };

    expect(isPlanOutdated(gamePlan, gamePlan.clubs, courseLayout)).toBe(true);
  });
});
