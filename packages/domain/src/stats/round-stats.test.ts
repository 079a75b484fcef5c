import { expect, it } from 'vitest';

import { buildScoredRound, toFinishedRounds } from '../../test/progress-builders.ts';
import { computeRoundStats, computeStatValue } from './round-stats.ts';

function computeStats(getScore) {
  return computeRoundStats(toFinishedRounds(buildScoredRound(getScore))[0].holes);
}

it('gives untracked fairways a null percentage', () => {
  expect(computeStatValue('fairways', computeStats(() => ({ strokes: 5 })).fairways)).toBeNull();
});

it('leaves par 3s out of the fairways', () => {
  expect(computeStats(() => ({ strokes: 5, fairway: 'hit' })).fairways).toEqual({
    count: 14,
    holeCount: 14,
  });
});

it('averages putts over the tracked holes only', () => {
  const stats = computeStats((_par, index) => ({ strokes: 5, putts: index < 6 ? 2 : null }));
  expect(computeStatValue('putts', stats.putts)).toBe(36);
});

it('reads blank penalties as zero once one is entered', () => {
  const stats = computeStats((_par, index) => ({ strokes: 5, penalties: index === 0 ? 1 : null }));
  expect(computeStatValue('penalties', stats.penalties)).toBe(1);
});
