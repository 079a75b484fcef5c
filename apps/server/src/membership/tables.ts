import { MEMBERSHIP_PLANS } from '@golf/domain/membership';
import { pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';
import { instant } from '../database/columns.ts';

export const membershipPlan = pgEnum('membership_plan', MEMBERSHIP_PLANS);

export const memberships = pgTable('memberships', {
  id: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  plan: membershipPlan().notNull(),
  expiresAt: instant().notNull(),
});
