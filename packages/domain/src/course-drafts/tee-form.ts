import { z } from 'zod';

import { MIN_EIGHTEEN_HOLE_RATING, teeRatingSchema, teeSetSchema, type TeeRating } from '../courses/index.ts';
import { parseDecimal } from '../primitives/index.ts';
import { UNRATED_TEE, type TeeDetails } from './course-draft.ts';

type TeeRatings = Omit<TeeDetails, 'name'>;
export type RatingField = keyof TeeRatings;
export type TeeFormValues = { name: string } & Record<RatingField, Record<keyof TeeRating, string>>;

const ratingTextSchema = z
  .object({ courseRating: z.string().trim(), slopeRating: z.string().trim() })
  .transform((texts, context) => {
    if (texts.courseRating === '' && texts.slopeRating === '') return null;
    const [courseRating, slopeRating] = [parseDecimal(texts.courseRating), parseDecimal(texts.slopeRating)];
    if (courseRating === null)
      context.addIssue({ code: 'custom', path: ['courseRating'], message: 'Enter a rating, like 71.4.' });
    if (!Number.isInteger(slopeRating))
      context.addIssue({ code: 'custom', path: ['slopeRating'], message: 'Enter a slope, like 125.' });
    return courseRating === null || slopeRating === null ? z.NEVER : { courseRating, slopeRating };
  })
  .pipe(teeRatingSchema.nullable());

/** Returns the ratings of a nine-hole course from the one on its card, which can be for one loop or for two. */
export function expandNineHoleRating(rating: TeeRating | null): TeeRatings {
  if (rating === null || rating.courseRating >= MIN_EIGHTEEN_HOLE_RATING) return { ...UNRATED_TEE, rating };
  return {
    ...UNRATED_TEE,
    rating: { ...rating, courseRating: rating.courseRating * 2 },
    frontNineRating: rating,
  };
}

/** Creates the schema that parses a tee's typed name and ratings, on a card of `holeCount` holes. */
export function createTeeFormSchema(holeCount: number): z.ZodType<TeeDetails, TeeFormValues> {
  return z
    .object({
      name: teeSetSchema.shape.name,
      rating: ratingTextSchema,
      frontNineRating: ratingTextSchema,
      backNineRating: ratingTextSchema,
    })
    .transform((details) =>
      holeCount === 9 ? { name: details.name, ...expandNineHoleRating(details.rating) } : details,
    )
    .pipe(teeSetSchema.omit({ id: true, holes: true }));
}

export function createTeeFormValues(details: TeeDetails, holeCount: number): TeeFormValues {
  const formatRating = (rating: TeeRating | null): TeeFormValues['rating'] => ({
    courseRating: rating?.courseRating.toFixed(1) ?? '',
    slopeRating: String(rating?.slopeRating ?? ''),
  });
  const ratings =
    holeCount === 9 ? { ...UNRATED_TEE, rating: details.frontNineRating ?? details.rating } : details;
  return {
    name: details.name,
    rating: formatRating(ratings.rating),
    frontNineRating: formatRating(ratings.frontNineRating),
    backNineRating: formatRating(ratings.backNineRating),
  };
}
