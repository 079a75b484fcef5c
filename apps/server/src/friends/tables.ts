import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';

export const friendCodes = pgTable('friend_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  code: text().notNull().unique(),
});

export const friendships = pgTable(
  'friendships',
  {
    id: uuid().primaryKey(),
    firstUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    secondUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    unique('friendships_pair').on(table.firstUserId, table.secondUserId),
    index().on(table.secondUserId),
    check('user_ids_ascending', sql`${table.firstUserId} < ${table.secondUserId}`),
  ],
);
