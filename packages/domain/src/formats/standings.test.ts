import { expect, it } from 'vitest';

import { buildGroupRound, getLeaderboard } from '../../test/group-builders.ts';
import { getLeaders } from './standings.ts';

it.each([
  { strokes: [5, 4, 6], expected: ['Bob'] },
  { strokes: [4, 4, 6], expected: ['Ann', 'Bob'] },
  { strokes: [4, 4, 4], expected: [] },
  { strokes: [null, null, null], expected: [] },
])('has the leaders $expected after $strokes', ({ strokes, expected }) => {
  const { standings } = getLeaderboard(buildGroupRound({ holes: [strokes], game: { format: 'strokePlay' } }));

  expect(getLeaders(standings).map(({ name }) => name)).toEqual(expected);
});
