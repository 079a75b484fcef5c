import { range } from 'es-toolkit/math/range';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CANVAS_SIZE = 420;
const CENTER = { x: 340, y: 60 };
const POINTS_PER_RING = 72;

function buildRingPath(ringNumber: number): string {
  const points = range(POINTS_PER_RING).map((index) => {
    const angle = (index / POINTS_PER_RING) * 2 * Math.PI;
    const radius =
      ringNumber * 20 * (1 + 0.12 * Math.sin(3 * angle + ringNumber * 0.25) + 0.05 * Math.cos(5 * angle));
    return `${(CENTER.x + 1.25 * radius * Math.cos(angle)).toFixed(1)} ${(CENTER.y + radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const CONTOUR_PATH = range(1, 10).map(buildRingPath).join('');

/** The contour lines of a green, drawn behind a hero surface. The parent must clip its overflow. */
export const Contours = memo(function Contours(): ReactNode {
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width={CANVAS_SIZE} height={CANVAS_SIZE} style={styles.drawing}>
        <Path d={CONTOUR_PATH} fill="none" stroke="#C9F158" strokeOpacity={0.13} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  drawing: { position: 'absolute', top: 0, right: 0 },
});
