import { expect, it } from 'vitest';

import {
  applyToRound,
  buildGroupRound,
  enterHoles,
  getLeaderboard,
  getSideValues,
  PICKUP,
  PLAYER_IDS,
} from '../../test/group-builders.ts';
import { createPlayOrder, savePlayer, setPlayerWithdrawn } from '../rounds/index.ts';

const game = { format: 'skins' };

it.each([
  [
    [4, 0, 0, 0],
    [...Array(3).fill([4, 4, 4, 4]), [3, 4, 4, 4]],
  ],
  [
    [3, 0, 0, 0],
    [
      [4, 4, 5, 6],
      [5, 3, 3, 4],
      [4, 5, 5, PICKUP],
    ],
  ],
])('carries tied holes over to give %j', (expectedSkins, holes) => {
  expect(getSideValues(buildGroupRound({ game, holes }))).toEqual(expectedSkins);
});

it('carries over a hole that everyone picks up', () => {
  const round = buildGroupRound({
    game,
    holes: [
      [3, 4],
      [4, 4],
      [PICKUP, PICKUP],
    ],
  });

  expect(getLeaderboard(round).headline).toBe('Hole 4 is worth 3 skins');
});

it('waits for every player’s score', () => {
  expect(getSideValues(buildGroupRound({ game, holes: [[3, 4, null]] }))).toEqual([null, null, null]);
});

it('carries from the 18th to the 1st after a start on the 10th', () => {
  const playOrder = createPlayOrder({ courseHoleCount: 18, holeCount: 18, startHoleNumber: 10 });

  const round = buildGroupRound({ game, playOrder, holes: Array(9).fill([4, 4]) });

  expect(getLeaderboard(round).headline).toBe('Hole 1 is worth 10 skins');
});

it('leaves skins unclaimed after the last hole', () => {
  const round = buildGroupRound({ game, holes: [[3, 4], ...Array(17).fill([4, 4])] });

  expect(getLeaderboard(round).headline).toBe('Ann wins by 1 (17 skins unclaimed)');
});

it('stops waiting for a player who has left', () => {
  const round = buildGroupRound({
    game,
    holes: [
      [4, 4, 3],
      [4, 5, null],
    ],
  });

  const shortenedRound = applyToRound(round, setPlayerWithdrawn, {
    playerId: PLAYER_IDS[2],
    isWithdrawn: true,
  });

  expect(getSideValues(shortenedRound)).toEqual([1, 0, 1]);
});

it('keeps earlier skins when a player joins mid-round', () => {
  const round = buildGroupRound({ game, holes: [[3, 4]] });

  const joinedRound = applyToRound(round, savePlayer, {
    player: { ...round.players[1], id: PLAYER_IDS[2], name: 'Cy' },
  });

  expect(getSideValues(enterHoles(joinedRound, [[5, 5, 4]], 1))).toEqual([1, 0, 1]);
});

it('keeps a net tie when a better player joins mid-round', () => {
  const round = buildGroupRound({
    game,
    players: [{ handicapIndex: 12 }, { handicapIndex: 7 }],
    holes: [[4, 4]],
  });

  const joinedRound = applyToRound(round, savePlayer, {
    player: { ...round.players[1], id: PLAYER_IDS[2], handicapIndex: 0 },
  });

  expect(getSideValues(joinedRound)).toEqual([0, 0, 0]);
});
