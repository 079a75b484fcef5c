import type { CourseFeatureId } from '@golf/domain/tournaments';
import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import {
  BallTrack,
  Flagstick,
  Hills,
  Picture,
  PineTree,
  ROUND_LINE,
  useTheme,
  type Theme,
} from '../../../ui/index.ts';

const GRASS_BLADES = 'q1-16-3-30 8 12 8 30 2-14 8-22-3 12-1 22'.repeat(13);

/** Each is drawn over `Hills`. A tile can crop 30 units from either side. */
const SCENES: Record<CourseFeatureId, (theme: Theme) => ReactNode> = {
  fastGreens: ({ sceneColors, colors }) => (
    <>
      <Ellipse cx={80} cy={78} rx={78} ry={18} fill={sceneColors.green} />
      <Flagstick x={62} y={68} scale={1.15} />
      <Path d="M70 75h28M50 80h46M64 85h34" {...ROUND_LINE} stroke={colors.primary} strokeWidth={2} />
      <Circle cx={110} cy={80} r={7} fill={sceneColors.ball} />
    </>
  ),
  slopingGreens: ({ sceneColors, colors }) => (
    <>
      <Path d="M0 40q44-14 80 16t80 22v22H0" fill={sceneColors.green} />
      <Path
        d="M0 62q40-12 72 14t88 20M0 84q36-10 64 16"
        {...ROUND_LINE}
        stroke={sceneColors.fairway}
        strokeWidth={2}
      />
      <BallTrack x={44} y={72} curve="q26-30 58 6" color={colors.primary} />
      <Flagstick x={106} y={82} />
    </>
  ),
  smallGreens: ({ sceneColors, colors }) => (
    <>
      <Ellipse cx={80} cy={76} rx={44} ry={15} fill={sceneColors.rough} />
      <Ellipse cx={80} cy={76} rx={14} ry={5.5} fill={sceneColors.green} />
      <Path
        d="M44 76h16l-5-4m5 4l-5 4M116 76h-16l5-4m-5 4l5 4"
        {...ROUND_LINE}
        stroke={colors.onHero}
        strokeWidth={2}
      />
      <Flagstick x={80} y={76} />
    </>
  ),
  narrowFairways: ({ sceneColors }) => (
    <>
      <Path d="M0 54h160v46H0" fill={sceneColors.rough} />
      <Path d="M76 54h8l12 46H64" fill={sceneColors.green} />
      <Flagstick x={80} y={57} scale={0.5} />
      {[-17, 17, -30, 30, -46, 46].map((offset) => (
        <PineTree
          key={offset}
          x={80 + offset}
          y={40 + Math.abs(offset) * 1.25}
          scale={Math.abs(offset) / 32}
        />
      ))}
    </>
  ),
  longHoles: ({ sceneColors, colors }) => (
    <>
      <Path d="M22 100q16-24 50-32t32-22h12q0 20-26 28t-22 26" fill={sceneColors.green} />
      <BallTrack x={44} y={90} curve="q14-100 38-22 12-52 24-20" color={colors.primary} />
      <Flagstick x={110} y={48} scale={0.4} />
    </>
  ),
  deepBunkers: ({ sceneColors }) => (
    <>
      <Flagstick x={70} y={54} scale={0.8} />
      <Ellipse cx={80} cy={76} rx={44} ry={19} fill={sceneColors.tree} />
      <Ellipse cx={80} cy={83} rx={37} ry={12} fill={sceneColors.sand} />
      <Circle cx={88} cy={82} r={4.5} fill={sceneColors.ball} stroke={sceneColors.tree} />
    </>
  ),
  thickRough: ({ sceneColors }) => (
    <>
      <Path d={`M-6 80${GRASS_BLADES}v20H0`} fill={sceneColors.rough} />
      <Circle cx={80} cy={76} r={13} fill={sceneColors.ball} />
      <Path d={`M0 101${GRASS_BLADES}`} fill={sceneColors.tree} />
    </>
  ),
  water: ({ sceneColors }) => (
    <>
      <Path d="M0 58q80-10 160 0v42H0" fill={sceneColors.water} />
      <Ellipse cx={80} cy={70} rx={28} ry={8} fill={sceneColors.green} />
      <Path
        d="M38 86q4 4 8 0 4 4 8 0M96 90q4 4 8 0 4 4 8 0"
        {...ROUND_LINE}
        stroke={sceneColors.ball}
        strokeWidth={1.6}
      />
      <Flagstick x={78} y={70} />
    </>
  ),
  wind: ({ sceneColors, colors }) => (
    <>
      <Ellipse cx={98} cy={84} rx={36} ry={9} fill={sceneColors.green} />
      <Path
        d="M36 32h34a7 7 0 1 0-7-7M30 41h56M40 50h30a7 7 0 1 1-7 7"
        {...ROUND_LINE}
        stroke={colors.primary}
        strokeWidth={2.4}
      />
      <Flagstick x={100} y={84} scale={1.3} />
    </>
  ),
};

export function FeaturePicture({ featureId }: { featureId: CourseFeatureId }): ReactNode {
  return (
    <Picture>
      <Hills />
      {SCENES[featureId](useTheme())}
    </Picture>
  );
}
