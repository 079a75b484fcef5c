import { getVitalityHistory } from '@golf/domain/diagnosis';
import { drillLogType, practicePlanType } from '@golf/domain/practice';
import { toCalendarDate } from '@golf/domain/primitives';
import {
  computeReminderSchedule,
  reminderSchema,
  type Reminder,
  type ReminderRequest,
  type ReminderSchedule,
} from '@golf/domain/reminders';
import { getDailyAnswers, rulesAnswerType } from '@golf/domain/rules';
import { z } from 'zod';

import type { LocalStore } from '../../sync/local-store.ts';
import type { LocalValue } from '../../sync/local-values.ts';
import { selectFinishedRounds } from '../rounds/use-finished-rounds.ts';

/** What the system last accepted, and any reminder that was already delivered that day. */
export const LOCAL_REMINDERS: LocalValue<Reminder[]> = {
  key: 'localReminders',
  schema: z.array(reminderSchema),
  defaultValue: [],
};

/** What the server last accepted, and any reminder that was already pushed that day. */
export const PUSH_REMINDERS: LocalValue<Reminder[]> = { ...LOCAL_REMINDERS, key: 'pushReminders' };

function listDeliveredToday(reminders: readonly Reminder[], now: Date): Reminder[] {
  return reminders.filter(({ dueOn, dueAt }) => dueOn === toCalendarDate(now) && dueAt <= now.toISOString());
}

/** Records that `reminders` replaced the pending entries of `localValue` at `now`. */
export function storeReminders(
  store: LocalStore,
  localValue: LocalValue<Reminder[]>,
  reminders: Reminder[],
  now: Date,
): void {
  store.setLocalValue(localValue, [
    ...listDeliveredToday(store.getLocalValue(localValue), now),
    ...reminders,
  ]);
}

/** Computes the schedule of `userId` from `store`, without subscribing to it. */
export function readReminderSchedule(
  store: LocalStore,
  userId: string,
  { settings, isMember, now }: Pick<ReminderRequest, 'settings' | 'isMember' | 'now'>,
): ReminderSchedule {
  const conflictingReminders = [
    ...listDeliveredToday(store.getLocalValue(LOCAL_REMINDERS), now),
    ...store.getLocalValue(PUSH_REMINDERS),
  ];
  return computeReminderSchedule({
    settings,
    isMember,
    now,
    plans: store.getDocuments(practicePlanType),
    vitalityHistory: getVitalityHistory({
      finishedRounds: selectFinishedRounds(store, userId),
      drillLogs: store.getDocuments(drillLogType),
    }),
    hasAnsweredDailyRule: getDailyAnswers(store.getDocuments(rulesAnswerType)).has(toCalendarDate(now)),
    excludedDates: conflictingReminders.map(({ dueOn }) => dueOn),
  });
}
