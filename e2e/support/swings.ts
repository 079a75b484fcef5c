import type { Page } from '@playwright/test';

import { pickFile } from './media.ts';

/** Long enough for the real pose model on a busy machine. */
const ANALYSIS_TIMEOUT_MS = 150_000;

/** Answers Swing Capture's picker with `buffer`, as an MP4 file. */
export function chooseClip(page: Page, buffer: Buffer): Promise<void> {
  return pickFile(page, 'Choose a video', { name: 'swing.mp4', mimeType: 'video/mp4', buffer });
}

export async function waitForSwingVideo(page: Page): Promise<void> {
  await page.getByRole('img', { name: 'Your swing video' }).waitFor({ timeout: ANALYSIS_TIMEOUT_MS });
}
