import type { ChatFigure } from '@golf/domain/coach';
import type { ReactNode } from 'react';

import { Column, createThemedStyles, RADIUS, Row, Text } from '../../ui/index.ts';

export function FigureTiles({ figures }: { figures: readonly ChatFigure[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row canWrap gap={6} align="stretch">
      {figures.map(({ label, value, note }) => (
        <Column key={label} accessible style={[styles.tile, figures.length % 2 === 0 && styles.halfTile]}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Row gap={5} align="baseline">
            <Text variant="heading">{value}</Text>
            {note !== undefined && (
              <Text variant="caption" color="textMuted">
                {note}
              </Text>
            )}
          </Row>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  halfTile: { minWidth: '48%' },
}));
