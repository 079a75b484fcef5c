import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { computeMaxGrossScore, computeNextRoundOutlook } from './index.ts';

function computeOutlook(scoreDifferentials: number[]) {
  return computeNextRoundOutlook(scoreDifferentials.map((scoreDifferential) => ({ scoreDifferential })));
}

describe('computeNextRoundOutlook', () => {
  it('returns null for one differential', () => {
    expect(computeOutlook([15])).toBeNull();
  });

  it('expires no entry of 19', () => {
    expect(computeOutlook(range(10, 29)).expiringEntry).toBeUndefined();
  });

  it('expires the oldest of the latest 20 entries', () => {
    expect(computeOutlook(range(10, 32)).expiringEntry).toEqual({ scoreDifferential: 12 });
  });

  it.each([
    ['the lowest of 3', [18, 15, 21], 15],
    ['the second lowest of 5, since 6 count two', [18, 15, 21, 30, 25], 18],
    ['the eighth lowest of the 19 retained', range(10, 30), 18],
  ])('counts a differential up to %s', (_title, scoreDifferentials, expected) => {
    expect(computeOutlook(scoreDifferentials).maxCountingDifferential).toBe(expected);
  });

  it.each([
    ['counting', range(10, 30), 14.5],
    ['non-counting', range(29, 9, -1), 13.5],
  ])('bounds an index of 13.5 when a %s entry expires', (_title, scoreDifferentials, expected) => {
    expect(computeOutlook(scoreDifferentials).maxHandicapIndex).toBe(expected);
  });
});

describe('computeMaxGrossScore', () => {
  it.each([
    [17.3, 89],
    [17.4, 90],
    [18.2, 90],
    [-0.7, 70],
  ])('converts the differential %d to %d strokes', (scoreDifferential, expected) => {
    expect(computeMaxGrossScore(scoreDifferential, { courseRating: 70.8, slopeRating: 125 })).toBe(expected);
  });
});
