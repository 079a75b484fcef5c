import { minBy } from 'es-toolkit/array/minBy';

import { getItemAt } from '../primitives/index.ts';
import { sliceWord, type Token } from './tokens.ts';

/** Inclusive. */
type ValueRange = readonly [minimum: number, maximum: number];

const NUMBER_LENGTHS = [3, 4, 2, 1];
const UNUSUAL_VALUE_COST = 0.4;

export function isInRange(digits: string, [minimum, maximum]: ValueRange): boolean {
  return !digits.startsWith('0') && Number(digits) >= minimum && Number(digits) <= maximum;
}

/** How unlikely `digits` is as one number in a row of distances. */
function getDistanceCost(digits: string): number {
  if (isInRange(digits, [100, 659])) return 0;
  if (isInRange(digits, [1000, 3999])) return 1;
  if (isInRange(digits, [4000, 7999]) || isInRange(digits, [60, 99])) return 1.5;
  return 2 + digits.length;
}

/** Splits merged distances such as "1865483232" by their values alone, for use before the columns are known. */
export function splitDistanceRun(token: Token): Token[] {
  const { digits } = token;
  if (digits.length <= 4) return [token];
  // Entry n is the best split of the last n digits.
  const bestSplits = [{ cost: 0, lengths: [] as number[] }];
  for (let count = 1; count <= digits.length; count += 1) {
    const splits = NUMBER_LENGTHS.filter((length) => length <= count).map((length) => {
      const rest = getItemAt(bestSplits, count - length);
      const cost = getDistanceCost(digits.slice(-count).slice(0, length));
      return { cost: cost + rest.cost, lengths: [length, ...rest.lengths] };
    });
    bestSplits.push(minBy(splits, (split) => split.cost) ?? getItemAt(splits, 0));
  }
  let end = 0;
  return getItemAt(bestSplits, digits.length).lengths.map((length) => {
    end += length;
    const text = digits.slice(end - length, end);
    const position = sliceWord(token, (end - length) / digits.length, end / digits.length);
    return { text, digits: text, secondValue: null, ...position };
  });
}

/** The values that a column accepts. */
export interface ColumnFormat {
  possibleRange: ValueRange;
  usualRange: ValueRange;
  /** The cost of leaving the column without digits. */
  emptyCost: number;
}

interface ColumnSplit {
  /** One for each column, null where the column got no digits. */
  values: (number | null)[];
  /** A dropped digit costs 1. */
  cost: number;
}

/** Divides `digits` among consecutive columns with `formats`, at the lowest cost. */
export function splitAcrossColumns(digits: string, formats: ColumnFormat[]): ColumnSplit {
  const splitsByState = new Map<number, ColumnSplit>();

  function splitRemainder(start: number, columnIndex: number): ColumnSplit {
    const format = formats[columnIndex];
    if (!format) return { values: [], cost: digits.length - start };
    const state = start * formats.length + columnIndex;
    const knownSplit = splitsByState.get(state);
    if (knownSplit) return knownSplit;

    const afterEmptyColumn = splitRemainder(start, columnIndex + 1);
    let best = { values: [null, ...afterEmptyColumn.values], cost: afterEmptyColumn.cost + format.emptyCost };
    if (start < digits.length) {
      const { values, cost } = splitRemainder(start + 1, columnIndex);
      if (cost + 1 <= best.cost) best = { values, cost: cost + 1 };
    }
    for (const length of NUMBER_LENGTHS) {
      const text = digits.slice(start, start + length);
      if (text.length < length || !isInRange(text, format.possibleRange)) continue;
      const rest = splitRemainder(start + length, columnIndex + 1);
      const cost = rest.cost + (isInRange(text, format.usualRange) ? 0 : UNUSUAL_VALUE_COST);
      if (cost <= best.cost) best = { values: [Number(text), ...rest.values], cost };
    }
    splitsByState.set(state, best);
    return best;
  }

  return splitRemainder(0, 0);
}
