import { z } from 'zod';

import { createTextSchema } from '../primitives/index.ts';
import { MutationRejection } from '../sync/index.ts';
import type { CourseCard } from './course-card.ts';

export const MAX_REVIEW_NOTES_LENGTH = 1000;

export const reviewDecisionSchema = z
  .object({ outcome: z.enum(['approved', 'needsChanges']), notes: createTextSchema(MAX_REVIEW_NOTES_LENGTH) })
  .refine(({ outcome, notes }) => outcome === 'approved' || notes !== '', 'Tell the golfer what to change.');
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

/** Applies `decision` to `card`. Throws `MutationRejection` unless `submissionId` is still pending. */
export function applyReviewDecision(
  card: CourseCard | null,
  submissionId: string,
  decision: ReviewDecision,
): CourseCard {
  if (card?.submissionId !== submissionId || card.reviewState !== 'pending')
    throw new MutationRejection(
      'conflict',
      'The golfer withdrew this card, or another reviewer has decided on it.',
    );
  const isApproved = decision.outcome === 'approved';
  return {
    ...card,
    reviewState: decision.outcome,
    reviewNotes: decision.notes || null,
    // An approved correction replaces its library course. Any other card adds one.
    libraryCourseId: card.libraryCourseId ?? (isApproved ? submissionId : null),
  };
}

/** Whether `card` is listed on Course Card Status: it is in review, or has a decision that was not dismissed. */
export function hasReviewUpdate(card: CourseCard): card is CourseCard & { submissionId: string } {
  return card.submissionId !== null && !card.updateDismissed;
}
