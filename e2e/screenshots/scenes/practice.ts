import { createPracticePlan, saveDrillLog, startPracticePlan } from '@golf/domain/practice';
import { saveLimitation, type Limitation } from '@golf/domain/profile';
import { buildDrillLog, buildLimitation, buildPracticePlan } from '@golf/domain/test/practice-builders';
import { createTestMember, expireMembership } from '@golf/server/test/test-account';
import type { Page } from '@playwright/test';

import { openApp, tapButton } from '../../support/device.ts';
import type { SceneContext, Scenes } from '../scene.ts';

async function openDemo(
  { page, getDemoGolfer }: SceneContext,
  path: string,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await openApp(page, await getDemoGolfer(), path);
  for (const name of buttonNames) await page.getByRole('button', { name }).first().click();
}

async function openInjured(
  { page, server }: SceneContext,
  path: string,
  injury: Partial<Limitation> = {},
): Promise<void> {
  const golfer = await createTestMember(server);
  await golfer.applyMutation(saveLimitation, buildLimitation(injury));
  await openApp(page, golfer, path);
}

/** Opens a chipping plan whose first drill is done. `path` defaults to its session. */
async function openSession({ page, server }: SceneContext, path?: string): Promise<void> {
  const golfer = await createTestMember(server);
  const plan = buildPracticePlan(['brush-the-grass', 'towel-ladder', 'bucket-challenge'], {
    title: 'Short Game',
    location: 'backyard',
  });
  await golfer.applyMutation(createPracticePlan, plan);
  await golfer.applyMutation(startPracticePlan, plan);
  await golfer.applyMutation(
    saveDrillLog,
    buildDrillLog({ drillId: 'towel-ladder', category: 'shortGame', result: 5 }),
  );
  await golfer.applyMutation(
    saveDrillLog,
    buildDrillLog({
      planId: plan.id,
      drillId: 'brush-the-grass',
      category: 'shortGame',
      result: 11,
      minutes: 3,
    }),
  );
  await openApp(page, golfer, path ?? `/plans/${plan.id}/session`);
}

async function enterResult(page: Page, result: number): Promise<void> {
  for (let count = 0; count < result; count += 1) await tapButton(page, 'Increase result');
  await page.getByRole('radio', { name: '4' }).click();
}

async function openPainPoints({ page, server }: SceneContext): Promise<void> {
  await openApp(page, await createTestMember(server), '/pain-points');
  await tapButton(page, /Putting/);
  await page.getByRole('checkbox', { name: 'Missed short putts' }).click();
}

export const scenes: Scenes = {
  'practice--populated': (context) => openDemo(context, '/practice'),
  async 'practice--links'({ page, getDemoGolfer }) {
    await openApp(page, await getDemoGolfer(), '/practice');
    await page.getByText('Nothing sore').scrollIntoViewIfNeeded();
  },
  async 'practice--history'(context) {
    await openDemo(context, '/practice');
    await context.page
      .getByRole('button', { name: /min · Putting green/ })
      .last()
      .scrollIntoViewIfNeeded();
  },
  'practice--first-use': async ({ page, server }) =>
    openApp(page, await createTestMember(server, { level: 'beginner' }), '/practice'),
  'practice--interrupted': (context) => openSession(context, '/practice'),
  'planner--form': (context) => openDemo(context, '/planner'),
  async 'planner--focus'(context) {
    await openInjured(context, '/planner?minutes=45&category=shortGame');
    await context.page.getByText('Pick another place').scrollIntoViewIfNeeded();
  },
  'planner--long-plan': (context) => openDemo(context, '/planner?minutes=90&location=range', 'Build my plan'),
  'planner--plan': (context) => openDemo(context, '/planner', 'Build my plan'),
  'planner--swap': (context) => openDemo(context, '/planner', 'Build my plan', /^Swap/),
  async 'planner--sore-back'(context) {
    await openInjured(context, '/planner?minutes=15&category=shortGame');
    await tapButton(context.page, 'Build my plan');
  },
  async 'planner--injury-switch-off'(context) {
    await openInjured(context, '/planner');
    await context.page.getByRole('switch').click();
    await tapButton(context.page, 'Build my plan');
  },
  async 'planner--rest'(context) {
    await openInjured(context, '/planner?category=teeShots', { severity: 3 });
    await tapButton(context.page, 'Build my plan');
  },
  async 'planner--locked'({ page, server }) {
    const golfer = await createTestMember(server);
    await expireMembership(server, golfer);
    await openApp(page, golfer, '/planner');
  },
  'plans--empty': async ({ page, server }) => openApp(page, await createTestMember(server), '/plans'),
  'plans--populated': (context) => openDemo(context, '/plans'),
  'plan--scheduled': (context) => openDemo(context, '/plans', /Tomorrow/),
  'plan--schedule': (context) => openDemo(context, '/plans', /Tomorrow/, /^Schedule/),
  'plan--finished': (context) => openDemo(context, '/plans', /Yesterday/),
  'plan--correction': (context) => openDemo(context, '/plans', /Yesterday/, /^Correct/),
  async 'drill-session--counting'(context) {
    await openSession(context);
    await tapButton(context.page, /Start timer/);
    await enterResult(context.page, 7);
  },
  async 'drill-session--all-drills'(context) {
    await openSession(context);
    await tapButton(context.page, 'All drills');
  },
  async 'drill-session--this-hurts'(context) {
    await openSession(context);
    await tapButton(context.page, 'This hurts');
    await context.page.getByRole('checkbox', { name: 'Elbow' }).click();
  },
  async 'drill-session--complete'(context) {
    await openSession(context);
    await enterResult(context.page, 7);
    await tapButton(context.page, 'Next drill');
    await tapButton(context.page, 'Skip');
  },
  'drills--library': (context) => openDemo(context, '/drills'),
  'drills--category': (context) => openDemo(context, '/drills', /^All \d+ Short Game drills/),
  'drills--filters': (context) => openDemo(context, '/drills', 'Filters'),
  async 'drills--search'(context) {
    await openInjured(context, '/drills');
    await context.page.getByRole('textbox').fill('nerves');
  },
  async 'drills--no-match'(context) {
    await openDemo(context, '/drills');
    await context.page.getByRole('textbox').fill('tennis');
  },
  'drill--detail': (context) => openDemo(context, '/drills/chair-drill'),
  async 'drill--results'(context) {
    await openDemo(context, '/plans', /Yesterday/, /· target/);
    await context.page.getByText('Helps with').scrollIntoViewIfNeeded();
  },
  'drill--contraindicated': (context) => openInjured(context, '/drills/splash-the-island'),
  'drill--left-handed-metric': async ({ page, server }) =>
    openApp(
      page,
      await createTestMember(server, { handedness: 'left', distanceUnit: 'meters' }),
      '/drills/headcover-outside',
    ),
  'limitations--recovered': (context) => openDemo(context, '/limitations'),
  'limitations--add': (context) => openDemo(context, '/limitations', 'Knee injury'),
  'limitations--active': (context) => openInjured(context, '/limitations', { severity: 2 }),
  'pain-points--checklist': openPainPoints,
  async 'pain-points--categories'(context) {
    await openPainPoints(context);
    await tapButton(context.page, 'Done');
  },
  async 'pain-points--saved'(context) {
    await openPainPoints(context);
    await tapButton(context.page, 'Done');
    await tapButton(context.page, 'Save 1 pain point');
  },
};
