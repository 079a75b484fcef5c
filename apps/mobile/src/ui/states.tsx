import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Button, type ButtonProps } from './button.tsx';
import { Card } from './card.tsx';
import { Illustration, type IllustrationName } from './illustrations/illustration.tsx';
import { Column, Row } from './layout.tsx';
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
  const placeholderStyle = { borderRadius: RADIUS.small, backgroundColor: useTheme().colors.surfaceMuted };
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[{ gap: 12 }, pulseStyle]}>
      {blockHeights.map((height, index) => (
        <Card key={index} style={{ height }}>
          <Row gap={12}>
            <View style={[placeholderStyle, { width: 44, height: 44 }]} />
            <Column flex={1} gap={8}>
              <View style={[placeholderStyle, { width: '70%', height: 14 }]} />
              <View style={[placeholderStyle, { width: '40%', height: 10 }]} />
            </Column>
          </Row>
          <View style={[placeholderStyle, { flex: 1 }]} />
        </Card>
      ))}
    </Animated.View>
  );
}
