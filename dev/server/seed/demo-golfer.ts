import type { JobContext } from '@golf/server/src/context';
import { createTestMember, type TestAccount } from '@golf/server/test/test-account';

import { seedCoach } from './coach.ts';
import { seedCourses } from './courses.ts';
import { seedLoops } from './loops.ts';
import { seedPractice } from './practice.ts';
import { seedRounds } from './rounds.ts';
import { seedRules } from './rules.ts';
import { seedSwings } from './swings.ts';
import { seedStrategy } from './strategy.ts';

/** Creates a member with a season behind them, through the real mutations. */
export async function seedDemoGolfer(context: JobContext, email?: string): Promise<TestAccount> {
  const golfer = await createTestMember(context, { displayName: 'Alex Morgan' }, email);
  const courseCards = await seedCourses(context, golfer);
  await seedRounds(context, golfer, courseCards);
  await seedPractice(context, golfer);
  await seedRules(context, golfer);
  await seedLoops(context, golfer);
  await seedSwings(context, golfer);
  await seedStrategy(context, golfer, courseCards);
  await seedCoach(context, golfer);
  return golfer;
}
