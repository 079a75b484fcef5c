import { minBy, sortBy } from 'es-toolkit';

import type { VideoFrame } from '../video/decode-frames.ts';
import type { EstimatePose, Pose } from './pose-estimator.ts';
import type { Region } from './region.ts';

export interface PoseSample extends Pose {
  timeMs: number;
}

/** Follows one person through a list of frames. Inference is the main cost, so it runs only on request. */
export interface PoseTrack {
  frames: VideoFrame[];
  /** Estimates the poses in `selectedFrames` in order, skipping those already estimated. */
  estimateFrames(selectedFrames: VideoFrame[]): Promise<void>;
  /** Returns the poses found so far, in time order. */
  getSamples(): PoseSample[];
}

export function createPoseTrack(
  frames: VideoFrame[],
  estimatePose: EstimatePose,
  initialRegion: Region,
): PoseTrack {
  const pendingFrames = new Set(frames);
  const samples: PoseSample[] = [];

  return {
    frames,
    async estimateFrames(selectedFrames) {
      for (const frame of selectedFrames) {
        if (!pendingFrames.delete(frame)) continue;
        const nearestSample = minBy(samples, (sample) => Math.abs(sample.timeMs - frame.timeMs));
        const pose = await estimatePose(frame, nearestSample?.region ?? initialRegion);
        if (pose) samples.push({ ...pose, timeMs: frame.timeMs });
      }
    },
    getSamples: () => sortBy(samples, ['timeMs']),
  };
}
