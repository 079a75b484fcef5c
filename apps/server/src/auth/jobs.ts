import { lt } from 'drizzle-orm';
import { z } from 'zod';

import type { JobContext } from '../context.ts';
import { rateLimits } from '../http/tables.ts';
import type { Job } from '../jobs/job-queue.ts';
import { sessions, signInCodes } from './tables.ts';

const deleteExpiredRowsJob: Job<object> = {
  name: 'delete-expired-rows',
  dataSchema: z.object({}),
  queueOptions: {},
};

export async function registerAuthJobs({ jobQueue, database, clock }: JobContext): Promise<void> {
  await jobQueue.scheduleJob(deleteExpiredRowsJob, '0 * * * *');
  await jobQueue.handleJobs(deleteExpiredRowsJob, async () => {
    for (const table of [signInCodes, sessions, rateLimits]) {
      await database.delete(table).where(lt(table.expiresAt, clock.getNow().toISOString()));
    }
  });
}
