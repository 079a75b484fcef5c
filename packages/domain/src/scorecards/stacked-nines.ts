import { mean } from 'es-toolkit/math/mean';
import { median } from 'es-toolkit/math/median';

import { getItemAt } from '../primitives/index.ts';
import { findFirstHoleNumber } from './row-kinds.ts';
import type { NineRow, ScannedNine } from './scanned-card.ts';

/** Tees of one nine keep nearly the same ratio on every hole. This is the mean deviation of its logarithm. */
const MAX_TEE_DEVIATION = 0.16;

function areDifferentNines(first: NineRow, second: NineRow): boolean {
  const logRatios = first.cells.flatMap(({ value }, index) => {
    const otherValue = second.cells[index]?.value;
    return value && otherValue ? [Math.log(value / otherValue)] : [];
  });
  const typicalRatio = median(logRatios);
  const deviations = logRatios.map((ratio) => Math.abs(ratio - typicalRatio)).sort((a, b) => a - b);
  // The largest deviation can be a misread cell.
  return deviations.length >= 5 && mean(deviations.slice(0, -1)) > MAX_TEE_DEVIATION;
}

/** Returns the index of the row at which a second table starts in `rows`, or -1. */
function findSecondTable(rows: NineRow[], rowPitch: number): number {
  const firstRow = getItemAt(rows, 0);
  if (firstRow.kind === 'holeNumber') {
    const headerIndex = rows.findIndex(
      (row) => row.kind === 'holeNumber' && findFirstHoleNumber(row) !== findFirstHoleNumber(firstRow),
    );
    if (headerIndex > 0) return headerIndex;
  }

  const tees = rows.filter((row) => row.kind === 'distance');
  for (const [index, tee] of tees.entries()) {
    const previousTee = tees[index - 1];
    if (!previousTee || tee.offset - previousTee.offset < 1.5 * rowPitch) continue;
    if (!tees.slice(0, index).every((earlierTee) => areDifferentNines(earlierTee, tee))) continue;
    // The second table starts as far before its first tee as the first table does.
    const startOffset = tee.offset - (getItemAt(tees, 0).offset - firstRow.offset) - rowPitch / 2;
    const startIndex = rows.findIndex((row) => row.offset > Math.max(startOffset, previousTee.offset));
    return rows[startIndex - 1]?.kind === 'holeNumber' ? startIndex - 1 : startIndex;
  }
  return -1;
}

/** Divides `rows` that share their columns into the nines that are printed beneath each other. */
export function splitStackedNines(rows: NineRow[], rowPitch: number): ScannedNine[] {
  if (rows.length === 0) return [];
  const splitIndex = findSecondTable(rows, rowPitch);
  if (splitIndex > 0)
    return [rows.slice(0, splitIndex), rows.slice(splitIndex)].flatMap((part) =>
      splitStackedNines(part, rowPitch),
    );
  const header = rows.find((row) => row.kind === 'holeNumber');
  const firstHoleNumber = header ? findFirstHoleNumber(header) : null;
  return [{ firstHoleNumber, rows: rows.filter((row) => row.kind !== 'holeNumber') }];
}
