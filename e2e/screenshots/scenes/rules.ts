import { answerPracticeQuestion } from '@golf/domain/rules';
import type { Outcome } from '@golf/domain/test/rules-builders';
import { createTestMember, expireMembership } from '@golf/server/test/test-account';

import { seedRulesStreak } from '../../../dev/server/seed/rules.ts';
import { openApp, tapButton } from '../../support/device.ts';
import { createNonMember } from '../../support/membership.ts';
import { answerPracticeSet, answerQuestion } from '../../support/rules.ts';
import type { SceneContext, Scenes } from '../scene.ts';

async function openWithStreak({ page, server }: SceneContext, path: string): Promise<void> {
  const golfer = await createTestMember(server);
  await seedRulesStreak(server, golfer, 4);
  await openApp(page, golfer, path);
}

async function answerDailyRule(context: SceneContext, outcome: Outcome): Promise<void> {
  await openWithStreak(context, '/rules/daily');
  await answerQuestion(context.page, outcome);
}

async function openDemoAtButton(
  { page, getDemoGolfer }: SceneContext,
  path: string,
  name: RegExp,
): Promise<void> {
  await openApp(page, await getDemoGolfer(), path);
  await page.getByRole('button', { name }).evaluate((button) => button.scrollIntoView({ block: 'start' }));
}

export const scenes: Scenes = {
  'rules-range--first-use': async ({ page, server }) =>
    openApp(page, await createTestMember(server), '/rules'),
  'rules-range--populated': async ({ page, getDemoGolfer }) => openApp(page, await getDemoGolfer(), '/rules'),
  'rules-range--first-topics': (context) => openDemoAtButton(context, '/rules', /^Clubs and gear/),
  'rules-range--middle-topics': (context) => openDemoAtButton(context, '/rules', /^Shots and advice/),
  'rules-range--last-topics': (context) => openDemoAtButton(context, '/rules', /^Match play/),
  'rules-range--non-member': async ({ page, server }) =>
    openApp(page, await createNonMember(server), '/rules'),
  async 'daily-rule--selected'(context) {
    await openWithStreak(context, '/rules/daily');
    await context.page.getByRole('radio').first().click();
  },
  async 'rules-practice--term'({ page, server }) {
    const golfer = await createTestMember(server);
    await golfer.applyMutation(answerPracticeQuestion, {
      id: crypto.randomUUID(),
      questionId: 'on-the-cart-path',
      chosenIndex: 1,
    });
    await openApp(page, golfer, '/rules/practice?scope=review');
    await tapButton(page, 'Club-length');
  },
  'daily-rule--correct': (context) => answerDailyRule(context, 'correct'),
  'daily-rule--wrong': (context) => answerDailyRule(context, 'wrong'),
  async 'daily-rule--reminder-offer'(context) {
    await answerDailyRule(context, 'correct');
    await context.page
      .getByRole('button', { name: 'Remind me' })
      .evaluate((button) => button.scrollIntoView());
  },
  async 'rules-practice--question'(context) {
    await openWithStreak(context, '/rules/practice?scope=bunkers');
    await answerPracticeSet(context.page, ['correct', 'wrong', 'correct']);
  },
  async 'rules-practice--recap'(context) {
    await openWithStreak(context, '/rules/practice');
    await answerPracticeSet(context.page, ['wrong', 'wrong', ...Array<Outcome>(7).fill('correct')]);
  },
  'rules-practice--nothing-to-review': (context) => openWithStreak(context, '/rules/practice?scope=review'),
  async 'rules-practice--locked'({ page, server }) {
    const golfer = await createTestMember(server);
    await expireMembership(server, golfer);
    await openApp(page, golfer, '/rules/practice');
  },
};
