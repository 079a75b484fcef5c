import type { PracticeLocation } from '@golf/domain/skills';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme.ts';
import { Flagstick, OBJECT_COLORS, PineTree, ROUND_LINE } from './drawing.tsx';
import { BallTrack, Hills, Picture, type PictureProps } from './picture.tsx';

export interface SceneProps {
  trackColor: string;
}

const FENCE_PATH = range(15)
  .map((index) => `M${index * 11} 60V38l4-5 4 5v22z`)
  .join('');

function BackyardScene({ trackColor }: SceneProps): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <>
      <Circle cx={22} cy={32} r={22} fill={sceneColors.rough} />
      <Circle cx={146} cy={38} r={18} fill={sceneColors.rough} />
      <Rect y={42} width={160} height={20} fill={sceneColors.farHill} />
      <Path d={FENCE_PATH} fill={sceneColors.sand} />
      <Rect y={58} width={160} height={42} fill={sceneColors.fairway} />
      <BallTrack x={44} y={80} curve="q36-104 68-16" color={trackColor} />
      <Path d="M101 65h24l-4 19h-16z" fill={sceneColors.flag} />
      <Ellipse cx={113} cy={65} rx={12} ry={3} fill={sceneColors.ink} />
    </>
  );
}

function IndoorScene({ trackColor }: SceneProps): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <>
      <Rect y={60} width={160} height={40} fill={OBJECT_COLORS.wood} opacity={0.45} />
      <Path
        d="M102 18h14v12h-14zM118 18h14v12h-14zM102 32h14v12h-14zM118 32h14v12h-14z"
        fill={sceneColors.water}
      />
      <Rect x={28} y={30} width={54} height={28} rx={7} fill={OBJECT_COLORS.gold} />
      <Path d="M27 46v11h56V46" {...ROUND_LINE} stroke="#D9971C" strokeWidth={10} />
      <Path d="M26 70h108l8 18H18z" fill={sceneColors.green} />
      <BallTrack x={44} y={79} curve="h62" color={trackColor} />
      <Ellipse cx={116} cy={79} rx={6} ry={2.6} fill={sceneColors.ink} />
    </>
  );
}

function RangeScene({ trackColor }: SceneProps): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <>
      <Hills />
      <Ellipse cx={84} cy={58} rx={13} ry={3} fill={sceneColors.green} />
      <Ellipse cx={124} cy={66} rx={19} ry={4.5} fill={sceneColors.green} />
      <Flagstick x={84} y={58} scale={0.45} />
      <Flagstick x={126} y={66} scale={0.65} />
      <Path d="M24 76h54l6 14H16z" fill={sceneColors.tree} />
      <BallTrack x={62} y={82} curve="q30-112 56-18" color={trackColor} />
      {[30, 36, 42].map((x) => (
        <Circle key={x} cx={x} cy={68} r={3.4} fill={sceneColors.ball} />
      ))}
      <Path d="M25 69h22l-4 15H29z" fill={OBJECT_COLORS.gold} />
    </>
  );
}

export function PuttingScene({ trackColor }: SceneProps): ReactNode {
  return (
    <>
      <Hills />
      <PineTree x={18} y={48} scale={0.55} />
      <Ellipse cx={80} cy={76} rx={70} ry={17} fill={useTheme().sceneColors.green} />
      <BallTrack x={48} y={80} curve="q32 4 52-9" color={trackColor} />
      <Flagstick x={104} y={69} scale={1.25} />
    </>
  );
}

export function ShortGameScene({ trackColor }: SceneProps): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <>
      <Hills />
      <Ellipse cx={118} cy={68} rx={40} ry={10} fill={sceneColors.green} />
      <Path d="M50 80q4-11 22-8t22 7-16 9-28-8" fill={sceneColors.sand} />
      <BallTrack x={38} y={78} curve="q34-98 64-10" color={trackColor} />
      <Flagstick x={114} y={68} />
    </>
  );
}

export function HoleScene({ trackColor }: SceneProps): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <>
      <Path d="M0 38q44-16 84-8t76-2v72H0" fill={sceneColors.rough} />
      <Path d="M18 100q10-30 44-40t30-18l30-2q10 18-14 32t-36 28" fill={sceneColors.fairway} />
      <Ellipse cx={106} cy={41} rx={19} ry={6} fill={sceneColors.green} />
      <Path d="M108 86q10-16 32-16t20 10v20h-44q-12-4-8-14" fill={sceneColors.water} />
      <Ellipse cx={68} cy={48} rx={11} ry={4} fill={sceneColors.sand} />
      <PineTree x={16} y={58} scale={0.7} />
      <PineTree x={36} y={46} scale={0.55} />
      <BallTrack x={50} y={84} curve="l44-22 10-18" color={trackColor} />
      <Flagstick x={108} y={41} scale={0.65} />
    </>
  );
}

const SCENES: Record<PracticeLocation, (props: SceneProps) => ReactNode> = {
  backyard: BackyardScene,
  indoor: IndoorScene,
  range: RangeScene,
  puttingGreen: PuttingScene,
  shortGameArea: ShortGameScene,
  course: HoleScene,
};

export function LocationPicture({
  location,
  style,
}: PictureProps & { location: PracticeLocation }): ReactNode {
  const Scene = SCENES[location];
  return (
    <Picture style={style}>
      <Scene trackColor={useTheme().colors.primary} />
    </Picture>
  );
}
