import { registerAccountJobs } from './account/jobs.ts';
import { registerAuthJobs } from './auth/jobs.ts';
import type { ServerDependencies } from './context.ts';
import { registerMediaJobs } from './media/jobs.ts';
import { registerMembershipJobs } from './membership/jobs.ts';
import { registerPushJobs } from './push/jobs.ts';
import { registerReminderJobs } from './reminders/jobs.ts';
import { createJobContext } from './repositories.ts';
import { registerRoundJobs } from './rounds/score-push.ts';
import { registerSwingJobs } from './swings/jobs.ts';
import { registerSyncJobs } from './sync/jobs.ts';

/** Starts handling background jobs. `closeDependencies` stops it. */
export async function startWorker(dependencies: ServerDependencies): Promise<void> {
  const context = createJobContext(dependencies);
  await registerAccountJobs(context);
  await registerAuthJobs(context);
  await registerMediaJobs(context);
  await registerMembershipJobs(context);
  await registerPushJobs(context);
  await registerReminderJobs(context);
  await registerRoundJobs(context);
  await registerSwingJobs(context);
  await registerSyncJobs(context);
}
