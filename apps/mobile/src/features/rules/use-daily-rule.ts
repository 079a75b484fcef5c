import { toCalendarDate } from '@golf/domain/primitives';
import {
  computeRulesStreak,
  findRulesQuestion,
  getDailyAnswers,
  getDailyQuestion,
  rulesAnswerType,
  type RulesAnswer,
  type RulesQuestion,
} from '@golf/domain/rules';
import { useMemo } from 'react';

import { useNow } from '../../services/use-now.ts';
import { useDocuments } from '../../sync/hooks.ts';

interface DailyRule {
  today: string;
  question: RulesQuestion;
  answer: RulesAnswer | null;
  answersByDate: Map<string, RulesAnswer>;
  streak: number;
}

export function useDailyRule(): DailyRule {
  const answers = useDocuments(rulesAnswerType);
  const today = toCalendarDate(useNow());
  return useMemo(() => {
    const answersByDate = getDailyAnswers(answers);
    const answer = answersByDate.get(today) ?? null;
    // An answer given on another release can belong to a different question.
    const question = (answer && findRulesQuestion(answer.questionId)) ?? getDailyQuestion(today);
    return { today, question, answer, answersByDate, streak: computeRulesStreak(answers, today) };
  }, [answers, today]);
}
