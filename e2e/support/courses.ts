import { createSession } from '@golf/server/src/auth/sessions';
import { REVIEWER_EMAIL } from '@golf/server/test/course-submissions';
import type { Page } from '@playwright/test';

import { tapButton } from './device.ts';
import { pickFile } from './media.ts';
import type { PreviewServer } from './preview-server.ts';

/** Taps the keypad once for each character of `digits`. */
export async function typeDigits(page: Page, digits: string): Promise<void> {
  for (const digit of digits) await tapButton(page, digit);
}

export async function enterCourseName(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Course name' }).fill(name);
  await tapButton(page, 'Continue');
}

/** Answers the button `buttonName` with a photo in which the preview finds the sample card's `nines`. */
export async function scanSampleCard(
  page: Page,
  nines = 'front,back',
  buttonName = 'Take a photo',
): Promise<void> {
  await page.evaluate((value) => localStorage.setItem('scorecard:nines', value), nines);
  const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 8, height: 8 } });
  await pickFile(page, buttonName, { name: 'card.png', mimeType: 'image/png', buffer });
}

export async function saveScannedCard(page: Page): Promise<void> {
  await scanSampleCard(page);
  for (const label of ['Skip the check', 'They match', 'Save card']) await tapButton(page, label);
}

/** Opens the review queue, already signed in as the reviewer. */
export async function openReviewQueue(page: Page, server: PreviewServer): Promise<void> {
  const { token } = await createSession(server.database, REVIEWER_EMAIL, server.clock.getNow());
  await page.context().addCookies([{ name: 'staff_session', value: token, url: server.url }]);
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(`${server.url}/admin`);
}
