import { toCalendarDate } from '@golf/domain/primitives';
import { finishRound, setRoundDate } from '@golf/domain/rounds';
import { PICKUP, type HoleEntry } from '@golf/domain/test/group-builders';
import { createTestMember, expireMembership } from '@golf/server/test/test-account';

import { openApp, tapButton } from '../../support/device.ts';
import { addBogeyRound } from '../../support/past-rounds.ts';
import { createGolferWithCard, startRound, tapRadio, type RoundOptions } from '../../support/rounds.ts';
import { createCourseGolfer, startPlannedRound } from '../../support/strategy.ts';
import type { SceneContext, Scenes } from '../scene.ts';

const STROKES: HoleEntry[] = [5, 5, 2, 6, 5, 5, 4, PICKUP, 6, 4, 5];

const NASSAU_ROUND: RoundOptions = {
  holes: STROKES.map((entry) => [entry, 4, 5, 6]),
  games: [{ format: 'nassau' }],
};

function getHoles(holeCount: number): HoleEntry[][] {
  return STROKES.slice(0, holeCount).map((entry) => [entry]);
}

async function openLiveRound(
  { page, server }: SceneContext,
  options: RoundOptions,
  path = '',
): Promise<void> {
  const { organizer, roundId } = await startRound(server, options);
  await openApp(page, organizer, `/rounds/${roundId}${path}`);
}

async function scoreSeventhHole({ page, server }: SceneContext): Promise<void> {
  const { organizer, roundId } = await startRound(server, { holes: getHoles(6) });
  for (const ageInDays of [21, 14, 7]) await addBogeyRound(organizer, ageInDays);
  await openApp(page, organizer, `/rounds/${roundId}`);
  for (const name of ['5, Bogey', '2', '12–30 ft', 'Hit']) await tapRadio(page, name);
}

async function openDemo({ page, getDemoGolfer }: SceneContext, path: string): Promise<void> {
  await openApp(page, await getDemoGolfer(), path);
}

async function openAsLapsedMember({ page, server }: SceneContext, path: string): Promise<void> {
  const member = await createTestMember(server);
  await expireMembership(server, member);
  await openApp(page, member, path);
}

async function openLatestSummary(context: SceneContext): Promise<void> {
  await openDemo(context, '/play');
  await context.page
    .getByRole('button', { name: /18 holes/ })
    .first()
    .click();
}

export const scenes: Scenes = {
  'play--first-use': async ({ page, server }) => openApp(page, await createTestMember(server), '/play'),
  'play--populated': (context) => openDemo(context, '/play'),
  async 'play--in-progress'({ page, server }) {
    await openApp(page, (await startRound(server, { holes: getHoles(6) })).organizer, '/play');
  },
  async 'play--group-in-progress'({ page, server }) {
    await openApp(page, (await startRound(server, NASSAU_ROUND)).organizer, '/play');
  },
  'round-setup--course': async ({ page, server }) =>
    openApp(page, await createGolferWithCard(server), '/rounds/new'),
  'round-setup--solo': (context) => openDemo(context, '/rounds/new'),
  'round-setup--locked': (context) => openAsLapsedMember(context, '/rounds/new'),
  'live-round--first-tee': (context) =>
    openLiveRound(context, { courseName: 'The Royal and Ancient Links of Upper Windermere' }),
  async 'live-round--with-plan'({ page, server }) {
    const { golfer, roundId } = await startPlannedRound(server, await createCourseGolfer(server));
    await golfer.applyMutation(setRoundDate, { roundId, playedOn: toCalendarDate(server.clock.getNow()) });
    for (const ageInDays of [14, 7]) await addBogeyRound(golfer, ageInDays);
    await openApp(page, golfer, `/rounds/${roundId}`);
    await page.getByRole('tab', { name: /^Hole 7/ }).click();
    for (const name of ['4, Par', '1', 'Right']) await tapRadio(page, name);
  },
  'live-round--scored': scoreSeventhHole,
  async 'live-round--offline'(context) {
    await scoreSeventhHole(context);
    await context.page.context().setOffline(true);
    await tapRadio(context.page, '4, Par');
    await context.page.getByText('No signal. Scores').waitFor();
  },
  async 'live-round--putts-cleared'(context) {
    await openLiveRound(context, { holes: getHoles(2) });
    for (const name of ['3, Par', '2']) await tapRadio(context.page, name);
    await tapButton(context.page, 'Decrease strokes');
  },
  async 'live-round--penalties'(context) {
    await scoreSeventhHole(context);
    await tapButton(context.page, /Penalties/);
  },
  async 'live-round--pressed'(context) {
    await openLiveRound(context, NASSAU_ROUND);
    await tapButton(context.page, 'Press');
  },
  async 'live-round--menu'(context) {
    await openLiveRound(context, {});
    for (const name of ['Pick up', 'Round menu']) await tapButton(context.page, name);
  },
  async 'live-round--finish-early'(context) {
    await openLiveRound(context, { holes: getHoles(11) });
    for (const name of ['Round menu', 'Finish or leave']) await tapButton(context.page, name);
  },
  'round-scorecard--solo': (context) => openLiveRound(context, { holes: getHoles(11) }, '/scorecard'),
  'round-scorecard--group': (context) => openLiveRound(context, NASSAU_ROUND, '/scorecard'),
  'round-summary--finished': openLatestSummary,
  async 'round-summary--scorecard'(context) {
    await openLatestSummary(context);
    await context.page
      .getByRole('button', { name: 'Full card' })
      .evaluate((button) => button.scrollIntoView());
  },
  async 'round-summary--group'(context) {
    await openDemo(context, '/play');
    await tapButton(context.page, /18 holes · Nassau/);
  },
  async 'round-summary--stopped'({ page, server }) {
    const { organizer, roundId } = await startRound(server, { holes: getHoles(8) });
    await organizer.applyMutation(finishRound, { roundId, status: 'abandoned' });
    await openApp(page, organizer, `/rounds/${roundId}/summary`);
  },
  async 'past-round--typed-total'(context) {
    await openDemo(context, '/past-round');
    await context.page.getByRole('textbox', { name: 'Total strokes' }).fill('86');
  },
  async 'past-round--invalid-total'(context) {
    await openDemo(context, '/past-round');
    await context.page.getByRole('textbox', { name: 'Total strokes' }).fill('45');
    await tapButton(context.page, 'Save round');
  },
  async 'past-round--by-hole'(context) {
    await openDemo(context, '/past-round');
    await tapButton(context.page, 'Enter hole by hole');
    for (const strokes of [5, 4, 3, 6, 5, 4, 7, 3]) await tapButton(context.page, new RegExp(`^${strokes},`));
  },
  'past-round--no-course': async ({ page, server }) =>
    openApp(page, await createTestMember(server), '/past-round'),
  'past-round--first-round': async ({ page, server }) =>
    openApp(page, await createGolferWithCard(server), '/past-round'),
  'past-round--locked': (context) => openAsLapsedMember(context, '/past-round'),
  'round-history--populated': (context) => openDemo(context, '/rounds'),
  'round-history--empty': async ({ page, server }) =>
    openApp(page, await createTestMember(server), '/rounds'),
};
