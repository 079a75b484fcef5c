import { expect, it } from 'vitest';

import { buildGroupRound, getLeaderboard } from '../../test/group-builders.ts';
import { summarizeLeaderboard } from './leaderboard.ts';

it.each([
  { format: 'skins', strokes: [5, 4, 6], expected: 'Bob 1, Ann 0, Cy 0' },
  { format: 'matchPlay', strokes: [5, 4], expected: 'Bob 1 up thru 1' },
  { format: 'strokePlay', strokes: [5, 4, 6, 6, 6, 6], expected: 'Bob leads by 1' },
])('summarizes $format after $strokes as $expected', ({ format, strokes, expected }) => {
  const leaderboard = getLeaderboard(buildGroupRound({ game: { format }, holes: [strokes] }));

  expect(summarizeLeaderboard(leaderboard)).toBe(expected);
});
