import type { TeeHole } from '@golf/domain/courses';
import { sumValues } from '@golf/domain/formats';
import type { DistanceUnit } from '@golf/domain/primitives';
import { chunk } from 'es-toolkit/array/chunk';
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import { capitalize } from 'es-toolkit/string/capitalize';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { Column, createThemedStyles, RADIUS, Text, type ColorName } from '../../ui/index.ts';

export interface GridRow {
  key: string;
  label: string;
  /** A `course` row is short and tinted, like the printed rows of a card. */
  kind: 'course' | 'score' | 'stat';
  renderCell(playOrderIndex: number): ReactNode;
  describeCell(playOrderIndex: number): string;
  formatTotal(playOrderIndexes: number[]): string;
}

const ROW_HEIGHTS = { heading: 34, course: 26, score: 44, stat: 26 };
const COLUMN_WIDTHS = { label: 56, hole: 24, total: 40 };
const MAX_GRID_SCALE = 1.6;

interface ScoreGridProps {
  playOrder: readonly number[];
  rows: GridRow[];
  onPress?(): void;
}

/** Returns the factor by which a grid and its text grow with the system text size. */
export function useGridScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_GRID_SCALE);
}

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
      maxFontSizeMultiplier={useGridScale()}
    >
      {children}
    </Text>
  );
}

/** Returns the printed row `label`, or no row when all of `values` are unknown. */
function createCourseRow(label: string, values: (number | null)[], hasTotal = true): GridRow[] {
  if (values.every((value) => value === null)) return [];
  return [
    {
      key: label,
      label,
      kind: 'course',
      renderCell: (index) => <GridText isSmall>{values[index]}</GridText>,
      describeCell: (index) => String(values[index] ?? 'unknown'),
      formatTotal(indexes) {
        const nineValues = indexes.map((index) => values[index] ?? null);
        return hasTotal && !nineValues.includes(null) ? String(sumValues(nineValues)) : '';
      },
    },
  ];
}

/** Returns the distance, stroke index and par rows of `holes`, whose distances are in `unit`. */
export function createCourseRows(holes: TeeHole[], unit: DistanceUnit): GridRow[] {
  const getValues = (field: keyof TeeHole): (number | null)[] => holes.map((hole) => hole[field]);
  return [
    ...createCourseRow(capitalize(unit), getValues('distance')),
    ...createCourseRow('Index', getValues('strokeIndex'), false),
    ...createCourseRow('Par', getValues('par')),
  ];
}

function getTotalHeading(firstHoleNumber: number | undefined): string {
  if (firstHoleNumber === 1) return 'Out';
  return firstHoleNumber === 10 ? 'In' : 'Nine';
}

/** One table per nine, with a column for each hole of `playOrder`. With large text the holes scroll between the names and totals. */
export function ScoreGrid({ playOrder, rows, onPress }: ScoreGridProps): ReactNode {
  const styles = useStyles();
  const scale = useGridScale();
  const getRowStyle = (kind: keyof typeof ROW_HEIGHTS): { height: number } => ({
    height: Math.round(ROW_HEIGHTS[kind] * scale),
  });

  function renderCells(
    heading: ReactNode,
    renderContent: (row: GridRow) => ReactNode,
    isLabel = false,
  ): ReactNode {
    const cellStyle = [styles.cell, isLabel && styles.labelCell];
    return (
      <>
        <View style={[cellStyle, getRowStyle('heading')]}>
          <GridText color="onHero">{heading}</GridText>
        </View>
        {rows.map((row) => (
          <View key={row.key} style={[cellStyle, getRowStyle(row.kind)]}>
            {renderContent(row)}
          </View>
        ))}
      </>
    );
  }

  function renderHoleColumn(index: number): ReactNode {
    const cellLabels = rows.map((row) => `${row.label} ${row.describeCell(index)}`);
    return (
      <View
        key={index}
        accessible
        role="img"
        aria-label={[`Hole ${playOrder[index]}`, ...cellLabels].join('. ')}
        style={{ flexGrow: 1, width: COLUMN_WIDTHS.hole * scale }}
      >
        {renderCells(playOrder[index], (row) => row.renderCell(index))}
      </View>
    );
  }

  function renderEdgeText({ kind }: GridRow, text: string): ReactNode {
    return <GridText isSmall={kind !== 'score'}>{text}</GridText>;
  }

  return (
    <Column gap={12}>
      {chunk(range(playOrder.length), 9).map((indexes, nineIndex) => (
        <View key={nineIndex} style={styles.table}>
          {/* Full-width bands, because a background on each cell would show gaps between fractional columns. */}
          <View style={styles.bands}>
            <View style={[getRowStyle('heading'), styles.heading]} />
            {rows.map(({ key, kind }) => (
              <View key={key} style={[getRowStyle(kind), styles[kind]]} />
            ))}
          </View>
          <View style={{ width: COLUMN_WIDTHS.label * scale }}>
            {renderCells('Hole', (row) => renderEdgeText(row, row.label), true)}
          </View>
          <ScrollView horizontal bounces={false} persistentScrollbar contentContainerStyle={styles.holes}>
            <Pressable accessible={false} tabIndex={-1} style={styles.holes} onPress={onPress}>
              {indexes.map(renderHoleColumn)}
            </Pressable>
          </ScrollView>
          <View style={[styles.totals, { width: COLUMN_WIDTHS.total * scale }]}>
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
  heading: { backgroundColor: colors.hero },
  course: { backgroundColor: colors.tint },
  score: { borderTopWidth: 1, borderTopColor: colors.border },
  stat: { borderTopWidth: 1, borderTopColor: colors.border },
  holes: { flexGrow: 1, flexDirection: 'row' },
  totals: { borderLeftWidth: 1, borderLeftColor: colors.border },
  cell: { alignItems: 'center', justifyContent: 'center' },
  labelCell: { alignItems: 'stretch', paddingLeft: 9 },
}));
