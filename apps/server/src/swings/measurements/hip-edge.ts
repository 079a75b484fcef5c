import { getCenter } from '@golf/domain/swings';
import { meanBy, median, range, sum, takeWhile } from 'es-toolkit';

import type { PoseSample } from '../pose/pose-track.ts';
import type { MeasuredEvent, BodyPosition, SwingPositions } from './swing-positions.ts';

interface HipEdge {
  /** In frame pixels. */
  x: number;
  /** The width over which the mask is undecided, in torso lengths. */
  blurWidth: number;
}

// In torso lengths from the hip center.
const ROW_OFFSETS = [-0.15, -0.1, -0.05, 0, 0.05];
const SCAN_STEP = 0.005;
const SCAN_STEP_COUNT = 180;

function scanMask(sample: PoseSample, { torsoLength, forwardDirection }: SwingPositions): HipEdge {
  const hips = getCenter(sample.joints, 'Hip');
  const stepX = -forwardDirection * SCAN_STEP * torsoLength;
  const rows = ROW_OFFSETS.map((rowOffset) => {
    const maskValues = range(SCAN_STEP_COUNT).map((index) =>
      sample.getMaskValue({ x: hips.x + (index + 0.5) * stepX, y: hips.y + rowOffset * torsoLength }),
    );
    // A row can start in the gap between the legs, which counts as inside the outline.
    const firstInsideIndex = maskValues.findIndex((value) => value > 0.9);
    const filledValues = maskValues.fill(1, 0, Math.max(0, firstInsideIndex));
    return takeWhile(filledValues, (value) => value > 0.05);
  });
  return {
    // The integral of the probabilities locates the edge to a fraction of a mask pixel.
    x: hips.x + stepX * meanBy(rows, sum),
    blurWidth: SCAN_STEP * meanBy(rows, (row) => row.filter((value) => value > 0.2 && value < 0.8).length),
  };
}

/**
 * Finds the outline of the hips on the side away from the target (face on) or the ball (down the line).
 * The outline is more repeatable than the hip joints, which the model can only infer.
 */
export function findHipEdge(position: BodyPosition, positions: SwingPositions): HipEdge {
  const edges = position.samples.map((sample) => scanMask(sample, positions));
  return { x: median(edges.map(({ x }) => x)), blurWidth: median(edges.map(({ blurWidth }) => blurWidth)) };
}

/** Returns how far the hip edge moved forward from address to `event`, as a percentage of torso length. */
export function measureHipTravel(positions: SwingPositions, event: MeasuredEvent): number {
  const { address, cameraMotion, forwardDirection, torsoLength } = positions;
  const travelX =
    findHipEdge(positions[event], positions).x -
    findHipEdge(address, positions).x -
    cameraMotion[event].shiftX;
  return (100 * forwardDirection * travelX) / torsoLength;
}
