import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildMeasurement, EVENT_TIMES_MS } from '../../test/swing-builders.ts';
import { detectFaults, getMeasurementTrend, rateMeasurement } from './faults.ts';
import { SWING_FAULT_CODES } from './swing-result.ts';

const valueArbitrary = fc.double({ min: -100, max: 150, noNaN: true });

it.each([
  ['earlyExtension', 14, 'inRange'],
  ['earlyExtension', 18, 'borderline'],
  ['earlyExtension', 18.1, 'fault'],
  ['earlyExtension', -30, 'outsideRange'],
  ['hangingBack', 49, 'fault'],
  ['hangingBack', 95, 'outsideRange'],
  ['quickTempo', 1.6, 'fault'],
  ['quickTempo', 3, 'inRange'],
] as const)('rates %s of %d as %s', (code, value, expectedRating) => {
  expect(rateMeasurement(buildMeasurement(code, value))).toBe(expectedRating);
});

describe('detectFaults', () => {
  it('lists the fault with the widest margin first', () => {
    const faults = detectFaults(
      [buildMeasurement('sway', 15), buildMeasurement('hangingBack', 30)],
      EVENT_TIMES_MS,
    );

    expect(faults).toMatchObject([
      { code: 'hangingBack', frameMs: 2200 },
      { code: 'sway', frameMs: 1900 },
    ]);
  });

  it('gives even odds at the threshold', () => {
    expect(detectFaults([buildMeasurement('sway', 14.01)], EVENT_TIMES_MS)[0].confidence).toBe(0.5);
  });

  it('never has more confidence than the tracking quality', async () => {
    await fc.assert(
      fc.property(
        fc.constantFrom(...SWING_FAULT_CODES),
        valueArbitrary,
        fc.nat(100),
        (code, value, percent) => {
          const [fault] = detectFaults([buildMeasurement(code, value, percent / 100)], EVENT_TIMES_MS);

          expect(fault?.confidence ?? 0).toBeLessThanOrEqual(percent / 100);
        },
      ),
    );
  });
});

it.each([
  [30, 18, 'better'],
  [18, 30, 'worse'],
  [22, 20, 'similar'],
  [12, -4, 'bothInRange'],
])('rates a change in hip travel from %d to %d as %s', (before, after, expectedTrend) => {
  expect(
    getMeasurementTrend(
      buildMeasurement('earlyExtension', before),
      buildMeasurement('earlyExtension', after),
    ),
  ).toBe(expectedTrend);
});
