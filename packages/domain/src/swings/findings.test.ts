import { expect, it } from 'vitest';

import { buildMeasurement, buildSwing, buildSwingResult } from '../../test/swing-builders.ts';
import { listLinkedDrills, listSwingPriorities } from './findings.ts';
import { SWING_FAULT_CODES } from './swing-result.ts';

it.each(SWING_FAULT_CODES)('links a drill that a beginner can do to %s', (code) => {
  expect(listLinkedDrills(code, { level: 'beginner', limitations: [] })).not.toEqual([]);
});

it.each([
  ['a fault before a borderline value', 26, 15, ['earlyExtension']],
  ['a borderline value when there is no fault', 4, 15, ['lossOfPosture']],
  ['no fault when all values are in range', 4, 5, []],
])('prioritizes %s', (_description, hipTravel, postureLoss, expectedFaultCodes) => {
  const result = buildSwingResult([
    buildMeasurement('earlyExtension', hipTravel),
    buildMeasurement('lossOfPosture', postureLoss),
  ]);

  expect(listSwingPriorities(buildSwing({ result }))).toMatchObject([
    { category: 'approach', faultCodes: expectedFaultCodes },
  ]);
});
