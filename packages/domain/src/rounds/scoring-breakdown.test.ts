import { expect, it } from 'vitest';

import { buildLiveRound } from '../../test/builders.ts';
import { computeParAverages, countScoreBands, getCardHoles } from './index.ts';

/** The first four pars are 4, 5, 3 and 4. */
function buildHoles(strokesByHole) {
  const round = buildLiveRound(strokesByHole.map((strokes) => ({ strokes })));
  return getCardHoles(round, round.players[0]);
}

it.each([
  ['an eagle as a birdie', 2, [1, 0, 0, 0]],
  ['a par', 4, [0, 1, 0, 0]],
  ['a triple bogey as a double', 7, [0, 0, 0, 1]],
])('counts %s', (_description, strokes, expectedCounts) => {
  expect(countScoreBands(buildHoles([strokes])).map(({ holeCount }) => holeCount)).toEqual(expectedCounts);
});

it('averages only the pars that have a score', () => {
  expect(computeParAverages(buildHoles([4, 7, null, 5]))).toEqual([
    { par: 4, averageStrokes: 4.5 },
    { par: 5, averageStrokes: 7 },
  ]);
});
