import { expect, it } from 'vitest';

import { getNextBaseline } from './baseline.ts';

it.each([
  [14.2, 10],
  [15.4, 10],
  [16, 15],
  [41, 25],
  [-2, 0],
])('compares index %d with handicap %d', (handicapIndex, expected) => {
  expect(getNextBaseline(handicapIndex).handicap).toBe(expected);
});
