import { uniq } from 'es-toolkit/array/uniq';

import { isParLabel, isStrokeIndexLabel } from './labels.ts';
import { getReadValues, type NineRow, type RowKind } from './scanned-card.ts';

/** In the order in which a line is tried. */
export const ROW_KINDS: RowKind[] = ['distance', 'holeNumber', 'par', 'strokeIndex'];

/** Returns 1, 10 or 19 when most of the cells of `row` count up from it. */
export function findFirstHoleNumber({ cells }: NineRow): number | null {
  const minMatchCount = Math.max(3, 0.6 * getReadValues(cells).length);
  const isFirstNumber = (firstNumber: number): boolean =>
    cells.filter((cell, index) => cell.value === firstNumber + index).length >= minMatchCount;
  return [1, 10, 19].find(isFirstNumber) ?? null;
}

function isStrokeIndexRow(values: number[], label: string): boolean {
  if (isStrokeIndexLabel(label)) return values.length >= 2;
  const repeatCount = values.length - uniq(values).length;
  const descentCount = values.filter((value, index) => value < (values[index - 1] ?? 0)).length;
  // Written scores repeat, and the numbers of a course map ascend.
  const maxRepeatCount = Math.max(...values) > 12 ? 2 : Number(values.length >= 8);
  if (values.length >= 6) return repeatCount <= maxRepeatCount && descentCount >= 2;
  const hasOneParity = uniq(values.map((value) => value % 2)).length === 1;
  return values.length >= 4 && repeatCount === 0 && hasOneParity && descentCount >= 1;
}

/** Whether the values of `row` fit its `kind`. The line has `tokenCount` numbers within the nine. */
export function isRowPlausible(row: NineRow, tokenCount: number): boolean {
  const values = getReadValues(row.cells);
  const exactValues = getReadValues(row.cells.filter((cell) => !cell.isUncertain));
  switch (row.kind) {
    case 'distance': {
      // Pace-of-play times ascend.
      const isAscending =
        values.length >= 6 && values.every((value, index) => value > (values[index - 1] ?? 0));
      const isOtherLabel = isParLabel(row.label) || isStrokeIndexLabel(row.label);
      const hasDistances = exactValues.length >= 3 || values.filter((value) => value >= 100).length >= 7;
      return hasDistances && values.length >= 0.6 * tokenCount && !isAscending && !isOtherLabel;
    }
    case 'holeNumber':
      return findFirstHoleNumber(row) !== null && !isParLabel(row.label);
    case 'par':
      return isParLabel(row.label)
        ? values.length >= 1
        : exactValues.length >= Math.max(3, 0.75 * tokenCount);
    case 'strokeIndex':
      return exactValues.length >= 0.6 * tokenCount && isStrokeIndexRow(exactValues, row.label);
  }
}
