import { MutationRejection } from '@golf/domain/sync';
import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../database/database.ts';
import { documentChanges } from './tables.ts';

/** About 13,000 rounds, each with a game plan and a practice session. */
export const MAX_RECORD_COUNT = 100_000;

/** Throws `MutationRejection` when the account `userId` has no room for another document. */
export async function enforceRecordLimit(database: Queryable, userId: string): Promise<void> {
  const recordCount = await database.$count(
    documentChanges,
    and(eq(documentChanges.userId, userId), eq(documentChanges.isRemoved, false)),
  );
  if (recordCount >= MAX_RECORD_COUNT)
    throw new MutationRejection(
      'invalid',
      `Your account is full at ${MAX_RECORD_COUNT.toLocaleString('en-US')} records. Delete some old rounds or plans, then retry.`,
    );
}
