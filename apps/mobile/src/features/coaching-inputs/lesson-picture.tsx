import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Hills, OBJECT_COLORS, Picture, PineTree, ROUND_LINE, useTheme } from '../../ui/index.ts';

/** A page of lesson notes with a sketch of a stance, inside a camera's frame. It covers its parent. */
export function LessonPicture(): ReactNode {
  const { colors, sceneColors } = useTheme();
  return (
    <Picture style={StyleSheet.absoluteFill}>
      <Hills />
      <PineTree x={20} y={54} scale={0.7} />
      <PineTree x={140} y={56} scale={0.6} />
      <G transform="rotate(-5 80 50)" {...ROUND_LINE}>
        <Rect x={57} y={20} width={50} height={64} rx={4} fill={OBJECT_COLORS.shadow} />
        <Rect x={55} y={18} width={50} height={64} rx={4} fill={OBJECT_COLORS.paper} />
        <Path d="M64 15v6m8-6v6m8-6v6m8-6v6m8-6v6" stroke={OBJECT_COLORS.wood} strokeWidth={1.6} />
        <Circle cx={78} cy={31} r={3} fill={OBJECT_COLORS.forest} />
        <Path d="M75 35l-7 10 3 7-2 8h4M75 36l2 11 13 13h3" stroke={OBJECT_COLORS.forest} strokeWidth={1.6} />
        <Path d="M86 30q13 7 11 21m-2.5-3l2.5 3 3-2.5" stroke={sceneColors.flag} strokeWidth={1.3} />
        <Path
          d="M62 68h12m4 0h20M62 74h18m4 0h6"
          stroke={OBJECT_COLORS.forest}
          strokeWidth={1.6}
          opacity={0.4}
        />
      </G>
      <Path
        d="M45 20V10h10m50 0h10v10m0 60v10h-10m-50 0H45V80"
        {...ROUND_LINE}
        stroke={colors.primary}
        strokeWidth={1.8}
      />
    </Picture>
  );
}
