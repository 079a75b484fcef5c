import type { NotificationContent } from '@golf/domain/notifications';

/** `denied` can be changed only in the system's settings. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification extends NotificationContent {
  date: Date;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Can stay pending while offline, so no screen may wait for it. */
  getPushToken(): Promise<string>;
  /** Replaces every pending local notification. iOS keeps at most 64. */
  replaceSchedule(localNotifications: LocalNotification[]): Promise<void>;
  /** Calls `listener` with the route of each tapped notification, including one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
