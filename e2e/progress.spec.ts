import { saveCourseCard } from '@golf/domain/courses';
import { CATEGORY_LABELS } from '@golf/domain/skills';
import { buildCourseCardArgs } from '@golf/domain/test/course-builders';
import { createTestMember } from '@golf/server/test/test-account';

import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { addBogeyRound } from './support/past-rounds.ts';

async function createGolferWithRounds(server, agesInDays: number[]) {
  const golfer = await createTestMember(server);
  for (const ageInDays of agesInDays) await addBogeyRound(golfer, ageInDays);
  return golfer;
}

test('acceptance check 4: Vitality of 50, last protected 9 days ago, shows 49', async ({ page, server }) => {
  await openApp(page, await createGolferWithRounds(server, Array(10).fill(9)));

  const expectedRows = Object.values(CATEGORY_LABELS).map((label) => `${label}49`);
  await expect(page.getByRole('button', { name: /Skill Vitality/ })).toContainText(expectedRows.join(''));
});

test('acceptance check 6: two rounds show "Need 3 rounds" in place of a handicap', async ({
  page,
  server,
}) => {
  await openApp(page, await createGolferWithRounds(server, [9, 2]));

  await tapButton(page, '– Handicap');

  const estimate = page.getByRole('group', { name: 'Handicap estimate' });
  await expect(estimate).toContainText('Need 3 rounds');
  await expect(estimate).not.toContainText(/\d\.\d/);
});

test('a third round added by total gives a handicap on another phone', async ({
  page,
  secondPage,
  server,
}) => {
  const golfer = await createGolferWithRounds(server, [9, 2]);
  await golfer.applyMutation(saveCourseCard, buildCourseCardArgs());
  await openApp(page, golfer, '/handicap');

  await tapButton(page, 'Add a past round');
  await page.getByRole('textbox', { name: 'Total strokes' }).fill('85');
  await tapButton(page, 'Save round');

  await openApp(secondPage, golfer);
  await expect(secondPage.getByRole('button', { name: '10.8 Est. HCP' })).toBeVisible();
});

test('a differential opens its working', async ({ page, server }) => {
  await openApp(page, await createGolferWithRounds(server, [16, 9, 2]), '/handicap');

  await tapButton(page, /Counts/);

  await expect(page.getByText('(90 − 70.8) × 113 ÷ 125 = 17.4')).toBeVisible();
});

test('holding the Vitality chart reads an earlier value', async ({ page, server }) => {
  await openApp(page, await createGolferWithRounds(server, [6, 6, 1]), '/progress');

  await page.getByRole('img', { name: /Putting Vitality chart/ }).hover();
  await page.mouse.down();

  await expect(page.getByText('10', { exact: true })).toBeVisible();
});

test('the timeline lists a finished round', async ({ page, server }) => {
  await openApp(page, await createGolferWithRounds(server, [2]), '/progress');

  await page.getByRole('radio', { name: 'History' }).click();

  await expect(page.getByRole('button', { name: /^Pine Hollow \+18 · 18 holes 90/ })).toBeVisible();
});
