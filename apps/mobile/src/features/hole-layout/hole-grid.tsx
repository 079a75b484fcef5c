import { chunk } from 'es-toolkit/array/chunk';
import type { ReactNode } from 'react';

import { Column, createThemedStyles, RADIUS, Row, Text, Touchable } from '../../ui/index.ts';

interface HoleGridProps {
  /** One short caption per hole, such as its par. Index 0 is hole 1. */
  captions: readonly (string | null)[];
  role: 'radio' | 'checkbox';
  selectedHoleNumbers: readonly number[];
  onSelect(holeNumber: number): void;
}

/** The 9 or 18 holes of a course, in three rows. */
export function HoleGrid({ captions, role, selectedHoleNumbers, onSelect }: HoleGridProps): ReactNode {
  const styles = useStyles();
  const cells = captions.map((caption, index) => {
    const holeNumber = index + 1;
    const isSelected = selectedHoleNumbers.includes(holeNumber);
    return (
      <Touchable
        key={holeNumber}
        role={role}
        aria-label={`Hole ${holeNumber}${caption === null ? '' : `, ${caption}`}`}
        aria-checked={isSelected}
        hasHaptic
        style={[styles.cell, isSelected && styles.selectedCell]}
        onPress={() => onSelect(holeNumber)}
      >
        <Text variant="heading" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.2}>
          {holeNumber}
        </Text>
        {caption !== null && (
          <Text variant="micro" color={isSelected ? 'onPrimary' : 'textMuted'} maxFontSizeMultiplier={1.2}>
            {caption}
          </Text>
        )}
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
