import { deburr } from 'es-toolkit/string/deburr';
import { z } from 'zod';

import { createTextSchema, idSchema } from '../primitives/index.ts';
import type { Endpoint } from '../sync/index.ts';
import type { CourseCard } from './course-card.ts';
import { courseSchema, positionSchema, type Course } from './course.ts';

export const MAX_COURSE_QUERY_LENGTH = 80;
/** Golfers add and omit these words freely. */
const GENERIC_WORDS = new Set(['the', 'golf', 'club', 'course', 'country', 'links', 'gc', 'cc']);

const libraryCourseSchema = z.object({
  id: idSchema,
  course: courseSchema,
  townName: z.string().nullable(),
  /** From the position that was searched. */
  distanceKilometers: z.number().nullable(),
});
export type LibraryCourse = z.infer<typeof libraryCourseSchema>;

/** Finds approved courses that match every word of `query`, nearest to `position` first. */
export const searchCoursesEndpoint = {
  path: '/v1/courses/search',
  requestSchema: z.object({
    query: createTextSchema(MAX_COURSE_QUERY_LENGTH),
    position: positionSchema.nullable(),
  }),
  responseSchema: z.object({ courses: z.array(libraryCourseSchema) }),
} satisfies Endpoint;

/** Splits `text` into words without letter case, accents or punctuation. */
function splitSearchWords(text: string): string[] {
  return deburr(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[^a-z0-9\u0100-\u1fff\u3040-\uffff]+/)
    .filter((word) => word !== '');
}

export function createSearchText({ course, townName }: { course: Course; townName: string | null }): string {
  return splitSearchWords(`${course.name} ${townName ?? ''}`).join(' ');
}

/** Returns the words of `query` that a course must contain. */
export function getRequiredWords(query: string): string[] {
  const words = splitSearchWords(query);
  const distinctiveWords = words.filter((word) => !GENERIC_WORDS.has(word));
  return distinctiveWords.length > 0 ? distinctiveWords : words;
}

export function filterCourseCards(cards: CourseCard[], query: string): CourseCard[] {
  const words = getRequiredWords(query);
  return cards.filter((card) => words.every((word) => createSearchText(card).includes(word)));
}
