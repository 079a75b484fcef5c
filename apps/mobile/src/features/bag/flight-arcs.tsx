import type { Club } from '@golf/domain/strategy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../ui/index.ts';

const CANVAS = { width: 320, height: 104 };
const MARGIN = 6;
const GROUND_Y = CANVAS.height - MARGIN;

/** Draws the flight of each of `clubs` from the side, so that gaps show as spaces on the ground. */
export function FlightArcs({ clubs }: { clubs: readonly Club[] }): ReactNode {
  const { colors } = useTheme();
  const longestYards = Math.max(...clubs.map((club) => club.distanceYards));
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: CANVAS.width / CANVAS.height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
        <Path d={`M0 ${GROUND_Y}H${CANVAS.width}`} stroke={colors.heroControl} strokeWidth={2} />
        {clubs.map(({ clubId, distanceYards }) => {
          const share = distanceYards / longestYards;
          const length = share * (CANVAS.width - 2 * MARGIN);
          const lift = 85 + 85 * share;
          const isSevenIron = clubId === 'iron7';
          const color = isSevenIron ? colors.accent : colors.onHero;
          return (
            <G key={clubId}>
              <Path
                d={`M${MARGIN} ${GROUND_Y}c${length * 0.45} ${-lift * 0.4} ${length * 0.8} ${-lift} ${length} 0`}
                fill="none"
                stroke={color}
                strokeOpacity={isSevenIron ? 1 : 0.4}
                strokeWidth={isSevenIron ? 2.4 : 1.2}
              />
              <Circle cx={MARGIN + length} cy={GROUND_Y} r={isSevenIron ? 4.5 : 3} fill={color} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
