import { CHALLENGER_KINDS, LOOP_KINDS, type TestResult } from '@golf/domain/loops';
import { boolean, index, jsonb, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';
import { instant } from '../database/columns.ts';

export const loopKind = pgEnum('loop_kind', LOOP_KINDS);
export const challengerKind = pgEnum('challenger_kind', CHALLENGER_KINDS);

export const loops = pgTable(
  'loops',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: loopKind().notNull(),
    isActive: boolean().notNull(),
    confirmedMilestoneIds: text().array().notNull(),
  },
  (table) => [unique().on(table.userId, table.kind)],
);

export const stageAttempts = pgTable(
  'stage_attempts',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: challengerKind().notNull(),
    stageId: text().notNull(),
    results: jsonb().$type<TestResult[]>().notNull(),
    completedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
