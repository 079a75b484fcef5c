import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../ui/index.ts';

const MARKER_COLORS = {
  black: '#1A1A1A',
  blue: '#2B7FD9',
  white: '#FFFFFF',
  yellow: '#F5D33B',
  gold: '#D2A336',
  red: '#DB4437',
  green: '#2FA563',
  silver: '#B9C0C4',
  orange: '#EE8A2B',
  purple: '#8660D6',
};

/** A disc in the color that `teeName` starts with. It is hollow for any other name. */
export function TeeMarker({ teeName, size = 14 }: { teeName: string; size?: number }): ReactNode {
  const borderColor = useTheme().colors.borderStrong;
  const backgroundColor = Object.entries(MARKER_COLORS).find(([colorName]) =>
    teeName.toLowerCase().startsWith(colorName),
  )?.[1];
  const borderStyle = backgroundColor ? 'solid' : 'dashed';
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        borderWidth: 1,
        borderStyle,
        borderColor,
        backgroundColor,
      }}
    />
  );
}
