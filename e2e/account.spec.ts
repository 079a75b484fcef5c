import { text } from 'node:stream/consumers';

import { membershipType } from '@golf/domain/membership';
import { profileType } from '@golf/domain/profile';
import { createRound } from '@golf/domain/rounds';
import { buildRoundArgs } from '@golf/domain/test/builders';
import { requestDeletion } from '@golf/server/src/account/request-deletion';
import { createTestAccount, createTestMember } from '@golf/server/test/test-account';

import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { createNonMember } from './support/membership.ts';
import { advanceOnboarding } from './support/onboarding.ts';

function hasStoredAccount(page, { userId }) {
  return page.evaluate((id) => Object.keys(localStorage).some((key) => key.includes(id)), userId);
}

async function completeOnboarding(page, account) {
  await openApp(page, account);
  await advanceOnboarding(page, 6);
  await tapButton(page, 'Nothing hurts');
}

test('unlocks the app with a purchase after onboarding', async ({ page, server }) => {
  const account = await createTestAccount(server);
  await completeOnboarding(page, account);

  await page.getByRole('radio', { name: /Monthly/ }).click();
  await tapButton(page, 'Join for $9.99 a month');
  await tapButton(page, 'Let’s go');

  await expect(page.getByRole('tab', { name: 'Practice' })).toBeVisible();
  expect(await account.listDocuments(membershipType)).toMatchObject([{ plan: 'monthly' }]);
});

test('shows the limited Home when the Paywall is dismissed', async ({ page, server }) => {
  await completeOnboarding(page, await createTestAccount(server));

  await tapButton(page, 'Not now');

  await expect(page.getByRole('button', { name: 'See membership' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('unlocks the app with a purchase from the limited Home', async ({ page, server }) => {
  await openApp(page, await createNonMember(server));

  for (const label of ['See membership', 'Join for $69.99 a year', 'Let’s go']) await tapButton(page, label);

  await expect(page.getByRole('tab', { name: 'Practice' })).toBeVisible();
});

test('saves a plus handicap typed with a decimal comma', async ({ page, server }) => {
  const member = await createTestMember(server);
  await openApp(page, member, '/settings');
  await tapButton(page, /^Profile/);

  await page.getByRole('textbox', { name: /Handicap/ }).fill(' +2,1');
  await tapButton(page, 'Save');

  await expect.poll(() => member.listDocuments(profileType)).toMatchObject([{ declaredHandicapIndex: -2.1 }]);
});

test('saves a withdrawal of AI consent', async ({ page, server }) => {
  const member = await createTestMember(server, { hasAiConsent: true });
  await openApp(page, member, '/settings');

  await page.getByRole('switch', { name: 'Use outside AI' }).click();

  await expect.poll(() => member.listDocuments(profileType)).toMatchObject([{ hasAiConsent: false }]);
});

test('keeps the dark appearance after a restart', async ({ page, server }) => {
  await openApp(page, await createTestMember(server), '/settings');

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(241, 245, 236)');
});

test('exports rounds as CSV', async ({ page, server }) => {
  const member = await createTestMember(server);
  await openApp(page, member, '/settings/export');
  await expect(page.getByRole('radio', { name: /Rounds/ })).toBeChecked();
  await member.applyMutation(createRound, buildRoundArgs(member.userId));

  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Export')]);

  expect(await text(await download.createReadStream())).toContain('"Pine Hollow"');
});

test('erases the phone’s copy on sign-out', async ({ page, server }) => {
  const member = await createTestMember(server);
  await openApp(page, member, '/settings');
  await tapButton(page, 'Sign out');
  expect(await hasStoredAccount(page, member)).toBe(true);

  await tapButton(page, 'Sign out now');

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeEmpty();
  expect(await hasStoredAccount(page, member)).toBe(false);
});

test('warns of an unsynced change before sign-out', async ({ page, server }) => {
  await page.route('**/v1/sync/push', (route) => route.abort());
  await openApp(page, await createTestMember(server), '/settings');
  await page.getByRole('radio', { name: 'Meters, °C' }).click();

  await tapButton(page, 'Sign out');

  await expect(page.getByRole('heading', { name: '1 change isn’t synced' })).toBeVisible();
});

test('deletes the account from the server and the phone', async ({ page, server }) => {
  const account = await createNonMember(server);
  await openApp(page, account);

  for (const label of ['Settings', 'Delete account', 'Delete my account', 'Delete everything'])
    await tapButton(page, label);

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeEmpty();
  expect(await hasStoredAccount(page, account)).toBe(false);
  await expect.poll(() => account.listDocuments(profileType)).toEqual([]);
});

test('erases the phone’s copy of an account that was deleted elsewhere', async ({ page, server }) => {
  const member = await createTestMember(server);
  await openApp(page, member, '/settings');
  await expect(page.getByText('Annual member')).toBeVisible();

  await requestDeletion(server, member.email);

  await expect.poll(() => hasStoredAccount(page, member)).toBe(false);
});
