import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../ui/index.ts';

const FAIRWAY_PATHS = ['M17 50Q13 30 33 19', 'M21 52Q38 42 34 20', 'M14 50Q28 38 33 20'];

/** A drawn hole that varies with `courseName`, so that each course keeps one picture. */
export function CourseThumbnail({ courseName, size = 52 }: { courseName: string; size?: number }): ReactNode {
  const { sceneColors } = useTheme();
  const seed = [...courseName].reduce((hash, character) => (hash * 41 + character.charCodeAt(0)) % 997, 0);
  const isMirrored = seed % 2 === 1;
  const hasWater = seed % 5 < 2;
  return (
    <View aria-hidden style={{ width: size, height: size, borderRadius: size * 0.3, overflow: 'hidden' }}>
      <Svg width={size} height={size} viewBox="0 0 56 56">
        <Rect width={56} height={56} fill={sceneColors.tree} />
        <G transform={isMirrored ? 'translate(56 0) scale(-1 1)' : undefined}>
          {hasWater ? (
            <Ellipse cx={54} cy={47} rx={12} ry={15} fill={sceneColors.water} />
          ) : (
            <G fill={sceneColors.rough}>
              <Circle cx={50} cy={41} r={5} />
              <Circle cx={45} cy={51} r={6} />
            </G>
          )}
          <Circle cx={7} cy={12} r={6} fill={sceneColors.rough} />
          <Path
            d={FAIRWAY_PATHS[seed % FAIRWAY_PATHS.length]}
            fill="none"
            stroke={sceneColors.fairway}
            strokeWidth={15}
            strokeLinecap="round"
          />
          <Ellipse cx={34} cy={19} rx={11} ry={9} fill={sceneColors.green} />
          <Ellipse cx={46} cy={26} rx={4} ry={3} fill={sceneColors.sand} />
          <Path d="M34 20V6" stroke={sceneColors.ball} strokeWidth={1.5} strokeLinecap="round" />
          <Path d="M34.7 5l8 3.2-8 3.2z" fill={sceneColors.flag} />
        </G>
      </Svg>
    </View>
  );
}
