import { z } from 'zod';

import type { JobContext } from '../context.ts';
import type { Job } from '../jobs/job-queue.ts';
import { deleteAbandonedFiles } from './abandoned-files.ts';
import { mediaReferenceSchema, type MediaReference } from './media-store.ts';

/** Enqueued in the transaction that deletes the file's document, so the file outlives a rollback. */
export const deleteMediaJob: Job<MediaReference> = {
  name: 'delete-media',
  dataSchema: mediaReferenceSchema,
  queueOptions: { retryLimit: 10, retryBackoff: true },
};

const deleteAbandonedFilesJob: Job<object> = {
  name: 'delete-abandoned-files',
  dataSchema: z.object({}),
  // One run visits every account, which can exceed the default timeout of 15 minutes.
  queueOptions: { expireInSeconds: 6 * 60 * 60 },
};

export async function registerMediaJobs(context: JobContext): Promise<void> {
  const { jobQueue, mediaStore } = context;
  await jobQueue.handleJobs(deleteMediaJob, mediaStore.deleteFile);
  await jobQueue.scheduleJob(deleteAbandonedFilesJob, '45 3 * * *');
  await jobQueue.handleJobs(deleteAbandonedFilesJob, () => deleteAbandonedFiles(context));
}
