import { maxBy, sum } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildCourse, buildTeeSet } from '../../test/builders.ts';
import { buildScoredRound, toFinishedRounds } from '../../test/progress-builders.ts';
import { PUTT_LENGTHS } from '../rounds/index.ts';
import { getBaseline } from './baseline.ts';
import { computeStrokesLost, roundStrokesLost, SHOT_CATEGORIES } from './strokes-lost.ts';

const UNRATED_COURSE = buildCourse({ teeSets: [buildTeeSet({ rating: null })] });

const holeEntries = fc
  .array(
    fc.record({
      shotCount: fc.integer({ min: 1, max: 7 }),
      putts: fc.integer({ min: 0, max: 4 }),
      firstPuttLength: fc.constantFrom(...PUTT_LENGTHS, null, null),
      penalties: fc.option(fc.integer({ min: 0, max: 2 })),
      fairway: fc.constantFrom('left', 'hit', 'right', null),
      greenInRegulation: fc.option(fc.boolean()),
    }),
    { minLength: 18, maxLength: 18 },
  )
  .map((entries) =>
    entries.map(({ shotCount, ...entry }) => ({
      ...entry,
      strokes: shotCount + entry.putts + (entry.penalties ?? 0),
    })),
  );

/** A 10 handicap averages 82.88 on these tees. */
function compareWithTenHandicap(getScore, course = UNRATED_COURSE) {
  return computeStrokesLost(toFinishedRounds(buildScoredRound(getScore, { course })), getBaseline(10));
}

it('splits the whole scoring gap', async () => {
  await fc.assert(
    fc.property(holeEntries, (entries) => {
      const { byCategory } = compareWithTenHandicap((_par, index) => entries[index]);
      expect(sum(Object.values(byCategory))).toBeCloseTo(sum(entries.map(({ strokes }) => strokes)) - 82.88);
    }),
  );
});

it('still adds up after rounding for display', async () => {
  await fc.assert(
    fc.property(holeEntries, (entries) => {
      const { byCategory, scoringGap } = roundStrokesLost(
        compareWithTenHandicap((_par, index) => entries[index]),
      );
      expect(sum(Object.values(byCategory))).toBeCloseTo(scoringGap);
    }),
  );
});

it('never credits putting on missed greens without a first putt length', async () => {
  await fc.assert(
    fc.property(holeEntries, (entries) => {
      const { byCategory } = compareWithTenHandicap((_par, index) => ({
        ...entries[index],
        greenInRegulation: false,
        firstPuttLength: null,
      }));
      expect(byCategory.putting).toBeGreaterThanOrEqual(0);
    }),
  );
});

it('values putts of a recorded length equally on hit and missed greens', async () => {
  await fc.assert(
    fc.property(holeEntries, fc.constantFrom(...PUTT_LENGTHS), (entries, firstPuttLength) => {
      const [onHitGreens, onMissedGreens] = [true, false].map((greenInRegulation) =>
        compareWithTenHandicap((_par, index) => ({
          ...entries[index],
          firstPuttLength,
          greenInRegulation,
        })),
      );
      expect(onMissedGreens.byCategory.putting).toBeCloseTo(onHitGreens.byCategory.putting);
    }),
  );
});

it.each([
  ['short', 'putting'],
  ['lag', 'shortGame'],
])('charges a chip and two putts from %s range mostly to %s', (firstPuttLength, expectedCategory) => {
  const { byCategory } = compareWithTenHandicap((par) => ({ strokes: par + 1, putts: 2, firstPuttLength }));
  expect(maxBy(SHOT_CATEGORIES, (category) => byCategory[category])).toBe(expectedCategory);
});

it('gives putting no credit for shots holed from off the green', () => {
  const { byCategory } = compareWithTenHandicap((par) => ({
    strokes: par - 2,
    putts: 0,
    firstPuttLength: 'lag',
  }));
  expect(byCategory.putting).toBeCloseTo(0);
});

it('charges nothing to driving on par 3s', async () => {
  const holes = buildTeeSet().holes.map((hole) => ({ ...hole, par: 3, distance: 150 }));
  const course = buildCourse({ teeSets: [buildTeeSet({ holes, rating: null })] });
  await fc.assert(
    fc.property(holeEntries, (entries) => {
      const { byCategory } = compareWithTenHandicap((_par, index) => entries[index], course);
      expect(byCategory.teeShots).toBeCloseTo(0);
    }),
  );
});

it('credits 18 one-putts after missed greens to the short game', () => {
  const { byCategory } = compareWithTenHandicap((par) => ({ strokes: par, putts: 1 }));
  expect(byCategory.shortGame).toBeLessThan(-10);
});

it('charges putting one stroke for each extra putt on a green hit', () => {
  const twoPutting = compareWithTenHandicap((par) => ({ strokes: par, putts: 2 }));
  const threePutting = compareWithTenHandicap((par) => ({ strokes: par + 1, putts: 3 }));
  expect(threePutting.byCategory.putting - twoPutting.byCategory.putting).toBeCloseTo(18);
});

it('expects more strokes on a course with a higher rating', () => {
  const course = buildCourse({
    teeSets: [buildTeeSet({ rating: { courseRating: 74, slopeRating: 130 } })],
  });
  expect(compareWithTenHandicap((par) => ({ strokes: par + 1, putts: 2 }), course).scoringGap).toBeCloseTo(
    3.12,
  );
});

it('gives no estimate from strokes alone', () => {
  expect(compareWithTenHandicap(() => ({ strokes: 5 }))).toBeNull();
});
