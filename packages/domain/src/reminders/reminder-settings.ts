import { z } from 'zod';

import { idSchema } from '../primitives/index.ts';
import { defineMutation, type DocumentType } from '../sync/index.ts';

export const MAX_MINUTE_OF_DAY = 24 * 60 - 1;

const reminderSettingsSchema = z.object({
  isPracticeEnabled: z.boolean(),
  isVitalityEnabled: z.boolean(),
  isDailyRuleEnabled: z.boolean(),
  /** Local time, in minutes after midnight. */
  minuteOfDay: z.int().min(0).max(MAX_MINUTE_OF_DAY),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  isPracticeEnabled: true,
  isVitalityEnabled: true,
  isDailyRuleEnabled: true,
  minuteOfDay: 17 * 60,
};

/** `id` is the account's userId. */
export const reminderSettingsType: DocumentType<ReminderSettings & { id: string }> = {
  name: 'reminderSettings',
  label: 'Reminder settings',
  schema: reminderSettingsSchema.extend({ id: idSchema }),
};

export const updateReminderSettings = defineMutation({
  name: 'updateReminderSettings',
  documentType: reminderSettingsType,
  argsSchema: reminderSettingsSchema.partial(),
  requiresMembership: false,
  getDocumentId: (_changes, userId) => userId,
  applyChange: (settings, changes, { userId }) => ({
    ...(settings ?? DEFAULT_REMINDER_SETTINGS),
    ...changes,
    id: userId,
  }),
});
