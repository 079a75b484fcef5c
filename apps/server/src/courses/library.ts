import {
  createSearchText,
  getRequiredWords,
  type CourseCard,
  type LibraryCourse,
  type Position,
} from '@golf/domain/courses';
import { and, between, eq, like, or, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../database/database.ts';
import { libraryCourses } from './tables.ts';

const MAX_RESULT_COUNT = 30;
const EARTH_RADIUS_KILOMETERS = 6371;
const KILOMETERS_PER_LATITUDE_DEGREE = 111;
const NEARBY_KILOMETERS = 300;
const DUPLICATE_KILOMETERS = 2;

/** The great-circle distance from `position` to a library course. Null when either has no position. */
function selectDistance(position: Position | null): SQL<number | null> {
  if (!position) return sql`null::float8`;
  const { latitude, longitude } = libraryCourses;
  const haversine = sql`sind((${latitude} - ${position.latitude}) / 2) ^ 2
    + cosd(${latitude}) * cosd(${position.latitude}) * sind((${longitude} - ${position.longitude}) / 2) ^ 2`;
  return sql`${2 * EARTH_RADIUS_KILOMETERS} * atan2(sqrt(${haversine}), sqrt(abs(1 - (${haversine}))))`;
}

function matchDistance(position: Position | null, maxKilometers: number): SQL | undefined {
  if (!position) return undefined;
  const degrees = maxKilometers / KILOMETERS_PER_LATITUDE_DEGREE;
  return and(
    between(libraryCourses.latitude, position.latitude - degrees, position.latitude + degrees),
    sql`${selectDistance(position)} <= ${maxKilometers}`,
  );
}

function matchWords(text: string): SQL | undefined {
  return and(...getRequiredWords(text).map((word) => like(libraryCourses.searchText, `%${word}%`)));
}

function listCourses(
  database: Queryable,
  condition: SQL | undefined,
  position: Position | null,
): Promise<LibraryCourse[]> {
  const { id, course, townName, searchText } = libraryCourses;
  return database
    .select({ id, course, townName, distanceKilometers: selectDistance(position) })
    .from(libraryCourses)
    .where(condition)
    .orderBy(selectDistance(position), searchText)
    .limit(MAX_RESULT_COUNT);
}

/** Finds the courses that match `query` anywhere in the world, or without a `query` those near `position`. */
export function searchLibrary(
  database: Queryable,
  query: string,
  position: Position | null,
): Promise<LibraryCourse[]> {
  return listCourses(database, matchWords(query) ?? matchDistance(position, NEARBY_KILOMETERS), position);
}

/** Finds the library course that `card` corrects, and those with its name or at its position. */
export function findSimilarCourses(
  database: Queryable,
  { course, libraryCourseId }: CourseCard,
): Promise<LibraryCourse[]> {
  const condition = or(
    libraryCourseId ? eq(libraryCourses.id, libraryCourseId) : sql`false`,
    matchWords(course.name),
    matchDistance(course.position, DUPLICATE_KILOMETERS),
  );
  return listCourses(database, condition, course.position);
}

/** Adds the course of `card` to the library as `id`, or replaces the course that has this `id`. */
export async function publishCourse(
  database: Queryable,
  id: string,
  card: Pick<CourseCard, 'course' | 'townName'>,
  now: Date,
): Promise<void> {
  const row = {
    id,
    course: card.course,
    townName: card.townName,
    searchText: createSearchText(card),
    latitude: card.course.position?.latitude ?? null,
    longitude: card.course.position?.longitude ?? null,
    approvedAt: now.toISOString(),
  };
  await database
    .insert(libraryCourses)
    .values(row)
    .onConflictDoUpdate({ target: libraryCourses.id, set: row });
}
