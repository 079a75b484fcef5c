import { notificationContentSchema, type NotificationContent } from '@golf/domain/notifications';
import { z } from 'zod';

import type { Queryable } from '../database/database.ts';
import type { Job, JobQueue } from '../jobs/job-queue.ts';

export const sendPushJob: Job<{ userIds: string[]; content: NotificationContent }> = {
  name: 'send-push',
  dataSchema: z.object({ userIds: z.array(z.string()), content: notificationContentSchema }),
  // The content can name a golfer, so a finished job is not retained.
  queueOptions: { retryLimit: 3, retryDelay: 30, retryBackoff: true, deleteAfterSeconds: 60 },
};

/** Queues a push to every signed-in phone of `userIds`. The worker sends it, so a push failure never fails a write. */
export async function enqueuePush(
  jobQueue: JobQueue,
  database: Queryable,
  userIds: string[],
  content: NotificationContent,
): Promise<void> {
  if (userIds.length > 0) await jobQueue.enqueueJob(database, sendPushJob, { userIds, content });
}
