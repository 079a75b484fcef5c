import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns.ts';

export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: instant().notNull(),
});
