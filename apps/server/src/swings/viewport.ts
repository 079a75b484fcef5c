import { getTorsoLength, type Point, type Skeleton, VIEWPORT_SIZE } from '@golf/domain/swings';
import { clamp, median } from 'es-toolkit';

import type { FrameSize } from './video/decode-frames.ts';

/** The square around the golfer that the result shows, in frame pixels. It can extend beyond the frame. */
export interface Viewport {
  left: number;
  top: number;
  size: number;
}

// Room for the head and part of the club, in torso lengths.
const TOP_MARGIN = 0.6;
const BOTTOM_MARGIN = 0.45;

/** Moves an interval of `size` inside `0..limit`, or centers it on that range when it does not fit. */
function fitInterval(start: number, size: number, limit: number): number {
  return size > limit ? (limit - size) / 2 : clamp(start, 0, limit - size);
}

export function createViewport(skeletons: Skeleton[], { width, height }: FrameSize): Viewport {
  const torsoLength = median(skeletons.map(getTorsoLength));
  const points = skeletons.flatMap((skeleton) => Object.values(skeleton));
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const top = Math.min(...yValues) - TOP_MARGIN * torsoLength;
  const size = Math.min(Math.max(...yValues) + BOTTOM_MARGIN * torsoLength - top, height);
  const left = (Math.min(...xValues) + Math.max(...xValues) - size) / 2;
  return { left: fitInterval(left, size, width), top: fitInterval(top, size, height), size };
}

/** Converts `point` from frame pixels to the coordinates that a `SwingResult` stores. */
export function toViewportPoint({ left, top, size }: Viewport, point: Point): Point {
  return { x: ((point.x - left) / size) * VIEWPORT_SIZE, y: ((point.y - top) / size) * VIEWPORT_SIZE };
}
