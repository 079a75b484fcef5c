import type { LoopKind } from '@golf/domain/loops';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { COLORS, Text } from '../../ui/index.ts';

const MEDALS: Record<LoopKind, { word: string; number: number; faceColor: string; rimColor: string }> = {
  starter: { word: 'First', number: 9, faceColor: '#C9F158', rimColor: '#9CC92E' },
  break100: { word: 'Break', number: 100, faceColor: '#F0B98A', rimColor: '#C9834A' },
  break90: { word: 'Break', number: 90, faceColor: '#E4EBEE', rimColor: '#A5B4BB' },
  break80: { word: 'Break', number: 80, faceColor: '#FBDC78', rimColor: '#D9A521' },
};

const SCALLOP_COUNT = 18;
const RIM_POINTS = range(SCALLOP_COUNT + 1).map((index) => {
  const angle = (2 * Math.PI * index) / SCALLOP_COUNT;
  return `${(50 + 46 * Math.cos(angle)).toFixed(1)} ${(50 + 46 * Math.sin(angle)).toFixed(1)}`;
});
const RIM_PATH = `M${RIM_POINTS.join('A10 10 0 0 1 ')}`;

/** The emblem of the loop `kind`: lime for the Starter Loop, then bronze, silver and gold. */
export function LoopMedal({ kind, size }: { kind: LoopKind; size: number }): ReactNode {
  const { word, number, faceColor, rimColor } = MEDALS[kind];
  return (
    <View aria-hidden style={[styles.medal, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.drawing}>
        <Path d={RIM_PATH} fill={rimColor} />
        <Circle cx={50} cy={50} r={41} fill={faceColor} />
        <Path d="M21 79A41 41 0 0 1 79 21Z" fill={COLORS.light.onHero} fillOpacity={0.28} />
        <Circle cx={50} cy={50} r={36.5} fill="none" stroke={rimColor} strokeWidth={1.2} />
      </Svg>
      <Text
        variant="overline"
        color="onAccent"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.115, lineHeight: size * 0.14, letterSpacing: size * 0.01 }}
      >
        {word}
      </Text>
      <Text
        variant="title"
        color="onAccent"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.34, lineHeight: size * 0.38 }}
      >
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});
