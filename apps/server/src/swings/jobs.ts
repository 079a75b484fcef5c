import { getActiveLimitations, limitationType, type Profile, profileType } from '@golf/domain/profile';
import {
  listLinkedDrills,
  type SwingAnalysis,
  swingAnalysisType,
  type SwingFault,
  swingResultSchema,
} from '@golf/domain/swings';
import { uniq } from 'es-toolkit';

import type { JobContext } from '../context.ts';
import { analyzeSwingJob } from './analysis-queue.ts';
import { listPlaybackKeys, savePlaybackFiles } from './playback-files.ts';
import type { SwingRequest } from './swing-analyzer.ts';

const MAX_LIMITATION_COUNT = 1000;

function isPending(swing: SwingAnalysis): boolean {
  return swing.status === 'uploading' || swing.status === 'analyzing';
}

/** Applies `changes` and returns true, unless the swing has been deleted or another job has finished it. */
async function updatePendingSwing(
  { documentStore }: JobContext,
  swingId: string,
  changes: Partial<SwingAnalysis>,
): Promise<boolean> {
  let isUpdated = false;
  await documentStore.runTransaction((transaction) =>
    transaction.updateDocument(swingAnalysisType, swingId, (swing) => {
      if (!swing || !isPending(swing)) return swing;
      isUpdated = true;
      return { ...swing, ...changes };
    }),
  );
  return isUpdated;
}

async function listDrillIds(
  { documentStore }: JobContext,
  profile: Profile,
  faults: SwingFault[],
): Promise<string[]> {
  const limitations = await documentStore.listDocuments(limitationType, profile.id, MAX_LIMITATION_COUNT);
  const constraints = { level: profile.level, limitations: getActiveLimitations(limitations) };
  return uniq(faults.flatMap(({ code }) => listLinkedDrills(code, constraints)).map(({ id }) => id));
}

/** Analyzes the clip of `swing`, and returns the fields that record the outcome. */
async function computeOutcomeFields(
  context: JobContext,
  swing: SwingAnalysis,
  profile: Profile,
): Promise<Partial<SwingAnalysis>> {
  const { coachModel, mediaStore, logger } = context;
  const request: SwingRequest = {
    videoPath: mediaStore.getFilePath({ userId: swing.userId, mediaKey: swing.videoKey }),
    view: swing.view,
    handedness: swing.handedness,
    onStage(stage) {
      updatePendingSwing(context, swing.id, { stage }).catch((error: unknown) =>
        logger.warn({ err: error, swingId: swing.id }, 'swing stage update failed'),
      );
    },
  };

  try {
    const { outcome, opinion } = await coachModel.analyzeSwing(request, profile);
    if (outcome.status === 'failed') return outcome;
    return {
      status: 'done',
      // A value such as NaN would be stored as null, and the row could no longer be loaded.
      result: swingResultSchema.parse(outcome.result),
      opinion,
      drillIds: await listDrillIds(context, profile, outcome.result.faults),
      playback: await savePlaybackFiles(mediaStore, swing.userId, outcome),
    };
  } catch (error) {
    logger.error({ err: error, swingId: swing.id }, 'swing analysis failed');
    return { status: 'failed', failureCode: 'serverError' };
  }
}

export async function registerSwingJobs(context: JobContext): Promise<void> {
  const { jobQueue, documentStore, mediaStore } = context;

  await jobQueue.handleJobs(analyzeSwingJob, async ({ swingId, userId }) => {
    const swing = await documentStore.findDocument(swingAnalysisType, swingId, userId);
    const profile = await documentStore.findDocument(profileType, userId, userId);
    if (!swing || !profile || !mediaStore.hasFile({ userId, mediaKey: swing.videoKey })) return;
    if (!(await updatePendingSwing(context, swingId, { status: 'analyzing' }))) return;

    const { playback = null, ...fields } = await computeOutcomeFields(context, swing, profile);
    if (await updatePendingSwing(context, swingId, { ...fields, playback, stage: null })) return;
    for (const mediaKey of listPlaybackKeys(playback)) await mediaStore.deleteFile({ userId, mediaKey });
  });
}
