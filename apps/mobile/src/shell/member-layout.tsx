import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { LiveRoundReopener } from '../features/live-round/live-round-reopener.tsx';
import { NotificationHandler } from '../features/notifications/notification-handler.tsx';
import { ReminderScheduler } from '../features/reminders/reminder-scheduler.tsx';

/** The stack of a current or lapsed member. Components that work on every screen mount beside it. */
export function MemberLayout(): ReactNode {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <LiveRoundReopener />
      <NotificationHandler />
      <ReminderScheduler />
    </>
  );
}
