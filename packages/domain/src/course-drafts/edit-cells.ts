import { chunk } from 'es-toolkit/array/chunk';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';

import { HOLE_VALUE_RANGES, type HoleField } from '../courses/index.ts';
import { getItemAt } from '../primitives/index.ts';
import { getReadValues, HOLES_PER_NINE, type ScannedCell, type ScannedRow } from '../scorecards/index.ts';
import {
  getCell,
  getRow,
  getRowIndex,
  HOLE_FIELDS,
  type CellAddress,
  type CourseDraft,
  type RowAddress,
} from './course-draft.ts';

export interface NineTotal {
  sum: number;
  printedTotal: number | null;
  /** `unchecked` while a cell is empty, and when the card prints no total. */
  status: 'matches' | 'differs' | 'unchecked';
}

export function computeNineTotals({ cells, printedTotals }: ScannedRow): NineTotal[] {
  return chunk(cells, HOLES_PER_NINE).map((nineCells, nineIndex) => {
    const values = getReadValues(nineCells);
    const total = { sum: sum(values), printedTotal: printedTotals[nineIndex] ?? null };
    if (total.printedTotal === null || values.length < HOLES_PER_NINE)
      return { ...total, status: 'unchecked' };
    return { ...total, status: total.sum === total.printedTotal ? 'matches' : 'differs' };
  });
}

function updateCells(
  draft: CourseDraft,
  address: RowAddress,
  holeIndexes: number[],
  changes: Partial<ScannedCell>,
): CourseDraft {
  const rowIndex = getRowIndex(draft, address);
  const row = getItemAt(draft.rows, rowIndex);
  const cells = row.cells.map((cell, index) =>
    holeIndexes.includes(index) ? { ...cell, ...changes } : cell,
  );
  return {
    ...draft,
    rows: draft.rows.map((other, index) => (index === rowIndex ? { ...row, cells } : other)),
  };
}

/** Sets the cell at `address` while its digits are still being typed. */
export function setPartialValue(draft: CourseDraft, address: CellAddress, value: number | null): CourseDraft {
  return updateCells(draft, address, [address.holeIndex], { value });
}

/** Sets and confirms the cell at `address`. An edit that makes a nine match its printed total confirms that nine. */
export function setCellValue(draft: CourseDraft, address: CellAddress, value: number | null): CourseDraft {
  const editedDraft = setPartialValue(draft, address, value);
  const nineIndex = Math.floor(address.holeIndex / HOLES_PER_NINE);
  const matchesTotal = (version: CourseDraft): boolean =>
    computeNineTotals(getRow(version, address))[nineIndex]?.status === 'matches';
  const confirmedHoleIndexes =
    matchesTotal(editedDraft) && !matchesTotal(draft)
      ? range(nineIndex * HOLES_PER_NINE, (nineIndex + 1) * HOLES_PER_NINE)
      : [address.holeIndex];
  return updateCells(editedDraft, address, confirmedHoleIndexes, { isUncertain: false });
}

/** Lists each cell once, by tee, field and hole. A shared row is listed under its first tee. */
export function listCellAddresses(draft: CourseDraft): CellAddress[] {
  const rowAddresses = draft.tees.flatMap((_tee, teeIndex) =>
    HOLE_FIELDS.map((field) => ({ teeIndex, field })),
  );
  return uniqBy(rowAddresses, (address) => getRowIndex(draft, address)).flatMap((address) =>
    range(draft.holeCount).map((holeIndex) => ({ ...address, holeIndex })),
  );
}

export function listUncertainCells(draft: CourseDraft): CellAddress[] {
  return listCellAddresses(draft).filter((address) => getCell(draft, address).isUncertain);
}

/**
 * Appends `digit` to `typedValue`, which is 0 before the first key. Returns null when no value of `field` starts so.
 * `isComplete` is true when no further digit could follow, so that the keypad can advance.
 */
export function appendDigit(
  field: HoleField,
  typedValue: number,
  digit: number,
): { value: number; isComplete: boolean } | null {
  const { minimum, maximum } = HOLE_VALUE_RANGES[field];
  const value = typedValue * 10 + digit;
  const isComplete = value * 10 > maximum;
  return value === 0 || value > maximum || (isComplete && value < minimum) ? null : { value, isComplete };
}
