import { createTestAccount } from '@golf/server/test/test-account';

import { openApp } from '../../support/device.ts';
import { advanceOnboarding, requestCode } from '../../support/onboarding.ts';
import type { SceneContext, Scenes } from '../scene.ts';

async function openStep({ page, server }: SceneContext, stepNumber: number): Promise<void> {
  await openApp(page, await createTestAccount(server));
  await advanceOnboarding(page, stepNumber);
}

export const scenes: Scenes = {
  'sign-in--email': ({ page }) => page.goto('/'),
  'sign-in--invalid-email': ({ page }) => requestCode(page, 'sam@example'),
  'sign-in--code': ({ page }) => requestCode(page, 'sam@example.com'),
  async 'sign-in--wrong-code'({ page }) {
    await requestCode(page, 'sam@example.com');
    await page.getByRole('textbox', { name: 'Six-digit code' }).fill('654321');
    await page.getByRole('alert').waitFor();
  },
  async 'first-sync--loading'({ page, server }) {
    await page.route('**/v1/sync/pull', () => undefined);
    await openApp(page, await createTestAccount(server));
  },
  async 'first-sync--offline'({ page, server }) {
    await page.route('**/v1/sync/pull', (route) => route.abort());
    await openApp(page, await createTestAccount(server));
  },
  'onboarding--name': (context) => openStep(context, 1),
  'onboarding--level': (context) => openStep(context, 2),
  'onboarding--handedness': (context) => openStep(context, 3),
  'onboarding--coach': (context) => openStep(context, 4),
  'onboarding--practice': (context) => openStep(context, 5),
  async 'onboarding--injuries'(context) {
    await openStep(context, 6);
    await context.page.getByRole('checkbox', { name: 'Back' }).click();
  },
  'not-found--unknown-link': ({ page }) => page.goto('/unknown'),
};
