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

/** Seeds a separate demo golfer, because a question changes the chat that other scenes show. */
async function askAsDemoGolfer(
  { page, server }: SceneContext,
  question: string,
  expectedText: string,
): Promise<void> {
  await openApp(page, await seedDemoGolfer(server), '/coach');
  await sendQuestion(page, question);
  await page.getByText(expectedText).waitFor();
}

export const scenes: Scenes = {
  'coach--first-use': openNewChat,
  'coach--conversation': async ({ page, getDemoGolfer }) => openApp(page, await getDemoGolfer(), '/coach'),
  async 'coach--topic'(context) {
    await openNewChat(context, 'edgy');
    await sendQuestion(context.page, 'why do i keep slicin my driver');
    await context.page.getByText('A slice curves').waitFor();
  },
  'coach--round-review': (context) => askAsDemoGolfer(context, 'Review my last round', 'Open the round'),
  'coach--strokes-lost': (context) =>
    askAsDemoGolfer(context, 'Where am I losing shots?', 'You’re strongest in'),
  'coach--stats': (context) => askAsDemoGolfer(context, 'Show my stats', 'Open Progress'),
  'coach--vitality': (context) => askAsDemoGolfer(context, 'How is my Vitality?', 'Only drills go higher'),
  async 'coach--emergency'(context) {
    await openNewChat(context);
    await sendQuestion(context.page, 'my chest feels tight');
    await context.page.getByText('Stop playing now').waitFor();
  },
  async 'coach--error'(context) {
    await context.page.route('**/v1/coach/ask', (route) =>
      route.fulfill({
        status: 504,
        json: { code: 'coachUnavailable', message: 'The coach took too long to answer. Try again.' },
      }),
    );
    await openNewChat(context);
    await tapButton(context.page, 'Why do I slice?');
    await context.page.getByRole('alert').waitFor();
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
