import { expect, it } from 'vitest';

import { buildScoredRound, toFinishedRounds } from '../../test/progress-builders.ts';
import { computeRoundScore } from './round-score.ts';

it('scores a pickup as the handicap maximum', () => {
  const [round] = toFinishedRounds(
    buildScoredRound((par, index) => (index === 0 ? { isPickedUp: true } : { strokes: par })),
  );
  expect(computeRoundScore(round)).toMatchObject({ strokes: 77, toPar: 5 });
});
