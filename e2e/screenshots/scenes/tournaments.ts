import { countCalendarDays, getItemAt, toCalendarDate } from '@golf/domain/primitives';
import { roundType } from '@golf/domain/rounds';
import { createTestMember, expireMembership } from '@golf/server/test/test-account';
import { orderBy } from 'es-toolkit';

import { seedRounds } from '../../../dev/server/seed/rounds.ts';
import { seedBagAndLayouts, seedTournament } from '../../../dev/server/seed/strategy.ts';
import { openApp, tapButton } from '../../support/device.ts';
import { createCourseGolfer, type CourseGolfer } from '../../support/strategy.ts';
import type { SceneContext, Scenes } from '../scene.ts';

async function openTournament(
  { page, server }: SceneContext,
  daysToGo: number,
  ageInDays = 0,
): Promise<void> {
  const { golfer, homeCard } = await createCourseGolfer(server);
  await seedBagAndLayouts(golfer, homeCard);
  await openApp(
    page,
    golfer,
    `/tournaments/${await seedTournament(server, golfer, homeCard, { daysToGo, ageInDays })}`,
  );
}

async function createRegularGolfer({ server }: SceneContext): Promise<CourseGolfer> {
  const { golfer, homeCard } = await createCourseGolfer(server);
  await seedRounds(server, golfer, [homeCard, homeCard]);
  return { golfer, homeCard };
}

async function openList(context: SceneContext): Promise<void> {
  const { page, server } = context;
  const { golfer, homeCard } = await createRegularGolfer(context);
  const { playedOn } = getItemAt(orderBy(await golfer.listDocuments(roundType), ['playedOn'], ['desc']), 0);
  const daysSinceRound = countCalendarDays(playedOn, toCalendarDate(server.clock.getNow()));
  await seedTournament(server, golfer, homeCard);
  await seedTournament(server, golfer, homeCard, { daysToGo: -daysSinceRound, ageInDays: 360 });
  await seedTournament(server, golfer, homeCard, { daysToGo: -349, ageInDays: 360 });
  await openApp(page, golfer, '/tournaments');
}

async function openFormStep(
  context: SceneContext,
  stepNumber: number,
  checkboxNames: RegExp[] = [],
): Promise<void> {
  const { page } = context;
  await openApp(page, (await createRegularGolfer(context)).golfer, '/tournaments/new');
  await page.getByLabel('Event name').fill('Spring Medal');
  for (let step = 2; step <= stepNumber; step += 1) {
    await tapButton(page, 'Continue');
    await page.getByText(`${step} of 5`).waitFor();
    if (step === 2) await tapButton(page, /^Pine Hollow/);
  }
  for (const name of checkboxNames) await page.getByRole('checkbox', { name }).click();
}

export const scenes: Scenes = {
  'tournaments--empty': async ({ page, server }) =>
    openApp(page, await createTestMember(server), '/tournaments'),
  'tournaments--populated': openList,
  'tournament-form--event': (context) => openFormStep(context, 1),
  'tournament-form--course': (context) => openFormStep(context, 2),
  'tournament-form--features': (context) => openFormStep(context, 3, [/Fast greens/, /Narrow fairways/]),
  'tournament-form--dreaded-holes': (context) => openFormStep(context, 4, [/^Hole 3 /, /^Hole 11 /]),
  'tournament-form--practice': (context) => openFormStep(context, 5),
  async 'tournament-form--past-date'(context) {
    await openFormStep(context, 1);
    await context.page.getByLabel('Event date').fill('2020-05-01');
  },
  async 'tournament-form--locked'({ page, server }) {
    const golfer = await createTestMember(server);
    await expireMembership(server, golfer);
    await openApp(page, golfer, '/tournaments/new');
  },
  'tournament-prep--countdown': (context) => openTournament(context, 16),
  async 'tournament-prep--dreaded-holes'(context) {
    await openTournament(context, 8);
    await context.page.getByRole('radio', { name: 'Hole 7' }).click();
    await context.page.getByText('Holes to rehearse').evaluate((element) => element.scrollIntoView());
  },
  async 'tournament-prep--later-day'(context) {
    await openTournament(context, 8);
    await context.page
      .getByRole('radio', { name: /Rehearse$/ })
      .first()
      .click();
  },
  'tournament-prep--missed-day': (context) => openTournament(context, 12, 3),
  'tournament-prep--event-day': (context) => openTournament(context, 0),
  'tournament-prep--year-away': (context) => openTournament(context, 365),
  async 'tournament-prep--result'(context) {
    await openList(context);
    await tapButton(context.page, /\+\d+$/);
  },
  'tournament-prep--finished': (context) => openTournament(context, -2, 20),
};
