import { groupBy } from 'es-toolkit/array/groupBy';

import { sortAnswers, type RulesAnswer } from './answer.ts';
import { RULES_QUESTIONS } from './question-bank.ts';
import type { RulesTopic } from './topics.ts';

/** A missed question stays in review until it is answered correctly this many times in a row. */
const REVIEW_ANSWER_COUNT = 2;

type QuestionStatus = 'mastered' | 'inReview';

export interface Mastery {
  questionCount: number;
  masteredCount: number;
  reviewCount: number;
}

/** Maps the id of each answered question to its status. */
export function computeQuestionStatuses(answers: readonly RulesAnswer[]): Map<string, QuestionStatus> {
  const answersByQuestionId = groupBy(sortAnswers(answers), ({ questionId }) => questionId);
  return new Map(
    Object.entries(answersByQuestionId).map(([questionId, questionAnswers]) => [
      questionId,
      questionAnswers.slice(-REVIEW_ANSWER_COUNT).every(({ isCorrect }) => isCorrect)
        ? 'mastered'
        : 'inReview',
    ]),
  );
}

/** Counts the questions of `topic` by status, or those of the whole bank without one. */
export function computeMastery(statuses: Map<string, QuestionStatus>, topic?: RulesTopic): Mastery {
  const questions = RULES_QUESTIONS.filter((question) => topic === undefined || question.topic === topic);
  return {
    questionCount: questions.length,
    masteredCount: questions.filter(({ id }) => statuses.get(id) === 'mastered').length,
    reviewCount: questions.filter(({ id }) => statuses.get(id) === 'inReview').length,
  };
}
