import { z } from 'zod';

import { idSchema } from '../primitives/index.ts';
import {
  defineDeleteMutation,
  defineMutation,
  MutationRejection,
  requireDocument,
  type Mutation,
} from '../sync/index.ts';
import { courseCardSchema, courseCardType, isCardEditable, type CourseCard } from './course-card.ts';

const UNSUBMITTED_REVIEW = {
  reviewState: 'draft',
  submissionId: null,
  submittedAt: null,
  reviewNotes: null,
  updateDismissed: false,
} satisfies Partial<CourseCard>;

const submissionArgsSchema = z.object({ id: idSchema, submissionId: idSchema });

export const saveCourseCard = defineMutation({
  name: 'saveCourseCard',
  documentType: courseCardType,
  argsSchema: courseCardSchema.pick({
    id: true,
    course: true,
    townName: true,
    photoKeys: true,
    libraryCourseId: true,
  }),
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange(card, args, { userId, occurredAt }) {
    if (card && !isCardEditable(card))
      throw new MutationRejection('conflict', 'A card that is in review or approved can’t be edited.');
    return { ...UNSUBMITTED_REVIEW, ...card, ...args, ownerId: userId, updatedAt: occurredAt };
  },
});

/** Creates or refreshes a private copy of a library course, so that it can be played offline. */
export const copyLibraryCourse = defineMutation({
  name: 'copyLibraryCourse',
  documentType: courseCardType,
  argsSchema: courseCardSchema
    .pick({ id: true, course: true, townName: true })
    .extend({ libraryCourseId: idSchema }),
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange(card, args, { userId, occurredAt }): CourseCard {
    if (card && card.reviewState !== 'approved')
      throw new MutationRejection('conflict', 'Your own card can’t be replaced from the library.');
    return {
      ...UNSUBMITTED_REVIEW,
      photoKeys: [],
      ...card,
      ...args,
      ownerId: userId,
      reviewState: 'approved',
      updatedAt: occurredAt,
    };
  },
});

export const submitCourseCard = defineMutation({
  name: 'submitCourseCard',
  documentType: courseCardType,
  argsSchema: submissionArgsSchema,
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange(document, { submissionId }, { occurredAt }): CourseCard {
    const card = requireDocument(document);
    if (card.submissionId === submissionId) return card;
    if (!isCardEditable(card))
      throw new MutationRejection('conflict', 'This card has already been submitted.');
    return { ...card, ...UNSUBMITTED_REVIEW, reviewState: 'pending', submissionId, submittedAt: occurredAt };
  },
});

export const cancelCourseReview = defineMutation({
  name: 'cancelCourseReview',
  documentType: courseCardType,
  argsSchema: submissionArgsSchema,
  requiresMembership: false,
  getDocumentId: ({ id }) => id,
  applyChange(document, { submissionId }) {
    const card = requireDocument(document);
    if (card.submissionId !== submissionId) return card;
    if (card.reviewState !== 'pending')
      throw new MutationRejection('conflict', 'A reviewer decided on this card before you canceled.');
    return { ...card, ...UNSUBMITTED_REVIEW };
  },
});

export const dismissCourseUpdate = defineMutation({
  name: 'dismissCourseUpdate',
  documentType: courseCardType,
  argsSchema: submissionArgsSchema,
  requiresMembership: false,
  getDocumentId: ({ id }) => id,
  applyChange(card, { submissionId }) {
    if (card?.submissionId !== submissionId || card.reviewState === 'pending') return card;
    return { ...card, updateDismissed: true };
  },
});

export const deleteCourseCard = defineDeleteMutation('deleteCourseCard', courseCardType);

export const courseMutations: Mutation[] = [
  saveCourseCard,
  copyLibraryCourse,
  submitCourseCard,
  cancelCourseReview,
  dismissCourseUpdate,
  deleteCourseCard,
];
