import type { Point, TextLayout } from '@golf/domain/scorecards';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createThemedStyles, RADIUS } from '../../ui/index.ts';

/** The width on screen of one printed digit around the selected cell. */
const FOCUSED_DIGIT_WIDTH = 10;
const MAX_ZOOM = 10;

export interface EditorPhoto {
  uri: string;
  width: number;
  height: number;
  /** Null for the photo of a saved card, which is not parsed again. */
  textLayout: TextLayout | null;
}

interface PhotoViewerProps {
  photo: EditorPhoto;
  /** The point to center and magnify. Null fits the photo to the width. */
  focusPoint: Point | null;
  /** The point to center while the photo is fitted. */
  overviewPoint: Point | null;
  height: number;
}

/** Shows `photo` with its text level. It follows the selected cell, and can be dragged and pinched. */
export function PhotoViewer({ photo, focusPoint, overviewPoint, height }: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  const [viewWidth, setViewWidth] = useState(1);
  const { angleRadians = 0, digitWidthPixels = 1 } = photo.textLayout ?? {};
  const [cosine, sine] = [Math.cos(angleRadians), Math.sin(angleRadians)];
  const levelWidth = Math.abs(photo.width * cosine) + Math.abs(photo.height * sine);
  const levelHeight = Math.abs(photo.width * sine) + Math.abs(photo.height * cosine);
  // The image is laid out at its magnified size, because Android decodes it at its layout size.
  const layoutScale = photo.textLayout ? Math.min(1, FOCUSED_DIGIT_WIDTH / digitWidthPixels) : 0.5;
  const fitScale = viewWidth / levelWidth / layoutScale;

  const targetScale = focusPoint ? FOCUSED_DIGIT_WIDTH / digitWidthPixels / layoutScale : fitScale;
  const center = focusPoint ?? overviewPoint ?? { x: photo.width / 2, y: photo.height / 2 };
  const centerX = (center.x - photo.width / 2) * layoutScale;
  const centerY = (center.y - photo.height / 2) * layoutScale;
  const targetX = focusPoint ? -(centerX * cosine + centerY * sine) : 0;
  const maxTargetY = focusPoint ? Infinity : Math.max(0, levelHeight * layoutScale - height / fitScale) / 2;
  const targetY = clamp(centerX * sine - centerY * cosine, -maxTargetY, maxTargetY);

  const scale = useSharedValue(targetScale);
  const offsetX = useSharedValue(targetX);
  const offsetY = useSharedValue(targetY);
  useEffect(() => {
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(targetX));
    offsetY.set(withTiming(targetY));
  }, [scale, offsetX, offsetY, targetScale, targetX, targetY]);

  const maxOffset = (Math.max(photo.width, photo.height) * layoutScale) / 2;
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(clamp(offsetX.get() + changeX / scale.get(), -maxOffset, maxOffset));
      offsetY.set(clamp(offsetY.get() + changeY / scale.get(), -maxOffset, maxOffset));
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, fitScale / 2, fitScale * MAX_ZOOM));
    },
  });
  const gesture = useSimultaneousGestures(pan, pinch);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { rotate: `${-angleRadians}rad` },
    ],
  }));

  const imageSize = { width: photo.width * layoutScale, height: photo.height * layoutScale };
  const digitWidth = digitWidthPixels * layoutScale;
  return (
    <GestureDetector gesture={gesture}>
      <View
        style={[styles.viewport, { height }]}
        onLayout={(event) => setViewWidth(event.nativeEvent.layout.width)}
      >
        <Animated.View style={[imageSize, transformStyle]}>
          <Image
            accessible
            aria-label="Your photo of the scorecard"
            source={{ uri: photo.uri }}
            style={imageSize}
          />
          {focusPoint && (
            <View
              style={[
                styles.marker,
                {
                  left: focusPoint.x * layoutScale - 2.4 * digitWidth,
                  top: focusPoint.y * layoutScale - 2.4 * digitWidth,
                  width: 4.8 * digitWidth,
                  height: 4.8 * digitWidth,
                },
              ]}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.hero,
  },
  marker: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    boxShadow: `0 0 0 2px ${colors.hero}`,
  },
}));
