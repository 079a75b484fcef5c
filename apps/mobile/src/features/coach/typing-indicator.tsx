import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { CoachAvatar, createThemedStyles, RADIUS, Row } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';

const DOT_DELAYS_MS = [0, 160, 320];

function PulsingDot({ delayMs }: { delayMs: number }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: 480 }), -1, true))),
    [opacity, delayMs],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

export function TypingIndicator(): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible role="progressbar" aria-label="Your coach is typing" gap={8}>
      <CoachAvatar coachStyle={useProfile().coachStyle} size={36} />
      <Row gap={5} style={styles.bubble}>
        {DOT_DELAYS_MS.map((delayMs) => (
          <PulsingDot key={delayMs} delayMs={delayMs} />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    height: 36,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.textMuted },
}));
