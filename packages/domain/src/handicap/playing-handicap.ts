import { sum } from 'es-toolkit/math/sum';

import { getItemAt } from '../primitives/index.ts';
import { divideRoundingHalfUp, toHundredths, toTenths } from './rounding.ts';
import { STANDARD_SLOPE_RATING } from './score-differential.ts';

/** Allowances by team size, from the lowest handicap to the highest. */
const SCRAMBLE_ALLOWANCE_PERCENTS = [[100], [35, 15], [30, 20, 10], [25, 20, 15, 10]];
const MISSING_STROKE_INDEX = 19;

interface PlayingHandicapInput {
  /** The 18-hole index. A plus handicap is negative. */
  handicapIndex: number;
  /** The rating of the `holeCount` holes played. */
  courseRating: number;
  slopeRating: number;
  /** The par of the `holeCount` holes played. */
  par: number;
  holeCount: number;
  allowancePercent: number;
}

/** Returns the whole strokes received. `allowancePercent` applies to the unrounded course handicap. */
export function computePlayingHandicap({
  handicapIndex,
  courseRating,
  slopeRating,
  par,
  holeCount,
  allowancePercent,
}: PlayingHandicapInput): number {
  const indexTenths = divideRoundingHalfUp(toTenths(handicapIndex) * holeCount, 18);
  const scaledCourseHandicap =
    10 * indexTenths * slopeRating + STANDARD_SLOPE_RATING * (toHundredths(courseRating) - toHundredths(par));
  return divideRoundingHalfUp(scaledCourseHandicap * allowancePercent, STANDARD_SLOPE_RATING * 100 * 100);
}

/** Returns `allowancePercent` of a whole `courseHandicap`, rounded to whole strokes. */
export function applyHandicapAllowance(courseHandicap: number, allowancePercent: number): number {
  return divideRoundingHalfUp(courseHandicap * allowancePercent, 100);
}

/** Returns each player's match strokes: `allowancePercent` of the difference from the lowest of `courseHandicaps`. */
export function computeMatchStrokes(courseHandicaps: readonly number[], allowancePercent: number): number[] {
  const lowestHandicap = Math.min(...courseHandicaps);
  return courseHandicaps.map((handicap) =>
    applyHandicapAllowance(handicap - lowestHandicap, allowancePercent),
  );
}

/** Returns the playing handicap of a scramble team of 1 to 4 players with `courseHandicaps`. */
export function computeScrambleHandicap(courseHandicaps: readonly number[]): number {
  const allowancePercents = getItemAt(SCRAMBLE_ALLOWANCE_PERCENTS, courseHandicaps.length - 1);
  const weightedHandicaps = [...courseHandicaps]
    .sort((first, second) => first - second)
    .map((handicap, index) => handicap * getItemAt(allowancePercents, index));
  return divideRoundingHalfUp(sum(weightedHandicaps), 100);
}

/**
 * Returns the strokes received on each hole, ranking the holes played by `strokeIndexes`. A plus handicap gives
 * strokes back from the easiest hole. Equal or missing indexes rank in play order.
 */
export function allocateHandicapStrokes(
  playingHandicap: number,
  strokeIndexes: readonly (number | null)[],
): number[] {
  const holeCount = strokeIndexes.length;
  const strokesPerHole = Math.floor(playingHandicap / holeCount);
  const remainingStrokes = playingHandicap - strokesPerHole * holeCount;
  const sortKeys = strokeIndexes.map(
    (strokeIndex, playOrderIndex) => (strokeIndex ?? MISSING_STROKE_INDEX) * holeCount + playOrderIndex,
  );
  const rankedKeys = new Int32Array(sortKeys).sort();
  return sortKeys.map((sortKey) => strokesPerHole + (rankedKeys.indexOf(sortKey) < remainingStrokes ? 1 : 0));
}
