import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: instant().notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
    /** The session's first sync after its latest membership and that membership's offline allowance ended. */
    lapseSyncedAt: instant(),
  },
  (table) => [index().on(table.userId)],
);
