import { expect, it } from 'vitest';

import {
  applyToRound,
  buildGroupRound,
  getLeaderboard,
  getSideValues,
  PLAYER_IDS,
} from '../../test/group-builders.ts';
import { setPlayerWithdrawn } from '../rounds/index.ts';
import { buildGameCard } from './game-card.ts';
import { getWolfTeeOrder } from './wolf.ts';

const [ANN, BOB, CY, DI] = PLAYER_IDS;

function buildWolfHole(strokes, choice = {}) {
  const choices = [{ playOrderIndex: 0, wolfId: ANN, partnerId: null, isBlind: false, ...choice }];
  return buildGroupRound({ game: { format: 'wolf', choices }, holes: [strokes] });
}

function getTeeOrder(round, playOrderIndex) {
  return getWolfTeeOrder(buildGameCard(round, round.games[0]), round.games[0], playOrderIndex);
}

it.each([
  ['a winning pair', [4, 6, 5, 5], { partnerId: BOB }, [2, 2, -2, -2]],
  ['a winning lone Wolf', [3, 4, 4, 4], {}, [6, -2, -2, -2]],
  ['a losing lone Wolf', [5, 4, 6, 6], {}, [-6, 2, 2, 2]],
  ['a winning blind Wolf', [3, 4, 4, 4], { isBlind: true }, [9, -3, -3, -3]],
  ['a tie', [4, 5, 4, 6], { partnerId: BOB }, [0, 0, 0, 0]],
])('scores %s', (_title, strokes, choice, expectedPoints) => {
  expect(getSideValues(buildWolfHole(strokes, choice))).toEqual(expectedPoints);
});

it('rotates the tee order', () => {
  expect(getTeeOrder(buildWolfHole([4, 4, 4, 4]), 5)).toEqual([BOB, CY, DI, ANN]);
});

it('makes last place the Wolf after the last full rotation', () => {
  expect(getTeeOrder(buildWolfHole([4, 6, 5, 5], { partnerId: BOB }), 16)[0]).toBe(CY);
});

it('takes no points from a player who has left', () => {
  const round = applyToRound(buildWolfHole([3, 4, 4, null]), setPlayerWithdrawn, {
    playerId: DI,
    isWithdrawn: true,
  });

  expect(getSideValues(round)).toEqual([4, -2, -2, 0]);
});

it('asks for the choice on a hole that was scored without one', () => {
  const round = buildGroupRound({ game: { format: 'wolf' }, holes: [[3, 4, 4]] });

  expect(getLeaderboard(round).headline).toBe('Hole 1 needs the Wolf’s pick');
});
