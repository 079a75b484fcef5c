import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from './theme.ts';

/** A shorter movement is a tap on the header's button. */
const DRAG_START_DISTANCE = 10;
const DISMISS_DISTANCE = 80;
/** In points per second. */
const DISMISS_VELOCITY = 800;
/** Longer than the modal's fade, so that only a sheet that stays open is seen to return. */
const RETURN_DELAY_MS = 400;

interface SheetPanelProps {
  header: ReactNode;
  children: ReactNode;
  onDismiss(): void;
}

/** Slides up on mount. Dragging `header` down calls `onDismiss`, and leaves `children` free to scroll. */
export function SheetPanel({ header, children, onDismiss }: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const offsetY = useSharedValue(useWindowDimensions().height);
  useEffect(() => offsetY.set(withTiming(0, { easing: Easing.out(Easing.cubic) })), [offsetY]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  const pan = usePanGesture({
    activeOffsetY: DRAG_START_DISTANCE,
    onUpdate: ({ translationY }) => {
      offsetY.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const isDismissed = !canceled && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY);
      if (isDismissed) scheduleOnRN(onDismiss);
      offsetY.set(withDelay(isDismissed ? RETURN_DELAY_MS : 0, withTiming(0)));
    },
  });

  return (
    <Animated.View style={[styles.panel, offsetStyle]}>
      <GestureDetector gesture={pan}>
        <View collapsable={false}>
          <View style={styles.dragHandle} />
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.borderStrong,
  },
}));
