import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme.ts';
import type { ColorName } from './tokens.ts';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The text or control beside it carries the meaning. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

/** An icon on a rounded tile, to lead a row or card. */
export function IconTile({
  icon,
  size = 44,
  color = 'primary',
  backgroundColor = 'tint',
}: IconProps & { backgroundColor?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[backgroundColor],
      }}
    >
      <Icon icon={icon} size={size / 2} color={color} />
    </View>
  );
}
