import { SHOT_CATEGORIES, type ShotCategory } from '@golf/domain/stats';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Flagstick, PineTree, ROUND_LINE, useTheme } from '../../ui/index.ts';

const WIDTH = 360;
const HEIGHT = 104;

/** Each shot is centered in one quarter of the canvas, and starts where the previous one ends. */
const SHOTS: Record<ShotCategory, { x: number; y: number; curve: string }> = {
  teeShots: { x: 14, y: 80, curve: 'q42-144 82 1' },
  approach: { x: 96, y: 81, curve: 'q48-122 88 3' },
  shortGame: { x: 184, y: 84, curve: 'q34-74 68-4q8-16 16 2' },
  putting: { x: 268, y: 82, curve: 'q30 7 56-5' },
};

/** A hole from tee to green. The shot of `highlightedCategory` is drawn solid, and the others dotted. */
export function HoleDrawing({ highlightedCategory }: { highlightedCategory?: ShotCategory }): ReactNode {
  const { colors, sceneColors } = useTheme();
  const dottedLine = { stroke: colors.textMuted, strokeWidth: 2.2, strokeDasharray: '0.1 5' };
  const solidLine = { stroke: colors.danger, strokeWidth: 3 };
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMax slice">
        <Path d="M0 52q70-22 150-4t210-8v64H0" fill={sceneColors.farHill} />
        <PineTree x={48} y={56} scale={0.5} />
        <PineTree x={62} y={58} scale={0.38} />
        <PineTree x={140} y={57} scale={0.42} />
        <PineTree x={276} y={54} scale={0.6} />
        <PineTree x={294} y={56} scale={0.45} />
        <Path d="M0 66q90-10 180-3t180-5v46H0" fill={sceneColors.rough} />
        <Path d="M58 82q4-13 60-13t90 2 70-8 82 2v28q-70 8-150 2t-110 0-42-13" fill={sceneColors.fairway} />
        <Path d="M4 75h28l6 13H0" fill={sceneColors.green} />
        <Ellipse cx={298} cy={79} rx={56} ry={12} fill={sceneColors.green} />
        <Path d="M198 88q2-7 18-6t20 7-20 6-18-7" fill={sceneColors.sand} />
        <Flagstick x={326} y={76} scale={1.25} />
        {SHOT_CATEGORIES.map((category) => {
          const { x, y, curve } = SHOTS[category];
          const line = category === highlightedCategory ? solidLine : dottedLine;
          return (
            <G key={category}>
              <Path d={`M${x} ${y}${curve}`} {...ROUND_LINE} {...line} />
              <Circle cx={x} cy={y} r={3.6} fill={sceneColors.ball} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
