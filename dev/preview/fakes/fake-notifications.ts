import type { NotificationPermission, Notifications } from '@golf/mobile/src/services/notifications.ts';
import { z } from 'zod';

function readPermission(): NotificationPermission {
  return z
    .enum(['granted', 'denied', 'undetermined'])
    .parse(localStorage.getItem('notificationPermission') ?? 'undetermined');
}

/** Keeps its permission and schedule in localStorage. A `notificationTap` window event with a path in `detail` is a tap. */
export const fakeNotifications: Notifications = {
  getPermission: async () => readPermission(),
  async requestPermission() {
    if (readPermission() === 'undetermined') localStorage.setItem('notificationPermission', 'granted');
    return readPermission();
  },
  getPushToken: async () => `ExponentPushToken[${crypto.randomUUID()}]`,
  replaceSchedule: async (localNotifications) =>
    localStorage.setItem('notificationSchedule', JSON.stringify(localNotifications)),
  subscribeToTaps(listener) {
    const handleTap = (event: Event): void => listener(z.object({ detail: z.string() }).parse(event).detail);
    window.addEventListener('notificationTap', handleTap);
    return () => window.removeEventListener('notificationTap', handleTap);
  },
};
