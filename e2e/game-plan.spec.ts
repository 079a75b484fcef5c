import { bagType, courseLayoutType, gamePlanType } from '@golf/domain/strategy';

import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { createCourseGolfer, startHomeRound, startPlannedRound } from './support/strategy.ts';

test('takes a first plan from one 7-iron distance into Live Round', async ({ page, server }) => {
  const { golfer, planPath } = await startHomeRound(await createCourseGolfer(server));
  await openApp(page, golfer, planPath);

  await tapButton(page, 'Build my bag');
  await page.getByText('Three keys for the round').waitFor();
  await tapButton(page, 'Start round');

  await expect(page.getByRole('button', { name: 'Driver down the middle.' })).toBeVisible();
});

test('changes the advice for water added in the layout editor', async ({ page, server }) => {
  const { golfer, planPath } = await startPlannedRound(server, await createCourseGolfer(server));
  await openApp(page, golfer, `${planPath}?playOrderIndex=5`);

  await tapButton(page, /^Add water, sand or a dogleg/);
  await page.getByRole('radio', { name: 'Trouble' }).click();
  for (const label of ['Add water', 'Done', 'Update', 'Regenerate plan']) await tapButton(page, label);

  await expect(
    page.getByText('Water is right, starting at 190 yd, so the better miss is left.'),
  ).toBeVisible();
});

test('saves water tapped behind the green', async ({ page, server }) => {
  const { golfer, homeCard } = await createCourseGolfer(server);
  await openApp(page, golfer, `/hole-layouts?courseCardId=${homeCard.id}`);
  for (const name of ['Green', 'Water']) await page.getByRole('radio', { name }).click();

  await page.getByRole('checkbox', { name: 'Water long' }).click();

  await expect
    .poll(() => golfer.listDocuments(courseLayoutType))
    .toMatchObject([{ holes: [{ layout: { greenHazards: { long: 'water' } } }] }]);
});

test('opens the layout of a par 3 on its green', async ({ page, server }) => {
  const { golfer, homeCard } = await createCourseGolfer(server);

  await openApp(page, golfer, `/hole-layouts?courseCardId=${homeCard.id}&holeNumber=3`);

  await expect(page.getByRole('radio', { name: 'Green' })).toBeChecked();
});

test('steps a hazard to a round number of meters', async ({ page, server }) => {
  const { golfer, homeCard } = await createCourseGolfer(server, { distanceUnit: 'meters' });
  await openApp(page, golfer, `/hole-layouts?courseCardId=${homeCard.id}&holeNumber=6`);
  await page.getByRole('radio', { name: 'Trouble' }).click();
  await tapButton(page, 'Add water');

  await tapButton(page, 'Increase start distance');

  await expect(page.getByText('180 m to 229 m')).toBeVisible();
});

test('regenerates as a safe plan', async ({ page, server }) => {
  const { golfer, planPath } = await startPlannedRound(server, await createCourseGolfer(server));
  await openApp(page, golfer, planPath);

  await tapButton(page, 'Regenerate');
  await page.getByRole('radio', { name: /^Safe/ }).click();
  await tapButton(page, 'Regenerate plan');

  await expect(page.getByText('Your target · Safe plan')).toBeVisible();
  expect(await golfer.listDocuments(gamePlanType)).toMatchObject([{ riskLevel: 'safe' }]);
});

test('pages through a saved plan offline', async ({ page, context, server }) => {
  const { golfer, planPath } = await startPlannedRound(server, await createCourseGolfer(server));
  await openApp(page, golfer, planPath);
  await tapButton(page, /^Hole 2/);

  await context.setOffline(true);
  await tapButton(page, 'Next hole');

  await expect(page.getByRole('heading', { name: 'Hole 3' })).toBeInViewport();
});

test('saves a club distance typed in meters', async ({ page, server }) => {
  const { golfer } = await createCourseGolfer(server, { distanceUnit: 'meters' });
  await openApp(page, golfer, '/bag');
  await tapButton(page, 'Build my bag');

  await tapButton(page, /^Driver/);
  await page.getByLabel('Distance in meters').fill(' 228,6 m');
  await tapButton(page, 'Save');

  await expect
    .poll(async () => (await golfer.listDocuments(bagType))[0]?.clubs[0])
    .toEqual({ clubId: 'driver', distanceYards: 250 });
});
