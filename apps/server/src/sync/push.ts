import type { MutationResult, QueuedMutation } from '@golf/domain/api';
import { MutationRejection } from '@golf/domain/sync';

import { countMutation } from '../analytics/count-mutation.ts';
import type { JobContext } from '../context.ts';
import { isInvalidDataError, isTransientError } from '../database/errors.ts';
import { applyMutation } from './apply-mutation.ts';
import { getUserVersion } from './change-log.ts';
import { findRecordedRejection, recordFailure, recordFinalResult } from './mutation-results.ts';

/** An unexpected error becomes a rejection at this attempt, so that it cannot block a phone's outbox. */
const MAX_ATTEMPT_COUNT = 5;

/** Applies `queuedMutation` exactly once. Returns its rejection, or null when applied. Throws when it should be retried. */
async function processMutation(
  context: JobContext,
  userId: string,
  queuedMutation: QueuedMutation,
): Promise<MutationRejection | null> {
  const { database, documentStore, logger } = context;
  const key = { userId, mutationId: queuedMutation.mutationId };

  async function convertToRejection(error: unknown): Promise<MutationRejection> {
    if (error instanceof MutationRejection) return error;
    if (isInvalidDataError(error)) {
      logger.warn({ err: error, mutationName: queuedMutation.name }, 'mutation violates a constraint');
      return new MutationRejection('invalid', 'This contains a value that can’t be saved.');
    }
    if (isTransientError(error) || (await recordFailure(database, key)) < MAX_ATTEMPT_COUNT) throw error;
    return new MutationRejection('serverError', 'Something went wrong on our side.');
  }

  try {
    const isFirstResult = await documentStore.runTransaction(async (transaction) => {
      if (!(await recordFinalResult(transaction.database, key, null))) return false;
      await applyMutation(context, transaction, userId, queuedMutation);
      return true;
    });
    if (isFirstResult) {
      countMutation(context.analytics, userId, queuedMutation.name);
      return null;
    }
  } catch (error) {
    await recordFinalResult(database, key, await convertToRejection(error));
  }
  return findRecordedRejection(database, key);
}

/** Processes `mutations` in order, one transaction each, and stops at the first that should be retried. */
export async function pushMutations(
  context: JobContext,
  userId: string,
  mutations: QueuedMutation[],
): Promise<MutationResult[]> {
  const rejectionsByMutationId = new Map<string, MutationRejection | null>();
  try {
    for (const mutation of mutations)
      rejectionsByMutationId.set(mutation.mutationId, await processMutation(context, userId, mutation));
  } catch (error) {
    context.logger.error({ err: error }, 'push stopped at a failed mutation');
  }
  const { version } = await getUserVersion(context.database, userId);
  return [...rejectionsByMutationId].map(([mutationId, rejection]) =>
    rejection
      ? { status: 'rejected', mutationId, code: rejection.code, message: rejection.message }
      : { status: 'applied', mutationId, version },
  );
}
