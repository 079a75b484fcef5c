import { getItemAt } from '@golf/domain/primitives';
import type { JointName, Point, Skeleton } from '@golf/domain/swings';
import { mapValues } from 'es-toolkit';

import type { VideoFrame } from '../video/decode-frames.ts';
import { loadModel } from './lite-rt.ts';
import { createBodyRegion, cropRegion, type Region, toFramePoint, toRegionPoint } from './region.ts';

export interface Pose {
  /** In frame pixels. */
  joints: Skeleton;
  /** For each joint, the probability that it is in the frame and not occluded. */
  visibility: Record<JointName, number>;
  /** Where to look for this person in a neighboring frame. */
  region: Region;
  /** Returns the probability that `point`, in frame pixels, is on the person. */
  getMaskValue(point: Point): number;
}

/** Returns the pose of the person in `region`, or null when nobody is there. */
export type EstimatePose = (frame: VideoFrame, region: Region) => Promise<Pose | null>;

const INPUT_SIZE = 256;
// x, y, z, visibility logit and presence logit.
const VALUES_PER_LANDMARK = 5;
const MIN_PRESENCE = 0.5;
const REGION_CENTER_LANDMARK = 33;
const REGION_CIRCLE_LANDMARK = 34;
const LANDMARK_INDEXES: Record<JointName, number> = {
  leftEar: 7,
  rightEar: 8,
  leftShoulder: 11,
  rightShoulder: 12,
  leftElbow: 13,
  rightElbow: 14,
  leftWrist: 15,
  rightWrist: 16,
  leftHip: 23,
  rightHip: 24,
  leftKnee: 25,
  rightKnee: 26,
  leftAnkle: 27,
  rightAnkle: 28,
  leftToe: 31,
  rightToe: 32,
};

function toProbability(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}

/** Loads the BlazePose landmark model. */
export async function loadPoseEstimator(): Promise<EstimatePose> {
  const runModel = await loadModel('pose_landmark_full.tflite', INPUT_SIZE);

  return async (frame, region) => {
    const outputs = await runModel(cropRegion(frame, region, INPUT_SIZE), 3);
    const landmarks = getItemAt(outputs, 0);
    const presence = getItemAt(getItemAt(outputs, 1), 0);
    const maskLogits = getItemAt(outputs, 2);
    if (presence < MIN_PRESENCE) return null;

    function getLandmark(landmarkIndex: number): Point {
      return toFramePoint(region, {
        x: getItemAt(landmarks, landmarkIndex * VALUES_PER_LANDMARK) / INPUT_SIZE,
        y: getItemAt(landmarks, landmarkIndex * VALUES_PER_LANDMARK + 1) / INPUT_SIZE,
      });
    }

    return {
      joints: mapValues(LANDMARK_INDEXES, getLandmark),
      visibility: mapValues(LANDMARK_INDEXES, (landmarkIndex) =>
        toProbability(getItemAt(landmarks, landmarkIndex * VALUES_PER_LANDMARK + 3)),
      ),
      region: createBodyRegion(getLandmark(REGION_CENTER_LANDMARK), getLandmark(REGION_CIRCLE_LANDMARK)),
      getMaskValue(point) {
        const { x, y } = toRegionPoint(region, point);
        if (x < 0 || y < 0 || x >= 1 || y >= 1) return 0;
        const index = Math.floor(y * INPUT_SIZE) * INPUT_SIZE + Math.floor(x * INPUT_SIZE);
        return toProbability(getItemAt(maskLogits, index));
      },
    };
  };
}
