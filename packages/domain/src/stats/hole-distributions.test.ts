import { describe, expect, it } from 'vitest';

import { computeScoreFrequencies, countFairwayResults } from './index.ts';

function buildHole(par: number, score) {
  return { par, score: { strokes: par, fairway: null, ...score } };
}

function listHoleCounts(strokesByHole: (number | null)[]) {
  const holes = strokesByHole.map((strokes) => buildHole(4, { strokes }));
  return computeScoreFrequencies(holes).map(({ holeCount }) => holeCount);
}

describe('computeScoreFrequencies', () => {
  it.each([
    ['scales to 18 holes', [4, 5, 5], [0, 6, 12, 0, 0]],
    ['counts an eagle with the birdies', [2], [18, 0, 0, 0, 0]],
    ['counts five over with the triple bogeys', [9], [0, 0, 0, 0, 18]],
    ['counts a pickup with the triple bogeys', [null], [0, 0, 0, 0, 18]],
    ['is empty without holes', [], []],
  ])('%s', (_title, strokesByHole, expected) => {
    expect(listHoleCounts(strokesByHole)).toEqual(expected);
  });
});

describe('countFairwayResults', () => {
  it('counts each tracked result', () => {
    const holes = ['left', 'right', 'right', null].map((fairway) => buildHole(4, { fairway }));
    expect(countFairwayResults(holes)).toEqual({ left: 1, hit: 0, right: 2 });
  });

  it('ignores a par 3', () => {
    expect(countFairwayResults([buildHole(3, { fairway: 'hit' })]).hit).toBe(0);
  });
});
