import { DEV_SIGN_IN_CODE } from '@golf/dev-fakes/dev-endpoints.ts';
import type { Page } from '@playwright/test';

import { tapButton } from './device.ts';

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await tapButton(page, 'Send me a code');
}

export async function signInWithCode(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(DEV_SIGN_IN_CODE);
}

/** Enters a name, then accepts the defaults until onboarding shows step `stepNumber` of 6. */
export async function advanceOnboarding(page: Page, stepNumber: number): Promise<void> {
  await page.getByRole('textbox', { name: 'Your name' }).fill('Sam');
  for (let count = 1; count < stepNumber; count += 1) await tapButton(page, 'Continue');
}
