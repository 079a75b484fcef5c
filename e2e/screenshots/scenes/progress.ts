import { saveHistoryEntry } from '@golf/domain/history';
import { DAY_MS } from '@golf/domain/primitives';
import { createTestMember } from '@golf/server/test/test-account';
import type { Page } from '@playwright/test';

import { openApp, tapButton } from '../../support/device.ts';
import { addBogeyRound } from '../../support/past-rounds.ts';
import { addWeeklyTotals } from '../../support/progress.ts';
import type { SceneContext, Scenes } from '../scene.ts';

const LONG_PRESS_MS = 600;

async function openDemo({ page, getDemoGolfer }: SceneContext, path: string): Promise<Page> {
  await openApp(page, await getDemoGolfer(), path);
  return page;
}

async function openAsNewMember({ page, server }: SceneContext, path: string): Promise<void> {
  await openApp(page, await createTestMember(server), path);
}

/** Opens `path` for a golfer whose only round was 10 days ago. */
async function openAfterOneRound({ page, server }: SceneContext, path: string): Promise<void> {
  const golfer = await createTestMember(server);
  await addBogeyRound(golfer, 10);
  await openApp(page, golfer, path);
}

async function openWithRecurringFault({ page, server }: SceneContext, path: string): Promise<Page> {
  const golfer = await createTestMember(server);
  for (const [index, type] of (['voice', 'painPoint', 'lessonNote', 'voice'] as const).entries()) {
    await golfer.applyMutation(
      saveHistoryEntry,
      {
        id: crypto.randomUUID(),
        type,
        text: 'Sliced three drives into the trees on the back nine, and got quick whenever I tried to hit it hard.',
        categories: ['teeShots'],
        faultCodes: ['slice', 'quickTempo'],
        mediaKey: null,
      },
      new Date(Date.now() - (2 + index * 13) * DAY_MS),
    );
  }
  await openApp(page, golfer, path);
  return page;
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const scenes: Scenes = {
  'home--populated': (context) => openDemo(context, '/'),
  'home--scrolled': async (context) => scrollToText(await openDemo(context, '/'), 'See progress'),
  'home--first-use': (context) => openAsNewMember(context, '/'),
  async 'home--first-use-tiles'(context) {
    await openAsNewMember(context, '/');
    await scrollToText(context.page, 'Daily rule');
  },
  'home--fading': (context) => openAfterOneRound(context, '/'),
  'diagnosis--populated': (context) => openDemo(context, '/diagnosis'),
  'diagnosis--scrolled': async (context) =>
    scrollToText(await openDemo(context, '/diagnosis'), 'Update my pain points'),
  'diagnosis--one-round': (context) => openAfterOneRound(context, '/diagnosis'),
  'diagnosis--first-use': (context) => openAsNewMember(context, '/diagnosis'),
  'progress--vitality': (context) => openDemo(context, '/progress'),
  async 'progress--scrubbing'(context) {
    const page = await openDemo(context, '/progress');
    await page.getByRole('img', { name: /Vitality chart/ }).hover();
    await page.mouse.down();
    await page.waitForTimeout(LONG_PRESS_MS);
  },
  'progress--drills': async (context) => scrollToText(await openDemo(context, '/progress'), 'sessions)'),
  'progress--breakthroughs': async (context) => scrollToText(await openDemo(context, '/progress'), 'See all'),
  'progress--recurring-faults': async (context) =>
    scrollToText(await openWithRecurringFault(context, '/progress'), 'Keeps returning'),
  'progress--first-use': (context) => openAsNewMember(context, '/progress'),
  'progress--one-round': (context) => openAfterOneRound(context, '/progress'),
  'stats--populated': (context) => openDemo(context, '/progress?section=stats'),
  'stats--fairways': async (context) =>
    scrollToText(await openDemo(context, '/progress?section=stats'), 'Left'),
  'stats--tiles': async (context) =>
    scrollToText(await openDemo(context, '/progress?section=stats'), 'Three-putts'),
  'stats--trend': async (context) => tapButton(await openDemo(context, '/progress?section=stats'), /^Greens/),
  'stats--one-round': (context) => openAfterOneRound(context, '/progress?section=stats'),
  'stats--empty': (context) => openAsNewMember(context, '/progress?section=stats'),
  'timeline--populated': (context) => openDemo(context, '/progress?section=history'),
  'timeline--notes': (context) => openWithRecurringFault(context, '/progress?section=history'),
  'timeline--empty': (context) => openAsNewMember(context, '/progress?section=history'),
  'handicap--populated': (context) => openDemo(context, '/handicap'),
  async 'handicap--full-record'({ page, server }) {
    const golfer = await createTestMember(server);
    await addWeeklyTotals(
      golfer,
      [84, 93, 90, 96, 88, 91, 85, 94, 89, 87, 98, 90, 86, 92, 83, 89, 95, 85, 88, 84],
    );
    await openApp(page, golfer, '/handicap');
    await scrollToText(page, 'Drops out next');
  },
  'handicap--differentials': async (context) =>
    scrollToText(await openDemo(context, '/handicap'), 'Nines of'),
  'handicap--working': async (context) => tapButton(await openDemo(context, '/handicap'), /Nines of/),
  'handicap--need-rounds': (context) => openAfterOneRound(context, '/progress?section=handicap'),
};
