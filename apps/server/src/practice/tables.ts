import { PLAN_SOURCES, PLAN_STATUSES, type PlanItem } from '@golf/domain/practice';
import { MAX_PRACTICE_MINUTES } from '@golf/domain/skills';
import { boolean, date, index, jsonb, pgEnum, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';
import { createRangeCheck, instant } from '../database/columns.ts';
import { category } from '../history/tables.ts';
import { practiceLocation } from '../profile/tables.ts';

export const planSource = pgEnum('plan_source', PLAN_SOURCES);
export const planStatus = pgEnum('plan_status', PLAN_STATUSES);

export const practicePlans = pgTable(
  'practice_plans',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    source: planSource().notNull(),
    sourceId: text(),
    minutes: smallint().notNull(),
    location: practiceLocation().notNull(),
    items: jsonb().$type<PlanItem[]>().notNull(),
    ignoresLimitations: boolean().notNull(),
    scheduledOn: date(),
    status: planStatus().notNull(),
    createdAt: instant().notNull(),
    completedAt: instant(),
  },
  (table) => [
    index().on(table.userId),
    createRangeCheck('plan_minutes_range', table.minutes, 1, MAX_PRACTICE_MINUTES),
  ],
);

export const drillLogs = pgTable(
  'drill_logs',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    // No foreign key: an offline phone can push a log after another phone deleted its plan.
    planId: uuid().notNull(),
    drillId: text().notNull(),
    category: category().notNull(),
    isSkipped: boolean().notNull(),
    quality: smallint(),
    result: smallint(),
    minutes: smallint().notNull(),
    completedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), createRangeCheck('quality_range', table.quality, 1, 5)],
);
