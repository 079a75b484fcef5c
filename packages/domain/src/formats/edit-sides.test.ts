import { expect, it } from 'vitest';

import { movePlayer, swapPlayers } from './edit-sides.ts';

const SIDES = [['ann', 'bob'], ['cy']];

it('swaps players between sides', () => {
  expect(swapPlayers(SIDES, 'ann', 'cy')).toEqual([['cy', 'bob'], ['ann']]);
});

it('replaces a player with one who is on no side', () => {
  expect(swapPlayers(SIDES, 'di', 'bob')).toEqual([['ann', 'di'], ['cy']]);
});

it('moves a player to another side', () => {
  expect(movePlayer(SIDES, 'bob', 1)).toEqual([['ann'], ['cy', 'bob']]);
});

it('removes a player who is moved to no side', () => {
  expect(movePlayer(SIDES, 'bob', null)).toEqual([['ann'], ['cy']]);
});
