import type { MutationResult, QueuedMutation } from '@golf/domain/api';
import { MutationRejection } from '@golf/domain/sync';

import { countMutation } from '../analytics/count-mutation.ts';
import type { VerifiedSession } from '../auth/authenticator.ts';
import type { JobContext } from '../context.ts';
import { isInvalidDataError, isTransientError } from '../database/errors.ts';
import { applyMutation } from './apply-mutation.ts';
import { getUserVersion } from './change-log.ts';
import { findRecordedRejection, recordFailure, recordFinalResult } from './mutation-results.ts';

/** An unexpected error becomes a rejection at this attempt, so that it cannot block a phone's outbox. */
const MAX_ATTEMPT_COUNT = 5;

interface MutationOutcome {
  mutationId: string;
  /** Null when the mutation is applied. */
  rejection: MutationRejection | null;
  /** The account's version after the mutation. Absent when this request changed nothing. */
  version?: number;
}

/** Applies `queuedMutation` exactly once. Throws when it should be retried. */
async function processMutation(
  context: JobContext,
  session: VerifiedSession,
  queuedMutation: QueuedMutation,
): Promise<MutationOutcome> {
  const { database, documentStore, logger } = context;
  const { userId } = session;
  const { mutationId } = queuedMutation;
  const key = { userId, mutationId };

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
    const { result: isFirstResult, changes } = await documentStore.runRecordedTransaction(
      async (transaction) => {
        if (!(await recordFinalResult(transaction.database, key, null))) return false;
        await applyMutation(context, transaction, session, queuedMutation);
        return true;
      },
    );
    if (isFirstResult) {
      countMutation(context.analytics, userId, queuedMutation.name);
      const versions = changes.flatMap((change) => change.versionsByUserId[userId] ?? []);
      return { mutationId, rejection: null, version: versions.at(-1) };
    }
  } catch (error) {
    await recordFinalResult(database, key, await convertToRejection(error));
  }
  return { mutationId, rejection: await findRecordedRejection(database, key) };
}

/** Processes `mutations` in order, one transaction each, and stops at the first that should be retried. */
export async function pushMutations(
  context: JobContext,
  session: VerifiedSession,
  mutations: QueuedMutation[],
): Promise<MutationResult[]> {
  const outcomes: MutationOutcome[] = [];
  try {
    for (const mutation of mutations) outcomes.push(await processMutation(context, session, mutation));
  } catch (error) {
    context.logger.error({ err: error }, 'push stopped at a failed mutation');
  }
  const version =
    outcomes.at(-1)?.version ?? (await getUserVersion(context.database, session.userId)).version;
  return outcomes.map(({ mutationId, rejection }) =>
    rejection
      ? { status: 'rejected', mutationId, code: rejection.code, message: rejection.message }
      : { status: 'applied', mutationId, version },
  );
}
