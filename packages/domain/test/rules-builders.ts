import { CHOICE_COUNT, getDailyQuestion, type RulesAnswer, type RulesQuestion } from '../src/rules/index.ts';
import { USER_ID } from './builders.ts';

export type Outcome = 'correct' | 'wrong';

export function getChoiceIndex({ correctIndex }: RulesQuestion, outcome: Outcome): number {
  return outcome === 'correct' ? correctIndex : (correctIndex + 1) % CHOICE_COUNT;
}

/** The result is also valid as `answerPracticeQuestion` arguments. */
export function buildPracticeAnswer(
  question: RulesQuestion,
  outcome: Outcome,
  answeredAt = '2026-05-14T09:00:00.000Z',
): RulesAnswer {
  return {
    id: crypto.randomUUID(),
    userId: USER_ID,
    questionId: question.id,
    chosenIndex: getChoiceIndex(question, outcome),
    isCorrect: outcome === 'correct',
    dailyDate: null,
    answeredAt,
  };
}

/** The result is also valid as `answerDailyQuestion` arguments. */
export function buildDailyAnswer(
  dailyDate: string,
  outcome: Outcome = 'correct',
  answeredAt = `${dailyDate}T09:00:00.000Z`,
): RulesAnswer & { dailyDate: string } {
  return { ...buildPracticeAnswer(getDailyQuestion(dailyDate), outcome, answeredAt), dailyDate };
}
