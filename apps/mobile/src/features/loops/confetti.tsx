import { getItemAt } from '@golf/domain/primitives';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { CATEGORY_COLORS, COLORS, SCENE_COLORS } from '../../ui/index.ts';

const PIECE_COUNT = 30;
const GOLDEN_ANGLE = 2.4;
const PIECE_COLORS = [
  COLORS.light.accent,
  SCENE_COLORS.dark.flag,
  SCENE_COLORS.light.water,
  CATEGORY_COLORS.shortGame,
  CATEGORY_COLORS.putting,
];

/** Centers `children` in a burst of confetti that is `height` points tall. */
export function Confetti({ height, children }: { height: number; children: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <Svg width="100%" height={height} viewBox="-140 -70 280 140" style={styles.drawing}>
        {range(PIECE_COUNT).map((index) => {
          const radius = 72 + 2 * index;
          const angle = index * GOLDEN_ANGLE;
          return (
            <Rect
              key={index}
              width={index % 3 === 0 ? 4 : 9}
              height={4}
              rx={2}
              fill={getItemAt(PIECE_COLORS, index % PIECE_COLORS.length)}
              transform={`translate(${radius * Math.cos(angle)} ${0.48 * radius * Math.sin(angle)}) rotate(${index * 67})`}
            />
          );
        })}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});
