import { idSchema } from '@golf/domain/primitives';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import type { JobContext } from '../context.ts';
import type { Job } from '../jobs/job-queue.ts';
import type { MediaReference } from '../media/media-store.ts';
import { ANALYSIS_TIMEOUT_MS } from './analyze-in-thread.ts';
import { swingAnalyses } from './tables.ts';

/** A swing and its clip arrive in either order, so each arrival enqueues this job. */
export const analyzeSwingJob: Job<{ swingId: string; userId: string }> = {
  name: 'analyze-swing',
  dataSchema: z.object({ swingId: idSchema, userId: idSchema }),
  queueOptions: { retryLimit: 5, retryBackoff: true, expireInSeconds: ANALYSIS_TIMEOUT_MS / 1000 + 60 },
};

/** Starts the analysis of the swing whose clip is the uploaded file `mediaKey`, if there is one. */
export async function enqueueAnalysisOfUpload(
  { database, jobQueue }: JobContext,
  { userId, mediaKey }: MediaReference,
): Promise<void> {
  const [swing] = await database
    .select({ id: swingAnalyses.id })
    .from(swingAnalyses)
    .where(and(eq(swingAnalyses.userId, userId), eq(swingAnalyses.videoKey, mediaKey)));
  if (swing) await jobQueue.enqueueJob(database, analyzeSwingJob, { swingId: swing.id, userId });
}
