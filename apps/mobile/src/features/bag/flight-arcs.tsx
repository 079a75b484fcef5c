import type { Club } from '@golf/domain/strategy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../ui/index.ts';

const CANVAS_WIDTH = 320;
const MARGIN = 6;

interface FlightArcsProps {
  clubs: readonly Club[];
  /** Relative to a width of 320. */
  canvasHeight?: number;
}

/** Draws the flight of each of `clubs` from the side, so that gaps show as spaces on the ground. */
export function FlightArcs({ clubs, canvasHeight = 104 }: FlightArcsProps): ReactNode {
  const { colors } = useTheme();
  const groundY = canvasHeight - MARGIN;
  const longestYards = Math.max(...clubs.map((club) => club.distanceYards));
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: CANVAS_WIDTH / canvasHeight }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${canvasHeight}`}>
        <Path d={`M0 ${groundY}H${CANVAS_WIDTH}`} stroke={colors.heroControl} strokeWidth={2} />
        {clubs.map(({ clubId, distanceYards }) => {
          const share = distanceYards / longestYards;
          const length = share * (CANVAS_WIDTH - 2 * MARGIN);
          const lift = 0.85 * canvasHeight * (1 + share);
          const isSevenIron = clubId === 'iron7';
          const color = isSevenIron ? colors.accent : colors.onHero;
          return (
            <G key={clubId}>
              <Path
                d={`M${MARGIN} ${groundY}c${length * 0.45} ${-lift * 0.4} ${length * 0.8} ${-lift} ${length} 0`}
                fill="none"
                stroke={color}
                strokeOpacity={isSevenIron ? 1 : 0.4}
                strokeWidth={isSevenIron ? 2.4 : 1.2}
              />
              <Circle cx={MARGIN + length} cy={groundY} r={isSevenIron ? 4.5 : 3} fill={color} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
