import { limitationType, profileType } from '@golf/domain/profile';
import { createTestAccount } from '@golf/server/test/test-account';

import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { advanceOnboarding, signInWithCode } from './support/onboarding.ts';

test('saves the answers of a new golfer to the server', async ({ page, server }) => {
  await signInWithCode(page, ' New.Golfer@Example.com ');
  await advanceOnboarding(page, 3);
  await page.getByRole('radio', { name: 'Left-handed' }).click();
  for (const label of ['Continue', 'Continue', 'Continue', 'Nothing hurts']) await tapButton(page, label);

  const account = await createTestAccount(server, 'new.golfer@example.com');
  await expect
    .poll(() => account.listDocuments(profileType))
    .toMatchObject([{ displayName: 'Sam', handedness: 'left' }]);
});

test('saves an injury named during onboarding', async ({ page, server }) => {
  const account = await createTestAccount(server);
  await openApp(page, account);
  await advanceOnboarding(page, 6);

  await page.getByRole('checkbox', { name: 'Knee' }).click();
  await tapButton(page, 'Finish');

  await expect
    .poll(() => account.listDocuments(limitationType))
    .toMatchObject([{ area: 'knee', severity: 1 }]);
});
