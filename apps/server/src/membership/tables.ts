import { MEMBERSHIP_PLANS, RENEWAL_STATUSES, STORE_NAMES } from '@golf/domain/membership';
import { boolean, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';
import { instant } from '../database/columns.ts';

export const membershipPlan = pgEnum('membership_plan', MEMBERSHIP_PLANS);
export const renewalStatus = pgEnum('renewal_status', RENEWAL_STATUSES);
export const storeName = pgEnum('store_name', STORE_NAMES);

/** The entitlement that phones receive: a copy of the account's subscription that expires last. */
export const memberships = pgTable('memberships', {
  id: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  plan: membershipPlan().notNull(),
  expiresAt: instant().notNull(),
  renewalStatus: renewalStatus().notNull().default('renewing'),
});

/** The primary key binds each store subscription to one account. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    storeName: storeName().notNull(),
    subscriptionId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    plan: membershipPlan().notNull(),
    expiresAt: instant().notNull(),
    renewalStatus: renewalStatus().notNull(),
    isAcknowledged: boolean().notNull(),
    /** When the request that read this state from the store was started. */
    checkedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeName, table.subscriptionId] }),
    index().on(table.userId),
    index().on(table.expiresAt),
  ],
);

/** Processed store notifications, kept for as long as a store can deliver one again. */
export const storeNotifications = pgTable('store_notifications', {
  id: text().primaryKey(),
  expiresAt: instant().notNull(),
});
