import type { Category } from '@golf/domain/skills';
import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { CATEGORY_COLORS } from '../category.tsx';
import { useTheme } from '../theme.ts';
import { Flagstick, OBJECT_COLORS, PineTree, ROUND_LINE } from './drawing.tsx';
import { HoleScene, PuttingScene, ShortGameScene, type SceneProps } from './location-picture.tsx';
import { BallTrack, Hills, Picture, type PictureProps } from './picture.tsx';

function ApproachScene({ trackColor }: SceneProps): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <>
      <Hills />
      <Ellipse cx={104} cy={68} rx={38} ry={11} fill={sceneColors.green} />
      <Ellipse cx={104} cy={68} rx={21} ry={5.5} fill="none" stroke={sceneColors.ball} strokeWidth={1.4} />
      <Path d="M52 100q8-16 46-15t62-5v20" fill={sceneColors.water} />
      <BallTrack x={38} y={82} curve="q42-122 60-14" color={trackColor} />
      <Flagstick x={106} y={68} scale={0.85} />
    </>
  );
}

function TeeScene({ trackColor }: SceneProps): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <>
      <Hills />
      <PineTree x={126} y={52} scale={0.5} />
      <PineTree x={144} y={54} scale={0.65} />
      <Path d="M26 8l20 60" {...ROUND_LINE} stroke="#8C9A91" strokeWidth={3} />
      <Path d="M43 62l5 3q24-6 24 8t-17 11-12-22" fill={sceneColors.ink} />
      <BallTrack x={86} y={68} curve="q26-46 62-52" color={trackColor} />
      <Path d="M81 75h10l-4 4v8h-2v-8z" fill={OBJECT_COLORS.gold} />
      <Circle cx={86} cy={68} r={7.5} fill={sceneColors.ball} />
    </>
  );
}

function FocusScene(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <>
      {[54, 42, 30].map((radius) => (
        <Circle key={radius} cx={80} cy={54} r={radius} fill={CATEGORY_COLORS.mentalGame} opacity={0.2} />
      ))}
      <Path d="M0 82q80-20 160 0v18H0" fill={sceneColors.fairway} />
      <Path d="M72 71h16l-6 6v9h-4v-9z" fill={OBJECT_COLORS.gold} />
      <Circle cx={80} cy={53} r={19} fill={sceneColors.ball} />
      <Path
        d="M69 50q4 4 8 0M83 50q4 4 8 0M76 60q4 3 8 0"
        {...ROUND_LINE}
        stroke={sceneColors.ink}
        strokeWidth={1.8}
      />
    </>
  );
}

const SCENES: Record<Category, (props: SceneProps) => ReactNode> = {
  putting: PuttingScene,
  shortGame: ShortGameScene,
  approach: ApproachScene,
  teeShots: TeeScene,
  mentalGame: FocusScene,
  courseManagement: HoleScene,
};

/** The shot of `category`, under a sky in the category's color. */
export function CategoryPicture({ category, style }: PictureProps & { category: Category }): ReactNode {
  const { colors } = useTheme();
  const Scene = SCENES[category];
  return (
    <Picture style={style}>
      <Rect width={160} height={100} fill={colors.surface} />
      <Rect width={160} height={100} fill={CATEGORY_COLORS[category]} opacity={0.26} />
      <Scene trackColor={colors.primary} />
    </Picture>
  );
}
