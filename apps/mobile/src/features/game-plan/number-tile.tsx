import type { ReactNode } from 'react';

import { Column, RADIUS, Text, useTheme } from '../../ui/index.ts';

const TILE_SIZE = 36;

/** Leads the row of a hole, a shot or a key. */
export function NumberTile({ value }: { value: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: TILE_SIZE,
        height: TILE_SIZE,
        borderRadius: RADIUS.small,
        backgroundColor: colors.tint,
      }}
    >
      <Text variant="subheading" color="primary" maxFontSizeMultiplier={1}>
        {value}
      </Text>
    </Column>
  );
}
