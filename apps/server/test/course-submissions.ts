import { randomUUID } from 'node:crypto';

import { saveCourseCard, submitCourseCard } from '@golf/domain/courses';
import { buildCourseCardArgs } from '@golf/domain/test/course-builders';

import type { JobContext } from '../src/context.ts';
import { decideSubmission, type SubmissionKey } from '../src/courses/review.ts';
import type { TestAccount } from './test-account.ts';

/** The one staff address of the test and development servers. */
export const REVIEWER_EMAIL = 'reviewer@example.com';

type CardOverrides = Parameters<typeof buildCourseCardArgs>[0];

/** Saves a new card of `golfer` and submits it for review. */
export async function submitNewCard(golfer: TestAccount, overrides?: CardOverrides): Promise<SubmissionKey> {
  const args = buildCourseCardArgs(overrides);
  const submissionId = randomUUID();
  await golfer.applyMutation(saveCourseCard, args);
  await golfer.applyMutation(submitCourseCard, { id: args.id, submissionId });
  return { cardId: args.id, submissionId };
}

/** Submits a new card of `golfer` and approves it. */
export async function publishNewCard(
  context: JobContext,
  golfer: TestAccount,
  overrides?: CardOverrides,
): Promise<SubmissionKey> {
  const submission = await submitNewCard(golfer, overrides);
  await decideSubmission(context, submission, { outcome: 'approved', notes: '' });
  return submission;
}
