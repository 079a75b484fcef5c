import { randomUUID } from 'node:crypto';

import { courseCardType, type Course, type CourseCard } from '@golf/domain/courses';
import { getItemAt } from '@golf/domain/primitives';
import { requireDocument } from '@golf/domain/sync';
import type { JobContext } from '@golf/server/src/context';
import { publishCourse } from '@golf/server/src/courses/library';
import { decideSubmission } from '@golf/server/src/courses/review';
import { submitNewCard } from '@golf/server/test/course-submissions';
import type { TestAccount } from '@golf/server/test/test-account';

import { HOME_COURSES, LIBRARY_COURSES, type DemoCourse } from './demo-courses.ts';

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

/**
 * Fills the library, and gives `golfer` three rated 18-hole cards with Blue, White and Red tees: one approved,
 * one in review and one that needs changes. Returns them with the home course first.
 */
export async function seedCourses(context: JobContext, golfer: TestAccount): Promise<CourseCard[]> {
  for (const [id, demoCourse] of Object.entries(LIBRARY_COURSES)) {
    const entry = { course: buildDemoCourse(demoCourse), townName: demoCourse.townName };
    await publishCourse(context.database, id, entry, context.clock.getNow());
  }

  const submissions = await Promise.all(
    HOME_COURSES.map((demoCourse) =>
      submitNewCard(golfer, {
        course: buildDemoCourse(demoCourse),
        townName: demoCourse.townName,
        libraryCourseId:
          Object.keys(LIBRARY_COURSES).find((id) => LIBRARY_COURSES[id] === demoCourse) ?? null,
      }),
    ),
  );
  await decideSubmission(context, getItemAt(submissions, 0), { outcome: 'approved', notes: '' });
  await decideSubmission(context, getItemAt(submissions, 2), {
    outcome: 'needsChanges',
    notes: 'Nearly there. The club also lists Gold tees. Could you add them from the card?',
  });
  const cards = submissions.map(({ cardId }) =>
    context.documentStore.findDocument(courseCardType, cardId, golfer.userId),
  );
  return (await Promise.all(cards)).map(requireDocument);
}
