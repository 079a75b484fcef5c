import { NOTIFICATION_CHANNEL_ID, notificationContentSchema } from '@golf/domain/notifications';
import * as ExpoNotifications from 'expo-notifications';

import type { NotificationPermission, Notifications } from '../services/notifications.ts';

function convertPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows its permission prompt only once a channel exists. The call does nothing on iOS. */
async function ensureChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
    name: 'Rounds and reminders',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

export function createNativeNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      await ensureChannel();
      return convertPermission(await ExpoNotifications.requestPermissionsAsync());
    },
    async getPushToken() {
      await ensureChannel();
      return (await ExpoNotifications.getExpoPushTokenAsync()).data;
    },
    async replaceSchedule(localNotifications) {
      await ensureChannel();
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      for (const { title, body, path, date } of localNotifications) {
        await ExpoNotifications.scheduleNotificationAsync({
          // The identifier makes two overlapping calls schedule each notification once.
          identifier: date.toISOString(),
          content: { title, body, data: { path } },
          trigger: {
            type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
            date,
            channelId: NOTIFICATION_CHANNEL_ID,
          },
        });
      }
    },
    subscribeToTaps(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
        const path = notificationContentSchema.shape.path.safeParse(
          response?.notification.request.content.data?.path,
        );
        if (!path.success) return;
        ExpoNotifications.clearLastNotificationResponse();
        listener(path.data);
      }
      // The response listener misses the tap that launched the app.
      handleResponse(ExpoNotifications.getLastNotificationResponse());
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
