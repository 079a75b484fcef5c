import { getItemAt } from '@golf/domain/primitives';
import { MAX_CLIP_SECONDS } from '@golf/domain/swings';

import { buildSwingResult, type MeasuredSwing } from './build-result.ts';
import { ClipError } from './clip-error.ts';
import { detectEvents } from './events/detect-events.ts';
import { findNearest } from './events/time-series.ts';
import { findSwing, SEARCH_INTERVAL_MS } from './find-swing.ts';
import { getSwingPositions, selectAroundEvent } from './measurements/swing-positions.ts';
import type { PoseModels } from './pose/models.ts';
import { createPoseTrack } from './pose/pose-track.ts';
import { scaleRegion } from './pose/region.ts';
import { skipStillFrames } from './pose/skip-still-frames.ts';
import type { SwingRequest } from './swing-analyzer.ts';
import { getSwingWindow, trackSwing } from './track-swing.ts';
import type { FrameSelection, VideoFrame } from './video/decode-frames.ts';

export type ReadFrames = (selection: FrameSelection, isMirrored: boolean) => Promise<VideoFrame[]>;

const SEARCH_FRAMES: FrameSelection = {
  startMs: 0,
  endMs: (MAX_CLIP_SECONDS + 1) * 1000,
  intervalMs: SEARCH_INTERVAL_MS,
  quality: 'draft',
};

/** Finds and measures the swing in the clip that `readFrames` decodes. Throws `ClipError` when it has none. */
export async function measureClip(
  readFrames: ReadFrames,
  { view, handedness, onStage }: Omit<SwingRequest, 'videoPath'>,
  models: PoseModels,
): Promise<MeasuredSwing> {
  // The pose model is not symmetric, so it sees every golfer as right-handed.
  const isMirrored = handedness === 'left';

  onStage('finding');
  const searchModels = { ...models, estimatePose: skipStillFrames(models.estimatePose) };
  const { pattern, region } = await findSwing(await readFrames(SEARCH_FRAMES, isMirrored), searchModels);

  onStage('measuring');
  const frames = await readFrames(getSwingWindow(pattern), isMirrored);
  const track = createPoseTrack(frames, models.estimatePose, scaleRegion(region, getItemAt(frames, 0).width));
  const swing = await trackSwing(track, pattern);
  const eventTimesMs = detectEvents(swing, view);
  const { address, top, impact, finish } = eventTimesMs;
  if (address >= top || top >= impact)
    throw new ClipError('noSwing', `events must be in order, received ${JSON.stringify(eventTimesMs)}`);

  await track.estimateFrames([
    ...[address, top, impact].flatMap((timeMs) => selectAroundEvent(frames, timeMs)),
    findNearest(frames, finish),
  ]);
  const samples = track.getSamples();
  return buildSwingResult(samples, getSwingPositions({ ...swing, samples }, view, eventTimesMs), isMirrored);
}
