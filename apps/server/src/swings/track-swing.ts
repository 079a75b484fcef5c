import { minBy, range } from 'es-toolkit';

import { ClipError } from './clip-error.ts';
import type { TrackedSwing } from './events/detect-events.ts';
import { findSwingPatterns, isPatternConfirmed, type SwingPattern } from './events/swing-pattern.ts';
import { findNearest } from './events/time-series.ts';
import type { PoseTrack } from './pose/pose-track.ts';
import type { FrameSelection, VideoFrame } from './video/decode-frames.ts';

/** The frames from before address to the finish: at most 150, at any frame rate or playback speed. */
export function getSwingWindow({ riseMs, fallMs, timeScaleMs }: SwingPattern): FrameSelection {
  const startMs = riseMs - Math.max(2.3 * timeScaleMs, 1300);
  const endMs = fallMs + Math.max(2 * timeScaleMs, 900);
  return { startMs, endMs, intervalMs: (endMs - startMs) / 150, quality: 'exact' };
}

function sampleFrames(
  frames: VideoFrame[],
  startMs: number,
  endMs: number,
  intervalMs: number,
): VideoFrame[] {
  return range(Math.ceil((endMs - startMs) / intervalMs) + 1).map((index) =>
    findNearest(frames, startMs + index * intervalMs),
  );
}

/** The dense pass: estimates poses around `coarsePattern`, most densely where the hands move fastest. */
export async function trackSwing(track: PoseTrack, coarsePattern: SwingPattern): Promise<TrackedSwing> {
  const { frames } = track;
  const { riseMs, fallMs, timeScaleMs } = coarsePattern;
  const transitionMs = fallMs - 0.45 * timeScaleMs;
  const releaseMs = fallMs + 0.45 * timeScaleMs;
  await track.estimateFrames([
    ...sampleFrames(frames, riseMs - 1.4 * timeScaleMs, transitionMs, timeScaleMs / 5),
    ...sampleFrames(frames, transitionMs, releaseMs, timeScaleMs / 20),
    ...sampleFrames(frames, releaseMs, getSwingWindow(coarsePattern).endMs, timeScaleMs / 5),
  ]);

  const samples = track.getSamples();
  const pattern = minBy(findSwingPatterns(samples), (candidate) => Math.abs(candidate.fallMs - fallMs));
  if (!pattern && !isPatternConfirmed(coarsePattern, samples))
    throw new ClipError('noSwing', `the dense pass found no swing near fallMs ${fallMs}`);
  return { frames, samples, pattern: pattern ?? coarsePattern };
}
