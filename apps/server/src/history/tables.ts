import { HISTORY_ENTRY_TYPES } from '@golf/domain/history';
import { CATEGORIES, FAULT_CODES } from '@golf/domain/skills';
import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';
import { instant } from '../database/columns.ts';

export const historyEntryKind = pgEnum('history_entry_type', HISTORY_ENTRY_TYPES);
export const category = pgEnum('category', CATEGORIES);
export const faultCode = pgEnum('fault_code', FAULT_CODES);

export const historyEntries = pgTable(
  'history_entries',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: historyEntryKind().notNull(),
    text: text().notNull(),
    categories: category().array().notNull(),
    faultCodes: faultCode().array().notNull(),
    absentFaultCodes: faultCode().array().notNull(),
    mediaKey: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
