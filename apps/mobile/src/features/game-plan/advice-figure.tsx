import type { ReactNode } from 'react';

import { Column, Text } from '../../ui/index.ts';

export function AdviceFigure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column accessible gap={2} style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text variant="overline" color="textMuted" maxFontSizeMultiplier={1}>
        {label}
      </Text>
      <Text variant="subheading" color="primary" maxFontSizeMultiplier={1.15}>
        {value}
      </Text>
    </Column>
  );
}
