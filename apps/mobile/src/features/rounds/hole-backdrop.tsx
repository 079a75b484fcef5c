import { describeCardHole, type CardHole, type PlannedShot } from '@golf/domain/strategy';
import { useId, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../ui/index.ts';
import { useCourseLayout } from '../hole-layout/use-course-layout.ts';
import { FittedHoleMap } from '../hole-map/fitted-hole-map.tsx';

/** The horizontal position of the hole, as a fraction of the backdrop's width. */
const HOLE_CENTER_FRACTION = 0.73;
const HOLE_INSET = 12;

export type DrawnHole = ReturnType<typeof describeCardHole> & { shots?: readonly PlannedShot[] };

/** Joins `hole` with the layout that the golfer recorded for the card `courseCardId`. */
export function useDrawnHole(hole: CardHole, courseCardId: string | null): DrawnHole {
  const courseLayout = useCourseLayout(courseCardId);
  const { holeNumber, par, strokeIndex, distanceYards } = hole;
  return useMemo(
    () => describeCardHole({ holeNumber, par, strokeIndex, distanceYards }, courseLayout),
    [holeNumber, par, strokeIndex, distanceYards, courseLayout],
  );
}

/** Fills its parent with a map of `hole` on the right, which fades to the hero color behind the text on the left. */
export function HoleBackdrop({ hole }: { hole: DrawnHole }): ReactNode {
  const { hero } = useTheme().colors;
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      <FittedHoleMap hole={hole} insetTop={HOLE_INSET} insetBottom={HOLE_INSET} style={styles.map} />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0.3} stopColor={hero} />
            <Stop offset={0.5} stopColor={hero} stopOpacity={0.7} />
            <Stop offset={0.66} stopColor={hero} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  map: { flex: 1, width: `${200 * HOLE_CENTER_FRACTION}%` },
});
