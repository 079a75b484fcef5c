import { range } from 'es-toolkit/math/range';

import { getReadValues, type ScannedCell } from './scanned-card.ts';

const NINE_HOLE_INDEXES = range(1, 10);
const ODD_INDEXES = range(1, 19, 2);
const EVEN_INDEXES = range(2, 19, 2);
const ALL_INDEXES = range(1, 19);

/** Returns the set from which the stroke indexes of one nine are drawn. One misread cell is tolerated. */
function findIndexSet(cells: ScannedCell[]): number[] {
  const values = getReadValues(cells);
  const countNonMembers = (indexSet: number[]): number =>
    values.filter((value) => !indexSet.includes(value)).length;
  const indexSets = values.length >= 4 ? [ODD_INDEXES, EVEN_INDEXES, NINE_HOLE_INDEXES] : [];
  return (
    indexSets.find((indexSet) => countNonMembers(indexSet) === 0) ??
    indexSets.find((indexSet) => countNonMembers(indexSet) === 1 && values.length >= 7) ??
    ALL_INDEXES
  );
}

/** Repairs `nines` among which every stroke index is used once. */
function repairPermutation(nines: ScannedCell[][]): ScannedCell[] {
  const allValues = getReadValues(nines.flat());
  if (new Set(allValues).size === ALL_INDEXES.length)
    return nines.flat().map((cell) => ({ ...cell, isUncertain: false }));
  const isRepeated = (value: number): boolean => allValues.indexOf(value) !== allValues.lastIndexOf(value);
  const fittingValues = nines.flatMap((cells) =>
    getReadValues(cells).filter((value) => findIndexSet(cells).includes(value)),
  );

  return nines.flatMap((cells) => {
    const indexSet = findIndexSet(cells);
    const unusedValues = indexSet.filter((value) => !allValues.includes(value));
    const openCells = cells.filter(
      ({ value }) => value === null || (!indexSet.includes(value) && isRepeated(value)),
    );
    return cells.map((cell) => {
      if (openCells.includes(cell)) {
        const isDetermined = openCells.length === 1 && unusedValues.length === 1;
        return { ...cell, value: isDetermined ? (unusedValues[0] ?? null) : cell.value, isUncertain: true };
      }
      const isUnique = fittingValues.filter((value) => value === cell.value).length === 1;
      return isUnique ? cell : { ...cell, isUncertain: true };
    });
  });
}

/** Flags repeated stroke indexes in the cells of `nines`, and infers one that is the last unused. */
export function repairStrokeIndexes(nines: ScannedCell[][]): ScannedCell[] {
  const [frontSet, backSet] = nines.map(findIndexSet);
  // A 27-hole card ranks each nine separately, and so do some nines that are played twice.
  const isOneRanking = nines.length === 2 && (frontSet !== backSet || frontSet === ALL_INDEXES);
  return isOneRanking ? repairPermutation(nines) : nines.flatMap((cells) => repairPermutation([cells]));
}
