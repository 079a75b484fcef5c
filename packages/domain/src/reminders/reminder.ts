import { z } from 'zod';

import { notificationContentSchema } from '../notifications/index.ts';
import { calendarDateSchema, createTextSchema, instantSchema } from '../primitives/index.ts';
import type { Endpoint } from '../sync/index.ts';

/** Days covered by local notifications, from today. */
export const LOCAL_DAY_COUNT = 14;
/** Days covered by server pushes, after the local ones. */
export const PUSH_DAY_COUNT = 42;

export const reminderSchema = z.object({
  title: createTextSchema(120),
  body: createTextSchema(240),
  path: notificationContentSchema.shape.path.max(120),
  /** The golfer's local day at `dueAt`. */
  dueOn: calendarDateSchema,
  dueAt: instantSchema,
});
export type Reminder = z.infer<typeof reminderSchema>;

/** Replaces the reminders that the server will push unless the app is opened first. */
export const replacePushRemindersEndpoint = {
  path: '/v1/reminders/replace',
  requestSchema: z.object({
    reminders: z
      .array(reminderSchema)
      .max(PUSH_DAY_COUNT)
      .refine(
        (reminders) => new Set(reminders.map(({ dueOn }) => dueOn)).size === reminders.length,
        'There can be only one reminder a day.',
      ),
  }),
  responseSchema: z.object({}),
} satisfies Endpoint;
