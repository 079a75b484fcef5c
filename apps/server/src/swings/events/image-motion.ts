import { getItemAt } from '@golf/domain/primitives';
import { clamp } from 'es-toolkit';

import type { VideoFrame } from '../video/decode-frames.ts';
import { getBrightness } from '../video/pixels.ts';
import type { TimeSeries } from './time-series.ts';

/** In frame pixels. It can extend beyond the frame. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

// Brightness changes up to this, out of 255, are sensor and compression noise.
const NOISE_LEVEL = 8;

/** Sums the brightness change of each pixel in `box`, less the noise level. */
export function sumDifferences(first: VideoFrame, second: VideoFrame, box: Box): number {
  const left = clamp(Math.round(box.left), 0, first.width);
  const right = clamp(Math.round(box.right), 0, first.width);
  const top = clamp(Math.round(box.top), 0, first.height);
  const bottom = clamp(Math.round(box.bottom), 0, first.height);
  let total = 0;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      total += Math.max(0, Math.abs(getBrightness(first, x, y) - getBrightness(second, x, y)) - NOISE_LEVEL);
    }
  }
  return total;
}

/**
 * Returns, for each frame after the first, the rate at which the pixels of `box` changed since the previous
 * frame. Unlike the pose model, this sees the club, and it does not jitter when the golfer is still.
 */
export function measureImageMotion(frames: VideoFrame[], box: Box): TimeSeries {
  return frames.slice(1).map((frame, previousIndex) => {
    const previousFrame = getItemAt(frames, previousIndex);
    return {
      timeMs: frame.timeMs,
      value: sumDifferences(previousFrame, frame, box) / (frame.timeMs - previousFrame.timeMs),
    };
  });
}
