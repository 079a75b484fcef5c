import { describe, expect, it } from 'vitest';

import { buildRoundArgs, USER_ID } from '../../test/builders.ts';
import { applyToRound } from '../../test/group-builders.ts';
import { addPastRound, computePlayerTotals, findFinishedRound, setTotalStrokes } from './index.ts';

describe('a past round', () => {
  function addRound(result) {
    const { players, ...details } = buildRoundArgs(USER_ID);
    const args = { ...details, player: players[0], totalStrokes: null, holeScores: [], ...result };
    return addPastRound.applyChange(null, args, { userId: USER_ID, occurredAt: '2026-06-01T00:00:00.000Z' });
  }

  it('counts at the time it was played', () => {
    expect(findFinishedRound(addRound({ totalStrokes: 90 }), USER_ID).finishedAt).toBe(
      '2026-05-14T09:00:00.000Z',
    );
  });

  it('is refused with an impossible total', () => {
    expect(() => addRound({ totalStrokes: 9 })).toThrow('A total for 18 holes runs from 36 to 270.');
  });

  it('is refused with a hole missing', () => {
    expect(() => addRound({ holeScores: Array(17).fill({ strokes: 5 }) })).toThrow('every hole');
  });

  it('can have its total corrected', () => {
    const round = applyToRound(addRound({ totalStrokes: 90 }), setTotalStrokes, { totalStrokes: 88 });

    expect(computePlayerTotals(round, round.players[0]).toPar).toBe(16);
  });
});
