import { type AnalyzedSwing, getSkeletonAt, type SwingEvent } from '@golf/domain/swings';
import { memo, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useMediaUri } from '../../../sync/upload-hooks.tsx';
import { RADIUS } from '../../../ui/index.ts';
import { ReferenceLines } from './reference-lines.tsx';
import { Silhouette, SkeletonFigure } from './skeleton-figure.tsx';
import { STAGE_COLOR, STAGE_VIEW_BOX } from './swing-stage.tsx';

interface KeyFrameProps {
  swing: AnalyzedSwing;
  event: SwingEvent;
  /** Adds the reference lines and the shading of a fault, for a large picture. */
  isAnnotated?: boolean;
}

/** A square picture of `swing` at `event`, as wide as its parent. The skeleton shows until the image covers it. */
export const KeyFrame = memo(function KeyFrame({ swing, event, isAnnotated }: KeyFrameProps): ReactNode {
  const { uri } = useMediaUri(swing.playback?.keyFrameKeys[event] ?? null);
  const timeMs = swing.result.eventTimesMs[event];
  const skeleton = getSkeletonAt(swing.result.track, timeMs);
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={STAGE_VIEW_BOX}>
        <Silhouette skeleton={skeleton} />
        <SkeletonFigure skeleton={skeleton} lineWidth={isAnnotated ? 11 : 16} />
      </Svg>
      {uri !== null && <Image key={uri} source={{ uri }} style={StyleSheet.absoluteFill} />}
      {isAnnotated && (
        <Svg width="100%" height="100%" viewBox={STAGE_VIEW_BOX} style={StyleSheet.absoluteFill}>
          <ReferenceLines swing={swing} timeMs={timeMs} />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
    backgroundColor: STAGE_COLOR,
  },
});
