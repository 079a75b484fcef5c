import {
  confirmMilestone,
  listStages,
  MILESTONES,
  saveStageAttempt,
  type ChallengerKind,
} from '@golf/domain/loops';
import { drillLogType, listPersonalBests, saveDrillLog } from '@golf/domain/practice';
import { saveLimitation } from '@golf/domain/profile';
import { getFinishedRounds, roundType } from '@golf/domain/rounds';
import { buildAttemptArgs } from '@golf/domain/test/loop-builders';
import { buildDrillLog, buildLimitation } from '@golf/domain/test/practice-builders';
import { createTestMember, expireMembership } from '@golf/server/test/test-account';

import { openApp, tapButton } from '../../support/device.ts';
import { addBogeyRound } from '../../support/past-rounds.ts';
import { tapRadio } from '../../support/rounds.ts';
import type { SceneContext, Scenes } from '../scene.ts';

async function openDemo({ page, getDemoGolfer }: SceneContext, path: string): Promise<void> {
  await openApp(page, await getDemoGolfer(), path);
}

/** Opens `path` for a beginner who has completed the first `milestoneCount` milestones. */
async function openBeginner({ page, server }: SceneContext, path: string, milestoneCount = 0): Promise<void> {
  const golfer = await createTestMember(server, { level: 'beginner' });
  for (const { id, goal } of MILESTONES.slice(0, milestoneCount)) {
    if (goal.type === 'round') await addBogeyRound(golfer, 1);
    else await golfer.applyMutation(confirmMilestone, { milestoneId: id });
  }
  await openApp(page, golfer, path);
}

async function openInjuredBeginner({ page, server }: SceneContext, path: string): Promise<void> {
  const golfer = await createTestMember(server, { level: 'beginner' });
  await golfer.applyMutation(saveLimitation, buildLimitation());
  await openApp(page, golfer, path);
}

async function openRecap({ page, server }: SceneContext, margins: number[]): Promise<void> {
  const golfer = await createTestMember(server);
  await golfer.applyMutation(saveStageAttempt, buildAttemptArgs('break90', 1, [-3, -1]));
  const attempt = buildAttemptArgs('break90', 1, margins);
  await golfer.applyMutation(saveStageAttempt, attempt);
  await openApp(page, golfer, `/loops/attempts/${attempt.id}`);
}

async function openFinishedLoop({ page, server }: SceneContext, kind: ChallengerKind): Promise<void> {
  const golfer = await createTestMember(server);
  for (const { stageNumber } of listStages(kind))
    await golfer.applyMutation(saveStageAttempt, buildAttemptArgs(kind, stageNumber));
  await openApp(page, golfer, `/loops/${kind}`);
}

async function openRoundCard({ page, getDemoGolfer }: SceneContext, look: string): Promise<void> {
  const golfer = await getDemoGolfer();
  const finishedRound = getFinishedRounds(await golfer.listDocuments(roundType), golfer.userId).at(-1);
  await openApp(page, golfer, `/share/round/${finishedRound?.round.id}`);
  await tapRadio(page, look);
}

async function openReminders(context: SceneContext, permission: string): Promise<void> {
  await context.page.addInitScript(
    (value) => localStorage.setItem('notificationPermission', value),
    permission,
  );
  await openDemo(context, '/reminders');
}

async function scrollToText({ page }: SceneContext, text: string): Promise<void> {
  await page.getByText(text, { exact: true }).scrollIntoViewIfNeeded();
}

