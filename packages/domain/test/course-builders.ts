import { saveCourseCard, type CourseCard } from '../src/courses/index.ts';
import { requireDocument } from '../src/sync/index.ts';
import { buildCourse, USER_ID } from './builders.ts';

type CourseCardArgs = Parameters<typeof saveCourseCard.applyChange>[1];

/** Builds `saveCourseCard` arguments. */
export function buildCourseCardArgs(overrides: Partial<CourseCardArgs> = {}): CourseCardArgs {
  return {
    id: crypto.randomUUID(),
    course: buildCourse(),
    townName: null,
    photoKeys: [],
    libraryCourseId: null,
    ...overrides,
  };
}

/** Builds a draft card of `USER_ID`. */
export function buildCourseCard(overrides: Partial<CourseCard> = {}): CourseCard {
  const context = { userId: USER_ID, occurredAt: '2026-05-01T09:00:00.000Z' };
  return {
    ...requireDocument(saveCourseCard.applyChange(null, buildCourseCardArgs(), context)),
    ...overrides,
  };
}
