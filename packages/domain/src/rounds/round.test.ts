import { sortBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { USER_ID } from '../../test/builders.ts';
import { buildGroupRound, enterScore, PLAYER_IDS } from '../../test/group-builders.ts';
import { getEditInstant } from '../sync/index.ts';
import { roundType } from './round.ts';
import { setHoleScore } from './set-hole-score.ts';

it('orders scores by hole and player, whatever the order of entry', async () => {
  await fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(3), fc.nat(17))), (entries) => {
      const { scores } = entries.reduce(
        (round, [playerIndex, playOrderIndex]) => enterScore(round, playerIndex, playOrderIndex, 4),
        buildGroupRound({ playerCount: 4 }),
      );

      expect(scores).toEqual(sortBy(scores, ['playOrderIndex', 'playerId']));
    }),
  );
});

it('keeps the last correction, however the clock moves between edits', async () => {
  const editArbitrary = fc.record({ strokes: fc.integer({ min: 1, max: 15 }), clockMs: fc.nat() });
  await fc.assert(
    fc.property(fc.array(editArbitrary, { minLength: 1 }), (edits) => {
      const { scores } = edits.reduce(
        (round, { strokes, clockMs }) =>
          setHoleScore.applyChange(
            round,
            { playerId: PLAYER_IDS[0], playOrderIndex: 0, changes: { strokes } },
            { userId: USER_ID, occurredAt: getEditInstant(roundType, round, new Date(clockMs)) },
          ),
        buildGroupRound(),
      );

      expect(scores[0].strokes).toBe(edits.at(-1).strokes);
    }),
  );
});
