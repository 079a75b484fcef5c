import { expect, it } from 'vitest';

import {
  applyToRound,
  buildGroupRound,
  enterScore,
  FRIEND_USER_ID,
  PICKUP,
  PLAYER_IDS,
} from '../../test/group-builders.ts';
import { finishRound, getHoleScore, isConfirmedByPlayer, setHoleScore } from './index.ts';

const players = [{}, { userId: FRIEND_USER_ID }];
const [, BOB] = PLAYER_IDS;
const roundWithOwnScore = enterScore(buildGroupRound({ players }), 1, 0, 5, FRIEND_USER_ID);

it.each([6, PICKUP, null])('tells a scorer who enters %s whose value stands', (entry) => {
  expect(() => enterScore(roundWithOwnScore, 1, 0, entry)).toThrow(
    'Bob entered their own 5 on hole 1, so theirs stands.',
  );
});

it('keeps the confirmation when a scorer enters the same strokes', () => {
  expect(isConfirmedByPlayer(getHoleScore(enterScore(roundWithOwnScore, 1, 0, 5), BOB, 0))).toBe(true);
});

it('lets a player overwrite what a scorer entered', () => {
  const round = buildGroupRound({ players, holes: [[4, 6]] });

  expect(getHoleScore(enterScore(round, 1, 0, 5, FRIEND_USER_ID), BOB, 0).strokes).toBe(5);
});

it('protects putts that the player entered before any strokes', () => {
  const key = { playerId: BOB, playOrderIndex: 0 };
  const round = applyToRound(
    buildGroupRound({ players }),
    setHoleScore,
    { ...key, changes: { putts: 2 } },
    FRIEND_USER_ID,
  );

  expect(() => applyToRound(round, setHoleScore, { ...key, changes: { putts: 3 } })).toThrow('theirs stands');
});

it('lets a Scramble teammate correct the team’s score', () => {
  const round = buildGroupRound({ players, game: { format: 'scramble' }, holes: [[4, null]] });

  expect(enterScore(round, 1, 0, 3, FRIEND_USER_ID).scores.map(({ strokes }) => strokes)).toEqual([3, 3]);
});

it('refuses a scorer who is not in the round', () => {
  expect(() => enterScore(buildGroupRound(), 0, 0, 4, FRIEND_USER_ID)).toThrow('You’re not in this round.');
});

it('refuses a hole outside a nine-hole round', () => {
  const round = buildGroupRound({ playOrder: [1, 2, 3, 4, 5, 6, 7, 8, 9] });

  expect(() => enterScore(round, 0, 9, 4)).toThrow('That hole is not in this round.');
});

it('refuses to blank a hole of a finished round', () => {
  const round = applyToRound(buildGroupRound({ holes: Array(18).fill([5]) }), finishRound, {
    status: 'finished',
  });

  expect(() => enterScore(round, 0, 12, null)).toThrow('A finished round needs a score on this hole.');
});
