import * as fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';

import { buildPracticePlan } from '../../test/practice-builders.ts';
import { computeVitalityHistory } from '../vitality/index.ts';
import { computeReminderSchedule } from './reminder-schedule.ts';
import { DEFAULT_REMINDER_SETTINGS, MAX_MINUTE_OF_DAY } from './reminder-settings.ts';

const plans = [buildPracticePlan(['clock-drill'], { scheduledOn: '2026-05-20' })];
const occurredAt = new Date(2026, 4, 13, 10).toISOString();
const vitalityHistory = computeVitalityHistory([
  { type: 'drill', id: 'log', occurredAt, category: 'putting', quality: 5 },
]);

function computeSchedule({ settings, ...overrides } = {}) {
  return computeReminderSchedule({
    settings: { ...DEFAULT_REMINDER_SETTINGS, ...settings },
    isMember: true,
    plans: [],
    vitalityHistory: computeVitalityHistory([]),
    hasAnsweredDailyRule: false,
    excludedDates: [],
    now: new Date(2026, 4, 14, 12),
    ...overrides,
  });
}

function listTitlesOn(date, overrides) {
  return computeSchedule(overrides)
    .localReminders.filter(({ dueOn }) => dueOn === date)
    .map(({ title }) => title);
}

it.each([
  [{}, ['Practice is on for today']],
  [{ isPracticeEnabled: false }, ['Putting is about to fade']],
  [{ isPracticeEnabled: false, isVitalityEnabled: false }, ['Today’s rule is ready']],
  [{ isPracticeEnabled: false, isVitalityEnabled: false, isDailyRuleEnabled: false }, []],
])('chooses among three due reminders with the settings %j', (settings, expectedTitles) => {
  expect(listTitlesOn('2026-05-20', { plans, vitalityHistory, settings })).toEqual(expectedTitles);
});

it('reminds a lapsed member only of the daily rule', () => {
  expect(listTitlesOn('2026-05-20', { plans, vitalityHistory, isMember: false })).toEqual([
    'Today’s rule is ready',
  ]);
});

it('ignores a finished plan', () => {
  expect(listTitlesOn('2026-05-20', { plans: [{ ...plans[0], status: 'done' }] })).toEqual([
    'Today’s rule is ready',
  ]);
});

it('warns once for all the skills that a round protected', () => {
  const { localReminders } = computeSchedule({
    vitalityHistory: computeVitalityHistory([{ type: 'round', id: 'round', occurredAt }]),
    settings: { isDailyRuleEnabled: false },
  });

  expect(localReminders).toMatchObject([{ dueOn: '2026-05-20', title: '6 skills are about to fade' }]);
});

it.each([
  ['the daily rule is answered', { hasAnsweredDailyRule: true }],
  ['the time has passed', { settings: { minuteOfDay: 9 * 60 } }],
  ['today is excluded', { excludedDates: ['2026-05-14'] }],
])('starts tomorrow when %s', (_name, overrides) => {
  expect(computeSchedule(overrides).localReminders[0].dueOn).toBe('2026-05-15');
});

it('pushes the daily rule weekly after the 14 local days', () => {
  expect(computeSchedule().pushReminders.map(({ dueOn }) => dueOn.slice(5))).toEqual([
    '05-28',
    '06-04',
    '06-11',
    '06-18',
    '06-25',
    '07-02',
  ]);
});

afterEach(() => vi.unstubAllEnvs());

it('keeps the local time across a daylight saving change', () => {
  vi.stubEnv('TZ', 'America/New_York');

  const { localReminders } = computeSchedule({ now: new Date('2026-03-07T15:00:00Z') });

  expect(localReminders.slice(0, 2).map(({ dueAt }) => dueAt)).toEqual([
    '2026-03-07T22:00:00.000Z',
    '2026-03-08T21:00:00.000Z',
  ]);
});

it('schedules at most one reminder a day', async () => {
  await fc.assert(
    fc.property(fc.nat(MAX_MINUTE_OF_DAY), fc.nat(30 * 24), (minuteOfDay, hourOffset) => {
      const { localReminders, pushReminders } = computeSchedule({
        plans,
        vitalityHistory,
        settings: { minuteOfDay },
        now: new Date(2026, 4, 1, hourOffset),
      });

      const days = [...localReminders, ...pushReminders].map(({ dueAt }) => new Date(dueAt).toDateString());
      expect(days).toEqual([...new Set(days)]);
    }),
  );
});
