import { sortBy } from 'es-toolkit/array/sortBy';
import { z } from 'zod';

import { sortAnswers, type RulesAnswer } from './answer.ts';
import { listDailyQuestions } from './daily-question.ts';
import { computeQuestionStatuses } from './mastery.ts';
import type { RulesQuestion } from './question.ts';
import { getDailyAnswers } from './streak.ts';
import { RULES_TOPICS } from './topics.ts';

const SET_SIZE = 9;
/** Limits the missed questions ahead of unseen ones, so that a set also brings something new. */
const LEADING_REVIEW_COUNT = 3;

export const practiceScopeSchema = z.enum(['all', 'review', ...RULES_TOPICS]);
export type PracticeScope = z.infer<typeof practiceScopeSchema>;

/**
 * Selects up to nine questions of `scope`: missed ones, then unseen ones, then mastered ones.
 * The daily question of `today` is held back until it has been answered.
 */
export function selectPracticeSet(
  answers: readonly RulesAnswer[],
  scope: PracticeScope,
  today: string,
): RulesQuestion[] {
  const statuses = computeQuestionStatuses(answers);
  const lastAnswerTimes = new Map(
    sortAnswers(answers).map(({ questionId, answeredAt }) => [questionId, answeredAt]),
  );
  // In reverse daily order, practice reaches the coming days' questions last.
  const candidates = listDailyQuestions(today)
    .slice(getDailyAnswers(answers).has(today) ? 0 : 1)
    .reverse();
  const questions = sortBy(
    candidates.filter(({ topic }) => scope === 'all' || scope === 'review' || scope === topic),
    [({ id }) => lastAnswerTimes.get(id) ?? ''],
  );
  const missedQuestions = questions.filter(({ id }) => statuses.get(id) === 'inReview');
  if (scope === 'review') return missedQuestions.slice(0, SET_SIZE);
  return [
    ...missedQuestions.slice(0, LEADING_REVIEW_COUNT),
    ...questions.filter(({ id }) => !statuses.has(id)),
    ...missedQuestions.slice(LEADING_REVIEW_COUNT),
    ...questions.filter(({ id }) => statuses.get(id) === 'mastered'),
  ].slice(0, SET_SIZE);
}