export const scenes: Scenes = {
  'loops--list': (context) => openDemo(context, '/loops'),
  'loops--first-use': (context) => openBeginner(context, '/loops'),
  'loops--beginner-home': (context) => openBeginner(context, '/'),
  'starter--path': (context) => openBeginner(context, '/loops/starter', 3),
  'starter--lesson': (context) => openBeginner(context, '/loops/starter/grip'),
  'starter--complete': (context) => openBeginner(context, '/loops/starter/tee-shots', 7),
  'starter--first-nine': (context) => openBeginner(context, '/loops/starter/first-nine'),
  'starter--etiquette': (context) => openBeginner(context, '/', 8),
  'starter--on-hold': (context) => openInjuredBeginner(context, '/loops/starter/tee-shots'),
  async 'starter--plan'(context) {
    await openBeginner(context, '/loops/starter/first-putts');
    await scrollToText(context, 'Your practice plan');
  },
  async 'starter--term'(context) {
    await openBeginner(context, '/loops/starter/scoring');
    await context.page.getByRole('link', { name: 'double bogey' }).click();
  },
  async 'starter--quiz'(context) {
    await openBeginner(context, '/loops/starter/pace');
    await tapButton(context.page, 'Answer 3 questions');
    await tapRadio(context.page, 'Three minutes');
  },
  'challenger--path': (context) => openDemo(context, '/loops/break90'),
  async 'challenger--green'(context) {
    await openDemo(context, '/loops/break90');
    await scrollToText(context, 'Show on Home');
  },
  'challenger--finished': (context) => openFinishedLoop(context, 'break100'),
  'challenger--stage': (context) => openDemo(context, '/loops/break90/short-game'),
  async 'challenger--attempts'(context) {
    await openDemo(context, '/loops/break90/short-putts');
    await scrollToText(context, 'Your attempts');
  },
  'challenger--injured': (context) => openInjuredBeginner(context, '/loops/break90/tee-shots'),
  'challenger--upright': (context) => openInjuredBeginner(context, '/loops/break100/short-putts'),
  'challenger--on-hold': (context) => openInjuredBeginner(context, '/loops/break100'),
  async 'challenger--lapsed'({ page, server }) {
    const golfer = await createTestMember(server);
    await expireMembership(server, golfer);
    await openApp(page, golfer, '/loops/break90/tee-shots/scoring');
  },
  async 'challenger--scoring'(context) {
    await openDemo(context, '/loops/break90/approach/scoring');
    for (const name of ['On the green', 'Missed', 'Missed', 'On the green', 'Missed'])
      await tapButton(context.page, name);
  },
  'challenger--passed': (context) => openRecap(context, [2, 1]),
  'challenger--short': (context) => openRecap(context, [1, -2]),
  'share--round': (context) => openRoundCard(context, 'Forest'),
  'share--round-morning': (context) => openRoundCard(context, 'Morning'),
  async 'share--stage'(context) {
    await openRecap(context, [2, 1]);
    await tapButton(context.page, 'Share');
  },
  async 'share--challenger'(context) {
    await openFinishedLoop(context, 'break80');
    await tapButton(context.page, 'Share your medal');
    await tapRadio(context.page, 'Sunset');
  },
  'share--starter': (context) => openBeginner(context, '/share/loop/starter', MILESTONES.length),
  async 'share--personal-best'({ page, getDemoGolfer }) {
    const golfer = await getDemoGolfer();
    const log = listPersonalBests(await golfer.listDocuments(drillLogType)).at(-1);
    await openApp(page, golfer, `/share/best/${log?.id}`);
    await tapRadio(page, 'Sunset');
  },
  async 'reminders--offer'({ page, server }) {
    const golfer = await createTestMember(server);
    await golfer.applyMutation(saveDrillLog, buildDrillLog({ result: 0 }));
    await openApp(page, golfer, '/drills/clock-drill');
    for (const name of ['Practice this drill', /^Increase/, /^Increase/]) await tapButton(page, name);
    await tapRadio(page, '4');
    await tapButton(page, 'Finish');
    await page.getByText('Remind me').scrollIntoViewIfNeeded();
  },
  'reminders--undetermined': (context) => openReminders(context, 'undetermined'),
  'reminders--granted': (context) => openReminders(context, 'granted'),
  'reminders--denied': (context) => openReminders(context, 'denied'),
};
