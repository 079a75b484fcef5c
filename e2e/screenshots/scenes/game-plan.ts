import type { ProfileSettings } from '@golf/domain/profile';
import { finishRound } from '@golf/domain/rounds';
import { createStandardClubs, generateGamePlanEndpoint, saveBag } from '@golf/domain/strategy';
import { createTestMember, expireMembership } from '@golf/server/test/test-account';

import { seedRounds } from '../../../dev/server/seed/rounds.ts';
import { openApp, tapButton } from '../../support/device.ts';
import {
  createCourseGolfer,
  enterStrokes,
  startHomeRound,
  startPlannedRound,
  type StartedRound,
} from '../../support/strategy.ts';
import type { SceneContext, Scenes } from '../scene.ts';

const GENERATE_URL = `**${generateGamePlanEndpoint.path}`;

async function planRound(
  { server }: SceneContext,
  settings?: Partial<ProfileSettings>,
): Promise<StartedRound> {
  return startPlannedRound(server, await createCourseGolfer(server, settings));
}

async function openHole(
  context: SceneContext,
  holeNumber: number,
  settings?: Partial<ProfileSettings>,
): Promise<void> {
  const { golfer, planPath } = await planRound(context, settings);
  await openApp(context.page, golfer, `${planPath}?playOrderIndex=${holeNumber - 1}`);
  await context.page.getByRole('heading', { name: `Hole ${holeNumber}` }).waitFor();
}

async function openOverview({ page, server }: SceneContext): Promise<void> {
  const courseGolfer = await createCourseGolfer(server);
  await seedRounds(server, courseGolfer.golfer, [courseGolfer.homeCard, courseGolfer.homeCard]);
  const { golfer, planPath } = await startPlannedRound(server, courseGolfer);
  await openApp(page, golfer, planPath);
}

async function openUnplannedRound(
  { page, server }: SceneContext,
  prepareRound: (round: StartedRound) => Promise<unknown>,
): Promise<void> {
  const round = await startHomeRound(await createCourseGolfer(server));
  await round.golfer.applyMutation(saveBag, { clubs: createStandardClubs(150) });
  await prepareRound(round);
  await openApp(page, round.golfer, round.planPath);
}

async function openLayoutTab(context: SceneContext, holeNumber: number, tabName: string): Promise<void> {
  const { golfer, homeCard } = await planRound(context);
  await openApp(context.page, golfer, `/hole-layouts?courseCardId=${homeCard.id}&holeNumber=${holeNumber}`);
  await context.page.getByRole('radio', { name: tabName }).click();
}

async function openBag(context: SceneContext): Promise<void> {
  await openApp(context.page, (await planRound(context)).golfer, '/bag');
}

async function scrollToText({ page }: SceneContext, text: string | RegExp): Promise<void> {
  await page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const scenes: Scenes = {
  'game-plan--overview': openOverview,
  async 'game-plan--keys'(context) {
    await openOverview(context);
    await scrollToText(context, /^Be patient on/);
  },
  async 'game-plan--routes'(context) {
    await openOverview(context);
    await context.page.getByText('Tee to green').evaluate((element) => element.scrollIntoView());
  },
  'game-plan--dogleg': (context) => openHole(context, 7),
  'game-plan--par-5': (context) => openHole(context, 2),
  'game-plan--par-3': (context) => openHole(context, 3),
  'game-plan--double-hazard': (context) => openHole(context, 4),
  'game-plan--lay-up-in-meters': (context) => openHole(context, 5, { distanceUnit: 'meters' }),
  'game-plan--neutral-hole': (context) => openHole(context, 6),
  async 'game-plan--hole-details'(context) {
    await openHole(context, 1);
    await tapButton(context.page, 'Show the details');
  },
  async 'game-plan--regenerate-during-play'(context) {
    const round = await planRound(context);
    await enterStrokes(round, [5]);
    await openApp(context.page, round.golfer, round.planPath);
    await tapButton(context.page, 'Regenerate');
  },
  async 'game-plan--outdated'(context) {
    const { golfer, planPath } = await planRound(context);
    await golfer.applyMutation(saveBag, { clubs: createStandardClubs(140) });
    await openApp(context.page, golfer, planPath);
  },
  'game-plan--loading': (context) =>
    openUnplannedRound(context, () => context.page.route(GENERATE_URL, () => undefined)),
  'game-plan--offline': (context) =>
    openUnplannedRound(context, () => context.page.route(GENERATE_URL, (route) => route.abort())),
  'game-plan--error': (context) =>
    openUnplannedRound(context, () =>
      context.page.route(GENERATE_URL, (route) =>
        route.fulfill({
          status: 500,
          json: { code: 'serverError', message: 'Something went wrong on our side. Try again.' },
        }),
      ),
    ),
  'game-plan--locked': (context) =>
    openUnplannedRound(context, ({ golfer }) => expireMembership(context.server, golfer)),
  'game-plan--play-started': (context) => openUnplannedRound(context, (round) => enterStrokes(round, [5])),
  async 'live-round--strategy-line'(context) {
    const { golfer, roundId } = await planRound(context);
    await openApp(context.page, golfer, `/rounds/${roundId}`);
  },
  async 'round-summary--plan-comparison'(context) {
    const round = await planRound(context);
    await enterStrokes(round, [5, 5, 6, 5, 4, 5, 8, 3, 6, 4, 5, 4, 5, 6, 4, 4, 5, 7]);
    await round.golfer.applyMutation(finishRound, { roundId: round.roundId, status: 'finished' });
    await openApp(context.page, round.golfer, `/rounds/${round.roundId}/summary`);
    await scrollToText(context, /You made your target/);
  },
  'hole-layout--shape': (context) => openLayoutTab(context, 7, 'Shape'),
  'hole-layout--empty': (context) => openLayoutTab(context, 6, 'Trouble'),
  async 'hole-layout--trouble'(context) {
    await openLayoutTab(context, 1, 'Trouble');
    await tapButton(context.page, /^Bunker left/);
  },
  'hole-layout--green': (context) => openLayoutTab(context, 3, 'Green'),
  'hole-layout--wind': (context) => openLayoutTab(context, 7, 'Wind'),
  async 'hole-layout--hole-picker'(context) {
    await openLayoutTab(context, 7, 'Shape');
    await tapButton(context.page, 'Choose a hole');
  },
  'bag--first-use': async ({ page, server }) => openApp(page, await createTestMember(server), '/bag'),
  'bag--populated': openBag,
  async 'bag--wide-gap'(context) {
    await openBag(context);
    await scrollToText(context, /wide gap/);
  },
  async 'bag--invalid-distance'(context) {
    await openBag(context);
    await tapButton(context.page, /^Driver/);
    await context.page.getByLabel(/^Distance in/).fill('2360');
    await tapButton(context.page, 'Save');
  },
  async 'bag--add-club'(context) {
    await openBag(context);
    await tapButton(context.page, 'Add a club');
  },
};
