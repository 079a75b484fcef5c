import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildCourse, buildFinishedRound, buildTeeSet } from '../../test/builders.ts';
import { buildScoredRound, buildTotalRound, toFinishedRounds } from '../../test/progress-builders.ts';
import { computeHandicapEstimate, findPlayedRating, getCountingEntries } from './index.ts';

const FRONT_NINE = range(1, 10);
const FRONT_RATING = { courseRating: 35.2, slopeRating: 121 };
const BACK_RATING = { courseRating: 36.1, slopeRating: 126 };

function estimateRounds(...rounds) {
  return computeHandicapEstimate(toFinishedRounds(...rounds));
}

function buildNine(totalStrokes: number) {
  const course = buildCourse({ teeSets: [buildTeeSet({ frontNineRating: FRONT_RATING })] });
  return buildTotalRound(totalStrokes, { course, playOrder: FRONT_NINE });
}

/** Hole 1 is a par 4 with stroke index 9. The other holes are parred, for 68 strokes. */
function buildRoundWithFirstHole(score) {
  return buildScoredRound((par, index) => (index === 0 ? score : { strokes: par }));
}

describe('computeHandicapEstimate', () => {
  it('has no index after two rounds', () => {
    expect(estimateRounds(buildTotalRound(90), buildTotalRound(92)).handicapIndex).toBeNull();
  });

  it('has an index after three rounds', () => {
    expect(estimateRounds(buildTotalRound(90), buildTotalRound(92), buildTotalRound(95)).handicapIndex).toBe(
      15.4,
    );
  });

  it.each([{ strokes: 12 }, { isPickedUp: true }])('caps %j at par + 5 before an index exists', (score) => {
    const { entries } = estimateRounds(buildRoundWithFirstHole(score));
    expect(entries[0].ratedRounds[0].adjustedGrossScore).toBe(77);
  });

  it('caps a hole at net double bogey from the preceding index', () => {
    const earlierRounds = [90, 92, 95].map((totalStrokes) => buildTotalRound(totalStrokes));
    const { entries } = estimateRounds(...earlierRounds, buildRoundWithFirstHole({ strokes: 12 }));
    expect(entries[3].ratedRounds[0]).toMatchObject({ courseHandicap: 16, adjustedGrossScore: 75 });
  });

  it('pairs two nines across a full round between them', () => {
    const { entries } = estimateRounds(buildNine(45), buildTotalRound(90), buildNine(48));
    expect(entries.map((entry) => entry.scoreDifferential)).toEqual([17.4, 21.1]);
  });

  it('keeps twelve scored holes as one unpaired nine', () => {
    const estimate = estimateRounds(buildFinishedRound(range(12).map(() => ({ strokes: 5 }))));
    expect(estimate).toMatchObject({ entries: [], unpairedNine: { adjustedGrossScore: 45 } });
  });

  it('gives an unrated round no differential', () => {
    const course = buildCourse({ teeSets: [buildTeeSet({ rating: null })] });
    expect(estimateRounds(buildTotalRound(90, { course }))).toMatchObject({
      entries: [],
      unratedRoundCount: 1,
    });
  });

  it('leaves out a scramble', () => {
    const [finishedRound] = toFinishedRounds(buildTotalRound(66));
    expect(computeHandicapEstimate([{ ...finishedRound, isScramble: true }]).entries).toEqual([]);
  });
});

describe('getCountingEntries', () => {
  it('counts the newer of two equal differentials', () => {
    const rounds = [90, 95, 90].map((totalStrokes) => buildTotalRound(totalStrokes));
    expect(getCountingEntries(estimateRounds(...rounds).entries).map(({ id }) => id)).toEqual([rounds[2].id]);
  });
});

describe('findPlayedRating', () => {
  const nineRatings = { frontNineRating: FRONT_RATING, backNineRating: BACK_RATING };

  it.each([
    [
      'halves the 18-hole rating for an unrated nine',
      {},
      FRONT_NINE,
      { courseRating: 35.4, slopeRating: 125 },
    ],
    ['uses the back nine’s own rating', nineRatings, range(10, 19), BACK_RATING],
    [
      'doubles a nine played twice',
      nineRatings,
      [...FRONT_NINE, ...FRONT_NINE],
      { courseRating: 70.4, slopeRating: 121 },
    ],
    [
      'adds two rated nines',
      { ...nineRatings, rating: null },
      range(1, 19),
      { courseRating: 71.3, slopeRating: 124 },
    ],
    [
      'reads a nine-hole rating of 62.5 as an 18-hole rating',
      { frontNineRating: { courseRating: 62.5, slopeRating: 114 } },
      FRONT_NINE,
      { courseRating: 31.25, slopeRating: 114 },
    ],
  ])('%s', (_title, ratings, holeNumbers, expected) => {
    const holes = holeNumbers.map((holeNumber) => ({ holeNumber, par: 4 }));
    expect(findPlayedRating(buildTeeSet(ratings), holes)).toEqual(expected);
  });
});
