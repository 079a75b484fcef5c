import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { sessions } from '../auth/tables.ts';

/** A token belongs to a session, so signing out removes it. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    pushToken: text().primaryKey(),
    sessionTokenHash: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.sessionTokenHash)],
);
