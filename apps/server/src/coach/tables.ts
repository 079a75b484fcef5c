import { CHAT_ROLES, type ChatAttachments } from '@golf/domain/coach';
import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';
import { instant } from '../database/columns.ts';

export const chatRole = pgEnum('chat_role', CHAT_ROLES);

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: chatRole().notNull(),
    text: text().notNull(),
    attachments: jsonb().$type<ChatAttachments>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
