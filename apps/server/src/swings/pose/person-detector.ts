import { getItemAt } from '@golf/domain/primitives';
import { getDistance, type Point } from '@golf/domain/swings';
import { range, uniqWith } from 'es-toolkit';

import type { VideoFrame } from '../video/decode-frames.ts';
import { loadModel } from './lite-rt.ts';
import { createBodyRegion, cropRegion, type Region, toFramePoint } from './region.ts';

/** Returns one region for each person in `frame`. */
export type DetectPeople = (frame: VideoFrame) => Promise<Region[]>;

// The package's asset bundle holds one file: the BlazePose detector.
const MODEL_FILE_NAME = 'pose_solution_packed_assets.data';
const INPUT_SIZE = 224;
// A box and four keypoints. The first two keypoints define the body region.
const VALUES_PER_ANCHOR = 12;
const FIRST_KEYPOINT_OFFSET = 4;
// A probability of 0.27. The detector looks for a face, which a golfer's cap and posture often hide.
const MIN_SCORE_LOGIT = -1;

const ANCHOR_CENTERS: Point[] = [
  { gridSize: 28, anchorsPerCell: 2 },
  { gridSize: 14, anchorsPerCell: 2 },
  { gridSize: 7, anchorsPerCell: 6 },
].flatMap(({ gridSize, anchorsPerCell }) =>
  range(gridSize * gridSize * anchorsPerCell).map((anchorIndex) => {
    const cellIndex = Math.floor(anchorIndex / anchorsPerCell);
    return {
      x: ((cellIndex % gridSize) + 0.5) / gridSize,
      y: (Math.floor(cellIndex / gridSize) + 0.5) / gridSize,
    };
  }),
);

/** True when both regions are centered on the same hips. */
export function isSamePerson(first: Region, second: Region): boolean {
  return getDistance(first.center, second.center) < 0.15 * Math.min(first.size, second.size);
}

export async function loadPersonDetector(): Promise<DetectPeople> {
  const runModel = await loadModel(MODEL_FILE_NAME, INPUT_SIZE);

  return async (frame) => {
    const wholeFrame: Region = {
      center: { x: frame.width / 2, y: frame.height / 2 },
      size: Math.max(frame.width, frame.height),
      rotation: 0,
    };
    const input = cropRegion(frame, wholeFrame, INPUT_SIZE).map((value) => value * 2 - 1);
    const outputs = await runModel(input, 2);
    const offsets = getItemAt(outputs, 0);
    const scoreLogits = getItemAt(outputs, 1);

    function getKeypoint(anchorIndex: number, keypointIndex: number): Point {
      const anchor = getItemAt(ANCHOR_CENTERS, anchorIndex);
      const index = anchorIndex * VALUES_PER_ANCHOR + FIRST_KEYPOINT_OFFSET + keypointIndex * 2;
      return toFramePoint(wholeFrame, {
        x: anchor.x + getItemAt(offsets, index) / INPUT_SIZE,
        y: anchor.y + getItemAt(offsets, index + 1) / INPUT_SIZE,
      });
    }

    const regionsByScore = range(ANCHOR_CENTERS.length)
      .filter((anchorIndex) => getItemAt(scoreLogits, anchorIndex) > MIN_SCORE_LOGIT)
      .sort((first, second) => getItemAt(scoreLogits, second) - getItemAt(scoreLogits, first))
      .map((anchorIndex) => createBodyRegion(getKeypoint(anchorIndex, 0), getKeypoint(anchorIndex, 1)));
    return uniqWith(regionsByScore, isSamePerson);
  };
}
