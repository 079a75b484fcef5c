import { describe, expect, it } from 'vitest';

import { buildCourse, buildFinishedRound, buildLiveRound, USER_ID } from '../../test/builders.ts';
import { findFinishedRound, isBestOnCourse, listRecentCourseHoles } from './index.ts';

/** Builds a finished round of fives, apart from `firstHoleStrokes`. */
function buildRound(firstHoleStrokes, overrides = {}) {
  const scores = [{ strokes: firstHoleStrokes }, ...Array(17).fill({ strokes: 5 })];
  return findFinishedRound(buildFinishedRound(scores, overrides), USER_ID);
}

describe('isBestOnCourse', () => {
  it.each([
    [[90], false],
    [[90, 92, 89], true],
    [[90, 92, 90], false],
  ])('judges the last of %j a course best: %s', (totals, isExpectedBest) => {
    const finishedRounds = totals.map((total) => buildRound(total - 85));

    expect(isBestOnCourse(finishedRounds.at(-1), finishedRounds)).toBe(isExpectedBest);
  });

  it('compares rounds across a change of the course name', () => {
    const courseCardId = crypto.randomUUID();
    const finishedRounds = [
      buildRound(5, { courseCardId, course: buildCourse({ name: 'Pine Holow' }) }),
      buildRound(4, { courseCardId }),
    ];

    expect(isBestOnCourse(finishedRounds[1], finishedRounds)).toBe(true);
  });
});

describe('listRecentCourseHoles', () => {
  const currentRound = buildLiveRound([], { startedAt: '2030-01-01T10:00:00.000Z' });

  function listFirstHoleStrokes(finishedRounds) {
    return listRecentCourseHoles(currentRound, finishedRounds)
      .filter(({ holeNumber }) => holeNumber === 1)
      .map(({ countedStrokes }) => countedStrokes);
  }

  it('keeps the last five rounds', () => {
    const finishedRounds = [3, 4, 5, 6, 7, 8].map((strokes) => buildRound(strokes));

    expect(listFirstHoleStrokes(finishedRounds)).toEqual([4, 5, 6, 7, 8]);
  });

  it.each([
    ['on another course', { courseCardId: null, course: buildCourse({ name: 'Copper Mesa' }) }],
    ['started after the current one', { startedAt: '2030-01-02T10:00:00.000Z' }],
  ])('excludes a round %s', (_description, overrides) => {
    expect(listFirstHoleStrokes([buildRound(4, overrides)])).toEqual([]);
  });
});
