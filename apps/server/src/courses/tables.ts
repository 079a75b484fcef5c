import { REVIEW_STATES, type Course } from '@golf/domain/courses';
import { boolean, doublePrecision, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';
import { instant } from '../database/columns.ts';

export const reviewState = pgEnum('review_state', REVIEW_STATES);

/** Approved course data. It names no golfer, so it outlives the card and the account that submitted it. */
export const libraryCourses = pgTable(
  'library_courses',
  {
    id: uuid().primaryKey(),
    course: jsonb().$type<Course>().notNull(),
    townName: text(),
    /** The result of `createSearchText`. */
    searchText: text().notNull(),
    latitude: doublePrecision(),
    longitude: doublePrecision(),
    approvedAt: instant().notNull(),
  },
  (table) => [index().on(table.latitude)],
);

export const courseCards = pgTable(
  'course_cards',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    course: jsonb().$type<Course>().notNull(),
    townName: text(),
    photoKeys: text().array().notNull(),
    libraryCourseId: uuid().references(() => libraryCourses.id),
    reviewState: reviewState().notNull(),
    submissionId: uuid().unique(),
    submittedAt: instant(),
    reviewNotes: text(),
    updateDismissed: boolean().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.ownerId), index().on(table.reviewState, table.submittedAt)],
);
