import { z } from 'zod';

import type { Endpoint } from '../sync/index.ts';

export const notificationContentSchema = z.object({
  title: z.string(),
  body: z.string(),
  /** The in-app route that a tap opens. */
  path: z.string().regex(/^\/(?!\/)/),
});
export type NotificationContent = z.infer<typeof notificationContentSchema>;

/** The Android channel of every notification. */
export const NOTIFICATION_CHANNEL_ID = 'default';

export const registerPushTokenEndpoint = {
  path: '/v1/push/register-token',
  requestSchema: z.object({ pushToken: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,200}]$/) }),
  responseSchema: z.object({}),
} satisfies Endpoint;
