import { saveDrillLog } from '@golf/domain/practice';
import { DAY_MS } from '@golf/domain/primitives';
import { roundType } from '@golf/domain/rounds';
import { buildDrillLog } from '@golf/domain/test/practice-builders';
import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { createGolferWithCard, startRound, tapRadio } from './support/rounds.ts';

function readVitality(page: Page) {
  return page
    .getByRole('progressbar', { name: /Vitality$/ })
    .evaluateAll((bars) => bars.map((bar) => Number(bar.getAttribute('aria-valuenow'))));
}

async function scoreBogeys(page: Page, holeNumbers: number[]) {
  for (const holeNumber of holeNumbers) {
    await tapRadio(page, /Bogey/);
    await tapRadio(page, '3');
    await tapButton(page, holeNumber === 18 ? 'Finish round' : 'Next hole');
  }
}

async function completeDrills(page: Page) {
  await tapRadio(page, '5');
  while (await page.getByRole('button', { name: 'Next drill' }).isVisible()) {
    await tapButton(page, 'Next drill');
    await tapRadio(page, '5');
  }
  await tapButton(page, 'Finish');
}

test('acceptance check 1: a first 18-hole round takes every category from 0 to 5', async ({
  page,
  server,
}) => {
  const { organizer, roundId } = await startRound(server, { holes: Array(17).fill([5]) });
  await openApp(page, organizer, `/rounds/${roundId}`);

  await scoreBogeys(page, [18]);

  await expect.poll(() => readVitality(page)).toEqual([5, 5, 5, 5, 5, 5]);
});

test('acceptance check 2: a 9-hole round takes Putting from 77 to 79', async ({ page, server }) => {
  const golfer = await createGolferWithCard(server);
  // 27 drills give 81, and 15 days later eight days of decay leave 77.
  const practiceTime = new Date(server.clock.getNow().getTime() - 15.5 * DAY_MS);
  for (let drillCount = 0; drillCount < 27; drillCount += 1)
    await golfer.applyMutation(saveDrillLog, buildDrillLog({ quality: 5 }), practiceTime);
  const puttingVitality = page.getByRole('progressbar', { name: 'Putting Vitality' });
  await openApp(page, golfer);
  await expect(puttingVitality).toHaveAttribute('aria-valuenow', '77');

  await page.getByRole('tab', { name: 'Play' }).click();
  for (const name of ['Start a round', /Pine Hollow/]) await tapButton(page, name);
  await tapRadio(page, 'Back 9');
  await tapButton(page, 'Start round');
  await scoreBogeys(page, range(10, 19));

  await expect(puttingVitality).toHaveAttribute('aria-valuenow', '79');
});

test('a round scored partly offline leads to a plan whose Vitality reaches a second device', async ({
  page,
  secondPage,
  server,
}) => {
  const golfer = await createGolferWithCard(server);
  await openApp(page, golfer, '/rounds/new');
  for (const name of [/Pine Hollow/, 'Start round']) await tapButton(page, name);
  await scoreBogeys(page, range(1, 10));
  await page.context().setOffline(true);
  await scoreBogeys(page, range(10, 19));
  for (const name of ['See my plan', 'Start']) await tapButton(page, name);
  await completeDrills(page);

  await page.context().setOffline(false);
  await page.goto('/');
  await openApp(secondPage, golfer);

  // Eighteen three-putts give a putting plan, and Putting is the first category.
  await expect.poll(async () => (await readVitality(page))[0] ?? 0).toBeGreaterThan(5);
  await expect.poll(() => readVitality(secondPage)).toEqual(await readVitality(page));
  expect((await golfer.listDocuments(roundType))[0].scores).toHaveLength(18);
});

test('reopens on the hole that the golfer swiped to', async ({ page, server }) => {
  const { organizer, roundId } = await startRound(server, { holes: [[5], [5]] });
  await openApp(page, organizer, `/rounds/${roundId}`);
  await page.getByRole('heading', { name: 'Hole 3' }).hover();
  await page.mouse.wheel(393, 0);
  await page.getByRole('heading', { name: 'Hole 4' }).waitFor();

  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Hole 4' })).toBeInViewport();
});

test('shows every scoring control at 360 by 640 without scrolling', async ({ page, server }) => {
  const { organizer, roundId } = await startRound(server);
  await page.setViewportSize({ width: 360, height: 640 });

  await openApp(page, organizer, `/rounds/${roundId}`);

  await expect(page.getByRole('button', { name: /^Penalties/ })).toBeInViewport({ ratio: 1 });
});

test('scores a birdie in one tap at 360 by 640', async ({ page, server }) => {
  const { organizer, roundId } = await startRound(server);
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, organizer, `/rounds/${roundId}`);

  await tapButton(page, 'Decrease strokes');

  await expect(page.getByRole('radio', { name: '3, Birdie' })).toBeChecked();
});

test('shows a foursome’s press at 360 by 640 without scrolling', async ({ page, server }) => {
  const { organizer, roundId } = await startRound(server, {
    holes: [[3, 3, 7, 7]],
    games: [{ format: 'nassau' }],
  });
  await page.setViewportSize({ width: 360, height: 640 });

  await openApp(page, organizer, `/rounds/${roundId}`);

  await expect(page.getByRole('button', { name: 'Press', exact: true })).toBeInViewport({ ratio: 1 });
});

test('opens the layout editor from a hole that has no layout', async ({ page, server }) => {
  const { organizer, roundId } = await startRound(server, { holes: [[5], [5]] });
  await openApp(page, organizer, `/rounds/${roundId}`);

  await tapButton(page, 'Add hazards or a dogleg');

  await expect(page).toHaveURL(/hole-layouts.*holeNumber=3/);
});
