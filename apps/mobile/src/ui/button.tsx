import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.ts';
import { MIN_TARGET_SIZE, RADIUS, type ColorName } from './tokens.ts';
import { Touchable } from './touchable.tsx';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'surfaceMuted', content: 'text' },
  outline: { background: 'surface', content: 'text' },
  accent: { background: 'accent', content: 'onAccent' },
  onHero: { background: 'heroControl', content: 'onHero' },
  danger: { background: 'dangerSurface', content: 'danger' },
  link: { background: null, content: 'primary' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

function useVariantStyle(variant: ButtonVariant): ViewStyle {
  const { colors } = useTheme();
  const { background } = VARIANT_COLORS[variant];
  return {
    backgroundColor: background ? colors[background] : undefined,
    borderColor: colors.border,
    borderWidth: variant === 'outline' ? 1 : 0,
  };
}

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers when the visible text is not enough. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading,
  isDisabled,
  style,
  onPress,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      style={[styles.button, styles[size], useVariantStyle(variant), style]}
      onPress={() => !isLoading && onPress()}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={content} />
      )}
      <Text variant={size === 'small' ? 'bodyStrong' : 'button'} color={content} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={18} color={content} />}
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'isDisabled' | 'onPress'> {
  icon: LucideIcon;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'outline',
  size = MIN_TARGET_SIZE,
  isDisabled,
  onPress,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, { width: size, height: size }, useVariantStyle(variant)]}
      onPress={onPress}
    >
      <Icon icon={icon} size={Math.round(size * 0.45)} color={VARIANT_COLORS[variant].content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADIUS.pill,
  },
  regular: { minHeight: 56, paddingHorizontal: 22, paddingVertical: 8 },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 16, paddingVertical: 6 },
});
