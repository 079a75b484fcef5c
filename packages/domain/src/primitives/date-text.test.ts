import { afterEach, expect, it, vi } from 'vitest';

import { formatDate } from './date-text.ts';

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['short', 'Sep 3'],
  ['shortWithYear', 'Sep 3, 2026'],
  ['shortWithTime', 'Sep 3, 2:05 PM'],
  ['shortWithWeekday', 'Thu, Sep 3'],
  ['long', 'September 3, 2026'],
  ['longWithWeekday', 'Thursday, Sep 3'],
  ['monthAndYear', 'September 2026'],
  ['shortMonth', 'Sep'],
  ['weekday', 'Thursday'],
  ['shortWeekday', 'Thu'],
  ['time', '2:05 PM'],
] as const)('formats the style %s as %s', (style, expectedText) => {
  expect(formatDate(new Date(2026, 8, 3, 14, 5), style)).toBe(expectedText);
});

it.each([
  ['Pacific/Honolulu', '2026-09-03T06:00:00.000Z', 'Sep 2'],
  ['Pacific/Auckland', '2026-09-03T18:00:00.000Z', 'Sep 4'],
  ['Pacific/Honolulu', '2026-09-03', 'Sep 3'],
  ['Pacific/Auckland', '2026-09-03', 'Sep 3'],
])('in %s, formats %s as %s', (timeZone, date, expectedText) => {
  vi.stubEnv('TZ', timeZone);

  expect(formatDate(date, 'short')).toBe(expectedText);
});
