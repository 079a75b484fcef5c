import { describe, expect, it } from 'vitest';

import {
  applyToRound,
  buildGroupRound,
  FRIEND_USER_ID,
  GAME_ID,
  PLAYER_IDS,
} from '../../test/group-builders.ts';
import { createGame } from '../formats/index.ts';
import {
  getHoleScore,
  removeGame,
  removePlayer,
  saveGame,
  savePlayer,
  setPress,
  setWolfChoice,
} from './index.ts';

const [ANN, BOB, CY] = PLAYER_IDS;
const players = [{}, { userId: FRIEND_USER_ID }];

describe('players', () => {
  it.each([
    { isHandicapEdited: true, expected: 21 },
    { isHandicapEdited: false, expected: 12 },
  ])(
    'has handicap $expected after a mid-round save with isHandicapEdited $isHandicapEdited',
    ({ isHandicapEdited, expected }) => {
      const round = buildGroupRound({ players: [{}, { handicapIndex: 12 }], holes: [[4, 5]] });

      const editedRound = applyToRound(round, savePlayer, {
        player: { ...round.players[1], handicapIndex: 21 },
        isHandicapEdited,
      });

      expect(editedRound.players[1].handicapIndex).toBe(expected);
    },
  );

  it('gives a player who joins a Scramble the team’s scores', () => {
    const round = buildGroupRound({ game: { format: 'scramble' }, holes: [[3, null]] });

    const joinedRound = applyToRound(round, savePlayer, { player: { ...round.players[1], id: CY } });

    expect(getHoleScore(joinedRound, CY, 0).strokes).toBe(3);
  });

  it('keeps scores in hole order when a player joins a Scramble', () => {
    const round = buildGroupRound({ game: { format: 'scramble' }, holes: Array(2).fill([4, null]) });

    const { scores } = applyToRound(round, savePlayer, { player: { ...round.players[1], id: CY } });

    expect(scores.map(({ playOrderIndex }) => playOrderIndex)).toEqual([0, 0, 0, 1, 1, 1]);
  });

  it('removes a guest from the games', () => {
    const round = buildGroupRound({ game: { format: 'skins' }, holes: [[4, 5, 6]] });

    expect(applyToRound(round, removePlayer, { playerId: CY }).games[0].sides).toEqual([[ANN], [BOB]]);
  });

  it('ends a match whose only opponent is removed', () => {
    const round = buildGroupRound({ game: { format: 'matchPlay' } });

    expect(applyToRound(round, removePlayer, { playerId: BOB }).games).toEqual([]);
  });

  it('refuses to erase a friend’s scores', () => {
    const round = buildGroupRound({ players, holes: [[4, 5]] });

    expect(() => applyToRound(round, removePlayer, { playerId: BOB })).toThrow('Bob’s scores are theirs.');
  });

  it('refuses a removal by anyone but the organizer', () => {
    expect(() =>
      applyToRound(buildGroupRound({ players }), removePlayer, { playerId: ANN }, FRIEND_USER_ID),
    ).toThrow('Only the organizer');
  });
});

describe('games', () => {
  it('keeps a press from another phone when the settings are saved', () => {
    const round = buildGroupRound({ players, game: { format: 'nassau' } });
    const pressedRound = applyToRound(
      round,
      setPress,
      { gameId: GAME_ID, playOrderIndex: 3, isPressed: true },
      FRIEND_USER_ID,
    );

    const { games } = applyToRound(pressedRound, saveGame, {
      game: { ...round.games[0], allowancePercent: 80 },
    });

    expect(games).toMatchObject([{ allowancePercent: 80, pressIndexes: [3] }]);
  });

  it('refuses a Wolf who partners themselves', () => {
    const round = buildGroupRound({ playerCount: 3, game: { format: 'wolf' } });
    const choice = { playOrderIndex: 0, wolfId: ANN, partnerId: ANN, isBlind: false };

    expect(() => applyToRound(round, setWolfChoice, { gameId: GAME_ID, choice })).toThrow('one other player');
  });

  it('refuses to turn Scramble scores into personal ones', () => {
    const round = buildGroupRound({ game: { format: 'scramble' }, holes: [[3, null]] });

    expect(() => applyToRound(round, removeGame, { gameId: GAME_ID })).toThrow('once scoring has started');
  });

  it('refuses a second game beside a Scramble', () => {
    const round = buildGroupRound({ game: { format: 'scramble' } });

    expect(() => applyToRound(round, saveGame, { game: createGame(CY, 'skins', round.players) })).toThrow(
      'without other games',
    );
  });
});
