import { createTestMember, expireMembership } from '@golf/server/test/test-account';

import { seedCoach } from '../../../dev/server/seed/coach.ts';
import { pickLessonPhoto } from '../../support/coach.ts';
import { openApp, tapButton } from '../../support/device.ts';
import { denyPermission } from '../../support/media.ts';
import type { SceneContext, Scenes } from '../scene.ts';

async function openTab({ page, server }: SceneContext, tab = 'voice'): Promise<void> {
  await openApp(page, await createTestMember(server, { hasAiConsent: true }), `/coaching-inputs?tab=${tab}`);
}

async function startRecording(context: SceneContext): Promise<void> {
  await openTab(context);
  await tapButton(context.page, 'Record a recap');
  await context.page
    .getByRole('timer')
    .filter({ hasNotText: /^0:0[01]/ })
    .waitFor();
}

async function openTranscript(context: SceneContext): Promise<void> {
  await startRecording(context);
  await tapButton(context.page, 'Stop recording');
  await context.page.getByRole('button', { name: 'Remove Slice' }).waitFor();
}

async function recordOffline(context: SceneContext): Promise<void> {
  await startRecording(context);
  await context.page.context().setOffline(true);
  await tapButton(context.page, 'Stop recording');
  await context.page.getByText('Needs connection').waitFor();
}

async function openDemoEntry({ page, getDemoGolfer }: SceneContext): Promise<void> {
  await openApp(page, await getDemoGolfer(), '/coaching-inputs');
  await tapButton(page, /Bunker trouble/);
}

export const scenes: Scenes = {
  'coaching-inputs--recap': async ({ page, getDemoGolfer }) =>
    openApp(page, await getDemoGolfer(), '/coaching-inputs'),
  'coaching-inputs--recording': startRecording,
  'coaching-inputs--transcript': openTranscript,
  async 'coaching-inputs--tags'(context) {
    await openTranscript(context);
    await tapButton(context.page, 'Add a tag');
  },
  async 'coaching-inputs--saved'(context) {
    await openTranscript(context);
    await tapButton(context.page, 'Save recap');
  },
  'coaching-inputs--offline': recordOffline,
  async 'coaching-inputs--microphone-denied'(context) {
    await denyPermission(context.page, 'microphone');
    await openTab(context);
  },
  'coaching-inputs--pain-points': (context) => openTab(context, 'painPoint'),
  'coaching-inputs--lesson': (context) => openTab(context, 'lessonNote'),
  async 'coaching-inputs--camera-denied'(context) {
    await denyPermission(context.page, 'camera');
    await openTab(context, 'lessonNote');
    await tapButton(context.page, 'Take photo');
  },
  async 'coaching-inputs--lesson-photo'(context) {
    await openTab(context, 'lessonNote');
    await pickLessonPhoto(context.page);
    await context.page.getByRole('button', { name: 'Remove Early extension' }).waitFor();
  },
  'coaching-inputs--entry': openDemoEntry,
  async 'coaching-inputs--entry-edit'(context) {
    await openDemoEntry(context);
    await tapButton(context.page, 'Edit');
  },
  async 'coaching-inputs--entry-offline'(context) {
    await recordOffline(context);
    await tapButton(context.page, 'Save recap');
    await tapButton(context.page, /No words yet/);
  },
  async 'coaching-inputs--lapsed'({ page, server }) {
    const member = await createTestMember(server);
    await seedCoach(server, member);
    await expireMembership(server, member);
    await openApp(page, member, '/coaching-inputs');
  },
};
