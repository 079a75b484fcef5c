import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { useTheme } from './theme.ts';

interface FlexProps extends ViewProps {
  gap?: number;
  flex?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({ gap, flex, align, justify, style, ...viewProps }: FlexProps): ReactNode {
  return <View style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]} {...viewProps} />;
}

export function Row({
  gap = 10,
  align = 'center',
  canWrap,
  style,
  ...flexProps
}: FlexProps & { canWrap?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' }, style]}
      {...flexProps}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}
