import type { Page } from '@playwright/test';

import { tapButton } from './device.ts';
import { pickFile } from './media.ts';

export async function sendQuestion(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Ask your coach' }).fill(text);
  await tapButton(page, 'Send');
}

/** Draws a page of notes and picks it from the photo library. */
export async function pickLessonPhoto(page: Page): Promise<void> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 600 });
    const context = canvas.getContext('2d');
    if (!context) throw new Error('the canvas has no 2d context');
    context.fillStyle = '#FBF6E4';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.rotate(-0.03);
    context.fillStyle = '#27408B';
    context.font = 'italic 44px serif';
    ['Lesson with Dana', 'Early extension with the irons.', 'Keep the hips back through impact.'].forEach(
      (line, index) => context.fillText(line, 50, 240 + 90 * index),
    );
    return canvas.toDataURL();
  });
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  await pickFile(page, 'Choose a photo', { name: 'notes.png', mimeType: 'image/png', buffer });
}
