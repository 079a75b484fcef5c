import { DAY_MS } from '@golf/domain/primitives';
import { lt } from 'drizzle-orm';
import { z } from 'zod';

import type { JobContext } from '../context.ts';
import type { Job } from '../jobs/job-queue.ts';
import { mutationResults } from './tables.ts';

/** A mutation that is pushed again after this long is applied again. */
const RESULT_RETENTION_MS = 90 * DAY_MS;

const deleteOldResultsJob: Job<object> = {
  name: 'delete-old-mutation-results',
  dataSchema: z.object({}),
  queueOptions: {},
};

export async function deleteOldMutationResults({ database, clock }: JobContext): Promise<void> {
  const cutoffInstant = new Date(clock.getNow().getTime() - RESULT_RETENTION_MS).toISOString();
  await database.delete(mutationResults).where(lt(mutationResults.createdAt, cutoffInstant));
}

export async function registerSyncJobs(context: JobContext): Promise<void> {
  await context.jobQueue.scheduleJob(deleteOldResultsJob, '15 * * * *');
  await context.jobQueue.handleJobs(deleteOldResultsJob, () => deleteOldMutationResults(context));
}
