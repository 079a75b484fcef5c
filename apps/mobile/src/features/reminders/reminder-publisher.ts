import { replacePushRemindersEndpoint, type Reminder, type ReminderSchedule } from '@golf/domain/reminders';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { Mutex } from 'es-toolkit/promise/mutex';

import type { Services } from '../../services/services.ts';
import type { LocalValue } from '../../sync/local-values.ts';
import type { OpenAccount } from '../../sync/open-account.ts';
import { LOCAL_REMINDERS, PUSH_REMINDERS, storeReminders } from './stored-schedule.ts';

type ReplaceReminders = (reminders: Reminder[]) => Promise<unknown>;
type PublishReminders = (
  getSchedule: () => ReminderSchedule,
  isOnline: boolean,
  signal: AbortSignal,
) => Promise<void>;

/** Returns a function that gives a schedule's local part to the system and, when `isOnline`, the rest to the server. */
export function createReminderPublisher(
  { notifications, clock }: Pick<Services, 'notifications' | 'clock'>,
  { store, apiClient }: OpenAccount,
): PublishReminders {
  /** Serializes calls to `replaceReminders`, and skips one that repeats the last accepted list. */
  function createWriter(
    localValue: LocalValue<Reminder[]>,
    replaceReminders: ReplaceReminders,
  ): (reminders: Reminder[], signal: AbortSignal) => Promise<void> {
    const mutex = new Mutex();
    let acceptedReminders: Reminder[] | null = null;
    return async (reminders, signal) => {
      await mutex.acquire();
      try {
        if (signal.aborted || isEqual(reminders, acceptedReminders)) return;
        acceptedReminders = null;
        await replaceReminders(reminders);
        // After an abort the store can be closed by sign-out. Otherwise a newer call follows.
        if (signal.aborted) return;
        storeReminders(store, localValue, reminders, clock.getNow());
        acceptedReminders = reminders;
      } finally {
        mutex.release();
      }
    };
  }

  const writeLocalReminders = createWriter(LOCAL_REMINDERS, (reminders) =>
    notifications.replaceSchedule(
      reminders.map(({ title, body, path, dueAt }) => ({ title, body, path, date: new Date(dueAt) })),
    ),
  );
  const writePushReminders = createWriter(PUSH_REMINDERS, (reminders) =>
    apiClient.callEndpoint(replacePushRemindersEndpoint, { reminders }),
  );

  return async (getSchedule, isOnline, signal) => {
    const { localReminders, pushReminders } = getSchedule();
    await writeLocalReminders(localReminders, signal);
    if (!isOnline) return;
    await writePushReminders(pushReminders, signal);
    // The server has released the days that it held, so they can now have local reminders.
    if (!signal.aborted) await writeLocalReminders(getSchedule().localReminders, signal);
  };
}
