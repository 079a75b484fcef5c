import { historyEntryType } from '@golf/domain/history';
import { createTestMember } from '@golf/server/test/test-account';
import type { Page } from '@playwright/test';

import { seedCoach } from '../dev/server/seed/coach.ts';
import { pickLessonPhoto } from './support/coach.ts';
import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { denyPermission } from './support/media.ts';

async function stopRecording(page: Page): Promise<void> {
  await page.getByRole('timer').filter({ hasNotText: '0:00' }).waitFor();
  await tapButton(page, 'Stop recording');
}

async function transcribeRecording(page: Page): Promise<void> {
  await stopRecording(page);
  await expect(page.getByRole('textbox', { name: 'Your recap' })).toHaveValue(/I kept slicing/);
}

test('a saved voice recap plays from the server', async ({ page, server }) => {
  await openApp(page, await createTestMember(server, { hasAiConsent: null }), '/coaching-inputs');
  await tapButton(page, 'Record a recap');
  await tapButton(page, 'Allow');
  await transcribeRecording(page);
  await tapButton(page, 'Save recap');
  await page.reload();

  await tapButton(page, /Slice · Fat chips/);
  await tapButton(page, 'Play recording');

  await expect(page.getByRole('progressbar', { name: 'Playback position' })).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
});

test('a recap recorded offline changes the advice on Home after the upload', async ({ page, server }) => {
  await openApp(page, await createTestMember(server, { hasAiConsent: true }), '/coaching-inputs');
  await tapButton(page, 'Record a recap');
  await page.context().setOffline(true);
  await stopRecording(page);
  await tapButton(page, 'Save recap');
  await tapButton(page, 'Back');

  await page.context().setOffline(false);

  await expect(page.getByText(/Your recap mentioned/)).toBeVisible();
});

test('a discarded recording is deleted from the server', async ({ page, server }) => {
  const member = await createTestMember(server, { hasAiConsent: true });
  await openApp(page, member, '/coach');
  await tapButton(page, 'Recaps and notes');
  await tapButton(page, 'Record a recap');
  const [request] = await Promise.all([
    page.waitForRequest('**/v1/coach/transcribe'),
    transcribeRecording(page),
  ]);

  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');

  const { mediaKey } = request.postDataJSON();
  await expect.poll(() => server.mediaStore.hasFile({ userId: member.userId, mediaKey })).toBe(false);
});

test('a recap typed without a microphone changes the advice on Home', async ({ page, server }) => {
  await denyPermission(page, 'microphone');
  await openApp(page, await createTestMember(server), '/coaching-inputs');
  await page.getByRole('textbox', { name: 'Your recap' }).fill('Putting was great but I kept slicing');

  await tapButton(page, 'Save recap');
  await page.goto('/');

  await expect(page.getByText(/Your recap mentioned.* slice/)).toBeVisible();
});

test('a lesson photo is saved with its text and tags', async ({ page, server }) => {
  const member = await createTestMember(server);
  await openApp(page, member, '/coaching-inputs?tab=lessonNote');
  await pickLessonPhoto(page);
  await page.getByRole('button', { name: 'Remove Early extension' }).waitFor();

  await tapButton(page, 'Save lesson notes');

  await expect
    .poll(() => member.listDocuments(historyEntryType))
    .toMatchObject([{ type: 'lessonNote', faultCodes: ['earlyExtension'], mediaKey: expect.any(String) }]);
});

test('the tags of an earlier recap can be corrected', async ({ page, server }) => {
  const member = await createTestMember(server);
  await seedCoach(server, member);
  await openApp(page, member, '/coaching-inputs');
  await tapButton(page, /Bunker trouble/);
  await tapButton(page, 'Edit');

  await tapButton(page, 'Remove Bunker trouble');
  await tapButton(page, 'Add a tag');
  await page.getByRole('checkbox', { name: 'Nerves' }).click();
  await tapButton(page, 'Done');
  await tapButton(page, 'Save changes');
  await tapButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Fat chips · Nerves' })).toBeVisible();
});
