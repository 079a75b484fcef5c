import { addCalendarDays, toCalendarDate } from '@golf/domain/primitives';
import { answerDailyQuestion, answerPracticeQuestion, RULES_QUESTIONS } from '@golf/domain/rules';
import { buildDailyAnswer, buildPracticeAnswer } from '@golf/domain/test/rules-builders';
import type { JobContext } from '@golf/server/src/context';
import type { TestAccount } from '@golf/server/test/test-account';

const STREAK_DAY_COUNT = 6;
const PRACTICE_ANSWER_COUNT = 24;
const MISSED_PRACTICE_INDEXES = [15, 18, 22];

/** Answers the daily question correctly on each of the `dayCount` days before today. */
export async function seedRulesStreak(
  { clock }: JobContext,
  golfer: TestAccount,
  dayCount: number,
): Promise<void> {
  for (let ageInDays = dayCount; ageInDays > 0; ageInDays -= 1) {
    const dailyDate = addCalendarDays(toCalendarDate(clock.getNow()), -ageInDays);
    const answer = buildDailyAnswer(dailyDate);
    await golfer.applyMutation(answerDailyQuestion, answer, new Date(answer.answeredAt));
  }
}

/** Adds a running streak with today's question open, and some practice with a few misses to review. */
export async function seedRules(context: JobContext, golfer: TestAccount): Promise<void> {
  await seedRulesStreak(context, golfer, STREAK_DAY_COUNT);
  for (const [index, question] of RULES_QUESTIONS.slice(0, PRACTICE_ANSWER_COUNT).entries()) {
    const outcome = MISSED_PRACTICE_INDEXES.includes(index) ? 'wrong' : 'correct';
    await golfer.applyMutation(answerPracticeQuestion, buildPracticeAnswer(question, outcome));
  }
}
