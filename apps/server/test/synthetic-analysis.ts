import { getCenter, type Point, type SwingResult } from '@golf/domain/swings';
import { mapValues, noop, range } from 'es-toolkit';

import { measureClip, type ReadFrames } from '../src/swings/measure-clip.ts';
import type { Pose } from '../src/swings/pose/pose-estimator.ts';
import { drawSyntheticFrame } from './synthetic-frames.ts';
import {
  buildSyntheticSwing,
  getSyntheticPose,
  SYNTHETIC_FRAME_SIZE,
  type SyntheticPose,
  type SyntheticSwing,
} from './synthetic-swing.ts';

const FRAME_SIZE = 160;
const SCALE = FRAME_SIZE / SYNTHETIC_FRAME_SIZE;
const HIP_THICKNESS = 19 * SCALE;

export interface SyntheticClip {
  view: SyntheticSwing['view'];
  durationMs: number;
  framesPerSecond?: number;
  getPose(timeMs: number): SyntheticPose;
}

/** Returns what a perfect pose model would estimate for `syntheticPose`. */
export function toEstimatedPose(syntheticPose: SyntheticPose): Pose {
  const joints = mapValues(syntheticPose.joints, ({ x, y }) => ({ x: x * SCALE, y: y * SCALE }));
  const hips = getCenter(joints, 'Hip');
  return {
    joints,
    visibility: mapValues(joints, () => 0.97),
    region: { center: hips, size: FRAME_SIZE, rotation: 0 },
    getMaskValue: ({ x }: Point) =>
      Number(Math.abs(x - hips.x) < Math.abs(joints.leftHip.x - hips.x) + HIP_THICKNESS),
  };
}

/** Runs the real search, event detection and measurements on drawn frames, without ffmpeg or the pose model. */
export async function measureSyntheticClip({
  view,
  durationMs,
  framesPerSecond = 30,
  getPose,
}: SyntheticClip): Promise<SwingResult> {
  const frameMs = 1000 / framesPerSecond;
  const readFrames: ReadFrames = async ({ startMs, endMs, intervalMs }) =>
    range(
      Math.ceil(Math.max(0, startMs) / frameMs),
      Math.ceil(Math.min(endMs, durationMs) / frameMs),
      Math.ceil(intervalMs / frameMs),
    )
      .map((frameIndex) => Math.round(frameIndex * frameMs))
      .map((timeMs) => drawSyntheticFrame(getPose(timeMs), timeMs, FRAME_SIZE));

  const { result } = await measureClip(
    readFrames,
    { view, handedness: 'right', onStage: noop },
    { detectPeople: async () => [], estimatePose: async ({ timeMs }) => toEstimatedPose(getPose(timeMs)) },
  );
  return result;
}

export function buildSyntheticClip(overrides: Partial<SyntheticSwing> = {}): SyntheticClip {
  const swing = buildSyntheticSwing(overrides);
  return {
    view: swing.view,
    durationMs: swing.addressMs + swing.backswingMs + 4 * swing.downswingMs,
    getPose: (timeMs) => getSyntheticPose(swing, timeMs),
  };
}
