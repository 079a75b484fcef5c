import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme.ts';
import { ROUND_LINE } from './drawing.tsx';

export interface PictureProps {
  /** The picture fills its parent unless this gives it a size. It is cropped around its center. */
  style?: StyleProp<ViewStyle>;
}

/** A 160 by 100 canvas with a sky. */
export function Picture({ style, children }: PictureProps & { children: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={[{ width: '100%', height: '100%', overflow: 'hidden' }, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 160 100" preserveAspectRatio="xMidYMid slice">
        <Rect width={160} height={100} fill={useTheme().sceneColors.sky} />
        {children}
      </Svg>
    </View>
  );
}

export function Hills(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <>
      <Path d="M0 50q36-22 78-8t82-8v66H0" fill={sceneColors.farHill} />
      <Path d="M0 60q50-14 96-6t64 0v46H0" fill={sceneColors.fairway} />
    </>
  );
}

/** A ball at `x`, `y`, and its dotted track: the relative path commands `curve`. */
export function BallTrack({
  x,
  y,
  curve,
  color,
}: {
  x: number;
  y: number;
  curve: string;
  color: string;
}): ReactNode {
  return (
    <>
      <Path
        d={`M${x} ${y}${curve}`}
        {...ROUND_LINE}
        stroke={color}
        strokeWidth={2.4}
        strokeDasharray="0.1 5"
      />
      <Circle cx={x} cy={y} r={3.6} fill={useTheme().sceneColors.ball} />
    </>
  );
}
