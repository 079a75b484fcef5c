import { findDrill } from '@golf/domain/drills';
import { historyEntryType } from '@golf/domain/history';
import { createPracticePlan, drillLogType, practicePlanType, saveDrillLog } from '@golf/domain/practice';
import { DAY_MS } from '@golf/domain/primitives';
import { limitationType, saveLimitation } from '@golf/domain/profile';
import { buildDrillLog, buildLimitation, buildPracticePlan } from '@golf/domain/test/practice-builders';
import { createTestMember } from '@golf/server/test/test-account';
import type { Page } from '@playwright/test';

import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import type { PreviewServer } from './support/preview-server.ts';

async function openPlan(page: Page, server: PreviewServer) {
  const golfer = await createTestMember(server);
  const plan = buildPracticePlan(['lag-ladder', 'clock-drill']);
  await golfer.applyMutation(createPracticePlan, plan);
  await openApp(page, golfer, `/plans/${plan.id}`);
  return golfer;
}

async function tapRadio(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

test('acceptance check 3: a drill of quality 5 takes Putting from 79 to 82', async ({ page, server }) => {
  const golfer = await createTestMember(server);
  // 27 drills give 81, and 11 days later four days of decay leave 79.
  const practiceTime = new Date(server.clock.getNow().getTime() - 11.5 * DAY_MS);
  for (let count = 0; count < 27; count += 1)
    await golfer.applyMutation(saveDrillLog, buildDrillLog({ quality: 5 }), practiceTime);
  const puttingVitality = page.getByRole('progressbar', { name: 'Putting Vitality' });
  await openApp(page, golfer);
  await expect(puttingVitality).toHaveAttribute('aria-valuenow', '79');

  await page.goto('/drills/clock-drill');
  await tapButton(page, 'Practice this drill');
  await tapRadio(page, '5');
  await tapButton(page, 'Finish');

  await expect(puttingVitality).toHaveAttribute('aria-valuenow', '82');
});

test('acceptance check 5: a 15-minute backyard plan has no drill tagged for a sore back', async ({
  page,
  server,
}) => {
  const golfer = await createTestMember(server, { practiceMinutes: 20, practiceLocation: 'range' });
  await openApp(page, golfer, '/planner');
  await tapButton(page, /Anything sore/);
  await tapButton(page, 'Back injury');
  await tapButton(page, 'Save injury');
  await tapButton(page, 'Back');

  await tapButton(page, 'Decrease minutes');
  await tapRadio(page, 'Backyard');
  await tapButton(page, 'Build my plan');
  await tapButton(page, 'Save for later');

  await expect
    .poll(() => golfer.listDocuments(practicePlanType))
    .toMatchObject([{ minutes: 15, location: 'backyard' }]);
  const drills = (await golfer.listDocuments(practicePlanType)).flatMap((plan) =>
    plan.items.map((item) => findDrill(item.drillId)),
  );
  expect(drills.map((drill) => drill?.kind)).toContain('skill');
  expect(drills.flatMap((drill) => drill?.contraindications)).not.toContain('back');
});

test('syncs a session that was planned and finished offline', async ({ page, server, context }) => {
  const golfer = await createTestMember(server);
  await openApp(page, golfer, '/planner?category=putting');
  await page.getByText('Where are you?').waitFor();
  await context.setOffline(true);

  await tapButton(page, 'Build my plan');
  await tapButton(page, 'Start');
  await tapButton(page, 'Increase result');
  await tapRadio(page, '4');
  await tapButton(page, 'All drills');
  await tapButton(page, 'Finish early');
  await context.setOffline(false);

  await expect.poll(() => golfer.listDocuments(practicePlanType)).toMatchObject([{ status: 'done' }]);
  expect(await golfer.listDocuments(drillLogType)).toMatchObject([
    { category: 'putting', quality: 4, result: 1 },
  ]);
});

test('resumes a drill with its rating after a restart', async ({ page, server }) => {
  await openPlan(page, server);
  await tapButton(page, 'Start');
  await tapButton(page, 'Skip');
  await tapRadio(page, '2');

  await page.goto('/practice');
  await tapButton(page, 'Resume');

  await expect(page.getByText('Drill 2 of 2')).toBeVisible();
  await expect(page.getByRole('radio', { name: '2' })).toBeChecked();
});

test('adapts the rest of a session to an injury logged with "This hurts"', async ({ page, server }) => {
  await openPlan(page, server);
  await tapButton(page, 'Start');

  await tapButton(page, 'This hurts');
  await page.getByRole('checkbox', { name: 'Neck' }).click();
  await tapButton(page, 'Log injury');

  await expect(
    page.getByText('Replaces Clock drill, to spare your neck.').filter({ visible: true }),
  ).toBeVisible();
});

test('swaps a drill', async ({ page, server }) => {
  const golfer = await openPlan(page, server);

  await tapButton(page, 'Swap Lag ladder');
  await tapButton(page, /^Leapfrog/);

  await expect
    .poll(() => golfer.listDocuments(practicePlanType))
    .toMatchObject([{ items: [{ drillId: 'leapfrog' }, { drillId: 'clock-drill' }] }]);
});

test('lists a scheduled plan under its day', async ({ page, server }) => {
  await openPlan(page, server);

  await tapButton(page, /^Schedule/);
  await tapRadio(page, 'Tomorrow');
  await page.goto('/practice');

  await expect(page.getByText('Tomorrow · 14 min · Putting green')).toBeVisible();
});

test('deletes a plan', async ({ page, server }) => {
  const golfer = await openPlan(page, server);

  await tapButton(page, 'Delete plan');
  await tapButton(page, 'Delete');

  await expect.poll(() => golfer.listDocuments(practicePlanType)).toEqual([]);
});

test('ends an injury', async ({ page, server }) => {
  const golfer = await createTestMember(server);
  await golfer.applyMutation(saveLimitation, buildLimitation());
  await openApp(page, golfer, '/limitations');

  await tapButton(page, 'My back is better');

  await expect
    .poll(() => golfer.listDocuments(limitationType))
    .toMatchObject([{ endedOn: expect.any(String) }]);
});

test('deletes an injury', async ({ page, server }) => {
  const golfer = await createTestMember(server);
  await golfer.applyMutation(saveLimitation, buildLimitation());
  await openApp(page, golfer, '/limitations');

  await tapButton(page, 'Delete back injury');
  await tapButton(page, 'Delete injury');

  await expect.poll(() => golfer.listDocuments(limitationType)).toEqual([]);
});

test('saves pain points as a history entry', async ({ page, server }) => {
  const golfer = await createTestMember(server);
  await openApp(page, golfer, '/pain-points');

  await tapButton(page, /Tee Shots/);
  await page.getByRole('checkbox', { name: 'Slice' }).click();
  await tapButton(page, 'Done');
  await tapButton(page, 'Save 1 pain point');

  await expect
    .poll(() => golfer.listDocuments(historyEntryType))
    .toMatchObject([{ type: 'painPoint', categories: ['teeShots'], faultCodes: ['slice'] }]);
});

test('shows a searched drill in meters', async ({ page, server }) => {
  await openApp(page, await createTestMember(server, { distanceUnit: 'meters' }), '/drills');

  await page.getByRole('textbox', { name: 'Search drills' }).fill('towel lader');
  await tapButton(page, /^Towel ladder/);

  await expect(page.getByText('Lay three towels at 3 m, 5 m and 8 m.')).toBeVisible();
});

test('lists the drills that an injury allows first in the library', async ({ page, server }) => {
  const golfer = await createTestMember(server);
  await golfer.applyMutation(saveLimitation, buildLimitation());

  await openApp(page, golfer, '/drills');

  await expect(page.getByText('Stand-up putts')).toBeInViewport();
});
