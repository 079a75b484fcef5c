import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { Session } from '@golf/domain/api';
import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';

export const PHONE_OPTIONS = {
  viewport: { width: 393, height: 852 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;

/** In order of preference. The headless shell opens a page with far less CPU time. */
const BROWSER_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function getLaunchOptions(): LaunchOptions {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = BROWSER_NAMES.flatMap((name) => directories.map((directory) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}

/** Opens the app at `path`, already signed in with `session`. */
export async function openApp(page: Page, { userId, email, token }: Session, path = '/'): Promise<void> {
  await page.goto('/health');
  await page.evaluate(
    (json) => localStorage.setItem('session', json),
    JSON.stringify({ userId, email, token }),
  );
  await page.goto(path);
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}
