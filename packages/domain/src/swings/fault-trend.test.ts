import { expect, it } from 'vitest';

import { buildMeasurement, buildSwing, buildSwingResult } from '../../test/swing-builders.ts';
import { findFaultTrend } from './fault-trend.ts';
import type { SwingFaultCode } from './swing-result.ts';

function buildMeasuredSwing(code: SwingFaultCode, value: number) {
  return buildSwing({ result: buildSwingResult([buildMeasurement(code, value)]) });
}

it.each([
  [[30], 'baseline'],
  [[21, 27, 31], 'better'],
  [[28, 31], 'similar'],
  [[31, 20], 'worse'],
  [[8, 31], 'resolved'],
])('classifies early extension of %j, newest first, as %s', (values, expectedVerdict) => {
  const swings = values.map((value) => buildMeasuredSwing('earlyExtension', value));

  expect(findFaultTrend(swings)?.verdict).toBe(expectedVerdict);
});

it('follows the most recent fault', () => {
  const swings = [buildMeasuredSwing('sway', 20), buildMeasuredSwing('earlyExtension', 30)];

  expect(findFaultTrend(swings)).toMatchObject({ code: 'sway', readings: [{ value: 20 }] });
});

it('returns null without a fault', () => {
  expect(findFaultTrend([buildSwing({ result: null }), buildMeasuredSwing('sway', 0)])).toBeNull();
});
