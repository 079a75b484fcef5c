import {
  RISK_LEVELS,
  type Club,
  type CourseLayout,
  type HolePlan,
  type RoundKey,
} from '@golf/domain/strategy';
import { jsonb, pgEnum, pgTable, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';
import { instant } from '../database/columns.ts';

export const riskLevel = pgEnum('risk_level', RISK_LEVELS);

export const bags = pgTable('bags', {
  id: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  clubs: jsonb().$type<Club[]>().notNull(),
});

export const courseLayouts = pgTable(
  'course_layouts',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Not a foreign key: a golfer can describe the course of a friend's round, whose card is private. */
    courseCardId: uuid().notNull(),
    holes: jsonb().$type<CourseLayout['holes']>().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.courseCardId)],
);

export const gamePlans = pgTable(
  'game_plans',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Not a foreign key: a cascade would bypass the change log. See `deleteDepartedGamePlans`. */
    roundId: uuid().notNull(),
    riskLevel: riskLevel().notNull(),
    teeTime: instant().notNull(),
    clubs: jsonb().$type<Club[]>().notNull(),
    recentRoundCount: smallint().notNull(),
    weatherTownName: text(),
    keys: jsonb().$type<RoundKey[]>().notNull(),
    holes: jsonb().$type<HolePlan[]>().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.roundId)],
);
