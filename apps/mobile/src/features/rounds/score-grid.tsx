import { chunk, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, createThemedStyles, RADIUS, Text, Touchable, type ColorName } from '../../ui/index.ts';

export interface GridRow {
  key: string;
  label: string;
  /** A `course` row is short and tinted, like the printed rows of a card. */
  kind: 'course' | 'score';
  renderCell(playOrderIndex: number): ReactNode;
  describeCell(playOrderIndex: number): string;
  formatTotal(playOrderIndexes: number[]): string;
}

interface ScoreGridProps {
  playOrder: readonly number[];
  rows: GridRow[];
  onSelectHole?(playOrderIndex: number): void;
}

/** Eleven columns share the width of a phone, so their text cannot follow the system text size. */
export function GridText({
  color = 'text',
  isSmall,
  children,
}: {
  color?: ColorName;
  isSmall?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <Text
      variant={isSmall ? 'micro' : 'captionStrong'}
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={1}
    >
      {children}
    </Text>
  );
}

function getTotalHeading(firstHoleNumber: number | undefined): string {
  if (firstHoleNumber === 1) return 'Out';
  return firstHoleNumber === 10 ? 'In' : 'Nine';
}

/** One table per nine, with a column for each hole of `playOrder`. */
export function ScoreGrid({ playOrder, rows, onSelectHole }: ScoreGridProps): ReactNode {
  const styles = useStyles();

  function renderCells(
    heading: ReactNode,
    renderContent: (row: GridRow) => ReactNode,
    isLabel = false,
  ): ReactNode {
    const cellStyle = [styles.cell, isLabel && styles.labelCell];
    return (
      <>
        <View style={[cellStyle, styles.heading]}>
          <GridText color="onHero">{heading}</GridText>
        </View>
        {rows.map((row) => (
          <View key={row.key} style={[cellStyle, styles[row.kind]]}>
            {renderContent(row)}
          </View>
        ))}
      </>
    );
  }

  function renderHoleColumn(index: number): ReactNode {
    const label = [
      `Hole ${playOrder[index]}`,
      ...rows.map((row) => `${row.label} ${row.describeCell(index)}`),
    ].join('. ');
    const cells = (
      <View accessible={!onSelectHole} role="img" aria-label={label}>
        {renderCells(playOrder[index], (row) => row.renderCell(index))}
      </View>
    );
    return (
      <View key={index} style={styles.holeColumn}>
        {onSelectHole ? <Touchable onPress={() => onSelectHole(index)}>{cells}</Touchable> : cells}
      </View>
    );
  }

  function renderEdgeText({ kind }: GridRow, text: string): ReactNode {
    return (
      <GridText isSmall={kind === 'course'} color={kind === 'course' ? 'textMuted' : 'text'}>
        {text}
      </GridText>
    );
  }

  return (
    <Column gap={12}>
      {chunk(range(playOrder.length), 9).map((indexes, nineIndex) => (
        <View key={nineIndex} style={styles.table}>
          {/* Full-width bands, because a ground on each cell would show seams between fractional columns. */}
          <View style={styles.bands}>
            <View style={[styles.heading, styles.headingBand]} />
            {rows.map(({ key, kind }) => (
              <View
                key={key}
                style={[styles[kind], kind === 'course' ? styles.courseBand : styles.scoreBand]}
              />
            ))}
          </View>
          <View style={styles.labelColumn}>
            {renderCells('Hole', (row) => renderEdgeText(row, row.label), true)}
          </View>
          {indexes.map(renderHoleColumn)}
          <View style={styles.totalColumn}>
            {renderCells(getTotalHeading(playOrder[nineIndex * 9]), (row) =>
              renderEdgeText(row, row.formatTotal(indexes)),
            )}
          </View>
        </View>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bands: { position: 'absolute', top: 0, left: 0, right: 0 },
  headingBand: { backgroundColor: colors.hero },
  courseBand: { backgroundColor: colors.tint },
  scoreBand: { borderTopWidth: 1, borderTopColor: colors.border },
  labelColumn: { width: 56 },
  holeColumn: { flex: 1 },
  totalColumn: { width: 40 },
  cell: { alignItems: 'center', justifyContent: 'center' },
  labelCell: { alignItems: 'stretch', paddingLeft: 9 },
  heading: { height: 34 },
  course: { height: 26 },
  score: { height: 44 },
}));
