import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  applyToRound,
  buildGroupRound,
  enterScore,
  getLeaderboard,
  getSideValues,
  PICKUP,
  PLAYER_IDS,
} from '../../test/group-builders.ts';
import { finishRound, setPlayerWithdrawn } from '../rounds/index.ts';

describe('Stroke Play', () => {
  const game = { format: 'strokePlay' };

  it('gives 10 strokes over nine holes to an 18-hole handicap of 20', () => {
    const round = buildGroupRound({
      game: { ...game, allowancePercent: 100 },
      playOrder: range(1, 10),
      players: [{ handicapIndex: 19.2 }],
      holes: [5, 5, 4, 5, 5, 5, 5, 4, 5].map((strokes) => [strokes]),
    });

    expect(getLeaderboard(round).standings[0].detail).toBe('Finished · 43 gross · 33 net');
  });

  it('compares players on different holes by their score to par', () => {
    const round = buildGroupRound({
      game,
      holes: [
        [4, 5],
        [5, null],
      ],
    });

    expect(getLeaderboard(round).headline).toBe('Ann leads by 1');
  });

  it('shares a rank between ties', () => {
    const { standings } = getLeaderboard(buildGroupRound({ game, holes: [[5, 4, 6, 5]] }));

    expect(standings.map(({ rank, isTied }) => [rank, isTied])).toEqual([
      [1, false],
      [2, true],
      [2, true],
      [4, false],
    ]);
  });

  it('ranks a player with no score last', () => {
    const { standings } = getLeaderboard(buildGroupRound({ game, holes: [[null, 9]] }));

    expect(standings.map(({ name }) => name)).toEqual(['Bob', 'Ann']);
  });

  it('counts a pickup as net double bogey', () => {
    const round = buildGroupRound({
      game: { ...game, isNet: false },
      players: [{ handicapIndex: 17 }],
      holes: [[PICKUP]],
    });

    expect(getSideValues(round)).toEqual([3]);
  });

  it('does not rank a player who left before the others', () => {
    const round = buildGroupRound({
      game,
      holes: [
        [5, 4],
        [6, null],
      ],
    });

    const shortenedRound = applyToRound(round, setPlayerWithdrawn, {
      playerId: PLAYER_IDS[1],
      isWithdrawn: true,
    });

    expect(getSideValues(shortenedRound)).toEqual([2, null]);
  });

  it('does not let a guest with fewer holes win a finished round', () => {
    const round = buildGroupRound({ game, holes: [...Array(17).fill([5, null]), [5, 5]] });

    expect(getLeaderboard(applyToRound(round, finishRound, { status: 'finished' })).headline).toBe(
      'Ann wins',
    );
  });

  it('recomputes after an earlier hole is corrected', () => {
    const round = buildGroupRound({ game, holes: Array(9).fill([5]) });

    expect(getLeaderboard(enterScore(round, 0, 2, 4)).standings[0].detail).toBe('Thru 9 · 44 strokes');
  });
});

describe('Best Ball', () => {
  const round = buildGroupRound({
    game: { format: 'bestBall' },
    holes: [
      [3, 6, 4, 5],
      [5, PICKUP, 7, 6],
    ],
  });

  it('counts the lowest score of each team', () => {
    expect(getSideValues(round)).toEqual([-1, 1]);
  });

  it('credits the player whose ball counted', () => {
    expect(getLeaderboard(round).standings[0].detail).toBe('Thru 2 · Ann ×2 · Bob ×0');
  });
});

describe('Scramble', () => {
  it('takes one score per team from any teammate', () => {
    const round = buildGroupRound({ game: { format: 'scramble' }, holes: [[null, 3, 5, null]] });

    expect(getSideValues(round)).toEqual([-1, 1]);
  });
});
