import { encodeSyntheticClip, encodeTestPattern } from '@golf/server/test/sample-videos';
import { storeSwing } from '@golf/server/test/store-swing';
import { buildSyntheticClip } from '@golf/server/test/synthetic-analysis';
import { createTestMember } from '@golf/server/test/test-account';

import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { chooseClip, waitForSwingVideo } from './support/swings.ts';

test('acceptance check 10: a 20 s video shows a length error without an upload', async ({ page, server }) => {
  const mediaRequests: string[] = [];
  page.on('request', (request) => request.url().includes('/v1/media') && mediaRequests.push(request.url()));
  await openApp(page, await createTestMember(server), '/swings/new');

  await chooseClip(page, await encodeTestPattern(20));

  await expect(page.getByRole('alert')).toHaveText(
    'That clip is 20 seconds long. Trim it to 15 seconds or less.',
  );
  expect(mediaRequests).toEqual([]);
});

test('a picked clip becomes a result on its video', async ({ page, server }) => {
  await openApp(page, await createTestMember(server), '/swings/new');

  await chooseClip(page, await encodeSyntheticClip(buildSyntheticClip({ hipThrust: 26 })));

  await waitForSwingVideo(page);
  await expect(page.getByRole('heading', { name: 'Early extension' })).toBeVisible();
});

test('a clip picked offline reaches the analysis after reconnecting', async ({ page, server }) => {
  await openApp(page, await createTestMember(server), '/swings/new');
  await page.getByRole('button', { name: 'Record' }).waitFor();
  await page.context().setOffline(true);
  const truncatedClip = (await encodeTestPattern(2)).subarray(0, 2000);
  await chooseClip(page, truncatedClip);
  await page.getByRole('heading', { name: 'Needs connection' }).waitFor();

  await page.context().setOffline(false);

  await expect(page.getByRole('heading', { name: 'That video is damaged' })).toBeVisible();
});

test('a swing whose clip is missing offers to film again', async ({ page, server }) => {
  const golfer = await createTestMember(server);
  const swingId = await storeSwing(server, golfer.userId, { status: 'uploading', result: null });
  await openApp(page, golfer, `/swings/${swingId}`);

  await tapButton(page, 'Film again');

  await expect(page).toHaveURL(/swings\/new/);
});

test('a renamed text file is refused with a reason', async ({ page, server }) => {
  await openApp(page, await createTestMember(server), '/swings/new');

  await chooseClip(page, Buffer.from('My swing notes'));

  await expect(page.getByText('That file isn’t a video we can open.')).toBeVisible();
});

test('dragging the scrubber moves through the swing', async ({ page, server }) => {
  const golfer = await createTestMember(server);
  await openApp(page, golfer, `/swings/${await storeSwing(server, golfer.userId, {})}`);

  await page.getByRole('slider').hover();
  await page.mouse.down();
  await page.mouse.move(390, 450, { steps: 5 });

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '100');
});

test('a result builds a plan for its fault', async ({ page, server }) => {
  const golfer = await createTestMember(server);
  await openApp(page, golfer, `/swings/${await storeSwing(server, golfer.userId, {})}`);

  await tapButton(page, 'Build a practice plan');

  await expect(page.getByText('Your swing video showed early extension.').last()).toBeVisible();
});
