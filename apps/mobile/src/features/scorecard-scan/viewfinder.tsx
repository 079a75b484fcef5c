import { range } from 'es-toolkit/math/range';
import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { Column, FONT_FAMILIES, useTheme } from '../../ui/index.ts';

const DRAWN_ROWS = [
  { fill: '#14532D', ink: '#FFFFFF', label: 'Hole', values: range(1, 8) },
  { fill: '#BFD8F0', ink: '#10231A', label: 'Blue', values: [388, 531, 176, 437, 402, 158, 371] },
  { fill: '#FFFFFF', ink: '#10231A', label: 'White', values: [364, 502, 153, 408, 379, 139, 346] },
  { fill: '#F3C6BE', ink: '#10231A', label: 'Red', values: [301, 428, 118, 342, 315, 104, 289] },
  { fill: '#E3F0DC', ink: '#10231A', label: 'Par', values: [4, 5, 3, 4, 4, 3, 4] },
];
const CORNERS_PATH =
  'M10 44V24q0-14 14-14h20M276 10h20q14 0 14 14v20M310 156v20q0 14-14 14h-20M44 190H24q-14 0-14-14v-20';
const SWEEP_DURATION_MS = 900;

function SweepLine(): ReactNode {
  const { colors } = useTheme();
  const topPercent = useSharedValue(15);
  useEffect(
    () => topPercent.set(withRepeat(withTiming(85, { duration: SWEEP_DURATION_MS }), -1, true)),
    [topPercent],
  );
  const positionStyle = useAnimatedStyle(() => ({ top: `${topPercent.get()}%` }));
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          left: 0,
          right: 0,
          height: 3,
          borderRadius: 2,
          backgroundColor: colors.accent,
        },
        positionStyle,
      ]}
    />
  );
}

/** A drawn scorecard inside a camera's frame. */
export function Viewfinder({ isReading }: { isReading: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column aria-hidden style={{ width: '100%', aspectRatio: 320 / 200 }}>
      <Svg width="100%" height="100%" viewBox="0 0 320 200">
        <Path d={CORNERS_PATH} fill="none" stroke={colors.accent} strokeWidth={4} strokeLinecap="round" />
        <G transform="rotate(-3 160 100)" fontFamily={FONT_FAMILIES.semibold} fontSize={10}>
          <Rect x={32} y={31} width={256} height={138} rx={10} fill="#F6F4EC" />
          {DRAWN_ROWS.map(({ fill, ink, label, values }, rowIndex) => (
            <G key={label} transform={`translate(41 ${40 + rowIndex * 24})`}>
              <Rect width={238} height={23} rx={3} fill={fill} />
              <SvgText x={7} y={15} fill={ink}>
                {label}
              </SvgText>
              {values.map((value, index) => (
                <SvgText key={index} x={58 + index * 27.3} y={15} fill={ink} textAnchor="middle">
                  {value}
                </SvgText>
              ))}
            </G>
          ))}
        </G>
      </Svg>
      {isReading && <SweepLine />}
    </Column>
  );
}
