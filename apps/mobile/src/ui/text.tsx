import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './theme.ts';
import { FONT_FAMILIES, TEXT_STYLES, type ColorName, type TextVariant } from './tokens.ts';

/** Display type is already large, so it follows the system text size less far. */
const MAX_DISPLAY_SCALE = 1.5;
export const MAX_TEXT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for tables and timers. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={
        TEXT_STYLES[variant].fontFamily === FONT_FAMILIES.display ? MAX_DISPLAY_SCALE : MAX_TEXT_SCALE
      }
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
