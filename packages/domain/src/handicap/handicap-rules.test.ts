import { range, sum } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  allocateHandicapStrokes,
  applyHandicapAllowance,
  combineNineHoleScores,
  computeHandicapIndex,
  computeMatchStrokes,
  computeMaximumHoleScores,
  computePlayingHandicap,
  computeScoreDifferential,
  computeScrambleHandicap,
} from './index.ts';

const STROKE_INDEXES = range(1, 19);

describe('computeScoreDifferential', () => {
  it.each([
    [95, 67.3, 111, 28.2],
    [90, 70.4, 125, 17.7],
    [97, 70.5, 131, 22.9],
    [104, 68.4, 117, 34.4],
    [65, 60, 100, 5.7],
    [69, 71.5, 125, -2.3],
    [70, 71.54, 113, -1.5],
    [70, 71.55, 113, -1.5],
    [70, 71.56, 113, -1.6],
  ])(
    'scores %d on rating %d and slope %d as %d',
    (adjustedGrossScore, courseRating, slopeRating, expected) => {
      expect(computeScoreDifferential({ adjustedGrossScore, courseRating, slopeRating })).toBe(expected);
    },
  );

  it('rejects a slope outside 55 to 155', () => {
    expect(() =>
      computeScoreDifferential({ adjustedGrossScore: 90, courseRating: 70, slopeRating: 162 }),
    ).toThrow('slopeRating must be between 55 and 155, received 162');
  });
});

describe('combineNineHoleScores', () => {
  it('adds the nines before rounding', () => {
    const rating = { courseRating: 35.2, slopeRating: 121 };
    expect(
      combineNineHoleScores({ ...rating, adjustedGrossScore: 45 }, { ...rating, adjustedGrossScore: 48 }),
    ).toBe(21.1);
  });
});

describe('computeHandicapIndex', () => {
  it.each([
    [[15.3, 15.2, 16.6], 13.2],
    [[40.7, 42.4, 36.1], 34.1],
    [[40.7, 42.4, 36.1, 45.9, 43.6, 45], 37.4],
    [[60, 62, 65], 54],
  ])('turns %j into %d', (differentials, expected) => {
    expect(computeHandicapIndex(differentials)).toBe(expected);
  });

  it('follows the lowest-N table for 2 to 21 rising differentials', () => {
    const indexes = range(2, 22).map((count) => computeHandicapIndex(range(10, 10 + count)));
    // prettier-ignore
    expect(indexes).toEqual([null, 8, 9, 10, 9.5, 10.5, 10.5, 11, 11, 11, 11.5, 11.5, 11.5, 12, 12, 12.5, 12.5, 13, 13.5, 14.5]);
  });

  it('ignores every differential before the latest 20', async () => {
    const differential = fc.integer({ min: -50, max: 600 }).map((tenths) => tenths / 10);
    await fc.assert(
      fc.property(
        fc.array(differential),
        fc.array(differential, { minLength: 20, maxLength: 20 }),
        (older, recent) => {
          expect(computeHandicapIndex([...older, ...recent])).toBe(computeHandicapIndex(recent));
        },
      ),
    );
  });
});

describe('computePlayingHandicap', () => {
  it.each([
    [8.6, 100, 10],
    [10.3, 100, 11],
    [8.6, 85, 8],
    [10.3, 85, 10],
  ])('gives index %d at %d percent %d strokes', (handicapIndex, allowancePercent, expected) => {
    const tees = { courseRating: 71, slopeRating: 125, par: 71, holeCount: 18 };
    expect(computePlayingHandicap({ ...tees, handicapIndex, allowancePercent })).toBe(expected);
  });

  it.each([
    [8.7, 35.3, 121, 4],
    [20, 36, 113, 10],
  ])('halves index %d for nine holes', (handicapIndex, courseRating, slopeRating, expected) => {
    expect(
      computePlayingHandicap({
        handicapIndex,
        courseRating,
        slopeRating,
        par: 36,
        holeCount: 9,
        allowancePercent: 100,
      }),
    ).toBe(expected);
  });
});

describe('allowances', () => {
  it.each([
    [10, 95, 10],
    [18, 95, 17],
    [27, 95, 26],
    [39, 95, 37],
    [-4, 85, -3],
    [16, 85, 14],
    [7, 85, 6],
    [26, 85, 22],
    [-5, 50, -2],
    [45, 70, 32],
  ])('reduces course handicap %d at %d percent to %d', (courseHandicap, allowancePercent, expected) => {
    expect(applyHandicapAllowance(courseHandicap, allowancePercent)).toBe(expected);
  });

  it.each([
    [[-4, 16, 7, 26], 90, [0, 18, 10, 27]],
    [[4, 5, 10, 15], 100, [0, 1, 6, 11]],
    [[5, 16, 10, 20], 90, [0, 10, 5, 14]],
    [[20, 5], 100, [15, 0]],
  ])('plays a match of %j off the lowest handicap', (courseHandicaps, allowancePercent, expected) => {
    expect(computeMatchStrokes(courseHandicaps, allowancePercent)).toEqual(expected);
  });

  it.each([
    [[20, 6, 28, 14], 10],
    [[20, 10], 7],
  ])('gives a scramble team of %j %d strokes', (courseHandicaps, expected) => {
    expect(computeScrambleHandicap(courseHandicaps)).toBe(expected);
  });
});

describe('allocateHandicapStrokes', () => {
  it.each([
    [-2, STROKE_INDEXES, [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, -1, -1]],
    [24, STROKE_INDEXES, [2, 2, 2, 2, 2, 2, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1]],
    [7, [8, 16, 6, 12, 2, 14, 4, 18, 10], [1, 0, 1, 1, 1, 1, 1, 0, 1]],
    [2, [null, null, null, 1], [1, 0, 0, 1]],
  ])('allocates %d strokes by stroke index', (playingHandicap, strokeIndexes, expected) => {
    expect(allocateHandicapStrokes(playingHandicap, strokeIndexes)).toEqual(expected);
  });

  it('allocates exactly the playing handicap for any stroke indexes', async () => {
    const strokeIndexes = fc.array(fc.option(fc.integer({ min: 1, max: 18 })), {
      minLength: 9,
      maxLength: 18,
    });
    await fc.assert(
      fc.property(fc.integer({ min: -12, max: 75 }), strokeIndexes, (playingHandicap, indexes) => {
        expect(sum(allocateHandicapStrokes(playingHandicap, indexes))).toBe(playingHandicap);
      }),
    );
  });
});

describe('computeMaximumHoleScores', () => {
  it.each([
    [4, 10, 15, 7],
    [4, 5, 24, 8],
    [3, 18, 24, 6],
    [4, 4, 4, 7],
    [4, 1, null, 9],
    [4, 1, 58, 9],
    [4, 18, -1, 5],
  ])(
    'caps a par %d with stroke index %d for course handicap %s at %d',
    (par, strokeIndex, courseHandicap, expected) => {
      const holes = STROKE_INDEXES.map((index) => ({ par, strokeIndex: index }));
      expect(computeMaximumHoleScores(holes, courseHandicap)[strokeIndex - 1]).toBe(expected);
    },
  );
});
