import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { applyToRound, buildGroupRound, getLeaderboard, getSideValues } from '../../test/group-builders.ts';
import { finishRound } from '../rounds/index.ts';
import { buildGameCard } from './game-card.ts';
import { computeNassauBets, findPressingSide } from './nassau.ts';

const FRONT_NINE = range(1, 10);

/** Each of `holeResults` is 1 when Ann wins the hole and -1 when Bob does. */
function buildNassau(holeResults, game = {}, playOrder = range(1, 19)) {
  const holes = holeResults.map((result) => [4 - result, 4]);
  return buildGroupRound({ game: { format: 'nassau', ...game }, playOrder, holes });
}

function getBets(round) {
  return computeNassauBets(buildGameCard(round, round.games[0]), round.games[0]);
}

it.each([
  ['a manual press', [-1, -1, 0, 0, 0, 1, 1, 0, 0], { pressIndexes: [5] }, { 1: 0, 6: 2 }],
  [
    'automatic presses',
    [1, 1, 0, 1, 1, -1, 0, -1, 1],
    { pressRule: 'automatic' },
    { 1: 3, 3: 1, 6: -1, 9: 1 },
  ],
  ['2 down after the last hole', [0, 0, 0, 0, 0, 0, 0, 1, 1], { pressRule: 'automatic' }, { 1: 2 }],
  ['presses off', [1, 1, 1], { pressRule: 'off', pressIndexes: [2] }, { 1: 3 }],
])('scores a nine with %s', (_title, holeResults, game, expectedLeadsByStartHole) => {
  const bets = getBets(buildNassau(holeResults, game, FRONT_NINE));

  expect(Object.fromEntries(bets.map((bet) => [bet.startIndex + 1, bet.lead]))).toEqual(
    expectedLeadsByStartHole,
  );
});

it('ends a press from hole 9 with that hole', () => {
  const round = buildNassau([1, 0, 0, 0, 0, 0, 0, 0, -1, 1, 1], { pressIndexes: [8] });

  expect(getBets(round)[1]).toMatchObject({ name: 'Press from 9', lead: -1, isDecided: true });
});

it('scores each nine and the total separately', () => {
  const round = buildNassau([1, ...Array(15).fill(0), -1, -1]);

  expect(getLeaderboard(round).headline).toBe('Bob wins 2–1');
});

it('counts an open bet for the side that is up in it', () => {
  expect(getSideValues(buildNassau([-1]))).toEqual([0, 2]);
});

it('counts only decided bets in a round that ends early', () => {
  const round = applyToRound(buildNassau([1, ...Array(9).fill(0)]), finishRound, { status: 'finished' });

  expect(getSideValues(round)).toEqual([1, 0]);
});

it('plays the back nine first after a start on the 10th', () => {
  const round = buildNassau([1, 1], { pressRule: 'automatic' }, [...range(10, 19), ...FRONT_NINE]);

  expect(getBets(round).map(({ name }) => name)).toEqual([
    'Back nine',
    'Press from 12',
    'Front nine',
    'Total',
  ]);
});

it.each([
  ['the side that is down', [1], [], 'Bob'],
  ['the side that is down in the newest press', [1, 1, -1], [2], 'Ann'],
  ['nobody at all square', [1, -1], [], undefined],
  ['nobody on the first hole of a nine', Array(9).fill(1), [], undefined],
])('offers a press to %s', (_title, holeResults, pressIndexes, expectedName) => {
  const round = buildNassau(holeResults, { pressIndexes });
  const [game] = round.games;

  expect(findPressingSide(buildGameCard(round, game), game, holeResults.length)?.name).toBe(expectedName);
});
