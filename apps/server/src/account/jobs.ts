import { idSchema } from '@golf/domain/primitives';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import type { JobContext } from '../context.ts';
import type { Job } from '../jobs/job-queue.ts';
import { profiles } from '../profile/tables.ts';
import { eraseAccount } from './erase-account.ts';
import { accountDeletions } from './tables.ts';

/** Runs on each deletion request, and hourly for as long as a request is unfinished. */
export const eraseAccountsJob: Job<object> = {
  name: 'erase-accounts',
  dataSchema: z.object({}),
  queueOptions: {},
};

/** An upload or swing analysis that was running during the erasure can write a file after it. */
const deleteLateFilesJob: Job<{ userId: string }> = {
  name: 'delete-late-files',
  dataSchema: z.object({ userId: idSchema }),
  queueOptions: { retryLimit: 10, retryBackoff: true, deleteAfterSeconds: 60 },
};
const LATE_FILE_DELAY_SECONDS = 3600;

/** Erases each account whose deletion was requested. One that fails stays requested and blocks no other. */
export async function eraseRequestedAccounts(context: JobContext): Promise<void> {
  const { database, jobQueue, logger } = context;
  const accounts = await database
    .select({
      userId: accountDeletions.userId,
      requestedAt: accountDeletions.requestedAt,
      displayName: profiles.displayName,
    })
    .from(accountDeletions)
    .leftJoin(profiles, eq(profiles.id, accountDeletions.userId));
  for (const account of accounts) {
    try {
      await eraseAccount(context, account);
      await jobQueue.enqueueJob(
        database,
        deleteLateFilesJob,
        { userId: account.userId },
        { startAfter: LATE_FILE_DELAY_SECONDS },
      );
    } catch (error) {
      logger.error({ err: error, requestedAt: account.requestedAt }, 'account erasure failed');
    }
  }
}

export async function registerAccountJobs(context: JobContext): Promise<void> {
  const { jobQueue, mediaStore } = context;
  await jobQueue.scheduleJob(eraseAccountsJob, '30 * * * *');
  await jobQueue.handleJobs(eraseAccountsJob, () => eraseRequestedAccounts(context));
  await jobQueue.handleJobs(deleteLateFilesJob, ({ userId }) => mediaStore.deleteAccountFiles(userId));
}
