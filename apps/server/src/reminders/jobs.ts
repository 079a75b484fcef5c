import { HOUR_MS } from '@golf/domain/primitives';
import { lte } from 'drizzle-orm';
import { z } from 'zod';

import type { JobContext } from '../context.ts';
import { runDatabaseTransaction } from '../database/transaction.ts';
import type { Job } from '../jobs/job-queue.ts';
import { enqueuePush } from '../push/enqueue-push.ts';
import { pushReminders } from './tables.ts';

/** After a worker outage, older reminders are dropped instead of arriving together or at night. */
const MAX_DELAY_MS = 2 * HOUR_MS;

const sendDueRemindersJob: Job<object> = {
  name: 'send-due-reminders',
  dataSchema: z.object({}),
  queueOptions: {},
};

/** Moves each due reminder to the push queue in one transaction, so that it is queued exactly once. */
export async function sendDueReminders({ database, jobQueue, clock }: JobContext): Promise<void> {
  const now = clock.getNow();
  await runDatabaseTransaction(database, async (transaction) => {
    const dueRows = await transaction
      .delete(pushReminders)
      .where(lte(pushReminders.dueAt, now.toISOString()))
      .returning();
    for (const { userId, dueAt, content } of dueRows) {
      if (now.getTime() - Date.parse(dueAt) <= MAX_DELAY_MS)
        await enqueuePush(jobQueue, transaction, [userId], content);
    }
  });
}

export async function registerReminderJobs(context: JobContext): Promise<void> {
  await context.jobQueue.scheduleJob(sendDueRemindersJob, '*/5 * * * *');
  await context.jobQueue.handleJobs(sendDueRemindersJob, () => sendDueReminders(context));
}
