import { createTestMember } from '@golf/server/test/test-account';
import type { Locator } from '@playwright/test';

import { openApp, tapButton } from '../../support/device.ts';
import { startRound } from '../../support/rounds.ts';
import { createCourseGolfer, enterStrokes, startPlannedRound } from '../../support/strategy.ts';
import { setPhoneInRange, showWatch, tapWatchButtons } from '../../support/watch.ts';
import type { SceneContext, Scenes } from '../scene.ts';

async function openWatchRound({ page, server }: SceneContext, scoredHoleCount: number): Promise<Locator> {
  const round = await startPlannedRound(server, await createCourseGolfer(server));
  await enterStrokes(round, Array(scoredHoleCount).fill(5));
  const watch = await showWatch(page);
  await openApp(page, round.golfer, `/rounds/${round.roundId}`);
  await watch.getByRole('heading', { name: /^Hole/ }).waitFor();
  return watch;
}

async function openWatchSettings({ page, server }: SceneContext, status: string): Promise<void> {
  await page.addInitScript((value) => localStorage.setItem('watch:status', value), status);
  await openApp(page, await createTestMember(server), '/settings/watch');
  await page.getByText('On the course').waitFor();
}

export const scenes: Scenes = {
  async 'watch--no-round'({ page, server }) {
    await showWatch(page);
    await openApp(page, await createTestMember(server), '/settings');
    await page.getByText('Connected').waitFor();
  },
  async 'watch--scoring'(context) {
    await tapWatchButtons(await openWatchRound(context, 6), 'Increase strokes', '2 Putts');
  },
  async 'watch--out-of-reach'(context) {
    await setPhoneInRange(await openWatchRound(context, 3), false);
  },
  async 'watch--unscored-hole'(context) {
    await tapWatchButtons(await openWatchRound(context, 17), 'Next hole');
  },
  async 'watch--round-complete'({ page, server }) {
    const { organizer, roundId } = await startRound(server, { holes: Array(18).fill([5]) });
    const watch = await showWatch(page);
    await openApp(page, organizer, `/rounds/${roundId}`);
    await tapButton(page, 'Finish round');
    await watch.getByText('Round complete').waitFor();
  },
  'watch-settings--connected': (context) => openWatchSettings(context, 'connected'),
  'watch-settings--installed': (context) => openWatchSettings(context, 'installed'),
  'watch-settings--not-installed': (context) => openWatchSettings(context, 'notInstalled'),
  'watch-settings--not-paired': (context) => openWatchSettings(context, 'notPaired'),
};
