import { minBy } from 'es-toolkit/array/minBy';
import { sum } from 'es-toolkit/math/sum';

import { isParLabel } from './labels.ts';
import { getReadValues, type NineRow, type ScannedCell } from './scanned-card.ts';

/** Lengths from the back tee. The ranges overlap enough to hold in yards and in meters, for men and for women. */
const PAR_LENGTHS = [
  { par: 3, typical: 150, minimum: 0, maximum: 270 },
  { par: 4, typical: 370, minimum: 200, maximum: 520 },
  { par: 5, typical: 560, minimum: 390, maximum: 720 },
  { par: 6, typical: 850, minimum: 550, maximum: 999 },
];
const MAX_NINE_PAR = 39;

/** The longest distance of each hole, or null where none was read. */
type HoleLengths = (number | null)[];

function fitsLength(par: number, length: number | null | undefined): boolean {
  return (
    !length ||
    PAR_LENGTHS.some((entry) => entry.par === par && length >= entry.minimum && length <= entry.maximum)
  );
}

function computeLengthGap(par: number, length: number | null | undefined): number {
  const typicalLength = PAR_LENGTHS.find((entry) => entry.par === par)?.typical;
  if (typicalLength === undefined) return Infinity;
  return length ? Math.abs(length - typicalLength) : 0;
}

/** Removes a player's written scores from the `rows` of one nine that look like pars. */
export function selectParRows(rows: NineRow[], lengths: HoleLengths): NineRow[] {
  const hasLabeledRow = rows.some((row) => isParLabel(row.label));
  return rows.filter(({ label, cells, totals: [total] }) => {
    if (isParLabel(label)) return true;
    const mismatchCount = cells.filter(
      ({ value }, index) => value !== null && !fitsLength(value, lengths[index]),
    ).length;
    if (total) return total <= MAX_NINE_PAR && mismatchCount <= 2;
    return !hasLabeledRow && mismatchCount <= 1 && getReadValues(cells).length >= 6;
  });
}

/** Changes the one par for which a `step` of 1 or -1 best fits the hole's length. Returns null when none can change. */
function adjustOnePar(cells: ScannedCell[], step: number, lengths: HoleLengths): ScannedCell[] | null {
  const options = cells.flatMap(({ value, isUncertain }, index) => {
    if (value === null || !isUncertain || !fitsLength(value + step, lengths[index])) return [];
    const cost = computeLengthGap(value + step, lengths[index]) - computeLengthGap(value, lengths[index]);
    return Number.isFinite(cost) ? [{ index, value: value + step, cost }] : [];
  });
  const best = minBy(options, (option) => option.cost);
  return best
    ? cells.map((cell, index) => (index === best.index ? { ...cell, value: best.value } : cell))
    : null;
}

/** Changes uncertain pars until `cells` add up to `total`. Returns null when they cannot. */
function adjustToTotal(cells: ScannedCell[], total: number, lengths: HoleLengths): ScannedCell[] | null {
  const shortfall = total - sum(getReadValues(cells));
  if (shortfall === 0) return cells;
  const adjustedCells = adjustOnePar(cells, Math.sign(shortfall), lengths);
  return adjustedCells && adjustToTotal(adjustedCells, total, lengths);
}

function inferPar(cell: ScannedCell, length: number | null | undefined): ScannedCell {
  const likelyPar = length ? minBy(PAR_LENGTHS, ({ par }) => computeLengthGap(par, length))?.par : undefined;
  return { ...cell, value: likelyPar ?? 4, isUncertain: true };
}

/** Checks the par `cells` of one nine against their printed `total`, and infers the unread ones from `lengths`. */
export function repairPars(cells: ScannedCell[], total: number | null, lengths: HoleLengths): ScannedCell[] {
  const unreadCount = cells.length - getReadValues(cells).length;
  if (unreadCount === 0 && sum(getReadValues(cells)) === total)
    return cells.map((cell) => ({ ...cell, isUncertain: false }));

  const isMismatch = ({ value }: ScannedCell, index: number): boolean =>
    value !== null && !fitsLength(value, lengths[index]);
  const filledCells = cells.map((cell, index) => {
    if (isMismatch(cell, index)) return { ...cell, isUncertain: true };
    const canInfer = Boolean(lengths[index]) || (total !== null && unreadCount === 1);
    return cell.value === null && canInfer ? inferPar(cell, lengths[index]) : cell;
  });
  if (total === null || filledCells.some((cell) => cell.value === null)) return filledCells;

  const correctedCells = filledCells.map((cell, index) =>
    isMismatch(cell, index) ? inferPar(cell, lengths[index]) : cell,
  );
  return (
    adjustToTotal(filledCells, total, lengths) ??
    adjustToTotal(correctedCells, total, lengths) ??
    filledCells.map((cell) => ({ ...cell, isUncertain: true }))
  );
}
