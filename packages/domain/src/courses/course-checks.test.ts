import { expect, it } from 'vitest';

import { buildCourse, buildTeeSet } from '../../test/builders.ts';
import { checkCourse } from './index.ts';

function changeFirstHole(changes) {
  const { holes } = buildTeeSet();
  return { holes: holes.with(0, { ...holes[0], ...changes }) };
}

it.each([
  [[], {}],
  [['White: missing rating and slope'], { rating: null }],
  [['White: stroke index 7 is repeated'], changeFirstHole({ strokeIndex: 7 })],
  [['White: hole 1 is a par 3 of 362 yards'], changeFirstHole({ par: 3 })],
  [['White: 60.8 is an unusual rating for 6396 yards'], { rating: { courseRating: 60.8, slopeRating: 125 } }],
])('reports %j', (expectedProblems, teeChanges) => {
  const course = buildCourse({
    position: { latitude: 33, longitude: -117 },
    teeSets: [buildTeeSet(teeChanges)],
  });

  expect(checkCourse(course).flatMap((check) => check.problems)).toEqual(expectedProblems);
});
