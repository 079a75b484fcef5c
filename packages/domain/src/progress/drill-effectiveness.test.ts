import { expect, it } from 'vitest';

import { buildDatedLog, buildPuttingRound, NOW, toFinishedRounds } from '../../test/progress-builders.ts';
import { getVitalityHistory } from '../diagnosis/index.ts';
import { computeDrillEffects, computeMetricChange } from './drill-effectiveness.ts';

function measureDrills(drillLogs) {
  return computeDrillEffects(drillLogs, getVitalityHistory({ finishedRounds: [], drillLogs }), NOW);
}

it('averages the Vitality change over each finished 14-day window', () => {
  // From 0: +3, +3 five days later, and 1 of decay. From 3: +3, and 3.5 of decay.
  const [effect] = measureDrills([buildDatedLog(40), buildDatedLog(35), buildDatedLog(1)]);
  expect(effect).toMatchObject({ vitalityChange: 2.25, isProvisional: false });
});

it('marks a drill without a finished window as provisional', () => {
  expect(measureDrills([buildDatedLog(1)])).toMatchObject([{ vitalityChange: 3, isProvisional: true }]);
});

it('leaves out a skipped drill', () => {
  expect(measureDrills([buildDatedLog(20, { isSkipped: true, quality: null })])).toEqual([]);
});

it('compares the matching stat in the 14 days on each side', () => {
  const [effect] = measureDrills([buildDatedLog(20)]);
  const rounds = toFinishedRounds(
    buildPuttingRound(40, 9),
    buildPuttingRound(25, 5),
    buildPuttingRound(15, 2),
  );
  expect(computeMetricChange(effect, rounds)).toEqual({
    metricKey: 'putts',
    valueBefore: 41,
    valueAfter: 38,
  });
});

it('has no stat change without an earlier round', () => {
  const [effect] = measureDrills([buildDatedLog(20)]);
  expect(computeMetricChange(effect, toFinishedRounds(buildPuttingRound(15, 2)))).toBeNull();
});
