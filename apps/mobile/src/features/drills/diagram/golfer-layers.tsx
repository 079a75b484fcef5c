import type { GolferPart, GolferPose } from '@golf/domain/drills';
import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import { GolferFigure } from './golfer-figure.tsx';
import { POSES } from './golfer-poses.ts';
import {
  Arrow,
  Ball,
  Box,
  CANVAS_WIDTH,
  Fill,
  Landscape,
  Stroke,
  Trajectory,
  type Layer,
} from './shapes.tsx';

export const GOLFER_BACKDROP = <Landscape groundY={142} />;

export const NARROW_POSE_SPACING = 106;
const WIDE_POSE_SPACING = 150;
const FEET_Y = 156;
const LABEL_Y = 175;

function Rotation({ x, y }: { x: number; y: number }): ReactNode {
  return <Stroke d={`M${x + 9} ${y}a9 9 0 1 1-9-9h3m-4-4l4 4-4 4`} color="aid" width={2.4} />;
}

function TwoWayArrow({ x, y }: { x: number; y: number }): ReactNode {
  return (
    <>
      <Arrow from={[x - 20, y]} to={[x - 42, y]} />
      <Arrow from={[x + 22, y]} to={[x + 44, y]} />
    </>
  );
}

/** Objects that belong to a pose wherever it is used. */
const POSE_OBJECTS: Partial<Record<GolferPose, ReactNode>> = {
  seated: <Stroke d="M-25-68V0M-25-28H8V0" color="aid" width={4} />,
  keepUps: (
    <>
      <Trajectory d="M49-76v-20" />
      <Ball x={49} y={-102} radius={4.5} />
    </>
  ),
  tallAddress: <Ball x={38} y={-1} radius={3.5} />,
};

const TURNED_SHOULDER_LINES: Partial<Record<GolferPose, string>> = {
  crossedBack: 'M-30-94L18-70',
  crossedThrough: 'M-18-70L30-94',
};

/** Each function draws an aid in the coordinates of `pose`. */
const AIDS: Record<GolferPart, (pose: GolferPose) => ReactNode> = {
  chair: () => <Stroke d="M-32-66V0M-32-30H-60V0" color="aid" width={4} />,
  standBag: () => (
    <>
      <Stroke d="M-44-62v-14h-5M-37-62v-18h5M-48-44L-62 0" color="steel" width={2.5} />
      <Box x={-50} y={-64} width={20} height={65} radius={6} color="aid" />
    </>
  ),
  headWall: () => (
    <>
      <Box x={35} y={-120} width={8} height={122} radius={2} color="chrome" />
      <Box x={24} y={-110} width={12} height={28} radius={6} color="aid" />
    </>
  ),
  backWall: () => <Box x={-48} y={-122} width={8} height={124} radius={2} color="aid" />,
  cushion: () => <Box x={4} y={-20} width={30} height={24} radius={9} color="aid" />,
  trailStick: () => <Stroke d="M-24 2V-64" color="aid" width={3.5} />,
  trailLine: () => (
    <>
      <Stroke d="M-8-4l-3 11" color="aid" width={4} />
      <Stroke d="M-8-8V-66" color="aid" pattern="dashed" />
    </>
  ),
  centerLine: () => <Stroke d="M-2-120V2" color="aid" pattern="dashed" />,
  footWedge: () => <Fill d="M-30 4v-13l16 13z" color="aid" />,
  chestTowel: (pose) => (
    <Stroke d={pose === 'hipBack' ? 'M-20-66v-9L7-73v9' : 'M-9-62v-10L17-77v9'} color="aid" width={5} />
  ),
  chestClub: (pose) => <Stroke d={TURNED_SHOULDER_LINES[pose] ?? 'M-30-80L28-86'} color="aid" width={3} />,
  longShaft: (pose) => (
    <Stroke d={pose === 'chipAddress' ? 'M7-48L22-84' : 'M24-53L22-90'} color="aid" width={3} />
  ),
  whoosh: (pose) =>
    pose === 'hipThrough' && (
      <Stroke d="M22-8Q52-18 62-48M22-19Q44-26 52-48M24-30Q37-35 42-48" color="aid" width={2.4} />
    ),
  shoulderCircles: () => (
    <>
      <Rotation x={-34} y={-88} />
      <Rotation x={34} y={-88} />
    </>
  ),
  wristCircles: () => (
    <>
      <Rotation x={-40} y={-48} />
      <Rotation x={40} y={-48} />
    </>
  ),
  ankleCircles: () => <Rotation x={42} y={-12} />,
  headTurn: () => <TwoWayArrow x={-9} y={-90} />,
  chestTurn: () => <TwoWayArrow x={-13} y={-62} />,
  shiftArrows: () => <TwoWayArrow x={-1} y={-28} />,
};

/** Lays `poses` out from left to right, each with the aids `parts`. */
export function createGolferLayers(
  poses: readonly GolferPose[],
  parts: readonly GolferPart[],
  spacing = poses.length > 2 ? NARROW_POSE_SPACING : WIDE_POSE_SPACING,
): Layer[] {
  return poses.map((pose, index) => {
    const x = CANVAS_WIDTH / 2 + spacing * (index - (poses.length - 1) / 2);
    return {
      drawing: (
        <G transform={`translate(${x} ${FEET_Y})`}>
          {POSE_OBJECTS[pose]}
          <GolferFigure pose={POSES[pose]} />
          {parts.map((part) => (
            <G key={part}>{AIDS[part](pose)}</G>
          ))}
        </G>
      ),
      labelPoints: [[x, LABEL_Y]],
    };
  });
}
