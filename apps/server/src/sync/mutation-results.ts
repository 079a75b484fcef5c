import { getItemAt } from '@golf/domain/primitives';
import { MutationRejection } from '@golf/domain/sync';
import { and, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../database/database.ts';
import { definePreparedQuery, getExcludedValues } from '../database/prepared-query.ts';
import { mutationResults } from './tables.ts';

interface MutationKey {
  userId: string;
  mutationId: string;
}

const keyColumns = [mutationResults.userId, mutationResults.mutationId];

const getRecordResultQuery = definePreparedQuery((database) => {
  const result = {
    status: sql.placeholder('status'),
    rejectionCode: sql.placeholder('rejectionCode'),
    rejectionMessage: sql.placeholder('rejectionMessage'),
  };
  return database
    .insert(mutationResults)
    .values({ userId: sql.placeholder('userId'), mutationId: sql.placeholder('mutationId'), ...result })
    .onConflictDoUpdate({
      target: keyColumns,
      set: getExcludedValues(result),
      setWhere: eq(mutationResults.status, 'failed'),
    })
    .prepare('record_mutation_result');
});

/**
 * Records the mutation as rejected, or as applied when `rejection` is null.
 * Returns false when it already has a final result. A concurrent duplicate waits here for the first.
 */
export async function recordFinalResult(
  database: Queryable,
  key: MutationKey,
  rejection: MutationRejection | null,
): Promise<boolean> {
  const { rowCount } = await getRecordResultQuery(database).execute({
    ...key,
    status: rejection ? 'rejected' : 'applied',
    rejectionCode: rejection?.code ?? null,
    rejectionMessage: rejection?.message ?? null,
  });
  return rowCount === 1;
}

/** Counts one unexpected error for the mutation and returns the total. */
export async function recordFailure(database: Queryable, key: MutationKey): Promise<number> {
  const rows = await database
    .insert(mutationResults)
    .values({ ...key, status: 'failed', failureCount: 1 })
    .onConflictDoUpdate({
      target: keyColumns,
      set: { failureCount: sql`${mutationResults.failureCount} + 1` },
    })
    .returning();
  return getItemAt(rows, 0).failureCount;
}

export async function findRecordedRejection(
  database: Queryable,
  { userId, mutationId }: MutationKey,
): Promise<MutationRejection | null> {
  const [result] = await database
    .select()
    .from(mutationResults)
    .where(and(eq(mutationResults.userId, userId), eq(mutationResults.mutationId, mutationId)));
  return result?.rejectionCode
    ? new MutationRejection(result.rejectionCode, result.rejectionMessage ?? '')
    : null;
}
