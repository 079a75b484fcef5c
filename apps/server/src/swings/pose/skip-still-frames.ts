import { sumDifferences } from '../events/image-motion.ts';
import type { VideoFrame } from '../video/decode-frames.ts';
import type { EstimatePose, Pose } from './pose-estimator.ts';
import type { Region } from './region.ts';

// Brightness levels per pixel of the region: about a clear change in 1 pixel of 200.
const MAX_STILL_DIFFERENCE = 0.2;

function isStill(first: VideoFrame, second: VideoFrame, { center: { x, y }, size }: Region): boolean {
  const box = { left: x - size / 2, right: x + size / 2, top: y - size / 2, bottom: y + size / 2 };
  return sumDifferences(first, second, box) < MAX_STILL_DIFFERENCE * size ** 2;
}

/** Wraps `estimatePose` to return its last pose, without inference, for as long as that person has not moved. */
export function skipStillFrames(estimatePose: EstimatePose): EstimatePose {
  let lastEstimate: { frame: VideoFrame; pose: Pose | null } | undefined;
  return async (frame, region) => {
    if (lastEstimate?.pose?.region !== region || !isStill(lastEstimate.frame, frame, region))
      lastEstimate = { frame, pose: await estimatePose(frame, region) };
    return lastEstimate.pose;
  };
}
