import { practicePlanType } from '@golf/domain/practice';
import { toCalendarDate } from '@golf/domain/primitives';
import { saveTournament } from '@golf/domain/tournaments';
import { buildTournamentEntry } from '@golf/domain/test/tournament-builders';

import { seedBagAndLayouts, seedTournament } from '../dev/server/seed/strategy.ts';
import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { createCourseGolfer } from './support/strategy.ts';

test('builds a schedule with a rehearsal from the set-up answers', async ({ page, server }) => {
  const { golfer, homeCard } = await createCourseGolfer(server);
  await seedBagAndLayouts(golfer, homeCard);
  await openApp(page, golfer, '/tournaments');

  await tapButton(page, 'Add a tournament');
  await page.getByLabel('Event name').fill('Spring Medal');
  for (const label of ['Continue', /^Pine Hollow/, 'Continue']) await tapButton(page, label);
  await page.getByRole('checkbox', { name: 'Fast greens' }).click();
  await tapButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Hole 6 Par 4' }).click();
  for (const label of ['Continue', 'Build my plan']) await tapButton(page, label);

  await expect(page.getByRole('heading', { name: '21 days to go' })).toBeVisible();
  await expect(page.getByText(/^Driver down the middle, then/)).toBeVisible();
});

test('keeps the first step open for a past date', async ({ page, server }) => {
  await openApp(page, (await createCourseGolfer(server)).golfer, '/tournaments/new');

  await page.getByLabel('Event name').fill('Spring Medal');
  await page.getByLabel('Event date').fill('2020-05-01');
  await tapButton(page, 'Continue');

  await expect(page.getByRole('alert')).toHaveText('That date has passed. Pick today or later.');
});

test('starts a rehearsal from the list as a real practice plan', async ({ page, server }) => {
  const { golfer, homeCard } = await createCourseGolfer(server);
  await seedBagAndLayouts(golfer, homeCard);
  const tournamentId = await seedTournament(server, golfer, homeCard, { daysToGo: 2 });
  await openApp(page, golfer, '/tournaments');

  await tapButton(page, /2 days to go.*Today: Rehearse holes 3 and 7/);
  await tapButton(page, 'Start session');

  await expect
    .poll(() => golfer.listDocuments(practicePlanType))
    .toMatchObject([{ source: 'tournament', sourceId: tournamentId, title: 'Rehearse holes 3 and 7' }]);
});

test('names the clubs of each hole in a started rehearsal', async ({ page, server }) => {
  const { golfer, homeCard } = await createCourseGolfer(server);
  await seedBagAndLayouts(golfer, homeCard);
  const tournamentId = await seedTournament(server, golfer, homeCard, { daysToGo: 2 });
  await openApp(page, golfer, `/tournaments/${tournamentId}`);

  await tapButton(page, 'Start session');

  await expect
    .poll(async () => (await golfer.listDocuments(practicePlanType))[0]?.items.at(-1)?.reason)
    .toMatch(/^Hole 3: 6 iron .* Hole 7: driver /);
});

test('sets up the round of the event from its tees', async ({ page, server }) => {
  const { golfer, homeCard } = await createCourseGolfer(server);
  const today = toCalendarDate(server.clock.getNow());
  const teeSetId = homeCard.course.teeSets.find(({ name }) => name === 'Blue')?.id;
  const entry = buildTournamentEntry({ date: today, savedOn: today, courseCardId: homeCard.id, teeSetId });
  await golfer.applyMutation(saveTournament, entry);
  await openApp(page, golfer, `/tournaments/${entry.id}`);

  await tapButton(page, 'Set up the round');

  await expect(page.getByRole('radio', { name: 'Blue' })).toBeChecked();
});

test('takes a round added after the event as its result', async ({ page, server }) => {
  const { golfer, homeCard } = await createCourseGolfer(server);
  const tournamentId = await seedTournament(server, golfer, homeCard, { daysToGo: -3, ageInDays: 20 });
  await openApp(page, golfer, `/tournaments/${tournamentId}`);

  await tapButton(page, 'Add the round');
  await page.getByLabel('Total strokes').fill('70');
  for (const label of ['Save round', 'Done']) await tapButton(page, label);

  await expect(page.getByRole('heading', { name: 'You shot 70 (−2)' })).toBeVisible();
});
