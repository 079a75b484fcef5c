import { reminderSettingsType } from '@golf/domain/reminders';

import { createTableRepository } from '../sync/repository.ts';
import { reminderSettings } from './tables.ts';

export const reminderSettingsRepository = createTableRepository(
  reminderSettingsType,
  reminderSettings,
  (settings) => settings.id,
);
