import { expect, it } from 'vitest';

import { buildDrillLog } from '../../test/practice-builders.ts';
import { computePracticeMonths, computePracticeWeek } from './practice-time.ts';

function buildSixMinuteLogs(times: Date[]) {
  return times.map((time) => buildDrillLog({ minutes: 6, completedAt: time.toISOString() }));
}

it('sums minutes by local day', () => {
  const logs = buildSixMinuteLogs([
    new Date(2026, 4, 7, 23, 59),
    new Date(2026, 4, 8, 0, 1),
    new Date(2026, 4, 14, 8),
    new Date(2026, 4, 14, 23, 59),
  ]);

  expect(computePracticeWeek(logs, '2026-05-14').map((day) => day.minutes)).toEqual([6, 0, 0, 0, 0, 0, 12]);
});

it('sums minutes by local month across a new year', () => {
  const logs = buildSixMinuteLogs([
    new Date(2025, 10, 30, 23, 59),
    new Date(2025, 11, 31, 23, 59),
    new Date(2026, 0, 1),
    new Date(2026, 4, 14),
  ]);

  expect(computePracticeMonths(logs, new Date(2026, 4, 31)).map((month) => month.minutes)).toEqual([
    6, 6, 0, 0, 0, 6,
  ]);
});

it('counts no time for a skipped drill', () => {
  const log = buildDrillLog({ isSkipped: true, completedAt: new Date(2026, 4, 14).toISOString() });

  expect(computePracticeWeek([log], '2026-05-14').at(-1)?.minutes).toBe(0);
});
