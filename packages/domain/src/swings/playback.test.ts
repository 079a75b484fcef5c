import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildSwingResult } from '../../test/swing-builders.ts';
import { alignSwingTime } from './playback.ts';
import { getSkeletonAt } from './skeleton.ts';

const source = buildSwingResult([]);
const target = buildSwingResult([], {
  eventTimesMs: { address: 900, top: 2100, impact: 2500, finish: 3100 },
});

it.each([
  [1900, 2100],
  [2200, 2500],
  [2050, 2300],
  [0, 800],
])('aligns %d ms of one swing with %d ms of the other', (timeMs, expectedMs) => {
  expect(alignSwingTime(source, target, timeMs)).toBe(expectedMs);
});

it('never moves the other swing backward', async () => {
  await fc.assert(
    fc.property(fc.nat(4000), fc.nat(500), (timeMs, stepMs) => {
      expect(alignSwingTime(source, target, timeMs + stepMs)).toBeGreaterThanOrEqual(
        alignSwingTime(source, target, timeMs),
      );
    }),
  );
});

it.each([
  [2000, 150],
  [0, 100],
  [9000, 200],
])('places a joint at %d ms at x = %d', (timeMs, expectedX) => {
  expect(getSkeletonAt(source.track, timeMs).leftEar.x).toBe(expectedX);
});
