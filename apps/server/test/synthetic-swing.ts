import { getItemAt } from '@golf/domain/primitives';
import {
  getCenter,
  interpolateSkeleton,
  type Point,
  type Skeleton,
  type SwingView,
} from '@golf/domain/swings';
import { clamp } from 'es-toolkit';

/** A right-handed golfer. Lengths are pixels, and the torso is 100 long, so they are also percentages of it. */
export interface SyntheticSwing {
  view: SwingView;
  addressMs: number;
  backswingMs: number;
  downswingMs: number;
  /** Down the line: hip travel toward the ball, and spine angle lost, at impact. */
  hipThrust: number;
  postureLossDegrees: number;
  /** Face on: hip travel away from the target, and lean toward it, at the top. */
  hipSway: number;
  topLeanDegrees: number;
  /** Face on: the hips at impact, from 0 at the trail ankle to 100 at the lead. */
  weightShift: number;
}

export interface SyntheticPose {
  joints: Skeleton;
  clubHead: Point;
}

export const SYNTHETIC_FRAME_SIZE = 480;
const TORSO_LENGTH = 100;
const CLUB_LENGTH = 160;

export function buildSyntheticSwing(overrides: Partial<SyntheticSwing> = {}): SyntheticSwing {
  return {
    view: 'downTheLine',
    addressMs: 1000,
    backswingMs: 900,
    downswingMs: 300,
    hipThrust: 4,
    postureLossDegrees: 5,
    hipSway: 1,
    topLeanDegrees: -6,
    weightShift: 68,
    ...overrides,
  };
}

/** x and y of the left joint, then of the right. */
type PairCoordinates = [number, number, number, number];

interface KeyPose {
  /** 0 at address, 1 at the top, 2 at impact and 3 at the finish. */
  phase: number;
  hipX: number;
  leanDegrees: number;
  /** The left shoulder, the elbows and the hands, relative to the middle of the shoulders. */
  shoulder: [number, number];
  elbows: PairCoordinates;
  hands: [number, number];
  /** Clockwise from straight down. */
  clubDegrees: number;
  knees: PairCoordinates;
}

function listFaceOnPoses({ hipSway, topLeanDegrees, weightShift }: SyntheticSwing): KeyPose[] {
  const impactX = 190 + weightShift;
  // prettier-ignore
  return [
    { phase: 0, hipX: 240, leanDegrees: -3, shoulder: [36, -5], elbows: [28, 56, -20, 60], hands: [10, 114], clubDegrees: 0, knees: [278, 356, 202, 356] },
    { phase: 0.4, hipX: 240 - hipSway / 2, leanDegrees: -4, shoulder: [30, 6], elbows: [-16, 56, -48, 48], hands: [-72, 88], clubDegrees: 80, knees: [274, 356, 200, 356] },
    { phase: 0.7, hipX: 240 - hipSway, leanDegrees: topLeanDegrees, shoulder: [18, 12], elbows: [-42, 18, -60, 32], hands: [-102, 4], clubDegrees: 175, knees: [268, 357, 200, 356] },
    { phase: 1, hipX: 240 - hipSway, leanDegrees: topLeanDegrees, shoulder: [10, 14], elbows: [-40, -14, -62, -8], hands: [-62, -62], clubDegrees: 255, knees: [262, 358, 200, 356] },
    { phase: 1.45, hipX: impactX - 6, leanDegrees: -6, shoulder: [24, 8], elbows: [-32, 22, -44, 46], hands: [-90, 22], clubDegrees: 190, knees: [282, 356, 210, 357] },
    { phase: 2, hipX: impactX, leanDegrees: -10, shoulder: [34, -12], elbows: [34, 52, -10, 62], hands: [24, 114], clubDegrees: 5, knees: [286, 355, 224, 358] },
    { phase: 2.45, hipX: impactX + 6, leanDegrees: -10, shoulder: [22, -16], elbows: [62, 24, 46, 20], hands: [104, 10], clubDegrees: -140, knees: [288, 355, 240, 360] },
    { phase: 3, hipX: impactX + 18, leanDegrees: -2, shoulder: [-18, -4], elbows: [-8, 30, 44, -22], hands: [-14, -46], clubDegrees: -295, knees: [288, 355, 256, 362] },
  ];
}

