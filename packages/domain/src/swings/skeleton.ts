import { zipObject } from 'es-toolkit/array/zipObject';
import { clamp } from 'es-toolkit/math/clamp';
import { mapValues } from 'es-toolkit/object/mapValues';
import { z } from 'zod';

import { getItemAt } from '../primitives/index.ts';

/** Stored tracks list their coordinates in this order. */
const JOINT_NAMES = [
  'leftEar',
  'rightEar',
  'leftShoulder',
  'rightShoulder',
  'leftElbow',
  'rightElbow',
  'leftWrist',
  'rightWrist',
  'leftHip',
  'rightHip',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
  'leftToe',
  'rightToe',
] as const;
export type JointName = (typeof JOINT_NAMES)[number];
type JointPair = 'Ear' | 'Shoulder' | 'Elbow' | 'Wrist' | 'Hip' | 'Knee' | 'Ankle' | 'Toe';

/** Image coordinates: `y` increases downward. */
export interface Point {
  x: number;
  y: number;
}

export type Skeleton = Record<JointName, Point>;

/** Stored coordinates run from 0 to this value on both axes of the square playback video. */
export const VIEWPORT_SIZE = 1000;

/** `coordinates` holds x and y of each joint. A flat list keeps a track under 10 kB. */
export const trackFrameSchema = z.object({
  timeMs: z.int(),
  coordinates: z.array(z.int()).length(JOINT_NAMES.length * 2),
});
export type TrackFrame = z.infer<typeof trackFrameSchema>;

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function interpolateSkeleton(start: Skeleton, end: Skeleton, fraction: number): Skeleton {
  return mapValues(start, (point, jointName) => interpolatePoint(point, end[jointName], fraction));
}

/** Returns the midpoint of the left and right joint of `pair`. */
export function getCenter(skeleton: Skeleton, pair: JointPair): Point {
  return interpolatePoint(skeleton[`left${pair}`], skeleton[`right${pair}`], 0.5);
}

export function getTorsoLength(skeleton: Skeleton): number {
  return getDistance(getCenter(skeleton, 'Hip'), getCenter(skeleton, 'Shoulder'));
}

export function encodeSkeleton(skeleton: Skeleton): number[] {
  return JOINT_NAMES.flatMap((jointName) => [skeleton[jointName].x, skeleton[jointName].y].map(Math.round));
}

function decodeSkeleton(coordinates: number[]): Skeleton {
  const points = JOINT_NAMES.map((_jointName, index) => ({
    x: getItemAt(coordinates, index * 2),
    y: getItemAt(coordinates, index * 2 + 1),
  }));
  return zipObject(JOINT_NAMES, points);
}

/** Interpolates `track`, which is in time order, at `timeMs`. Outside the track it returns the nearest end. */
export function getSkeletonAt(track: TrackFrame[], timeMs: number): Skeleton {
  const previousIndex = clamp(
    track.findLastIndex((frame) => frame.timeMs <= timeMs),
    0,
    track.length - 2,
  );
  const previous = getItemAt(track, previousIndex);
  const next = getItemAt(track, previousIndex + 1);
  const fraction = clamp((timeMs - previous.timeMs) / (next.timeMs - previous.timeMs), 0, 1);
  return interpolateSkeleton(
    decodeSkeleton(previous.coordinates),
    decodeSkeleton(next.coordinates),
    fraction,
  );
}

export function getTrackBounds(track: TrackFrame[]): { startMs: number; endMs: number } {
  return { startMs: getItemAt(track, 0).timeMs, endMs: getItemAt(track, track.length - 1).timeMs };
}
