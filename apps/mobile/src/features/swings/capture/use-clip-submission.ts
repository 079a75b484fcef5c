import {
  createSwingAnalysis,
  isClipTooLong,
  MAX_CLIP_SECONDS,
  type SwingAnalysis,
} from '@golf/domain/swings';
import { router } from 'expo-router';
import { useState } from 'react';

import type { MediaSource, PickedVideo } from '../../../services/media.ts';
import { useServices } from '../../../services/services.ts';
import { useEnqueueMutation } from '../../../sync/hooks.ts';
import { useUploadQueue } from '../../../sync/upload-hooks.tsx';
import { UploadError } from '../../../sync/upload-queue.ts';

interface ClipProblem {
  message: string;
  isPermissionDenied?: boolean;
}

interface ClipSubmission {
  /** The source whose picker is open, or whose clip is being saved. */
  pendingSource: MediaSource | null;
  problem: ClipProblem | null;
  submitClip(source: MediaSource): Promise<void>;
}

const PICKER_MESSAGES: Record<'denied' | 'unavailable', Record<MediaSource, string>> = {
  denied: {
    camera: 'Camera access is off. You can still choose a video.',
    library: 'Access to your videos is off.',
  },
  unavailable: {
    camera: 'The camera isn’t available. You can still choose a video.',
    library: 'That video couldn’t be opened. Choose another one.',
  },
};

/** Picks a clip, queues its upload and opens its analysis. */
export function useClipSubmission(
  setup: Pick<SwingAnalysis, 'view' | 'club' | 'handedness'>,
): ClipSubmission {
  const { mediaPicker, createId } = useServices();
  const { enqueueUpload, cancelUpload } = useUploadQueue();
  const enqueueMutation = useEnqueueMutation();
  const [pendingSource, setPendingSource] = useState<MediaSource | null>(null);
  const [problem, setProblem] = useState<ClipProblem | null>(null);

  async function startAnalysis({ uri, durationSeconds }: PickedVideo): Promise<void> {
    // The server checks a clip whose duration the phone cannot read.
    if (durationSeconds !== null && isClipTooLong(durationSeconds))
      throw new UploadError(
        `That clip is ${Math.floor(durationSeconds)} seconds long. Trim it to ${MAX_CLIP_SECONDS} seconds or less.`,
      );

    const id = createId();
    const videoKey = await enqueueUpload({ uri, kind: 'video' });
    if (enqueueMutation(createSwingAnalysis, { ...setup, id, videoKey })) router.replace(`/swings/${id}`);
    else await cancelUpload(videoKey);
  }

  async function submitClip(source: MediaSource): Promise<void> {
    setProblem(null);
    setPendingSource(source);
    try {
      const result = await mediaPicker.pickVideo(source, MAX_CLIP_SECONDS);
      if (result.status === 'picked') await startAnalysis(result.file);
      else if (result.status !== 'cancelled')
        setProblem({
          message: PICKER_MESSAGES[result.status][source],
          isPermissionDenied: result.status === 'denied',
        });
    } catch (error) {
      if (!(error instanceof UploadError)) throw error;
      setProblem({ message: error.message });
    } finally {
      setPendingSource(null);
    }
  }

  return { pendingSource, problem, submitClip };
}
