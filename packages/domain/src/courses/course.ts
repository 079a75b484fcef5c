import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';

import { createTextSchema, DISTANCE_UNITS, formatCount, getItemAt, idSchema } from '../primitives/index.ts';

export const positionSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

/** A nine-hole rating is always lower, and an 18-hole rating higher, even on a par-3 course. */
export const MIN_EIGHTEEN_HOLE_RATING = 45;
export const MAX_TEE_COUNT = 16;

export const HOLE_VALUE_RANGES = {
  par: { minimum: 3, maximum: 6 },
  distance: { minimum: 20, maximum: 999 },
  strokeIndex: { minimum: 1, maximum: 18 },
};
export type HoleField = keyof typeof HOLE_VALUE_RANGES;

function createHoleValueSchema(field: HoleField): z.ZodInt {
  return z.int().min(HOLE_VALUE_RANGES[field].minimum).max(HOLE_VALUE_RANGES[field].maximum);
}

export const teeRatingSchema = z.object({
  courseRating: z
    .number()
    .min(20, 'A rating is close to par, like 71.4.')
    .max(90, 'A rating is close to par, like 71.4.')
    .multipleOf(0.1, 'A rating has one decimal, like 71.4.'),
  slopeRating: z.int().min(55, 'Slope runs from 55 to 155.').max(155, 'Slope runs from 55 to 155.'),
});
export type TeeRating = z.infer<typeof teeRatingSchema>;

const nineHoleRatingSchema = teeRatingSchema.refine(
  ({ courseRating }) => courseRating < MIN_EIGHTEEN_HOLE_RATING,
  { path: ['courseRating'], error: 'That’s an 18-hole rating. A nine is about half of it.' },
);

const eighteenHoleRatingSchema = teeRatingSchema.refine(
  ({ courseRating }) => courseRating >= MIN_EIGHTEEN_HOLE_RATING,
  { path: ['courseRating'], error: 'That’s a nine-hole rating. 18 holes are about twice that.' },
);

const teeHoleSchema = z.object({
  par: createHoleValueSchema('par'),
  /** In the course's `distanceUnit`. */
  distance: createHoleValueSchema('distance').nullable(),
  strokeIndex: createHoleValueSchema('strokeIndex').nullable(),
});
export type TeeHole = z.infer<typeof teeHoleSchema>;

export const teeSetSchema = z.object({
  id: idSchema,
  name: createTextSchema(30).min(1, 'Name these tees.'),
  /** Index 0 is hole 1. */
  holes: z
    .array(teeHoleSchema)
    .refine((holes) => holes.length === 9 || holes.length === 18, 'A card has 9 or 18 holes.'),
  /** The 18-hole rating. On a nine-hole course it covers two loops. */
  rating: eighteenHoleRatingSchema.nullable(),
  frontNineRating: nineHoleRatingSchema.nullable(),
  backNineRating: nineHoleRatingSchema.nullable(),
});
export type TeeSet = z.infer<typeof teeSetSchema>;

/** What is printed on a scorecard. A Course Card holds one, and each round keeps a copy. */
export const courseSchema = z.object({
  name: createTextSchema(80).min(1, 'Enter the course name.'),
  distanceUnit: z.enum(DISTANCE_UNITS),
  position: positionSchema.nullable(),
  teeSets: z
    .array(teeSetSchema)
    .min(1)
    .max(MAX_TEE_COUNT)
    .refine(
      (teeSets) => new Set(teeSets.map((teeSet) => teeSet.holes.length)).size === 1,
      'Every tee needs the same number of holes.',
    ),
});
export type Course = z.infer<typeof courseSchema>;

export function isWomensTee({ name }: { name: string }): boolean {
  return /women|ladies/i.test(name);
}

export function getCourseHoleCount(course: Course): number {
  return course.teeSets[0]?.holes.length ?? 0;
}

export function computeTotalPar(holes: readonly TeeHole[]): number {
  return sumBy(holes, (hole) => hole.par);
}

/** Returns null unless every one of `holes` has a distance. */
export function computeTotalDistance(holes: readonly TeeHole[]): number | null {
  return holes.some((hole) => hole.distance === null) ? null : sumBy(holes, (hole) => hole.distance ?? 0);
}

/** Summarizes `course`, such as "18 holes · Par 72 · 3 tees". */
export function describeCourse(course: Course): string {
  const { holes } = getItemAt(course.teeSets, 0);
  return `${holes.length} holes · Par ${computeTotalPar(holes)} · ${formatCount(course.teeSets.length, 'tee')}`;
}
