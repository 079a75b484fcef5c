import { meanBy, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { RULES_QUESTIONS, RULES_TOPICS, type RulesQuestion } from './index.ts';

function findIds(isMatch: (question: RulesQuestion) => boolean) {
  return RULES_QUESTIONS.filter(isMatch).map(({ id }) => id);
}

it('has at least 200 questions', () => {
  expect(RULES_QUESTIONS.length).toBeGreaterThanOrEqual(200);
});

it.each(RULES_TOPICS)('has at least 10 questions on %s', (topic) => {
  expect(findIds((question) => question.topic === topic).length).toBeGreaterThanOrEqual(10);
});

it.each(['id', 'title', 'scenario', 'explanation'] as const)('repeats no %s', (field) => {
  expect(uniq(RULES_QUESTIONS.map((question) => question[field]))).toHaveLength(RULES_QUESTIONS.length);
});

it('gives each question three different choices', () => {
  expect(findIds(({ choices }) => uniq(choices).length !== 3)).toEqual([]);
});

it('cites a section of Rules 1 to 25 for each question', () => {
  const ruleNumberPattern = /^([1-9]|1\d|2[0-5])\.\d([a-z](\(\d\))?)?$/;

  expect(findIds(({ ruleNumber }) => !ruleNumberPattern.test(ruleNumber))).toEqual([]);
});

it('names the form of play wherever the answer is the general penalty', () => {
  const generalPenaltyPattern = /two (penalty )?strokes|loses? the hole/i;

  const ids = findIds(
    ({ choices, correctIndex, formOfPlay }) =>
      !formOfPlay && generalPenaltyPattern.test(choices[correctIndex]),
  );

  // Relief under Rule 19.3b costs two strokes in match play too.
  expect(ids).toEqual(['under-the-lip']);
});

describe('guessing', () => {
  it.each([0, 1, 2])('scores under 40%% by always choosing position %i', (index) => {
    expect(meanBy(RULES_QUESTIONS, ({ correctIndex }) => Number(correctIndex === index))).toBeLessThan(0.4);
  });

  it.each([
    ['shortest', 0],
    ['middle-length', 1],
    ['longest', 2],
  ])('scores under 40%% by always choosing the %s choice', (_name, lengthRank) => {
    const score = meanBy(RULES_QUESTIONS, ({ choices, correctIndex }) => {
      const choicesByLength = choices.toSorted((first, second) => first.length - second.length);
      return Number(choicesByLength[lengthRank] === choices[correctIndex]);
    });

    expect(score).toBeLessThan(0.4);
  });
});
