import {
  applyReviewDecision,
  courseCardType,
  type CourseCard,
  type ReviewDecision,
} from '@golf/domain/courses';
import { and, eq } from 'drizzle-orm';

import type { JobContext } from '../context.ts';
import type { Queryable } from '../database/database.ts';
import { enqueuePush } from '../push/enqueue-push.ts';
import { publishCourse } from './library.ts';
import { courseCards } from './tables.ts';

const QUEUE_PAGE_SIZE = 100;

export interface SubmissionKey {
  cardId: string;
  submissionId: string;
}

const isPending = eq(courseCards.reviewState, 'pending');

/** Returns the cards that have waited longest, and the number of all that wait. */
export async function loadReviewQueue(
  database: Queryable,
): Promise<{ cards: CourseCard[]; totalCount: number }> {
  return {
    cards: await database
      .select()
      .from(courseCards)
      .where(isPending)
      .orderBy(courseCards.submittedAt)
      .limit(QUEUE_PAGE_SIZE),
    totalCount: await database.$count(courseCards, isPending),
  };
}

export async function findPendingCard(
  database: Queryable,
  { cardId, submissionId }: SubmissionKey,
): Promise<CourseCard | undefined> {
  const [card] = await database
    .select()
    .from(courseCards)
    .where(and(isPending, eq(courseCards.id, cardId), eq(courseCards.submissionId, submissionId)));
  return card;
}

/**
 * Stores `decision`, publishes an approved course and notifies the golfer, all in one transaction.
 * It takes the same lock as the golfer's Cancel, and throws `MutationRejection` when that came first.
 */
export async function decideSubmission(
  { documentStore, jobQueue, clock }: JobContext,
  { cardId, submissionId }: SubmissionKey,
  decision: ReviewDecision,
): Promise<void> {
  await documentStore.runTransaction(({ database, updateDocument }) =>
    updateDocument(courseCardType, cardId, async (pendingCard) => {
      const card = applyReviewDecision(pendingCard, submissionId, decision);
      const isApproved = card.reviewState === 'approved';
      if (isApproved && card.libraryCourseId)
        await publishCourse(database, card.libraryCourseId, card, clock.getNow());
      await enqueuePush(jobQueue, database, [card.ownerId], {
        title: isApproved ? 'Your Course Card is approved' : 'Your Course Card needs changes',
        body: isApproved
          ? `${card.course.name} is now in the library.`
          : `See the reviewer’s notes on ${card.course.name}.`,
        path: '/courses/status',
      });
      return card;
    }),
  );
}
