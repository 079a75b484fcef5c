import { createTestMember } from '@golf/server/test/test-account';

import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';

test('dismisses a sheet that is dragged down', async ({ page, server }) => {
  await openApp(page, await createTestMember(server), '/settings');
  await tapButton(page, 'Sign out');
  const heading = page.getByRole('heading', { name: 'Sign out?' });
  await heading.hover();
  const { x, y } = await heading.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x, y + 160, { steps: 16 });
  await page.mouse.up();

  await expect(heading).toBeHidden();
});
