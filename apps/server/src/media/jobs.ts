import type { JobContext } from '../context.ts';
import type { Job } from '../jobs/job-queue.ts';
import { mediaReferenceSchema, type MediaReference } from './media-store.ts';

/** Enqueued in the transaction that deletes the file's document, so the file outlives a rollback. */
export const deleteMediaJob: Job<MediaReference> = {
  name: 'delete-media',
  dataSchema: mediaReferenceSchema,
  queueOptions: { retryLimit: 10, retryBackoff: true },
};

export async function registerMediaJobs({ jobQueue, mediaStore }: JobContext): Promise<void> {
  await jobQueue.handleJobs(deleteMediaJob, mediaStore.deleteFile);
}
