import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import { countCalendarDays, getItemAt } from '../primitives/index.ts';
import { RULES_QUESTIONS } from './question-bank.ts';
import type { RulesQuestion } from './question.ts';

const CYCLE_START_DATE = '2026-01-01';

/** Every question once, with each topic spread evenly over the cycle. */
const DAILY_CYCLE = sortBy(
  Object.values(groupBy(RULES_QUESTIONS, ({ topic }) => topic)).flatMap((questions) =>
    questions.map((question, index) => ({ question, cycleFraction: index / questions.length })),
  ),
  ['cycleFraction'],
).map(({ question }) => question);

/** Returns the whole bank in daily order, starting with the question of `calendarDate`. */
export function listDailyQuestions(calendarDate: string): RulesQuestion[] {
  // The index is negative before the start date, and `slice` then counts from the end.
  const startIndex = countCalendarDays(CYCLE_START_DATE, calendarDate) % DAILY_CYCLE.length;
  return [...DAILY_CYCLE.slice(startIndex), ...DAILY_CYCLE.slice(0, startIndex)];
}

/** Returns the question that every golfer gets on their local `calendarDate`. */
export function getDailyQuestion(calendarDate: string): RulesQuestion {
  return getItemAt(listDailyQuestions(calendarDate), 0);
}
