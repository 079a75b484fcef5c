import { getCenter, getTorsoLength, type Point, type Skeleton } from '@golf/domain/swings';
import { cartesianProduct, maxBy, minBy, range, sumBy } from 'es-toolkit';

import type { VideoFrame } from '../video/decode-frames.ts';
import { BRIGHTNESS_CHANNEL, getBrightness, sampleChannel } from '../video/pixels.ts';

/** The movement of the background between two frames: a shift in pixels, and a scale about the golfer's hips. */
export interface CameraMotion {
  shiftX: number;
  shiftY: number;
  scale: number;
}

const NO_MOTION: CameraMotion = { shiftX: 0, shiftY: 0, scale: 1 };
const GRID_CELLS_PER_SIDE = 24;
const MIN_FEATURE_CONTRAST = 12;
// Caps the cost of a feature that moved by itself, such as a spectator.
const MAX_FEATURE_COST = 24;
// A still camera is the common case, so a motion must explain the frames clearly better.
const MAX_COST_RATIO = 0.9;
/** A coarse search, then a fine one around its result. Shift steps are in torso lengths. */
const SEARCH_PASSES = [
  { shiftStep: 0.03, shiftStepCount: 10, scaleStep: 0.03, scaleStepCount: 2 },
  { shiftStep: 0.0075, shiftStepCount: 3, scaleStep: 0.0075, scaleStepCount: 3 },
];

function getContrast(frame: VideoFrame, { x, y }: Point): number {
  return (
    Math.abs(getBrightness(frame, x + 1, y) - getBrightness(frame, x - 1, y)) +
    Math.abs(getBrightness(frame, x, y + 1) - getBrightness(frame, x, y - 1)) / 2
  );
}

/** Returns the pixel of highest contrast in each cell of a grid. Vertical edges count more, since they reveal a pan. */
function selectFeatures(frame: VideoFrame): Point[] {
  const cellSize = Math.ceil(Math.max(frame.width, frame.height) / GRID_CELLS_PER_SIDE);
  const features: Point[] = [];
  for (let top = 1; top + cellSize < frame.height; top += cellSize) {
    for (let left = 1; left + cellSize < frame.width; left += cellSize) {
      const pixels = range(cellSize ** 2).map((index) => ({
        x: left + (index % cellSize),
        y: top + Math.floor(index / cellSize),
      }));
      const feature = maxBy(pixels, (pixel) => getContrast(frame, pixel));
      if (feature && getContrast(frame, feature) >= MIN_FEATURE_CONTRAST) features.push(feature);
    }
  }
  return features;
}

function listSteps(center: number, step: number, stepCount: number): number[] {
  return range(-stepCount, stepCount + 1).map((index) => center + index * step);
}

/** Aligns the background of `referenceFrame`, in which the golfer has the pose `golfer`, with `frame`. */
export function estimateCameraMotion(
  referenceFrame: VideoFrame,
  frame: VideoFrame,
  golfer: Skeleton,
): CameraMotion {
  const hips = getCenter(golfer, 'Hip');
  const torsoLength = getTorsoLength(golfer);
  const features = selectFeatures(referenceFrame).filter(({ x }) => Math.abs(x - hips.x) > 1.1 * torsoLength);

  function computeCost({ shiftX, shiftY, scale }: CameraMotion): number {
    return sumBy(features, ({ x, y }) => {
      const movedX = hips.x + (x - hips.x) * scale + shiftX;
      const movedY = hips.y + (y - hips.y) * scale + shiftY;
      const difference =
        sampleChannel(frame, movedX, movedY, BRIGHTNESS_CHANNEL) - getBrightness(referenceFrame, x, y);
      return Math.min(Math.abs(difference), MAX_FEATURE_COST);
    });
  }

  let motion = NO_MOTION;
  for (const { shiftStep, shiftStepCount, scaleStep, scaleStepCount } of SEARCH_PASSES) {
    const candidates = cartesianProduct(
      listSteps(motion.shiftX, shiftStep * torsoLength, shiftStepCount),
      listSteps(motion.shiftY, shiftStep * torsoLength, shiftStepCount),
      listSteps(motion.scale, scaleStep, scaleStepCount),
    ).map(([shiftX, shiftY, scale]) => ({ shiftX, shiftY, scale }));
    motion = minBy(candidates, computeCost) ?? motion;
  }
  return computeCost(motion) < MAX_COST_RATIO * computeCost(NO_MOTION) ? motion : NO_MOTION;
}
