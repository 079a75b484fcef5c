import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Button, type ButtonProps } from './button.tsx';
import { Illustration, type IllustrationName } from './illustrations/illustration.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { RADIUS } from './tokens.ts';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The first is primary and the rest are secondary, unless one names its own variant. */
  actions?: ButtonProps[];
}

/** Centers itself in the free height of its parent. */
export function EmptyState({ illustration, title, message, actions = [] }: EmptyStateProps): ReactNode {
  return (
    <Column gap={12} justify="center" style={{ flexGrow: 1 }}>
      <Illustration name={illustration} />
      <Column gap={8} style={{ padding: 10 }}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {actions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
      ))}
    </Column>
  );
}

interface RetryStateProps {
  message: string;
  onRetry(): void;
}

export function ErrorState({
  title = 'That didn’t work',
  message,
  onRetry,
}: RetryStateProps & { title?: string }): ReactNode {
  return (
    <EmptyState
      illustration="bunker"
      title={title}
      message={message}
      actions={[{ label: 'Try again', onPress: onRetry }]}
    />
  );
}

export function OfflineState({ message, onRetry }: RetryStateProps): ReactNode {
  return (
    <EmptyState
      illustration="clouds"
      title="Needs connection"
      message={message}
      actions={[{ label: 'Try again', onPress: onRetry }]}
    />
  );
}

export function LockedState({ message, onUnlock }: { message: string; onUnlock(): void }): ReactNode {
  return (
    <EmptyState
      illustration="gate"
      title="For members"
      message={message}
      actions={[{ label: 'See membership', onPress: onUnlock }]}
    />
  );
}

/** A skeleton of pulsing blocks. Pass the heights of the cards that will replace it. */
export function LoadingState({
  label = 'Loading',
  blockHeights = [180, 96, 96],
}: {
  label?: string;
  blockHeights?: number[];
}): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[{ gap: 12 }, pulseStyle]}>
      {blockHeights.map((height, index) => (
        <Column
          key={index}
          style={{ height, borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted }}
        />
      ))}
    </Animated.View>
  );
}
