import { expect, it } from 'vitest';

import { buildGroupRound, getLeaderboard } from '../../test/group-builders.ts';
import { summarizeLeaderboard } from './leaderboard.ts';

it.each([
  { format: 'skins', strokes: [5, 4, 6], holeCount: 18, expected: 'Bob 18, Ann 0, Cy 0' },
  { format: 'skins', strokes: [5, 4, 6], holeCount: 1, expected: 'Hole 2 is worth 1 skin' },
  { format: 'matchPlay', strokes: [5, 4], holeCount: 18, expected: 'Bob wins 10&8' },
  { format: 'strokePlay', strokes: [5, 4, 6, 6, 6, 6], holeCount: 18, expected: 'Bob wins by 18' },
])('summarizes $format after $holeCount holes as $expected', ({ format, strokes, holeCount, expected }) => {
  const leaderboard = getLeaderboard(
    buildGroupRound({ game: { format }, holes: Array(holeCount).fill(strokes) }),
  );

  expect(summarizeLeaderboard(leaderboard)).toBe(expected);
});
