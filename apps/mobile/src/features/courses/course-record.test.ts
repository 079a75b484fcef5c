import { getFinishedRounds } from '@golf/domain/rounds';
import { buildCourse, buildFinishedRound, USER_ID } from '@golf/domain/test/builders';

import { describeCourseRecord } from './course-record.ts';

const card = { id: '00000000-0000-4000-8000-00000000c0de', course: buildCourse() };

function describeRecord(...strokesByRound) {
  const rounds = strokesByRound.map((holeStrokes) =>
    buildFinishedRound(
      holeStrokes.map((strokes) => ({ strokes })),
      { courseCardId: card.id },
    ),
  );
  return describeCourseRecord(card, getFinishedRounds(rounds, USER_ID));
}

it('returns null for a course without rounds', () => {
  expect(describeRecord()).toBeNull();
});

it('names the lowest score', () => {
  expect(describeRecord(Array(18).fill(6), Array(18).fill(5))).toBe('2 rounds · Best 90');
});

it('does not take a nine for the best score of an 18-hole course', () => {
  expect(describeRecord(Array(9).fill(5), Array(18).fill(5))).toBe('2 rounds · Best 90');
});
