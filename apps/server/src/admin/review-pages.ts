import {
  checkCourse,
  describeCourse,
  MAX_REVIEW_NOTES_LENGTH,
  reviewDecisionSchema,
  type CourseCard,
} from '@golf/domain/courses';
import { formatCount, idSchema } from '@golf/domain/primitives';
import { MutationRejection } from '@golf/domain/sync';
import { formatDistance } from 'date-fns/formatDistance';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';

import type { RouteContext } from '../context.ts';
import { findSimilarCourses } from '../courses/library.ts';
import { decideSubmission, findPendingCard, loadReviewQueue, type SubmissionKey } from '../courses/review.ts';
import { HttpError } from '../http/errors.ts';
import { sendMediaFile } from '../media/send-media-file.ts';
import { sendPage } from './pages.ts';
import { buildTeeTables } from './tee-tables.ts';

const SUBMISSION_ROUTE = '/cards/:cardId/:submissionId';
const submissionKeySchema = z.object({ cardId: idSchema, submissionId: idSchema });
const decisionFormSchema = z.object({
  outcome: z.string(),
  // A browser counts a line break as one character, and sends two.
  notes: z.string().overwrite((notes) => notes.replaceAll('\r\n', '\n')),
});

function getSubmissionPath(card: CourseCard): string {
  return `/admin/cards/${card.id}/${card.submissionId}`;
}

function sendWithdrawnPage(reply: FastifyReply): FastifyReply {
  return sendPage(reply.code(409), 'message', {
    title: 'No longer in review',
    message: 'The golfer withdrew this card, or another reviewer has decided on it. Nothing was changed.',
  });
}

export function registerReviewPages(app: FastifyInstance, context: RouteContext): void {
  const { clock, database, mediaStore } = context;

  async function sendReviewPage(
    reply: FastifyReply,
    key: SubmissionKey,
    form: { notes: string; errorMessage?: string },
  ): Promise<FastifyReply> {
    const card = await findPendingCard(database, key);
    if (!card) return sendWithdrawnPage(reply);
    const similarCourses = await findSimilarCourses(database, card);
    const correctedCourse = similarCourses.find(({ id }) => id === card.libraryCourseId)?.course;
    const uploadedKeys = card.photoKeys.filter((mediaKey) =>
      mediaStore.hasFile({ userId: card.ownerId, mediaKey }),
    );
    return sendPage(reply, 'review', {
      ...form,
      card,
      correctedCourse,
      summary: describeCourse(card.course),
      photoPaths: uploadedKeys.map((mediaKey) => `${getSubmissionPath(card)}/photos/${mediaKey}`),
      teeTables: buildTeeTables(card.course, correctedCourse),
      checks: checkCourse(card.course),
      duplicates: similarCourses
        .filter(({ id }) => id !== card.libraryCourseId)
        .map((similar) => ({ ...similar, summary: describeCourse(similar.course) })),
      maxNotesLength: MAX_REVIEW_NOTES_LENGTH,
    });
  }

  app.get('/', async (request, reply) => {
    const { outcome } = z.object({ outcome: z.string().optional() }).parse(request.query);
    const { cards, totalCount } = await loadReviewQueue(database);
    const entries = cards.map((card) => ({
      card,
      path: getSubmissionPath(card),
      summary: describeCourse(card.course),
      waitingTime: formatDistance(card.submittedAt ?? card.updatedAt, clock.getNow()),
      failedCheckCount: checkCourse(card.course).filter(({ problems }) => problems.length > 0).length,
    }));
    return sendPage(reply, 'queue', { entries, outcome, countText: formatCount(totalCount, 'card') });
  });

  app.get(SUBMISSION_ROUTE, (request, reply) =>
    sendReviewPage(reply, submissionKeySchema.parse(request.params), { notes: '' }),
  );

  app.get(`${SUBMISSION_ROUTE}/photos/:mediaKey`, async (request, reply) => {
    const { mediaKey, ...key } = submissionKeySchema.extend({ mediaKey: idSchema }).parse(request.params);
    const card = await findPendingCard(database, key);
    if (!card?.photoKeys.includes(mediaKey))
      throw new HttpError(404, 'notFound', 'That photo is not in review.');
    return sendMediaFile(mediaStore, { userId: card.ownerId, mediaKey }, reply);
  });

  app.post(SUBMISSION_ROUTE, async (request, reply) => {
    const key = submissionKeySchema.parse(request.params);
    const form = decisionFormSchema.parse(request.body);
    const decision = reviewDecisionSchema.safeParse(form);
    if (!decision.success)
      return sendReviewPage(reply.code(400), key, {
        notes: form.notes,
        errorMessage: decision.error.issues[0]?.message,
      });
    try {
      await decideSubmission(context, key, decision.data);
    } catch (error) {
      if (error instanceof MutationRejection) return sendWithdrawnPage(reply);
      throw error;
    }
    return reply.redirect(`/admin?outcome=${decision.data.outcome}`, 303);
  });
}
