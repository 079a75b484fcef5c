import { minBy } from 'es-toolkit/array/minBy';

import type { Column } from './columns.ts';
import { isInRange, splitAcrossColumns, type ColumnFormat } from './digit-runs.ts';
import type { Point, RowKind } from './scanned-card.ts';
import type { Token } from './tokens.ts';

const BLANK_FORMAT: ColumnFormat = { possibleRange: [1, 0], usualRange: [1, 0], emptyCost: 0 };

const COLUMN_FORMATS: Record<RowKind, { hole: ColumnFormat; total: ColumnFormat }> = {
  holeNumber: { hole: { possibleRange: [1, 27], usualRange: [1, 18], emptyCost: 1 }, total: BLANK_FORMAT },
  distance: {
    hole: { possibleRange: [30, 999], usualRange: [100, 659], emptyCost: 1 },
    total: { possibleRange: [300, 8999], usualRange: [1000, 7999], emptyCost: 0.3 },
  },
  par: {
    hole: { possibleRange: [3, 6], usualRange: [3, 5], emptyCost: 1 },
    total: { possibleRange: [27, 80], usualRange: [27, 76], emptyCost: 0.3 },
  },
  strokeIndex: { hole: { possibleRange: [1, 18], usualRange: [1, 18], emptyCost: 1 }, total: BLANK_FORMAT },
};

interface Reading extends Point {
  value: number;
  secondValue: number | null;
  /** True when digits had to be dropped or were missing. */
  isGuess: boolean;
}

/** Of two numbers in one cell, the first is the men's par, which is lower, or else the upper left number. */
function mergeReadings(first: Reading, second: Reading, kind: RowKind): Reading {
  if (first.isGuess !== second.isGuess) return first.isGuess ? second : first;
  const isFirstLeading =
    kind === 'par' ? first.value < second.value : first.x + first.y < second.x + second.y;
  return isFirstLeading ? { ...first, secondValue: second.value } : { ...second, secondValue: first.value };
}

/** Reads the numbers of `line` into `columns`, on the assumption that it is a row of `kind`. */
export function readLine(
  line: Token[],
  columns: Column[],
  pitch: number,
  kind: RowKind,
): Map<Column, Reading> {
  const readings = new Map<Column, Reading>();
  const getFormat = (column: Column): ColumnFormat => COLUMN_FORMATS[kind][column.isTotal ? 'total' : 'hole'];

  function addReading(column: Column, reading: Reading): void {
    const previousReading = readings.get(column);
    readings.set(column, previousReading ? mergeReadings(previousReading, reading, kind) : reading);
  }

  for (const { digits, secondValue, x, y, width } of line) {
    const maxDistance = Math.max(width / 2 + 0.2 * pitch, 0.55 * pitch);
    const coveredColumns = columns.filter((column) => Math.abs(column.x - x) < maxDistance);
    const nearestColumn = minBy(coveredColumns, (column) => Math.abs(column.x - x));
    if (!nearestColumn) continue;

    const isOneCell = width < (digits.length === 2 ? 1.1 : 1.7) * pitch;
    if (isOneCell && isInRange(digits, getFormat(nearestColumn).possibleRange)) {
      addReading(nearestColumn, { value: Number(digits), secondValue, isGuess: false, x, y });
      continue;
    }
    const { values, cost } = splitAcrossColumns(digits, coveredColumns.map(getFormat));
    if (Math.floor(cost) > Math.ceil(coveredColumns.length / 4)) continue;
    for (const [index, column] of coveredColumns.entries()) {
      const value = values[index];
      if (value) addReading(column, { value, secondValue: null, isGuess: cost >= 1, x: column.x, y });
    }
  }
  return readings;
}
