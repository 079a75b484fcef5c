import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Contours } from './contours.tsx';
import { createThemedStyles } from './theme.ts';
import { RADIUS } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface CardProps {
  /** Text on a `hero` card uses the colors `onHero`, `onHeroMuted` and `accent`. */
  variant?: 'surface' | 'tint' | 'hero';
  gap?: number;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onPress?(): void;
}

export function Card({
  variant = 'surface',
  gap = 12,
  accessibilityLabel,
  style,
  children,
  onPress,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], { gap }, style];
  const content = (
    <>
      {variant === 'hero' && <Contours />}
      {children}
    </>
  );
  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} style={cardStyle} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.card, borderCurve: 'continuous', padding: 16, overflow: 'hidden' },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tint: { backgroundColor: colors.tint },
  hero: { backgroundColor: colors.hero, borderRadius: RADIUS.hero, padding: 18 },
}));
