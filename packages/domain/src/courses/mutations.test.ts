import { describe, expect, it } from 'vitest';

import { buildCourse, USER_ID } from '../../test/builders.ts';
import { buildCourseCard, buildCourseCardArgs } from '../../test/course-builders.ts';
import {
  applyReviewDecision,
  cancelCourseReview,
  copyLibraryCourse,
  dismissCourseUpdate,
  reviewDecisionSchema,
  saveCourseCard,
  submitCourseCard,
} from './index.ts';

const context = { userId: USER_ID, occurredAt: '2026-05-14T09:00:00.000Z' };
const submission = { id: crypto.randomUUID(), submissionId: crypto.randomUUID() };

function buildSubmittedCard(reviewState, overrides = {}) {
  return buildCourseCard({ ...submission, reviewState, ...overrides });
}

describe('saveCourseCard', () => {
  const args = buildCourseCardArgs({ id: submission.id, course: buildCourse({ name: 'Renamed' }) });

  it.each(['draft', 'needsChanges'])('edits a card in the state %s', (reviewState) => {
    expect(saveCourseCard.applyChange(buildSubmittedCard(reviewState), args, context)).toMatchObject({
      reviewState,
      course: { name: 'Renamed' },
    });
  });

  it.each(['pending', 'approved'])('refuses a card in the state %s', (reviewState) => {
    expect(() => saveCourseCard.applyChange(buildSubmittedCard(reviewState), args, context)).toThrow(
      'can’t be edited',
    );
  });
});

it('clears the last decision when a card is submitted again', () => {
  const card = buildSubmittedCard('needsChanges', { reviewNotes: 'Check hole 4.', updateDismissed: true });

  expect(
    submitCourseCard.applyChange(card, { id: card.id, submissionId: crypto.randomUUID() }, context),
  ).toMatchObject({ reviewState: 'pending', reviewNotes: null, updateDismissed: false });
});

it('makes a canceled card a draft', () => {
  expect(cancelCourseReview.applyChange(buildSubmittedCard('pending'), submission, context).reviewState).toBe(
    'draft',
  );
});

it('refuses a cancel that arrives after the decision', () => {
  expect(() => cancelCourseReview.applyChange(buildSubmittedCard('approved'), submission, context)).toThrow(
    'A reviewer decided',
  );
});

it('refuses a decision that arrives after the cancel', () => {
  const card = cancelCourseReview.applyChange(buildSubmittedCard('pending'), submission, context);

  expect(() =>
    applyReviewDecision(card, submission.submissionId, { outcome: 'approved', notes: '' }),
  ).toThrow('withdrew');
});

it('changes only the notice on Dismiss', () => {
  const card = buildSubmittedCard('needsChanges', { reviewNotes: 'Check hole 4.' });

  expect(dismissCourseUpdate.applyChange(card, submission, context)).toEqual({
    ...card,
    updateDismissed: true,
  });
});

it('requires notes with a request for changes', () => {
  expect(reviewDecisionSchema.safeParse({ outcome: 'needsChanges', notes: ' ' }).success).toBe(false);
});

it('does not overwrite a draft with a library course', () => {
  const args = {
    id: submission.id,
    course: buildCourse(),
    townName: null,
    libraryCourseId: crypto.randomUUID(),
  };

  expect(() => copyLibraryCourse.applyChange(buildSubmittedCard('draft'), args, context)).toThrow(
    'can’t be replaced',
  );
});
