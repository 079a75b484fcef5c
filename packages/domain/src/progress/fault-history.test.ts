import { describe, expect, it } from 'vitest';

import { buildDatedEntry, NOW } from '../../test/progress-builders.ts';
import { listClearedFaults, listRecurringFaults } from './fault-history.ts';

function buildSwayEntries(agesInDays: number[]) {
  return agesInDays.map((age) => buildDatedEntry(age, { faultCodes: ['sway'] }));
}

function buildSwayFreeEntries(agesInDays: number[]) {
  return agesInDays.map((age) => buildDatedEntry(age, { absentFaultCodes: ['sway'] }));
}

describe('listRecurringFaults', () => {
  it.each([
    ['lists a fault seen on three separate days', buildSwayEntries([50, 20, 1]), ['sway']],
    ['counts two entries of one day once', buildSwayEntries([20, 1, 1]), []],
    ['ignores an entry older than 60 days', buildSwayEntries([61, 20, 1]), []],
    ['omits a cleared fault', [...buildSwayEntries([50, 40, 30]), ...buildSwayFreeEntries([3, 2, 1])], []],
    [
      'lists a fault that returned after clearing',
      [...buildSwayEntries([50, 40, 1]), ...buildSwayFreeEntries([9, 8, 7])],
      ['sway'],
    ],
  ])('%s', (_title, entries, expected) => {
    expect(listRecurringFaults(entries, NOW).map(({ faultCode }) => faultCode)).toEqual(expected);
  });
});

describe('listClearedFaults', () => {
  it.each([
    ['clears a fault once, after three analyses without it', buildSwayFreeEntries([4, 3, 2, 1]), ['sway']],
    ['keeps a fault absent from only two', buildSwayFreeEntries([2, 1]), []],
    [
      'ignores an analysis that did not measure it',
      [...buildSwayFreeEntries([3, 2]), buildDatedEntry(1)],
      [],
    ],
    ['restarts the count when it recurs', [...buildSwayFreeEntries([4, 2, 1]), ...buildSwayEntries([3])], []],
  ])('%s', (_title, laterEntries, expected) => {
    const clearedFaults = listClearedFaults([...buildSwayEntries([10]), ...laterEntries]);
    expect(clearedFaults.map(({ faultCode }) => faultCode)).toEqual(expected);
  });
});
