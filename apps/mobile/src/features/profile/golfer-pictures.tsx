import type { Handedness } from '@golf/domain/profile';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { useTheme } from '../../ui/index.ts';

/** A golfer seen from behind, looking at the target: a right-hander stands to the left of the ball. */
export function GolferAtAddress({ handedness }: { handedness: Handedness }): ReactNode {
  const { colors, sceneColors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width="100%" height={170} viewBox="0 0 130 160">
        <G
          transform={handedness === 'left' ? 'translate(130 0) scale(-1 1)' : undefined}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Ellipse cx={65} cy={147} rx={62} ry={11} fill={sceneColors.fairway} />
          <Path d="M32 88l12 26-7 29h8" stroke={colors.textMuted} strokeWidth={12} />
          <Path d="M62 97l43 48h7" stroke={colors.text} strokeWidth={3} />
          <Path d="M33 82l20-30" stroke={colors.primary} strokeWidth={20} />
          <Path d="M55 54l2 24 6 19" stroke="#D9A273" strokeWidth={7.5} />
          <Circle cx={65} cy={33} r={11} fill="#D9A273" />
          <Path
            d="M54 29a12 12 0 0 1 23 4l7 6z"
            fill={sceneColors.flag}
            stroke={sceneColors.flag}
            strokeWidth={2}
          />
          <Circle cx={113} cy={142} r={4} fill={sceneColors.ball} />
        </G>
      </Svg>
    </View>
  );
}
