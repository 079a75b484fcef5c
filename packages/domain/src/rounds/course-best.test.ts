import { expect, it } from 'vitest';

import { buildFinishedRound, USER_ID } from '../../test/builders.ts';
import { findFinishedRound, isBestOnCourse } from './index.ts';

function buildRound(totalStrokes) {
  return findFinishedRound(
    buildFinishedRound([{ strokes: totalStrokes - 85 }, ...Array(17).fill({ strokes: 5 })]),
    USER_ID,
  );
}

it.each([
  [[90], false],
  [[90, 92, 89], true],
  [[90, 92, 90], false],
])('judges the last of %j a course best: %s', (totals, isExpectedBest) => {
  const finishedRounds = totals.map(buildRound);

  expect(isBestOnCourse(finishedRounds.at(-1), finishedRounds)).toBe(isExpectedBest);
});
