import { randomUUID } from 'node:crypto';

import { courseCardType, saveCourseCard, type Course, type CourseCard } from '@golf/domain/courses';
import { getItemAt } from '@golf/domain/primitives';
import { requireDocument } from '@golf/domain/sync';
import { buildCourseCardArgs } from '@golf/domain/test/course-builders';
import type { JobContext } from '@golf/server/src/context';
import type { TestAccount } from '@golf/server/test/test-account';

import { HOME_COURSES, type DemoCourse } from './demo-courses.ts';

function buildDemoCourse({ name, position, pars, strokeIndexes, distances, tees }: DemoCourse): Course {
  const teeSets = tees.map((tee) => ({
    id: randomUUID(),
    name: tee.name,
    holes: pars.map((par, index) => ({
      par,
      distance: Math.round(getItemAt(distances, index) * tee.lengthFactor),
      strokeIndex: getItemAt(strokeIndexes, index),
    })),
    rating: { courseRating: tee.courseRating, slopeRating: tee.slopeRating },
    frontNineRating: null,
    backNineRating: null,
  }));
  return { name, position, distanceUnit: 'yards', teeSets };
}

async function saveDemoCard(
  context: JobContext,
  golfer: TestAccount,
  demoCourse: DemoCourse,
): Promise<CourseCard> {
  const args = buildCourseCardArgs({ course: buildDemoCourse(demoCourse), townName: demoCourse.townName });
  await golfer.applyMutation(saveCourseCard, args);
  return requireDocument(await context.documentStore.findDocument(courseCardType, args.id, golfer.userId));
}

/** Saves three rated 18-hole cards, each with Blue, White and Red tees, and returns them with the home course first. */
export async function seedCourses(context: JobContext, golfer: TestAccount): Promise<CourseCard[]> {
  return Promise.all(HOME_COURSES.map((demoCourse) => saveDemoCard(context, golfer, demoCourse)));
}
