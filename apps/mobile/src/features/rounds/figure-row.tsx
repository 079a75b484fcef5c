import type { ReactNode } from 'react';

import { Column, Row, Text } from '../../ui/index.ts';

interface FigureRowProps {
  figures: { label: string; value: string | number }[];
  variant?: 'heading' | 'largeTitle';
}

/** Labeled figures on a hero surface, three to a line. */
export function FigureRow({ figures, variant = 'largeTitle' }: FigureRowProps): ReactNode {
  if (figures.length === 0) return null;
  return (
    <Row canWrap gap={0} align="flex-start" style={{ rowGap: 10 }}>
      {figures.map(({ label, value }) => (
        <Column key={label} accessible style={{ width: '33.3%' }}>
          <Text variant={variant} color="onHero" maxFontSizeMultiplier={1.1}>
            {value}
          </Text>
          <Text variant="caption" color="onHeroMuted" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
