import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { buildFinishedRound, USER_ID } from '../../test/builders.ts';
import { getFinishedRounds } from '../rounds/index.ts';
import { selectRoundMoment } from './round-moment.ts';

function buildRoundsWithTotals(totals: number[]) {
  const rounds = totals.map((total, dayIndex) =>
    buildFinishedRound(
      range(18).map((holeIndex) => ({ strokes: holeIndex === 0 ? total - 85 : 5 })),
      { startedAt: `2026-05-0${dayIndex + 1}T09:00:00.000Z` },
    ),
  );
  return getFinishedRounds(rounds, USER_ID);
}

it.each([
  [[90], 'firstRound'],
  [[90, 87], 'goodRound'],
  [[90, 92], 'typicalRound'],
  [[90, 93], 'toughRound'],
])('greets the last of %j as %s', (totals, expectedMoment) => {
  const rounds = buildRoundsWithTotals(totals);

  expect(selectRoundMoment(rounds.at(-1), rounds)).toBe(expectedMoment);
});
