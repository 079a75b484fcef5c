import { sumBy } from 'es-toolkit/math/sumBy';

import { divideRoundingHalfUp, toTenths } from './rounding.ts';

export const MIN_DIFFERENTIAL_COUNT = 3;
export const RECENT_DIFFERENTIAL_COUNT = 20;
const MAX_HANDICAP_INDEX = 54;

interface DifferentialSelection {
  minDifferentialCount: number;
  /** How many of the lowest differentials are averaged. */
  lowestCount: number;
  /** Strokes added to the average. */
  adjustment: number;
}

/** Rules of Handicapping, Rule 5.2a. */
const DIFFERENTIAL_SELECTIONS: DifferentialSelection[] = [
  { minDifferentialCount: 20, lowestCount: 8, adjustment: 0 },
  { minDifferentialCount: 19, lowestCount: 7, adjustment: 0 },
  { minDifferentialCount: 17, lowestCount: 6, adjustment: 0 },
  { minDifferentialCount: 15, lowestCount: 5, adjustment: 0 },
  { minDifferentialCount: 12, lowestCount: 4, adjustment: 0 },
  { minDifferentialCount: 9, lowestCount: 3, adjustment: 0 },
  { minDifferentialCount: 7, lowestCount: 2, adjustment: 0 },
  { minDifferentialCount: 6, lowestCount: 2, adjustment: -1 },
  { minDifferentialCount: 5, lowestCount: 1, adjustment: 0 },
  { minDifferentialCount: 4, lowestCount: 1, adjustment: -1 },
  { minDifferentialCount: MIN_DIFFERENTIAL_COUNT, lowestCount: 1, adjustment: -2 },
];

/** Returns the table row for `differentialCount` scores, or undefined for fewer than 3. */
export function findDifferentialSelection(differentialCount: number): DifferentialSelection | undefined {
  return DIFFERENTIAL_SELECTIONS.find((selection) => differentialCount >= selection.minDifferentialCount);
}

/** Returns the index from the latest 20 of `scoreDifferentials` (oldest first), or null for fewer than 3. */
export function computeHandicapIndex(scoreDifferentials: readonly number[]): number | null {
  const selection = findDifferentialSelection(scoreDifferentials.length);
  if (!selection) return null;
  // A typed array sorts numerically without a comparator call, which matters when a history is replayed.
  const ascendingDifferentials = new Float64Array(
    scoreDifferentials.slice(-RECENT_DIFFERENTIAL_COUNT),
  ).sort();
  const totalTenths = sumBy([...ascendingDifferentials.subarray(0, selection.lowestCount)], toTenths);
  const indexTenths =
    divideRoundingHalfUp(totalTenths, selection.lowestCount) + toTenths(selection.adjustment);
  return Math.min(MAX_HANDICAP_INDEX, indexTenths / 10);
}
