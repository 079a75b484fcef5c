import { DAY_MS, HOUR_MS } from '@golf/domain/primitives';
import { and, between, eq, inArray, lt, or } from 'drizzle-orm';
import { z } from 'zod';

import type { JobContext } from '../context.ts';
import type { Job } from '../jobs/job-queue.ts';
import { refreshSubscriptions } from './refresh-subscription.ts';
import { storeNotifications, subscriptions } from './tables.ts';

const reconcileSubscriptionsJob: Job<object> = {
  name: 'reconcile-subscriptions',
  dataSchema: z.object({}),
  queueOptions: {},
};

/** Covers a lost renewal notification and a failed acknowledgement. */
export async function reconcileSubscriptions(context: JobContext): Promise<void> {
  const now = context.clock.getNow();
  const isRenewalDue = and(
    inArray(subscriptions.renewalStatus, ['renewing', 'billingIssue']),
    between(
      subscriptions.expiresAt,
      new Date(now.getTime() - 3 * DAY_MS).toISOString(),
      new Date(now.getTime() + HOUR_MS).toISOString(),
    ),
  );
  await refreshSubscriptions(context, or(isRenewalDue, eq(subscriptions.isAcknowledged, false)));
  await context.database
    .delete(storeNotifications)
    .where(lt(storeNotifications.expiresAt, now.toISOString()));
}

export async function registerMembershipJobs(context: JobContext): Promise<void> {
  await context.jobQueue.scheduleJob(reconcileSubscriptionsJob, '15 * * * *');
  await context.jobQueue.handleJobs(reconcileSubscriptionsJob, () => reconcileSubscriptions(context));
}
