import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { USER_ID } from '../../test/builders.ts';
import { buildGroupRound, FRIEND_USER_ID } from '../../test/group-builders.ts';
import { findAccountPlayer } from '../rounds/index.ts';
import { computeHeadToHeadResults } from './head-to-head.ts';

function buildRound([ownIndex, friendIndex], holes, game) {
  const players = [{ handicapIndex: ownIndex }, { userId: FRIEND_USER_ID, handicapIndex: friendIndex }];
  return buildGroupRound({ players, holes, game });
}

function listResults(rounds, userId, friendId) {
  const finishedRounds = rounds.map((round) => ({
    round,
    player: findAccountPlayer(round, userId),
    isScramble: round.games[0]?.format === 'scramble',
  }));
  return computeHeadToHeadResults(finishedRounds).get(friendId) ?? [];
}

function findResult(round, userId, friendId) {
  return listResults([round], userId, friendId)[0] ?? null;
}

it.each([
  ['net when both have a handicap', [25, 2], Array(18).fill([5, 4]), 'won'],
  ['gross when one has no handicap', [25, null], Array(18).fill([5, 4]), 'lost'],
  ['equal cards as a tie', [10, 10], Array(18).fill([5, 5]), 'tied'],
  ['nothing while a score is missing', [10, 10], [...Array(17).fill([4, 5]), [4, null]], null],
])('compares %s', (_title, handicapIndexes, holes, expectedResult) => {
  expect(findResult(buildRound(handicapIndexes, holes), USER_ID, FRIEND_USER_ID)).toBe(expectedResult);
});

it('ignores a Scramble', () => {
  const round = buildRound([10, 20], Array(18).fill([4, null]), { format: 'scramble' });

  expect(findResult(round, USER_ID, FRIEND_USER_ID)).toBeNull();
});

it('keeps the latest 20 results, oldest first', () => {
  const [won, tied, lost] = [4, 5, 6].map((strokes) => buildRound([10, 10], Array(18).fill([strokes, 5])));

  expect(listResults([lost, ...Array(19).fill(tied), won], USER_ID, FRIEND_USER_ID)).toEqual([
    ...Array(19).fill('tied'),
    'won',
  ]);
});

it('gives the friend the opposite result', async () => {
  const strokes = fc.integer({ min: 3, max: 7 });
  const handicapIndex = fc.option(fc.integer({ min: -4, max: 36 }));
  const holes = fc.array(fc.tuple(strokes, strokes), { minLength: 18, maxLength: 18 });

  await fc.assert(
    fc.property(fc.tuple(handicapIndex, handicapIndex), holes, (handicapIndexes, entries) => {
      const round = buildRound(handicapIndexes, entries);
      const expectedResult = { won: 'lost', tied: 'tied', lost: 'won' }[
        findResult(round, USER_ID, FRIEND_USER_ID)
      ];

      expect(findResult(round, FRIEND_USER_ID, USER_ID)).toBe(expectedResult);
    }),
    { seed: 4, numRuns: 30 },
  );
});
