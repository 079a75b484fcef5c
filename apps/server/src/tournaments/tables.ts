import { MAX_PRACTICE_MINUTES, MIN_PRACTICE_MINUTES } from '@golf/domain/skills';
import { COURSE_FEATURE_IDS } from '@golf/domain/tournaments';
import { date, index, pgEnum, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';
import { createRangeCheck } from '../database/columns.ts';
import { practiceLocation } from '../profile/tables.ts';

export const courseFeature = pgEnum('course_feature', COURSE_FEATURE_IDS);

export const tournaments = pgTable(
  'tournaments',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    date: date().notNull(),
    startedOn: date().notNull(),
    /** Not a foreign key: a tournament outlives its card. */
    courseCardId: uuid(),
    teeSetId: uuid(),
    features: courseFeature().array().notNull(),
    dreadedHoles: smallint().array().notNull(),
    practiceMinutes: smallint().notNull(),
    practiceLocations: practiceLocation().array().notNull(),
  },
  (table) => [
    index().on(table.userId),
    createRangeCheck(
      'tournament_minutes_range',
      table.practiceMinutes,
      MIN_PRACTICE_MINUTES,
      MAX_PRACTICE_MINUTES,
    ),
  ],
);
