import { uniq } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildDailyAnswer, buildPracticeAnswer } from '../../test/rules-builders.ts';
import {
  findRulesQuestion,
  getDailyQuestion,
  RULES_QUESTIONS,
  RULES_TOPICS,
  selectPracticeSet,
} from './index.ts';

const TODAY = '2026-05-14';
const dailyQuestion = getDailyQuestion(TODAY);
const doubleHit = findRulesQuestion('double-hit');

it('keeps to the chosen topic', () => {
  expect(uniq(selectPracticeSet([], 'bunkers', TODAY).map(({ topic }) => topic))).toEqual(['bunkers']);
});

it('starts with the daily question that is furthest from returning', () => {
  expect(selectPracticeSet([], 'all', TODAY)[0]).toBe(getDailyQuestion('2026-05-13'));
});

it('brings a missed question back first', () => {
  expect(selectPracticeSet([buildPracticeAnswer(doubleHit, 'wrong')], 'all', TODAY)[0]).toBe(doubleHit);
});

it.each([
  ['correct', 0],
  ['wrong', 3],
] as const)('after nine %s answers, repeats %i of them', (outcome, expectedCount) => {
  const firstSet = selectPracticeSet([], 'all', TODAY);

  const secondSet = selectPracticeSet(
    firstSet.map((question) => buildPracticeAnswer(question, outcome)),
    'all',
    TODAY,
  );

  expect(secondSet.filter((question) => firstSet.includes(question))).toHaveLength(expectedCount);
});

it('reviews only missed questions', () => {
  expect(selectPracticeSet([buildPracticeAnswer(doubleHit, 'wrong')], 'review', TODAY)).toEqual([doubleHit]);
});

it('continues with the oldest answer once everything is mastered', () => {
  const answers = RULES_QUESTIONS.map((question) =>
    buildPracticeAnswer(question, 'correct', question === doubleHit ? '2026-01-01T09:00:00.000Z' : undefined),
  );

  expect(selectPracticeSet(answers, 'all', TODAY)[0]).toBe(doubleHit);
});

it('holds back the unanswered daily question', () => {
  expect(selectPracticeSet([buildPracticeAnswer(dailyQuestion, 'wrong')], 'review', TODAY)).toEqual([]);
});

it('reviews a missed daily question', () => {
  expect(selectPracticeSet([buildDailyAnswer(TODAY, 'wrong')], 'review', TODAY)).toEqual([dailyQuestion]);
});

it('selects nine different questions after any history', async () => {
  const answerArbitrary = fc
    .tuple(fc.constantFrom(...RULES_QUESTIONS), fc.constantFrom('correct', 'wrong'))
    .map(([question, outcome]) => buildPracticeAnswer(question, outcome));
  await fc.assert(
    fc.property(
      fc.array(answerArbitrary, { maxLength: 400, size: 'max' }),
      fc.constantFrom('all', ...RULES_TOPICS),
      (answers, scope) => {
        expect(uniq(selectPracticeSet(answers, scope, TODAY))).toHaveLength(9);
      },
    ),
  );
});
