import { describe, expect, it } from 'vitest';

import { buildDrillLog, buildPracticePlan } from '../../test/practice-builders.ts';
import {
  findBestResult,
  listDrillVitalityEvents,
  listOpenPlans,
  listPersonalBests,
  saveDrillLog,
} from './index.ts';

function buildResults(results: (number | null)[]) {
  return results.map((result, index) =>
    buildDrillLog({ result, completedAt: `2026-05-1${index}T09:00:00.000Z` }),
  );
}

describe('drill logs', () => {
  it('earns no Vitality for a skipped drill', () => {
    expect(listDrillVitalityEvents([buildDrillLog({ isSkipped: true, quality: null })])).toEqual([]);
  });

  it.each([{ quality: 0 }, { quality: 6 }, { isSkipped: true, quality: 3 }])('rejects %o', (overrides) => {
    expect(saveDrillLog.argsSchema.safeParse(buildDrillLog(overrides)).success).toBe(false);
  });

  it('treats a result of 0 as counted', () => {
    expect(findBestResult(buildResults([null, 0]), 'clock-drill')).toBe(0);
  });

  it('counts only an improvement as a personal best', () => {
    expect(listPersonalBests(buildResults([5, 4, 7, null, 7, 8]).reverse()).map((log) => log.result)).toEqual(
      [7, 8],
    );
  });
});

it('orders open plans by urgency', () => {
  const plans = (
    [
      { title: 'missed', scheduledOn: '2026-05-01' },
      { title: 'finished', status: 'done' },
      { title: 'next week', scheduledOn: '2026-05-21' },
      { title: 'tomorrow', scheduledOn: '2026-05-15' },
      { title: 'undated' },
      { title: 'today', scheduledOn: '2026-05-14' },
      { title: 'interrupted', status: 'inProgress' },
    ] as const
  ).map((overrides) => buildPracticePlan(['leapfrog'], overrides));

  expect(listOpenPlans(plans, '2026-05-14').map((plan) => plan.title)).toEqual([
    'interrupted',
    'today',
    'undated',
    'tomorrow',
    'next week',
    'missed',
  ]);
});
