import { expect, it } from 'vitest';

import { buildPracticeAnswer } from '../../test/rules-builders.ts';
import { computeMastery, computeQuestionStatuses, findRulesQuestion } from './index.ts';

it.each([
  [[], undefined],
  [['correct'], 'mastered'],
  [['wrong'], 'inReview'],
  [['wrong', 'correct'], 'inReview'],
  [['wrong', 'correct', 'correct'], 'mastered'],
  [['correct', 'correct', 'wrong'], 'inReview'],
])('gives the answers %j the status %s', (outcomes, expectedStatus) => {
  const answers = outcomes.map((outcome, index) =>
    buildPracticeAnswer(findRulesQuestion('double-hit'), outcome, `2026-05-1${index}T09:00:00.000Z`),
  );

  expect(computeQuestionStatuses(answers.toReversed()).get('double-hit')).toBe(expectedStatus);
});

it('counts only the questions of the topic', () => {
  const statuses = computeQuestionStatuses([
    buildPracticeAnswer(findRulesQuestion('club-in-the-sand'), 'correct'),
    buildPracticeAnswer(findRulesQuestion('against-the-rake'), 'wrong'),
    buildPracticeAnswer(findRulesQuestion('double-hit'), 'correct'),
  ]);

  expect(computeMastery(statuses, 'bunkers')).toEqual({
    questionCount: 15,
    masteredCount: 1,
    reviewCount: 1,
  });
});

it('ignores a question that has left the bank', () => {
  expect(computeMastery(new Map([['removed-question', 'mastered']])).masteredCount).toBe(0);
});
