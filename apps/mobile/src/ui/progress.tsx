import { clamp } from 'es-toolkit/math/clamp';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from './theme.ts';

const FILL_DURATION_MS = 600;

interface ProgressProps {
  /** Names the measure for screen readers. */
  label: string;
  /** 0 to 1. */
  fraction: number;
  /** Defaults to the primary color. */
  color?: string;
}

/** A bar that fills up to `fraction`. Reanimated skips the animation under reduced motion. */
export function ProgressBar({
  label,
  fraction,
  color,
  height = 8,
  markerFraction,
}: ProgressProps & { height?: number; markerFraction?: number }): ReactNode {
  const { colors } = useTheme();
  const percent = clamp(fraction, 0, 1) * 100;
  const animatedPercent = useSharedValue(0);
  useEffect(
    () => animatedPercent.set(withTiming(percent, { duration: FILL_DURATION_MS })),
    [animatedPercent, percent],
  );
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));
  const barStyle = { height, borderRadius: height / 2 };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[barStyle, { backgroundColor: colors.surfaceMuted }]}
    >
      <Animated.View style={[barStyle, { backgroundColor: color ?? colors.primary }, fillStyle]} />
      {markerFraction !== undefined && (
        <View
          style={[styles.marker, { left: `${markerFraction * 100}%`, backgroundColor: colors.borderStrong }]}
        />
      )}
    </View>
  );
}

export function ProgressRing({
  label,
  fraction,
  color,
  size = 48,
  strokeWidth = 4,
  children,
}: ProgressProps & { size?: number; strokeWidth?: number; children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const center = size / 2;
  const circleProps = { cx: center, cy: center, r: center - strokeWidth / 2, fill: 'none', strokeWidth };
  const circumference = 2 * Math.PI * circleProps.r;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.ringCanvas}>
        <Circle {...circleProps} stroke={colors.surfaceMuted} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            stroke={color ?? colors.primary}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', top: -2, bottom: -2, width: 1.5 },
  ring: { alignItems: 'center', justifyContent: 'center' },
  ringCanvas: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
