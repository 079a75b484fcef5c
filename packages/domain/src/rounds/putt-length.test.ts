import { expect, it } from 'vitest';

import { formatPuttLength, getPuttLength, PUTT_LENGTHS } from './putt-length.ts';

it.each([
  [1.9, 'short'],
  [2, 'medium'],
  [4, 'long'],
  [10, 'lag'],
])('classifies a putt of %d yards as %s', (distanceYards, expected) => {
  expect(getPuttLength(distanceYards)).toBe(expected);
});

it.each([
  ['yards', ['0–6 ft', '6–12 ft', '12–30 ft', '30+ ft']],
  ['meters', ['0–2 m', '2–4 m', '4–9 m', '9+ m']],
])('formats the bands for a golfer who plays in %s', (unit, expected) => {
  expect(PUTT_LENGTHS.map((puttLength) => formatPuttLength(puttLength, unit))).toEqual(expected);
});
