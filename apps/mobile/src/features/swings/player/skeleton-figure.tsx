import { getCenter, getTorsoLength, type Point, type Skeleton } from '@golf/domain/swings';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { COLORS } from '../../../ui/index.ts';

const SIDES = ['left', 'right'] as const;
const SILHOUETTE_COLOR = '#2A5A43';

export function buildPolyline(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(0)} ${y.toFixed(0)}`).join('L')}`;
}

function listLimbs(skeleton: Skeleton): Record<'arms' | 'legs' | 'torso', Point[][]> {
  const { leftShoulder, rightShoulder, rightHip, leftHip } = skeleton;
  return {
    arms: SIDES.map((side) => [
      skeleton[`${side}Shoulder`],
      skeleton[`${side}Elbow`],
      skeleton[`${side}Wrist`],
    ]),
    legs: SIDES.map((side) => [
      skeleton[`${side}Hip`],
      skeleton[`${side}Knee`],
      skeleton[`${side}Ankle`],
      skeleton[`${side}Toe`],
    ]),
    torso: [[leftShoulder, rightShoulder, rightHip, leftHip, leftShoulder]],
  };
}

function buildPath(polylines: Point[][]): string {
  return polylines.map(buildPolyline).join('');
}

/** A body around `skeleton`, which stands in for the video. */
export function Silhouette({ skeleton }: { skeleton: Skeleton }): ReactNode {
  const { arms, legs, torso } = listLimbs(skeleton);
  const torsoLength = getTorsoLength(skeleton);
  const head = getCenter(skeleton, 'Ear');
  return (
    <G fill="none" stroke={SILHOUETTE_COLOR} strokeLinecap="round" strokeLinejoin="round">
      <Path d={buildPath(torso)} fill={SILHOUETTE_COLOR} strokeWidth={0.38 * torsoLength} />
      <Path d={buildPath(legs.map((leg) => leg.slice(0, 2)))} strokeWidth={0.32 * torsoLength} />
      <Path d={buildPath(legs)} strokeWidth={0.21 * torsoLength} />
      <Path d={buildPath(arms)} strokeWidth={0.17 * torsoLength} />
      <Circle cx={head.x} cy={head.y} r={0.19 * torsoLength} fill={SILHOUETTE_COLOR} />
    </G>
  );
}

export function SkeletonFigure({
  skeleton,
  lineWidth,
}: {
  skeleton: Skeleton;
  lineWidth: number;
}): ReactNode {
  const { arms, legs, torso } = listLimbs(skeleton);
  const bones = buildPath([...torso, ...legs, ...arms]);
  const joints = buildPath(
    [...arms, ...legs]
      .flatMap((limb) => limb.slice(0, 3))
      .map((joint) => [joint, { ...joint, x: joint.x + 1 }]),
  );
  const head = getCenter(skeleton, 'Ear');
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={bones} stroke={COLORS.dark.background} strokeOpacity={0.45} strokeWidth={1.8 * lineWidth} />
      <Path d={bones} stroke={COLORS.dark.accent} strokeWidth={lineWidth} />
      <Circle
        cx={head.x}
        cy={head.y}
        r={0.19 * getTorsoLength(skeleton)}
        stroke={COLORS.dark.accent}
        strokeWidth={0.7 * lineWidth}
      />
      <Path d={joints} stroke={COLORS.dark.onHero} strokeWidth={2 * lineWidth} />
    </G>
  );
}
