import type { CardHole } from '@golf/domain/strategy';
import { chunk } from 'es-toolkit/array/chunk';
import type { ReactNode } from 'react';

import { Column, createThemedStyles, RADIUS, Row, Text, Touchable } from '../../ui/index.ts';

interface HoleGridProps {
  holes: readonly CardHole[];
  selectedHoleNumber: number;
  onSelect(holeNumber: number): void;
}

/** The 9 or 18 holes of a course, in three rows. */
export function HoleGrid({ holes, selectedHoleNumber, onSelect }: HoleGridProps): ReactNode {
  const styles = useStyles();
  const cells = holes.map(({ holeNumber, par }) => {
    const isSelected = holeNumber === selectedHoleNumber;
    return (
      <Touchable
        key={holeNumber}
        role="radio"
        aria-label={`Hole ${holeNumber}, Par ${par}`}
        aria-checked={isSelected}
        hasHaptic
        style={[styles.cell, isSelected && styles.selectedCell]}
        onPress={() => onSelect(holeNumber)}
      >
        <Text variant="heading" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.2}>
          {holeNumber}
        </Text>
        <Text variant="micro" color={isSelected ? 'onPrimary' : 'textMuted'} maxFontSizeMultiplier={1.2}>
          Par {par}
        </Text>
      </Touchable>
    );
  });
  return (
    <Column gap={6}>
      {chunk(cells, cells.length / 3).map((rowCells, index) => (
        <Row key={index} gap={6}>
          {rowCells}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    minHeight: 66,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCell: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
