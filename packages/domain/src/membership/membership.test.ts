import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { HOUR_MS } from '../primitives/index.ts';
import { computeAnnualSavingPercent, getCachedMembershipStatus, isWriteCovered } from './index.ts';

function toInstant(hour) {
  return hour === null ? null : new Date(Date.UTC(2026, 0) + hour * HOUR_MS).toISOString();
}

/** Every time is in hours after the last sync. */
function getStatus({ expiryHour, offlineHour, nowHour }) {
  const cache = {
    membership: { expiresAt: toInstant(expiryHour) },
    syncedAt: toInstant(0),
    offlineSince: toInstant(offlineHour),
  };
  return getCachedMembershipStatus(cache, new Date(toInstant(nowHour)));
}

it.each([
  ['active', 'after 72 hours offline', { expiryHour: 999, offlineHour: 0, nowHour: 72 }],
  ['unverified', 'after 73 hours offline', { expiryHour: 999, offlineHour: 0, nowHour: 73 }],
  ['active', 'when opened offline after a week unused', { expiryHour: 999, offlineHour: 168, nowHour: 170 }],
  ['active', 'when the renewal date passes offline', { expiryHour: 1, offlineHour: 0, nowHour: 48 }],
  ['unverified', 'long after an unconfirmed renewal date', { expiryHour: 1, offlineHour: 168, nowHour: 170 }],
  ['lapsed', 'once the server has confirmed the expiry', { expiryHour: -1, offlineHour: null, nowHour: 0 }],
])('is %s %s', (expectedStatus, _title, hours) => {
  expect(getStatus(hours)).toBe(expectedStatus);
});

it('never allows a write that the server would reject', async () => {
  const hour = fc.nat(300);
  await fc.assert(
    fc.asyncProperty(
      fc.record({ expiryHour: hour, offlineHour: fc.option(hour), nowHour: hour }),
      (hours) => {
        fc.pre(getStatus(hours) === 'active');
        expect(isWriteCovered({ expiresAt: toInstant(hours.expiryHour) }, toInstant(hours.nowHour))).toBe(
          true,
        );
      },
    ),
  );
});

it.each([
  [9.99, 69.99, 41],
  [9.99, 59.94, 50],
  [1500, 12000, 33],
  [5, 70, 0],
])(
  'computes the saving for %d a month and %d a year as %i percent',
  (monthlyPrice, annualPrice, expectedPercent) => {
    expect(computeAnnualSavingPercent(monthlyPrice, annualPrice)).toBe(expectedPercent);
  },
);
