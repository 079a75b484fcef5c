import { rulesAnswerType } from '@golf/domain/rules';
import { createTestMember } from '@golf/server/test/test-account';

import { seedRulesStreak } from '../dev/server/seed/rules.ts';
import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { createNonMember } from './support/membership.ts';
import { answerPracticeSet, answerQuestion } from './support/rules.ts';

test('acceptance check 11: a wrong daily answer shows the ruling and resets the streak to 0', async ({
  page,
  server,
}) => {
  const golfer = await createTestMember(server);
  await seedRulesStreak(server, golfer, 3);
  await openApp(page, golfer);
  await tapButton(page, /^Daily rule.*Streak: 3 days/);

  const { choices, correctIndex, explanation } = await answerQuestion(page, 'wrong');

  await expect(page.getByText(`Answer: ${choices[correctIndex]}`, { exact: true })).toBeInViewport();
  await expect(page.getByText(explanation)).toBeInViewport();
  await expect(page.getByRole('img', { name: 'Streak: 0 days' })).toBeInViewport();
});

test('a non-member’s offline daily answer reaches a second phone', async ({ page, secondPage, server }) => {
  const golfer = await createNonMember(server);
  await openApp(page, golfer);
  await tapButton(page, /^Daily rule/);
  await page.context().setOffline(true);
  await answerQuestion(page, 'correct');
  await expect(page.getByRole('img', { name: 'Streak: 1 day' })).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => golfer.listDocuments(rulesAnswerType)).toHaveLength(1);
  await openApp(secondPage, golfer);

  await expect(secondPage.getByRole('button', { name: /Streak: 1 day.*You got it right$/ })).toBeVisible();
});

test('a topic practiced offline raises its mastery', async ({ page, server }) => {
  await openApp(page, await createTestMember(server), '/practice');
  await tapButton(page, /^Rules Range/);
  await page.context().setOffline(true);
  await tapButton(page, /^Bunkers, 0 of/);

  await answerPracticeSet(page, ['wrong', ...Array(8).fill('correct')]);
  await tapButton(page, 'Done');

  await expect(page.getByRole('button', { name: /^Bunkers, 8 of/ })).toBeVisible();
});

test('a non-member joins from a locked topic and can then practice it', async ({ page, server }) => {
  await openApp(page, await createNonMember(server));
  await tapButton(page, /^Daily rule/);
  await answerQuestion(page, 'correct');

  for (const label of [
    'More scenarios',
    /^Bunkers.*for members$/,
    /^Join for/,
    'Let’s go',
    /^Bunkers.*mastered$/,
  ])
    await tapButton(page, label);

  await expect(page.getByText('Question 1 of 9')).toBeVisible();
});
