import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { RecapTranscriber } from '../features/coaching-inputs/pending-transcripts.tsx';
import { FriendLinkOpener } from '../features/friends/friend-link-opener.tsx';
import { LiveRoundReopener } from '../features/live-round/live-round-reopener.tsx';
import { NotificationHandler } from '../features/notifications/notification-handler.tsx';
import { ReminderScheduler } from '../features/reminders/reminder-scheduler.tsx';

/** The stack of a current or lapsed member. Components that work on every screen mount beside it. */
export function MemberLayout(): ReactNode {
  return (
    <>
      {/* From iOS 26 a swipe anywhere goes back by default, which competes with pagers and scrubbers. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
      <LiveRoundReopener />
      <FriendLinkOpener />
      <NotificationHandler />
      <RecapTranscriber />
      <ReminderScheduler />
    </>
  );
}
