import { pgTable, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';
import { instant } from '../database/columns.ts';

/** Accounts that the worker has yet to erase. A row goes with its account, in the last step. */
export const accountDeletions = pgTable('account_deletions', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  requestedAt: instant().notNull(),
});
