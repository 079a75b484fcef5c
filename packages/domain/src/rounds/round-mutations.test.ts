import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildFinishedRound, USER_ID } from '../../test/builders.ts';
import { applyToRound, buildGroupRound, FRIEND_USER_ID, PLAYER_IDS } from '../../test/group-builders.ts';
import { computePlayerTotals, deleteRound, findFinishedRound, finishRound, setRoundDate } from './index.ts';

const [ANN, BOB, CY] = PLAYER_IDS;

describe('createRound', () => {
  it.each([
    ['a repeated player id', { players: [{}, { id: ANN }] }, 'already in this round'],
    ['a repeated account', { players: [{}, { userId: USER_ID }] }, 'already in this round'],
    ['tees from another card', { players: [{ teeSetId: CY }] }, 'Choose tees'],
    ['a repeated hole', { playOrder: Array(9).fill(1) }, 'Choose holes'],
    ['a creator who is not playing', { players: [{ userId: null }] }, 'not in this round'],
  ])('refuses %s', (_title, options, expectedMessage) => {
    expect(() => buildGroupRound(options)).toThrow(expectedMessage);
  });

  it.each([
    ['matchPlay', [[ANN, BOB]], 'at least 2 sides'],
    ['matchPlay', [[ANN], [ANN]], 'only one side'],
    ['matchPlay', [[ANN], []], 'Every side needs a player'],
    ['skins', [[ANN], [CY]], 'Only players in this round'],
    ['wolf', [[ANN], [BOB]], 'at least 3 players'],
    ['stableford', [[ANN, BOB]], 'no teams'],
  ])('refuses %s with invalid sides (%#)', (format, sides, expectedMessage) => {
    expect(() => buildGroupRound({ game: { format, sides } })).toThrow(expectedMessage);
  });

  it('scores each loop of a nine played twice separately', () => {
    const round = buildGroupRound({
      playOrder: [...range(1, 10), ...range(1, 10)],
      holes: [...Array(9).fill([4]), [6]],
    });

    expect(computePlayerTotals(round, round.players[0])).toMatchObject({ holeCount: 10, strokes: 42 });
  });
});

describe('finishRound', () => {
  it('keeps the complete nine of a round stopped after twelve holes', () => {
    const round = buildFinishedRound(Array(12).fill({ strokes: 5 }));

    expect(computePlayerTotals(round, round.players[0])).toMatchObject({ holeCount: 9, strokes: 45 });
  });

  it('refuses to finish with eight holes', () => {
    expect(() => buildFinishedRound(Array(8).fill({ strokes: 5 }))).toThrow('Score a full nine');
  });

  it('counts a pickup as par + 5 without a handicap', () => {
    const round = buildFinishedRound([{ isPickedUp: true }, ...Array(8).fill({ strokes: 5 })]);

    expect(computePlayerTotals(round, round.players[0])).toMatchObject({ strokes: 49, hasPickup: true });
  });

  it('finishes only the caller', () => {
    const round = buildGroupRound({
      players: [{}, { userId: FRIEND_USER_ID }],
      holes: Array(18).fill([4, 5]),
    });

    const { players } = applyToRound(round, finishRound, { status: 'finished' });

    expect(players.map(({ status }) => status)).toEqual(['finished', 'live']);
  });

  it('leaves an abandoned round out of the finished rounds', () => {
    const round = applyToRound(buildGroupRound({ holes: Array(9).fill([4]) }), finishRound, {
      status: 'abandoned',
    });

    expect(findFinishedRound(round, USER_ID)).toBeNull();
  });
});

describe('setRoundDate', () => {
  const finishedRound = buildFinishedRound(Array(9).fill({ strokes: 5 }));

  it('counts a finished round on its corrected day', () => {
    const round = applyToRound(finishedRound, setRoundDate, { playedOn: '2026-05-09' });

    expect(findFinishedRound(round, USER_ID).finishedAt).toBe('2026-05-09T15:00:00.000Z');
  });

  it('never moves finishedAt past the time of the correction', () => {
    const round = applyToRound(finishedRound, setRoundDate, { playedOn: '2026-06-01' });

    expect(findFinishedRound(round, USER_ID).finishedAt).toBe('2026-05-14T09:00:00.000Z');
  });

  it('refuses anyone but the organizer', () => {
    const round = buildGroupRound({ players: [{}, { userId: FRIEND_USER_ID }] });

    expect(() => applyToRound(round, setRoundDate, { playedOn: '2026-05-09' }, FRIEND_USER_ID)).toThrow(
      'Only the organizer',
    );
  });
});

it('keeps a friend’s scores when the owner deletes the round', () => {
  const round = buildGroupRound({ players: [{}, { userId: FRIEND_USER_ID }], holes: [[4, 5]] });

  expect(applyToRound(round, deleteRound, {})).toMatchObject({
    ownerId: null,
    players: [{ userId: null }, { userId: FRIEND_USER_ID }],
    scores: [{ strokes: 4 }, { strokes: 5 }],
  });
});
