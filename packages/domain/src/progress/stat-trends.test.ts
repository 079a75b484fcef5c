import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import {
  buildPuttingRound,
  buildScoredRound,
  buildTotalRound,
  toFinishedRounds,
} from '../../test/progress-builders.ts';
import { computeMetricTrend } from './stat-trends.ts';

it('compares the latest 10 rounds with the 10 before', () => {
  const rounds = range(25).map((index) => buildTotalRound(100 - index));
  expect(computeMetricTrend('scoreToPar', toFinishedRounds(...rounds))).toMatchObject({
    recentValue: 8.5,
    previousValue: 18.5,
  });
});

it('scales a nine to 18 holes', () => {
  const rounds = toFinishedRounds(buildTotalRound(45, { playOrder: range(1, 10) }));
  expect(computeMetricTrend('scoreToPar', rounds).recentValue).toBe(18);
});

it('has no point for a round that did not track the stat', () => {
  const rounds = toFinishedRounds(
    buildScoredRound(() => ({ strokes: 5 })),
    buildPuttingRound(1, 2),
  );
  expect(computeMetricTrend('putts', rounds).points.map(({ value }) => value)).toEqual([38]);
});
