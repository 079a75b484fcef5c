import { zip } from 'es-toolkit';
import { expect, it } from 'vitest';

import { buildGroupRound, getLeaderboard, PICKUP } from '../../test/group-builders.ts';

const game = { format: 'matchPlay' };
const [WIN, HALF, LOSS] = [
  [4, 5],
  [4, 4],
  [4, 3],
];

const publishedMatch = buildGroupRound({
  game,
  playOrder: [1, 2, 3, 4, 5, 6, 7, 8, 9],
  holes: zip([4, 5, 9, 5, 7, 5, 3, 4, 5], [4, 6, 5, 5, 4, 6, 4, 4, 6]),
});

it('follows the running lead of the USGA’s example match', () => {
  expect(getLeaderboard(publishedMatch).standings[0].holeValues).toEqual([0, 1, 0, 0, -1, 0, 1, 1, 2]);
});

it('reports a match won on the last hole in holes up', () => {
  expect(getLeaderboard(publishedMatch).headline).toBe('Ann wins 2 up');
});

it.each([
  ['Ann wins 5&4', [...Array(9).fill(HALF), ...Array(5).fill(WIN), ...Array(4).fill(LOSS)]],
  ['Ann wins 10&8', Array(18).fill(WIN)],
  ['Bob 9 up, dormie', Array(9).fill(LOSS)],
  ['Match halved', Array(18).fill(HALF)],
  ['Bob 1 up thru 1', [[PICKUP, 15]]],
  ['All square thru 1', [[PICKUP, PICKUP]]],
  ['Cy & Di 1 up thru 1', [[4, 4, 8, 3]]],
  ['Hole 1 needs Bob’s score', [[4, null], WIN]],
])('reports "%s"', (expectedHeadline, holes) => {
  expect(getLeaderboard(buildGroupRound({ game, holes })).headline).toBe(expectedHeadline);
});
