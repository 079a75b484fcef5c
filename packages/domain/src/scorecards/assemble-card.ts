import { range } from 'es-toolkit/math/range';

import { getItemAt } from '../primitives/index.ts';
import { parseTeeName, selectRatings } from './labels.ts';
import { findPrintedTotals, matchRows, type RowParts } from './match-rows.ts';
import { repairDistances } from './repair-distances.ts';
import { repairPars, selectParRows } from './repair-pars.ts';
import { repairStrokeIndexes } from './repair-stroke-indexes.ts';
import {
  getReadValues,
  HOLES_PER_NINE,
  UNREAD_CELL,
  type NineRow,
  type RowKind,
  type ScannedCard,
  type ScannedCell,
  type ScannedNine,
  type ScannedRow,
  type ScannedTee,
} from './scanned-card.ts';

/** A checked row with the parts that it was read from. */
interface SourcedRow extends ScannedRow {
  parts: RowParts;
}

function getCells(part: NineRow | undefined): ScannedCell[] {
  return part?.cells ?? range(HOLES_PER_NINE).map(() => UNREAD_CELL);
}

function getRowsByNine(nines: ScannedNine[], kind: RowKind): NineRow[][] {
  return nines.map((nine) => nine.rows.filter((row) => row.kind === kind));
}

/** Like `matchRows`, with one unread row when there is none. */
function matchRequiredRows(rowsByNine: NineRow[][]): RowParts[] {
  const matches = matchRows(rowsByNine);
  return matches.length > 0 ? matches : [rowsByNine.map(() => undefined)];
}

function assembleDistanceRows(nines: ScannedNine[]): SourcedRow[] {
  const matches = matchRows(getRowsByNine(nines, 'distance'));
  return matches.map((parts) => {
    const printedTotals = findPrintedTotals(parts);
    const cells = parts.flatMap((part, index) => {
      const otherTees = matches.filter((other) => other !== parts).map((other) => getCells(other[index]));
      return repairDistances(getCells(part), printedTotals[index] ?? null, otherTees);
    });
    return { parts, cells, printedTotals };
  });
}

function assembleParRows(nines: ScannedNine[], distanceRows: ScannedRow[]): SourcedRow[] {
  const lengthsByNine = nines.map((_nine, nineIndex) =>
    range(nineIndex * HOLES_PER_NINE, (nineIndex + 1) * HOLES_PER_NINE).map((holeIndex) => {
      const cells = distanceRows.map((row) => getItemAt(row.cells, holeIndex));
      const certainCells = cells.filter((cell) => !cell.isUncertain);
      return Math.max(0, ...getReadValues(certainCells.length > 0 ? certainCells : cells)) || null;
    }),
  );
  const rowsByNine = getRowsByNine(nines, 'par').map((rows, index) =>
    selectParRows(rows, getItemAt(lengthsByNine, index)),
  );
  return matchRequiredRows(rowsByNine).map((parts) => {
    const printedTotals = findPrintedTotals(parts);
    const cells = parts.flatMap((part, index) =>
      repairPars(getCells(part), printedTotals[index] ?? null, getItemAt(lengthsByNine, index)),
    );
    return { parts, cells, printedTotals };
  });
}

function assembleStrokeIndexRows(nines: ScannedNine[]): SourcedRow[] {
  return matchRequiredRows(getRowsByNine(nines, 'strokeIndex')).map((parts) => ({
    parts,
    cells: repairStrokeIndexes(parts.map(getCells)),
    printedTotals: parts.map(() => null),
  }));
}

/** Returns `row`, followed by the women's row when `row` has at least `minCount` split cells such as "4/5". */
function expandSplitCells(row: SourcedRow, minCount: number): SourcedRow[] {
  const secondValues = row.parts.flatMap((part) => part?.secondValues ?? getCells(part).map(() => null));
  const cells = row.cells.map((cell, index) => ({ ...cell, value: secondValues[index] ?? cell.value }));
  const splitCells = cells.filter((cell, index) => cell.value !== row.cells[index]?.value);
  return splitCells.length >= minCount
    ? [row, { parts: row.parts, cells, printedTotals: row.parts.map(() => null) }]
    : [row];
}

/** A tee uses the first of `rows` that is printed after it, or else the last. */
function findRowIndex(rows: SourcedRow[], tee: SourcedRow): number {
  const isAfterTee = (row: SourcedRow): boolean =>
    row.parts.some((part, index) => part && part.offset > (tee.parts[index]?.offset ?? Infinity));
  const parts = (rows.find(isAfterTee) ?? rows.at(-1))?.parts;
  return rows.findIndex((row) => row.parts === parts);
}

function isSameTee(first: ScannedTee, second: ScannedTee): boolean {
  const pairs = first.cells.map((cell, index) => [cell, getItemAt(second.cells, index)] as const);
  const equalCount = pairs.filter(
    ([cell, other]) => cell.value !== null && cell.value === other.value,
  ).length;
  const conflictCount = pairs.filter(
    ([cell, other]) => cell.value !== other.value && !cell.isUncertain && !other.isUncertain,
  ).length;
  const haveDifferentTotals = first.printedTotals.some(
    (total, index) => total && total !== (second.printedTotals[index] ?? total),
  );
  if (haveDifferentTotals) return false;
  return first.name === second.name
    ? conflictCount <= 1 && equalCount >= pairs.length / 3
    : conflictCount === 0 && equalCount >= (pairs.length * 2) / 3;
}

/** Many cards print a tee twice, for men and for women. Each copy fills the gaps of the other. */
function mergeRepeatedTees(tees: ScannedTee[]): ScannedTee[] {
  const mergedTees: ScannedTee[] = [];
  for (const tee of tees) {
    const original = mergedTees.find((other) => isSameTee(other, tee));
    if (!original) {
      mergedTees.push({ ...tee });
      continue;
    }
    original.name ??= tee.name;
    original.ratings = selectRatings([...original.ratings, ...tee.ratings]);
    original.cells = original.cells.map((cell, index) => {
      const copy = getItemAt(tee.cells, index);
      return cell.value === null || (cell.isUncertain && !copy.isUncertain) ? copy : cell;
    });
  }
  return mergedTees;
}

/** Joins `nines`, in playing order, into one card, and checks and repairs it with the card's own redundancy. */
export function assembleCard(nines: ScannedNine[]): ScannedCard {
  const distanceRows = assembleDistanceRows(nines);
  const parRows = assembleParRows(nines, distanceRows).flatMap((row) => expandSplitCells(row, 1));
  const strokeIndexRows = assembleStrokeIndexRows(nines).flatMap((row) => expandSplitCells(row, 2));
  const removeParts = ({ cells, printedTotals }: SourcedRow): ScannedRow => ({ cells, printedTotals });
  const tees = distanceRows.map((row) => ({
    ...removeParts(row),
    name: row.parts.map((part) => parseTeeName(part?.label ?? '')).find((name) => name !== null) ?? null,
    ratings: selectRatings(row.parts.flatMap((part) => part?.ratings ?? [])),
    parRowIndex: findRowIndex(parRows, row),
    strokeIndexRowIndex: findRowIndex(strokeIndexRows, row),
  }));
  return {
    parRows: parRows.map(removeParts),
    strokeIndexRows: strokeIndexRows.map(removeParts),
    tees: mergeRepeatedTees(tees),
  };
}
