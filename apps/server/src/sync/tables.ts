import { REJECTION_CODES } from '@golf/domain/sync';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';
import { instant } from '../database/columns.ts';

export const userVersions = pgTable('user_versions', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  version: bigint({ mode: 'number' }).notNull(),
  /** Reset to its default after a database restore, which makes every phone pull from version 0. */
  syncEpoch: uuid().notNull().defaultRandom(),
});

/** The latest change to each document that a user can or could read. */
export const documentChanges = pgTable(
  'document_changes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    entityType: text().notNull(),
    entityId: uuid().notNull(),
    isRemoved: boolean().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.entityType, table.entityId] }),
    uniqueIndex().on(table.userId, table.version),
  ],
);

/** `failed` follows an unexpected error and can be retried. The other two are final. */
export const mutationStatus = pgEnum('mutation_status', ['applied', 'rejected', 'failed']);
export const rejectionCode = pgEnum('rejection_code', REJECTION_CODES);

export const mutationResults = pgTable(
  'mutation_results',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    mutationId: uuid().notNull(),
    status: mutationStatus().notNull(),
    failureCount: integer().notNull().default(0),
    rejectionCode: rejectionCode(),
    rejectionMessage: text(),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [primaryKey({ columns: [table.userId, table.mutationId] }), index().on(table.createdAt)],
);
