import { getVitalityHistory } from '@golf/domain/diagnosis';
import { buildDatedLog, NOW } from '@golf/domain/test/progress-builders';
import { computeVitality } from '@golf/domain/vitality';

import { describeVitality } from './describe-vitality.ts';

it.each([
  ['A round or a drill builds it', []],
  ['1 skill is protected', [buildDatedLog(1)]],
  ['Putting is fading', [buildDatedLog(9), buildDatedLog(1, { category: 'approach' })]],
  ['2 skills are fading', [buildDatedLog(9), buildDatedLog(9, { category: 'approach' })]],
])('returns "%s"', (expected, drillLogs) => {
  const vitality = computeVitality(getVitalityHistory({ finishedRounds: [], drillLogs }), NOW);

  expect(describeVitality(vitality)).toBe(expected);
});
