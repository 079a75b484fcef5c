import { expect, it } from 'vitest';

import { buildCourse, buildTeeSet } from '../../test/builders.ts';
import { buildGroupRound, enterScore, getSideValues, PICKUP } from '../../test/group-builders.ts';
import { computeStablefordPoints } from './stableford.ts';

it.each([
  [null, 0],
  [8, 0],
  [7, 0],
  [6, 1],
  [5, 2],
  [4, 3],
  [3, 4],
  [2, 5],
  [1, 6],
])('scores net %s on a par 5 as %i points', (netStrokes, expectedPoints) => {
  expect(computeStablefordPoints(5, netStrokes)).toBe(expectedPoints);
});

it('scores a net 0 as 6 points for a playing handicap of 62', () => {
  const round = buildGroupRound({
    game: { format: 'stableford', allowancePercent: 100 },
    course: buildCourse({ teeSets: [buildTeeSet({ rating: { courseRating: 72, slopeRating: 130 } })] }),
    players: [{ handicapIndex: 54 }],
  });

  expect(getSideValues(enterScore(round, 0, 6, 4))).toEqual([6]);
});

it('scores a pickup as 0 points', () => {
  expect(getSideValues(buildGroupRound({ game: { format: 'stableford' }, holes: [[PICKUP]] }))).toEqual([0]);
});