function listDownTheLinePoses({ hipThrust, postureLossDegrees }: SyntheticSwing): KeyPose[] {
  const impactX = 170 + hipThrust;
  const impactLean = 36 - postureLossDegrees;
  // prettier-ignore
  return [
    { phase: 0, hipX: 170, leanDegrees: 36, shoulder: [2, -4], elbows: [6, 52, 2, 58], hands: [12, 108], clubDegrees: -42, knees: [204, 350, 198, 358] },
    { phase: 0.4, hipX: 170, leanDegrees: 36, shoulder: [12, 4], elbows: [8, 54, -14, 46], hands: [-2, 86], clubDegrees: -150, knees: [208, 350, 196, 358] },
    { phase: 0.7, hipX: 170, leanDegrees: 35, shoulder: [20, 12], elbows: [-10, 24, -34, 36], hands: [-38, 6], clubDegrees: -210, knees: [214, 351, 192, 358] },
    { phase: 1, hipX: 170, leanDegrees: 34, shoulder: [24, 16], elbows: [-20, -18, -62, 4], hands: [-58, -56], clubDegrees: -228, knees: [218, 352, 190, 358] },
    { phase: 1.45, hipX: impactX, leanDegrees: impactLean, shoulder: [16, 8], elbows: [-4, 26, -26, 46], hands: [-26, 22], clubDegrees: -220, knees: [206, 350, 202, 358] },
    { phase: 2, hipX: impactX, leanDegrees: impactLean, shoulder: [-4, -8], elbows: [12, 50, 0, 62], hands: [24, 106], clubDegrees: -40, knees: [192, 350, 214, 360] },
    { phase: 2.45, hipX: impactX, leanDegrees: impactLean, shoulder: [-20, -14], elbows: [-36, 22, -6, 22], hands: [-34, -2], clubDegrees: -205, knees: [190, 350, 214, 360] },
    { phase: 3, hipX: impactX + 10, leanDegrees: 12, shoulder: [-32, -6], elbows: [-66, -12, 2, -30], hands: [-44, -58], clubDegrees: -425, knees: [186, 350, 208, 360] },
  ];
}

const FEET: Record<SwingView, { ankles: PairCoordinates; toes: PairCoordinates; hipHalfWidth: number }> = {
  faceOn: { ankles: [290, 432, 190, 432], toes: [304, 446, 178, 446], hipHalfWidth: 21 },
  downTheLine: { ankles: [190, 422, 182, 434], toes: [218, 431, 212, 445], hipHalfWidth: 2 },
};

function buildSkeleton(keyPose: KeyPose, view: SwingView): Skeleton {
  const { hipX, leanDegrees, shoulder, elbows, hands, knees } = keyPose;
  const { ankles, toes, hipHalfWidth } = FEET[view];
  const hipY = 278;
  const lean = (leanDegrees * Math.PI) / 180;
  const getSpinePoint = (length: number): Point => ({
    x: hipX + length * Math.sin(lean),
    y: hipY - length * Math.cos(lean),
  });
  const chest = getSpinePoint(TORSO_LENGTH);
  const head = getSpinePoint(1.36 * TORSO_LENGTH);
  const offsetChest = (x: number, y: number): Point => ({ x: chest.x + x, y: chest.y + y });
  return {
    leftEar: head,
    rightEar: head,
    leftShoulder: offsetChest(shoulder[0], shoulder[1]),
    rightShoulder: offsetChest(-shoulder[0], -shoulder[1]),
    leftElbow: offsetChest(elbows[0], elbows[1]),
    rightElbow: offsetChest(elbows[2], elbows[3]),
    leftWrist: offsetChest(...hands),
    rightWrist: offsetChest(...hands),
    leftHip: { x: hipX + hipHalfWidth, y: hipY },
    rightHip: { x: hipX - hipHalfWidth, y: hipY },
    leftKnee: { x: knees[0], y: knees[1] },
    rightKnee: { x: knees[2], y: knees[3] },
    leftAnkle: { x: ankles[0], y: ankles[1] },
    rightAnkle: { x: ankles[2], y: ankles[3] },
    leftToe: { x: toes[0], y: toes[1] },
    rightToe: { x: toes[2], y: toes[3] },
  };
}

/** The backswing eases in and out, the downswing accelerates, and the follow-through decelerates. */
function getPhase({ addressMs, backswingMs, downswingMs }: SyntheticSwing, timeMs: number): number {
  const backswing = clamp((timeMs - addressMs) / backswingMs, 0, 1);
  const downswing = clamp((timeMs - addressMs - backswingMs) / downswingMs, 0, 1);
  const followThrough = clamp((timeMs - addressMs - backswingMs - downswingMs) / (2 * downswingMs), 0, 1);
  return (1 - Math.cos(Math.PI * backswing)) / 2 + downswing ** 1.7 + 1 - (1 - followThrough) ** 3;
}

export function getSyntheticPose(swing: SyntheticSwing, timeMs: number): SyntheticPose {
  const keyPoses = swing.view === 'faceOn' ? listFaceOnPoses(swing) : listDownTheLinePoses(swing);
  const phase = getPhase(swing, timeMs);
  const endIndex = Math.max(
    1,
    keyPoses.findIndex((keyPose) => keyPose.phase >= phase),
  );
  const [start, end] = [getItemAt(keyPoses, endIndex - 1), getItemAt(keyPoses, endIndex)];
  const fraction = (phase - start.phase) / (end.phase - start.phase);

  const joints = interpolateSkeleton(
    buildSkeleton(start, swing.view),
    buildSkeleton(end, swing.view),
    fraction,
  );
  const clubAngle = ((start.clubDegrees + fraction * (end.clubDegrees - start.clubDegrees)) * Math.PI) / 180;
  const hands = getCenter(joints, 'Wrist');
  return {
    joints,
    clubHead: {
      x: hands.x - CLUB_LENGTH * Math.sin(clubAngle),
      y: hands.y + CLUB_LENGTH * Math.cos(clubAngle),
    },
  };
}
