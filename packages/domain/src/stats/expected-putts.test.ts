import { expect, it } from 'vitest';

import { getBaseline } from './baseline.ts';
import { computeExpectedPutts } from './expected-putts.ts';

it.each([
  [0, 'short', 1.13],
  [0, 'lag', 2.06],
  [10, 'medium', 1.7],
  [25, 'long', 2.03],
])('gives handicap %d from a %s putt %d putts', (handicap, puttLength, expected) => {
  expect(computeExpectedPutts(puttLength, getBaseline(handicap))).toBeCloseTo(expected);
});
