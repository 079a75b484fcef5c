import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema } from '../primitives/index.ts';
import type { DocumentType } from '../sync/index.ts';
import { courseSchema } from './course.ts';

export const REVIEW_STATES = ['draft', 'pending', 'approved', 'needsChanges'] as const;
export type ReviewState = (typeof REVIEW_STATES)[number];

/** One photo for each nine. */
export const MAX_PHOTO_COUNT = 2;

export const courseCardSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  course: courseSchema,
  /** The town nearest to `course.position`. */
  townName: createTextSchema(80).nullable(),
  photoKeys: z.array(idSchema).max(MAX_PHOTO_COUNT),
  /** The library course that this card published, copies or corrects. */
  libraryCourseId: idSchema.nullable(),
  reviewState: z.enum(REVIEW_STATES),
  /** Identifies the latest submission, so that a decision cannot apply to a later one. */
  submissionId: idSchema.nullable(),
  submittedAt: instantSchema.nullable(),
  reviewNotes: z.string().nullable(),
  updateDismissed: z.boolean(),
  updatedAt: instantSchema,
});
export type CourseCard = z.infer<typeof courseCardSchema>;

export const courseCardType: DocumentType<CourseCard> = {
  name: 'courseCard',
  label: 'Course Card',
  schema: courseCardSchema,
};

export function isCardEditable({ reviewState }: CourseCard): boolean {
  return reviewState === 'draft' || reviewState === 'needsChanges';
}
