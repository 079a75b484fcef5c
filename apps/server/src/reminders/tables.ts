import type { NotificationContent } from '@golf/domain/notifications';
import { MAX_MINUTE_OF_DAY } from '@golf/domain/reminders';
import { boolean, date, index, jsonb, pgTable, primaryKey, smallint, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';
import { createRangeCheck, instant } from '../database/columns.ts';

export const reminderSettings = pgTable(
  'reminder_settings',
  {
    id: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    isPracticeEnabled: boolean().notNull(),
    isVitalityEnabled: boolean().notNull(),
    isDailyRuleEnabled: boolean().notNull(),
    minuteOfDay: smallint().notNull(),
  },
  (table) => [createRangeCheck('minute_of_day_range', table.minuteOfDay, 0, MAX_MINUTE_OF_DAY)],
);

/** The reminders that follow a phone's local schedule. A row is deleted when it is sent. */
export const pushReminders = pgTable(
  'push_reminders',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    dueOn: date().notNull(),
    dueAt: instant().notNull(),
    content: jsonb().$type<NotificationContent>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.dueOn] }), index().on(table.dueAt)],
);
