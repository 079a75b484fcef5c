import { addCalendarDays, compareStrings } from '../primitives/index.ts';
import { sortAnswers, type RulesAnswer } from './answer.ts';

/** Maps each date to the answer that counts for it: the first one given on any device. */
export function getDailyAnswers(answers: readonly RulesAnswer[]): Map<string, RulesAnswer> {
  const answersByDate = new Map<string, RulesAnswer>();
  for (const answer of sortAnswers(answers)) {
    if (answer.dailyDate !== null && !answersByDate.has(answer.dailyDate))
      answersByDate.set(answer.dailyDate, answer);
  }
  return answersByDate;
}

/**
 * Counts the consecutive local days whose first daily answer was correct.
 * A streak that reaches yesterday stands until `today` is answered or ends.
 */
export function computeRulesStreak(answers: readonly RulesAnswer[], today: string): number {
  const answersByDate = getDailyAnswers(answers);
  // After a move to an earlier time zone, the latest answer can be dated tomorrow.
  let date = [1, 0, -1]
    .map((dayOffset) => addCalendarDays(today, dayOffset))
    .find((candidate) => answersByDate.has(candidate));
  let dayCount = 0;
  while (date !== undefined && answersByDate.get(date)?.isCorrect) {
    dayCount += 1;
    date = addCalendarDays(date, -1);
  }
  return dayCount;
}

export function computeLongestRulesStreak(answers: readonly RulesAnswer[]): number {
  const correctDates = [...getDailyAnswers(answers)]
    .filter(([, answer]) => answer.isCorrect)
    .map(([date]) => date);
  const streaksByEndDate = new Map<string, number>();
  for (const date of correctDates.sort(compareStrings))
    streaksByEndDate.set(date, (streaksByEndDate.get(addCalendarDays(date, -1)) ?? 0) + 1);
  return Math.max(0, ...streaksByEndDate.values());
}
