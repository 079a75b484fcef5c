import { CHOICE_COUNT } from '@golf/domain/rules';
import { boolean, date, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';
import { createRangeCheck, instant } from '../database/columns.ts';

export const rulesAnswers = pgTable(
  'rules_answers',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    questionId: text().notNull(),
    chosenIndex: smallint().notNull(),
    isCorrect: boolean().notNull(),
    dailyDate: date(),
    answeredAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId),
    createRangeCheck('chosen_index_range', table.chosenIndex, 0, CHOICE_COUNT - 1),
  ],
);
