import { divideRoundingHalfUp, toHundredths } from './rounding.ts';

export const STANDARD_SLOPE_RATING = 113;

export interface RatedScore {
  adjustedGrossScore: number;
  courseRating: number;
  slopeRating: number;
}

/** Returns the unrounded differential in tenths, as a fraction of two integers. */
function computeDifferentialFraction({ adjustedGrossScore, courseRating, slopeRating }: RatedScore): {
  numerator: number;
  denominator: number;
} {
  if (!(slopeRating >= 55 && slopeRating <= 155))
    throw new RangeError(`slopeRating must be between 55 and 155, received ${slopeRating}`);
  return {
    numerator: STANDARD_SLOPE_RATING * (toHundredths(adjustedGrossScore) - toHundredths(courseRating)),
    denominator: 10 * slopeRating,
  };
}

/** Returns (113 / `slopeRating`) × (`adjustedGrossScore` − `courseRating`), to one decimal. */
export function computeScoreDifferential(score: RatedScore): number {
  const { numerator, denominator } = computeDifferentialFraction(score);
  return divideRoundingHalfUp(numerator, denominator) / 10;
}

/** Returns the highest adjusted gross score whose differential at `rating` is at most `scoreDifferential`. */
export function computeMaxGrossScore(
  scoreDifferential: number,
  rating: Omit<RatedScore, 'adjustedGrossScore'>,
): number {
  const nearestScore = Math.round(
    rating.courseRating + (scoreDifferential * rating.slopeRating) / STANDARD_SLOPE_RATING,
  );
  const nearestDifferential = computeScoreDifferential({ ...rating, adjustedGrossScore: nearestScore });
  return nearestDifferential > scoreDifferential ? nearestScore - 1 : nearestScore;
}

/** Adds the unrounded differentials of `firstNine` and `secondNine`, then rounds to one decimal. */
export function combineNineHoleScores(firstNine: RatedScore, secondNine: RatedScore): number {
  const first = computeDifferentialFraction(firstNine);
  const second = computeDifferentialFraction(secondNine);
  const numerator = first.numerator * second.denominator + second.numerator * first.denominator;
  return divideRoundingHalfUp(numerator, first.denominator * second.denominator) / 10;
}
