import type { CoachStyle } from '@golf/domain/profile';
import { createTestMember, expireMembership } from '@golf/server/test/test-account';

import { seedCoach } from '../../../dev/server/seed/coach.ts';
import { seedDemoGolfer } from '../../../dev/server/seed/demo-golfer.ts';
import { sendQuestion } from '../../support/coach.ts';
import { openApp, tapButton } from '../../support/device.ts';
import type { SceneContext, Scenes } from '../scene.ts';

async function openNewChat(
  { page, server }: SceneContext,
  coachStyle: CoachStyle = 'encouraging',
): Promise<void> {
  const providersResponse = page.waitForResponse('**/v1/coach/providers');
  await openApp(page, await createTestMember(server, { coachStyle, hasAiConsent: null }), '/coach');
  await providersResponse;
}

async function openProposedPlan(context: SceneContext): Promise<void> {
  await openNewChat(context, 'analytical');
  await sendQuestion(context.page, '15 minutes indoors, bad knee');
  await context.page.getByRole('button', { name: 'Accept plan' }).waitFor();
}

export const scenes: Scenes = {
  'coach--first-use': openNewChat,
  'coach--conversation': async ({ page, getDemoGolfer }) => openApp(page, await getDemoGolfer(), '/coach'),
  async 'coach--topic'(context) {
    await openNewChat(context, 'edgy');
    await sendQuestion(context.page, 'why do i keep slicin my driver');
    await context.page.getByText('A slice curves').waitFor();
  },
  async 'coach--round-review'({ page, server }) {
    await openApp(page, await seedDemoGolfer(server), '/coach');
    await sendQuestion(page, 'Review my last round');
    await page.getByText('Open the round').waitFor();
  },
  async 'coach--strokes-lost'({ page, server }) {
    await openApp(page, await seedDemoGolfer(server), '/coach');
    await sendQuestion(page, 'Where am I losing shots?');
    await page.getByText('You’re strongest in').waitFor();
  },
  async 'coach--pain'(context) {
    await openNewChat(context, 'loose');
    await sendQuestion(context.page, 'My elbow hurts after the range');
    await context.page.getByText('Log an injury').waitFor();
  },
  async 'coach--change-plan'(context) {
    await openProposedPlan(context);
    await tapButton(context.page, 'Change');
  },
  async 'coach--plan-accepted'(context) {
    await openProposedPlan(context);
    await tapButton(context.page, 'Accept plan');
  },
  async 'coach--typing'(context) {
    await context.page.route('**/v1/coach/ask', () => undefined);
    await openNewChat(context);
    await tapButton(context.page, 'What should I work on?');
  },
  async 'coach--offline'(context) {
    await openNewChat(context);
    await context.page.context().setOffline(true);
    await sendQuestion(context.page, 'How do I get out of wet sand?');
    await context.page.getByRole('button', { name: 'Try again' }).waitFor();
  },
  async 'coach--consent'(context) {
    await context.page.route('**/v1/coach/providers', (route) =>
      route.fulfill({ json: { chat: 'api.example.com', transcription: null } }),
    );
    await openNewChat(context);
    await sendQuestion(context.page, 'Why do I slice?');
  },
  async 'coach--style'(context) {
    await openNewChat(context);
    await tapButton(context.page, /Options/);
  },
  async 'coach--lapsed'({ page, server }) {
    const member = await createTestMember(server);
    await seedCoach(server, member);
    await expireMembership(server, member);
    await openApp(page, member, '/coach');
  },
};
