import type { FileChooser, Page } from '@playwright/test';

import { tapButton } from './device.ts';

/** Taps the button `buttonName` and answers the picker that it opens with `file`, a path or a buffer. */
export async function pickFile(
  page: Page,
  buttonName: string | RegExp,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, buttonName)]);
  await fileChooser.setFiles(file);
}

/** Makes the preview refuse `permission`. Call it before `openApp`. */
export async function denyPermission(page: Page, permission: 'camera' | 'microphone'): Promise<void> {
  await page.addInitScript((key) => localStorage.setItem(key, 'true'), `denied:${permission}`);
}
