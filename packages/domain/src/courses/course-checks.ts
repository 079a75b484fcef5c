import { uniq } from 'es-toolkit/array/uniq';

import { convertDistance } from '../primitives/index.ts';
import { computeTotalDistance, type Course, type TeeSet } from './course.ts';

export interface CourseCheck {
  title: string;
  /** Empty when the check passes. */
  problems: string[];
}

/** From the shortest forward tee to the longest back tee. */
const PAR_YARD_RANGES: Record<number, [number, number]> = {
  3: [20, 280],
  4: [170, 530],
  5: [320, 720],
  6: [400, 1100],
};
const RATING_TOLERANCE = 4;

/** Approximates the men's and women's 18-hole course ratings of a course that is `totalYards` long. */
export function estimateCourseRatings(totalYards: number): { men: number; women: number } {
  return { men: totalYards / 220 + 40.9, women: totalYards / 180 + 40.1 };
}

/** Whether the 18-hole `courseRating` suits a course that is `totalYards` long, for men or for women. */
export function isRatingLikely(courseRating: number, totalYards: number): boolean {
  const { men, women } = estimateCourseRatings(totalYards);
  return courseRating > men - RATING_TOLERANCE && courseRating < women + RATING_TOLERANCE;
}

function findGaps({ holes, rating }: TeeSet): string[] {
  const missingItems = [
    holes.some((hole) => hole.distance === null) && 'distances',
    holes.some((hole) => hole.strokeIndex === null) && 'stroke indexes',
    rating === null && 'rating and slope',
  ].filter(Boolean);
  return missingItems.length > 0 ? [`missing ${missingItems.join(', ')}`] : [];
}

function findRepeatedIndexes({ holes }: TeeSet): string[] {
  const strokeIndexes = holes.flatMap((hole) => hole.strokeIndex ?? []);
  const repeatedIndexes = strokeIndexes.filter((value, index) => strokeIndexes.indexOf(value) !== index);
  return uniq(repeatedIndexes).map((value) => `stroke index ${value} is repeated`);
}

function findUnlikelyPars({ holes }: TeeSet, { distanceUnit }: Course): string[] {
  return holes.flatMap(({ par, distance }, index) => {
    if (distance === null) return [];
    const [minYards = 0, maxYards = 0] = PAR_YARD_RANGES[par] ?? [];
    const yards = convertDistance(distance, distanceUnit, 'yards');
    return yards < minYards || yards > maxYards
      ? [`hole ${index + 1} is a par ${par} of ${distance} ${distanceUnit}`]
      : [];
  });
}

function findUnlikelyRating({ holes, rating }: TeeSet, { distanceUnit }: Course): string[] {
  const totalDistance = computeTotalDistance(holes);
  if (rating === null || totalDistance === null) return [];
  const totalYards = (convertDistance(totalDistance, distanceUnit, 'yards') * 18) / holes.length;
  return isRatingLikely(rating.courseRating, totalYards)
    ? []
    : [`${rating.courseRating.toFixed(1)} is an unusual rating for ${totalDistance} ${distanceUnit}`];
}

/** Runs the automatic checks that a reviewer sees. A problem is advice, and blocks nothing. */
export function checkCourse(course: Course): CourseCheck[] {
  const checkTees = (findProblems: (teeSet: TeeSet, course: Course) => string[]): string[] =>
    course.teeSets.flatMap((teeSet) =>
      findProblems(teeSet, course).map((problem) => `${teeSet.name}: ${problem}`),
    );
  return [
    { title: 'Every tee is complete', problems: checkTees(findGaps) },
    { title: 'Stroke indexes are unique', problems: checkTees(findRepeatedIndexes) },
    { title: 'Pars fit the distances', problems: checkTees(findUnlikelyPars) },
    { title: 'Ratings fit the length', problems: checkTees(findUnlikelyRating) },
    {
      title: 'The location is set',
      problems: course.position ? [] : ['No location, so it won’t show in nearby searches'],
    },
  ];
}
