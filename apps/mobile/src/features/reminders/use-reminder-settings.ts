import {
  DEFAULT_REMINDER_SETTINGS,
  reminderSettingsType,
  type ReminderSettings,
} from '@golf/domain/reminders';

import { useAccount } from '../../sync/account-context.ts';
import { useDocument } from '../../sync/hooks.ts';

export function useReminderSettings(): ReminderSettings {
  return useDocument(reminderSettingsType, useAccount().userId) ?? DEFAULT_REMINDER_SETTINGS;
}
