import { practicePlanType } from '@golf/domain/practice';
import { profileType } from '@golf/domain/profile';
import { createTestMember } from '@golf/server/test/test-account';

import { seedCoach } from '../dev/server/seed/coach.ts';
import { sendQuestion } from './support/coach.ts';
import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';

test('accepting a revised plan creates it once', async ({ page, server }) => {
  const member = await createTestMember(server);
  await openApp(page, member, '/coach');
  await sendQuestion(page, 'half an hour indoors, bad knee');
  await tapButton(page, 'Change');
  await tapButton(page, 'Make it shorter');
  await page.getByText('20 minutes indoors', { exact: true }).waitFor();

  await page.getByRole('button', { name: 'Accept plan' }).last().click();
  await page.reload();

  await expect(page.getByText('Added to Practice')).toBeVisible();
  await expect
    .poll(() => member.listDocuments(practicePlanType))
    .toMatchObject([{ source: 'chat', minutes: 20, location: 'indoor' }]);
});

test('a long answer is shown from its first line', async ({ page, server }) => {
  const member = await createTestMember(server);
  await seedCoach(server, member);
  await openApp(page, member, '/coach');

  await sendQuestion(page, 'why do i shank it');

  await expect(page.getByText('A shank comes off the hosel')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Put a headcover just outside the ball')).toBeInViewport();
});

test('a question asked offline can be retried after a restart', async ({ page, server }) => {
  await openApp(page, await createTestMember(server), '/coach');
  await page.getByRole('textbox').waitFor();
  await page.context().setOffline(true);
  await sendQuestion(page, 'why do i shank it');
  await expect(page.getByRole('alert')).toContainText('Not sent');

  await page.context().setOffline(false);
  await page.reload();
  await tapButton(page, 'Try again');

  await expect(page.getByText('A shank comes off the hosel')).toBeVisible();
});

test('a question asked offline shows one connection notice', async ({ page, server }) => {
  await openApp(page, await createTestMember(server), '/coach');
  await page.getByRole('textbox').waitFor();
  await page.context().setOffline(true);

  await sendQuestion(page, 'why do i shank it');
  await page.getByRole('button', { name: 'Try again' }).waitFor();

  await expect(page.getByText('Needs connection')).toHaveCount(1);
});

test('declining outside AI still gets an answer', async ({ page, server }) => {
  const member = await createTestMember(server, { hasAiConsent: null });
  await page.route('**/v1/coach/providers', (route) =>
    route.fulfill({ json: { chat: 'api.example.com', transcription: null } }),
  );
  await Promise.all([page.waitForResponse('**/v1/coach/providers'), openApp(page, member, '/coach')]);
  await sendQuestion(page, 'why do i shank it');

  await tapButton(page, 'Use the built-in coach');

  await expect(page.getByText('A shank comes off the hosel')).toBeVisible();
  expect(await member.listDocuments(profileType)).toMatchObject([{ hasAiConsent: false }]);
});

test('clearing the chat returns to the welcome', async ({ page, server }) => {
  const member = await createTestMember(server);
  await seedCoach(server, member);
  await openApp(page, member, '/coach');

  await tapButton(page, /Options/);
  await tapButton(page, 'Clear chat');
  await tapButton(page, 'Delete messages');

  await expect(page.getByText('Ask in your own words')).toBeVisible();
});
