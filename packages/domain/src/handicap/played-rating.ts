import { sumBy } from 'es-toolkit/math/sumBy';

import type { TeeRating, TeeSet } from '../courses/index.ts';
import { computePlayingHandicap } from './playing-handicap.ts';
import { divideRoundingHalfUp, toHundredths } from './rounding.ts';
import { STANDARD_SLOPE_RATING } from './score-differential.ts';

/** A nine-hole rating above this multiple of the nine's par can only be an 18-hole rating. */
const MAX_RATING_TO_PAR_RATIO = 1.5;

interface PlayedHole {
  holeNumber: number;
  par: number;
}

function halveRating({ courseRating, slopeRating }: TeeRating): TeeRating {
  return { courseRating: courseRating / 2, slopeRating };
}

function addRatings(first: TeeRating | null, second: TeeRating | null): TeeRating | null {
  if (!first || !second) return null;
  return {
    courseRating: (toHundredths(first.courseRating) + toHundredths(second.courseRating)) / 100,
    slopeRating: divideRoundingHalfUp(first.slopeRating + second.slopeRating, 2),
  };
}

function findNineRating(teeSet: TeeSet, nine: 'front' | 'back'): TeeRating | null {
  const nineRating = nine === 'front' ? teeSet.frontNineRating : teeSet.backNineRating;
  if (!nineRating) return teeSet.rating && halveRating(teeSet.rating);
  const par = sumBy(nine === 'front' ? teeSet.holes.slice(0, 9) : teeSet.holes.slice(9), (hole) => hole.par);
  return nineRating.courseRating > par * MAX_RATING_TO_PAR_RATIO ? halveRating(nineRating) : nineRating;
}

function findSingleNine(holes: readonly PlayedHole[]): 'front' | 'back' | null {
  if (holes.every((hole) => hole.holeNumber <= 9)) return 'front';
  return holes.every((hole) => hole.holeNumber > 9) ? 'back' : null;
}

/** Returns the rating of the 9 or 18 `holes` played from `teeSet`, or null when they are unrated. */
export function findPlayedRating(teeSet: TeeSet, holes: readonly PlayedHole[]): TeeRating | null {
  const nine = findSingleNine(holes);
  if (nine) {
    const nineRating = findNineRating(teeSet, nine);
    return holes.length === 9 ? nineRating : addRatings(nineRating, nineRating);
  }
  const fullRating =
    teeSet.rating ?? addRatings(findNineRating(teeSet, 'front'), findNineRating(teeSet, 'back'));
  return holes.length === 9 ? fullRating && halveRating(fullRating) : fullRating;
}

/** Returns the strokes that `handicapIndex` receives over `holes`. Unrated tees count as par with slope 113. */
export function computeCourseHandicap(
  handicapIndex: number,
  teeSet: TeeSet,
  holes: readonly PlayedHole[],
  allowancePercent = 100,
): number {
  const par = sumBy(holes, (hole) => hole.par);
  const rating = findPlayedRating(teeSet, holes) ?? { courseRating: par, slopeRating: STANDARD_SLOPE_RATING };
  return computePlayingHandicap({ handicapIndex, ...rating, par, holeCount: holes.length, allowancePercent });
}
