import { eq, inArray } from 'drizzle-orm';
import { z } from 'zod';

import { sessions } from '../auth/tables.ts';
import type { JobContext } from '../context.ts';
import type { Job } from '../jobs/job-queue.ts';
import { sendPushJob } from './enqueue-push.ts';
import { pushTokens } from './tables.ts';

const RECEIPT_DELAY_SECONDS = 15 * 60;

export const readReceiptsJob: Job<Record<string, string>> = {
  name: 'read-push-receipts',
  dataSchema: z.record(z.string(), z.string()),
  queueOptions: { retryDelay: 300, deleteAfterSeconds: 60 },
};

export async function registerPushJobs({ jobQueue, database, pushSender }: JobContext): Promise<void> {
  async function deleteTokens(unregisteredPushTokens: string[]): Promise<void> {
    await database.delete(pushTokens).where(inArray(pushTokens.pushToken, unregisteredPushTokens));
  }

  await jobQueue.handleJobs(sendPushJob, async ({ userIds, content }) => {
    const rows = await database
      .select({ pushToken: pushTokens.pushToken })
      .from(pushTokens)
      .innerJoin(sessions, eq(sessions.tokenHash, pushTokens.sessionTokenHash))
      .where(inArray(sessions.userId, userIds));
    if (rows.length === 0) return;
    const result = await pushSender.sendPush(
      rows.map((row) => row.pushToken),
      content,
    );
    await deleteTokens(result.unregisteredPushTokens);
    if (Object.keys(result.pushTokensByReceiptId).length > 0) {
      await jobQueue.enqueueJob(database, readReceiptsJob, result.pushTokensByReceiptId, {
        startAfter: RECEIPT_DELAY_SECONDS,
      });
    }
  });

  await jobQueue.handleJobs(readReceiptsJob, async (pushTokensByReceiptId) =>
    deleteTokens(await pushSender.findUnregisteredTokens(pushTokensByReceiptId)),
  );
}
