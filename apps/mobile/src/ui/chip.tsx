import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createThemedStyles, useTheme } from './theme.ts';
import { MIN_TARGET_SIZE, RADIUS, type ColorName } from './tokens.ts';
import { Touchable } from './touchable.tsx';

export const TONE_COLORS = {
  neutral: { background: 'surfaceMuted', content: 'text' },
  positive: { background: 'tint', content: 'primary' },
  warning: { background: 'warning', content: 'onWarning' },
  error: { background: 'dangerSurface', content: 'danger' },
  accent: { background: 'accent', content: 'onAccent' },
  onHero: { background: 'heroControl', content: 'onHero' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;

/** A short status label. It cannot be pressed. */
export function Badge({
  label,
  icon,
  tone = 'neutral',
}: {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={14} color={content} />}
      <Text variant="captionStrong" color={content} style={styles.badgeText}>
        {label}
      </Text>
    </View>
  );
}

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** `radio` for one of several, `checkbox` for any of several, `button` for a suggestion. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({ label, icon, role = 'button', isSelected = false, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  const leadingIcon = isSelected && role === 'checkbox' ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hasHaptic
      style={[styles.pill, styles.chip, isSelected && styles.selectedChip]}
      onPress={onPress}
    >
      {leadingIcon && <Icon icon={leadingIcon} size={16} color={color} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: { flexDirection: 'row', alignItems: 'center', gap: 6, borderRadius: RADIUS.pill, maxWidth: '100%' },
  badge: { minHeight: 28, paddingHorizontal: 11, paddingVertical: 3 },
  badgeText: { fontSize: 12 },
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 4,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedChip: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
