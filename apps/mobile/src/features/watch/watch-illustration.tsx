import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { COLORS, FONT_FAMILIES } from '../../ui/index.ts';

const colors = COLORS.dark;

/** A watch that shows a hole with its strokes stepper. */
export function WatchIllustration(): ReactNode {
  return (
    <Svg width={132} height={176} viewBox="0 0 132 176" aria-hidden>
      <Path
        d="M32 30 40 6q2-6 9-6h34q7 0 9 6l8 24ZM32 146l8 24q2 6 9 6h34q7 0 9-6l8-24Z"
        fill={colors.accent}
      />
      <Rect x={118} y={54} width={10} height={22} rx={4} fill={colors.textMuted} />
      <Rect
        x={12}
        y={24}
        width={108}
        height={128}
        rx={32}
        fill="#000000"
        stroke={colors.borderStrong}
        strokeWidth={4}
      />
      <Rect x={22} y={86} width={88} height={36} rx={18} fill={colors.surfaceMuted} />
      <Circle cx={40} cy={104} r={13} fill={colors.surfaceRaised} />
      <Circle cx={92} cy={104} r={13} fill={colors.accent} />
      <Path d="M35 104h10" stroke={colors.text} strokeWidth={2} strokeLinecap="round" />
      <Path d="M87 104h10M92 99v10" stroke={colors.onAccent} strokeWidth={2} strokeLinecap="round" />
      <G textAnchor="middle" fontFamily={FONT_FAMILIES.display} fill={colors.text}>
        <Text x={66} y={60} fontSize={20}>
          Hole 7
        </Text>
        <Text x={66} y={113} fontSize={26}>
          4
        </Text>
      </G>
      <G textAnchor="middle" fontFamily={FONT_FAMILIES.semibold} fontSize={11}>
        <Text x={66} y={76} fill={colors.textMuted}>
          Par 4
        </Text>
        <Text x={66} y={139} fill={colors.accent}>
          +3 thru 7
        </Text>
      </G>
    </Svg>
  );
}
