import { type AnalyzedSwing, getSkeletonAt, type SwingEvent } from '@golf/domain/swings';
import { memo, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useMediaUri } from '../../../sync/upload-hooks.tsx';
import { RADIUS } from '../../../ui/index.ts';
import { Silhouette, SkeletonFigure } from './skeleton-figure.tsx';
import { STAGE_COLOR, STAGE_VIEW_BOX } from './swing-stage.tsx';

/** A square picture of `swing` at `event`, as wide as its parent. The skeleton shows until the image covers it. */
export const KeyFrame = memo(function KeyFrame({
  swing,
  event,
}: {
  swing: AnalyzedSwing;
  event: SwingEvent;
}): ReactNode {
  const { uri } = useMediaUri(swing.playback?.keyFrameKeys[event] ?? null);
  const skeleton = getSkeletonAt(swing.result.track, swing.result.eventTimesMs[event]);
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={STAGE_VIEW_BOX}>
        <Silhouette skeleton={skeleton} />
        <SkeletonFigure skeleton={skeleton} lineWidth={16} />
      </Svg>
      {uri !== null && <Image key={uri} source={{ uri }} style={StyleSheet.absoluteFill} />}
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
