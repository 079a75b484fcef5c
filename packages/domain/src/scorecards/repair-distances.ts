import { minBy } from 'es-toolkit/array/minBy';
import { median } from 'es-toolkit/math/median';
import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getReadValues, type ScannedCell } from './scanned-card.ts';

const MIN_DISTANCE = 30;
const MAX_DISTANCE = 720;
/** As the logarithm of the ratio between a distance and its estimate. */
const OUTLIER_DEVIATION = 0.3;
/** The reduction in deviation that justifies changing a value that was read. */
const MIN_CORRECTION_GAIN = 0.1;

type Estimates = (number | null)[];

/** Estimates each hole of `cells` from `otherTees`, each scaled to the length of this tee. */
function estimateDistances(cells: ScannedCell[], otherTees: ScannedCell[][]): Estimates {
  const scaledTees = otherTees.map((otherCells) => {
    const ratios = otherCells.map(({ value }, index) => (cells[index]?.value ?? NaN) / (value ?? NaN));
    const scale = median(ratios.filter(Number.isFinite));
    return otherCells.map(({ value }) => (value ?? NaN) * scale);
  });
  return cells.map(
    (_cell, index) => median(scaledTees.map((tee) => tee[index] ?? NaN).filter(Number.isFinite)) || null,
  );
}

function computeDeviation(distance: number, estimate: number | null | undefined): number {
  if (distance < MIN_DISTANCE || distance > MAX_DISTANCE) return 10;
  return estimate ? Math.abs(Math.log(distance / estimate)) : 0;
}

function replaceValue(cells: ScannedCell[], replacedIndex: number, value: number): ScannedCell[] {
  return cells.map((cell, index) => (index === replacedIndex ? { ...cell, value, isUncertain: true } : cell));
}

function flagOutliers(cells: ScannedCell[], estimates: Estimates): ScannedCell[] {
  return cells.map((cell, index) =>
    cell.value !== null && computeDeviation(cell.value, estimates[index]) > OUTLIER_DEVIATION
      ? { ...cell, isUncertain: true }
      : cell,
  );
}

function differsByOneDigit(first: number, second: number): boolean {
  const secondDigits = String(second).padStart(3);
  return [...String(first).padStart(3)].filter((digit, index) => digit !== secondDigits[index]).length === 1;
}

/** Infers the one unread cell from `total`. A wrong hundreds digit elsewhere is corrected if that fits much better. */
function fillUnreadCell(cells: ScannedCell[], total: number, estimates: Estimates): ScannedCell[] {
  const unreadIndex = cells.findIndex((cell) => cell.value === null);
  const correctedVariants = cells.flatMap(({ value }, index) => {
    const estimate = estimates[index];
    if (value === null || !estimate || computeDeviation(value, estimate) <= OUTLIER_DEVIATION) return [];
    return [replaceValue(cells, index, value + 100 * Math.round((estimate - value) / 100))];
  });
  const filledVariants = [cells, ...correctedVariants].flatMap((variant) => {
    const remainder = total - sum(getReadValues(variant));
    const isPlausible = computeDeviation(remainder, estimates[unreadIndex]) < 2 * OUTLIER_DEVIATION;
    return isPlausible ? [replaceValue(variant, unreadIndex, remainder)] : [];
  });
  const computeCost = (variant: ScannedCell[]): number =>
    sum(variant.map(({ value }, index) => computeDeviation(value ?? 0, estimates[index]))) +
    sumBy(variant, (cell) => (cell.isUncertain ? OUTLIER_DEVIATION : 0));
  return minBy(filledVariants, computeCost) ?? cells;
}

/** Corrects the cell that explains a sum that is `shortfall` too low, or else flags them all. */
function resolveMismatch(cells: ScannedCell[], shortfall: number, estimates: Estimates): ScannedCell[] {
  const candidates = cells.flatMap(({ value, isUncertain }, index) => {
    const correctedValue = (value ?? 0) + shortfall;
    const deviation = computeDeviation(correctedValue, estimates[index]);
    const gain = computeDeviation(value ?? 0, estimates[index]) - deviation;
    const isCandidate =
      isUncertain || gain > OUTLIER_DEVIATION || differsByOneDigit(value ?? 0, correctedValue);
    if (!isCandidate || deviation > 2 * OUTLIER_DEVIATION) return [];
    return [{ index, correctedValue, gain: gain + (isUncertain ? OUTLIER_DEVIATION : 0) }];
  });
  const [likelyCandidate, ...otherLikelyCandidates] = candidates.filter(
    ({ gain }) => gain > MIN_CORRECTION_GAIN,
  );
  if (likelyCandidate && otherLikelyCandidates.length === 0)
    return replaceValue(cells, likelyCandidate.index, likelyCandidate.correctedValue);
  return cells.map((cell) => ({ ...cell, isUncertain: true }));
}

/** Checks one tee's `cells` on one nine against their printed `total` and against the same holes of `otherTees`. */
export function repairDistances(
  cells: ScannedCell[],
  total: number | null,
  otherTees: ScannedCell[][],
): ScannedCell[] {
  const values = getReadValues(cells);
  const unreadCount = cells.length - values.length;
  if (unreadCount === 0 && sum(values) === total)
    return cells.map((cell) => ({ ...cell, isUncertain: false }));

  const estimates = estimateDistances(cells, otherTees);
  if (total === null || unreadCount > 1) return flagOutliers(cells, estimates);
  const repairedCells =
    unreadCount === 1
      ? fillUnreadCell(cells, total, estimates)
      : resolveMismatch(cells, total - sum(values), estimates);
  return flagOutliers(repairedCells, estimates);
}
