import { isEqual } from 'es-toolkit/predicate/isEqual';
import { v5 as createNameBasedId } from 'uuid';
import { z } from 'zod';

import { idSchema } from '../primitives/index.ts';
import { defineMutation, type DocumentType } from '../sync/index.ts';

export const HAZARD_KINDS = ['water', 'bunker', 'trees', 'outOfBounds'] as const;
export type HazardKind = (typeof HAZARD_KINDS)[number];

export const HAZARD_LABELS: Record<HazardKind, string> = {
  water: 'Water',
  bunker: 'Bunker',
  trees: 'Trees',
  outOfBounds: 'Out of bounds',
};

export const GREEN_SIDES = ['left', 'right', 'short', 'long'] as const;
export type GreenSide = (typeof GREEN_SIDES)[number];

export const MAX_HAZARD_COUNT = 8;

/** Whether a hazard of `kind` can lie across the hole, as a forced carry. */
export function canCrossHole(kind: HazardKind): boolean {
  return kind === 'water' || kind === 'bunker';
}

/** Measured back from the middle of the green, so that one layout serves every tee. */
const yardsToGreenSchema = z.number().min(0).max(1100);

const hazardSchema = z
  .object({
    kind: z.enum(HAZARD_KINDS),
    side: z.enum(['left', 'across', 'right']),
    startToGreenYards: yardsToGreenSchema,
    endToGreenYards: yardsToGreenSchema,
  })
  .refine(
    (hazard) => hazard.startToGreenYards > hazard.endToGreenYards,
    'Trouble has to end after it starts.',
  )
  .refine(
    ({ kind, side }) => side !== 'across' || canCrossHole(kind),
    'Only water or sand can cross a hole.',
  );
export type Hazard = z.infer<typeof hazardSchema>;

export const holeLayoutSchema = z.object({
  dogleg: z.enum(['left', 'straight', 'right']),
  width: z.enum(['narrow', 'average', 'wide']),
  hazards: z.array(hazardSchema).max(MAX_HAZARD_COUNT),
  greenHazards: z.record(z.enum(GREEN_SIDES), z.enum(HAZARD_KINDS).nullable()),
  /** The compass direction from tee to green. */
  bearingDegrees: z.int().min(0).max(359).nullable(),
});
export type HoleLayout = z.infer<typeof holeLayoutSchema>;

/** Stands for a hole that the golfer has not described. */
export const NEUTRAL_LAYOUT: HoleLayout = {
  dogleg: 'straight',
  width: 'average',
  hazards: [],
  greenHazards: { left: null, right: null, short: null, long: null },
  bearingDegrees: null,
};

export function isNeutralLayout(layout: HoleLayout): boolean {
  return isEqual(layout, NEUTRAL_LAYOUT);
}

export const holeNumberSchema = z.int().min(1).max(18);
const numberedLayoutSchema = z.object({ holeNumber: holeNumberSchema, layout: holeLayoutSchema });

/** One golfer's private notes on a Course Card. They never enter its review. */
const courseLayoutSchema = z.object({
  id: idSchema,
  userId: idSchema,
  courseCardId: idSchema,
  holes: z.array(numberedLayoutSchema),
});
export type CourseLayout = z.infer<typeof courseLayoutSchema>;

export const courseLayoutType: DocumentType<CourseLayout> = {
  name: 'courseLayout',
  label: 'Hole layouts',
  schema: courseLayoutSchema,
};

/** The id is derived, so that two offline phones edit the same document. */
export function getCourseLayoutId(userId: string, courseCardId: string): string {
  return createNameBasedId(courseCardId, userId);
}

export function getHoleLayout(courseLayout: CourseLayout | null, holeNumber: number): HoleLayout {
  return courseLayout?.holes.find((hole) => hole.holeNumber === holeNumber)?.layout ?? NEUTRAL_LAYOUT;
}

export const saveHoleLayout = defineMutation({
  name: 'saveHoleLayout',
  documentType: courseLayoutType,
  argsSchema: numberedLayoutSchema.extend({ courseCardId: idSchema }),
  requiresMembership: true,
  getDocumentId: ({ courseCardId }, userId) => getCourseLayoutId(userId, courseCardId),
  applyChange(courseLayout, { courseCardId, holeNumber, layout }, { userId }) {
    const otherHoles = courseLayout?.holes.filter((hole) => hole.holeNumber !== holeNumber) ?? [];
    const holes = isNeutralLayout(layout) ? otherHoles : [...otherHoles, { holeNumber, layout }];
    return { id: getCourseLayoutId(userId, courseCardId), userId, courseCardId, holes };
  },
});
