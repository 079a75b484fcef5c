import { sortBy } from 'es-toolkit/array/sortBy';
import { mean } from 'es-toolkit/math/mean';
import { sum } from 'es-toolkit/math/sum';

import { parseTeeName } from './labels.ts';
import { getReadValues, HOLES_PER_NINE, type NineRow } from './scanned-card.ts';

/** The parts of one printed row, by nine. A part that was not found is undefined. */
export type RowParts = (NineRow | undefined)[];

const MAX_MATCH_COST = 1;

function computeMatchCost(first: NineRow, second: NineRow, rankGap: number, isSameRowCount: boolean): number {
  if (first.offset === second.offset) return -2;
  if (first.kind !== 'distance') return 0.1 * rankGap;
  const teeName = parseTeeName(first.label);
  if (teeName !== null && teeName === parseTeeName(second.label)) return 0.01 * rankGap - 1;
  const lengthGap = Math.abs(Math.log(mean(getReadValues(first.cells)) / mean(getReadValues(second.cells))));
  return isSameRowCount ? 0.1 * rankGap : lengthGap + 0.02 * rankGap;
}

/** Pairs the rows of one kind across nines: by printed line, then by name, then by order and length. */
export function matchRows(rowsByNine: NineRow[][]): RowParts[] {
  const matches: { firstPart: NineRow; rank: number; parts: RowParts }[] = [];
  for (const [nineIndex, rows] of rowsByNine.entries()) {
    const pairs = matches.flatMap((match) =>
      rows.map((row, rank) => {
        const cost = computeMatchCost(
          match.firstPart,
          row,
          Math.abs(match.rank - rank),
          matches.length === rows.length,
        );
        return { match, row, cost };
      }),
    );
    const unmatchedRows = new Set(rows);
    for (const { match, row, cost } of sortBy(pairs, ['cost'])) {
      if (cost < MAX_MATCH_COST && !match.parts[nineIndex] && unmatchedRows.delete(row))
        match.parts[nineIndex] = row;
    }
    for (const row of unmatchedRows) {
      const parts = rowsByNine.map((_rows, index) => (index === nineIndex ? row : undefined));
      // A row that the earlier nines lack goes before the row that has its rank there.
      matches.push({ firstPart: row, rank: rows.indexOf(row) - (nineIndex > 0 ? 0.5 : 0), parts });
    }
  }
  return sortBy(matches, ['rank']).map((match) => match.parts);
}

/** Returns the printed total of each of `parts`. The 18-hole total stands in for one that is missing or misread. */
export function findPrintedTotals(parts: RowParts): (number | null)[] {
  const sums = parts.map((part) => sum(getReadValues(part?.cells ?? [])));
  const largestTotal = Math.max(0, ...(parts[1]?.totals.map((total) => total ?? 0) ?? []));
  const hasGrandTotal = parts.length === 2 && largestTotal >= 0.9 * sum(sums);

  return parts.map((part, index) => {
    if (!part) return null;
    const expectedTotal = mean(getReadValues(part.cells)) * HOLES_PER_NINE;
    const otherTotal = parts[1 - index]?.totals[0];
    const candidates = [
      part.totals[0],
      hasGrandTotal && otherTotal ? largestTotal - otherTotal : null,
    ].filter((total) => total && Math.abs(Math.log(total / expectedTotal)) < 0.35);
    return candidates.find((total) => total === sums[index]) ?? candidates[0] ?? null;
  });
}
