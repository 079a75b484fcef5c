import { getPlayerHoles, roundType } from '@golf/domain/rounds';

import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { startRound, tapRadio } from './support/rounds.ts';
import { setPhoneInRange, showWatch, tapWatchButtons } from './support/watch.ts';

async function openRoundWithWatch(page, server, options = {}) {
  const { organizer, roundId } = await startRound(server, options);
  const watch = await showWatch(page);
  await openApp(page, organizer, `/rounds/${roundId}`);
  await watch.getByRole('heading', { name: /^Hole/ }).waitFor();

  async function readServerScores() {
    const [round] = await organizer.listDocuments(roundType);
    return getPlayerHoles(round, round.players[0])
      .filter(({ score }) => score.strokes !== null)
      .map(({ score }) => [score.strokes, score.putts]);
  }
  return { watch, phone: page.locator('#root'), readServerScores };
}

test('scores from the watch reach Live Round and the server', async ({ page, server }) => {
  const { watch, phone, readServerScores } = await openRoundWithWatch(page, server);

  await tapWatchButtons(watch, 'Increase strokes', '2 Putts', 'Next hole', '5 Tap for par');

  await expect(phone.getByText('+1 thru 2')).toBeVisible();
  await expect(phone.getByRole('heading', { name: 'Hole 2' })).toBeVisible();
  await expect.poll(readServerScores).toEqual([
    [5, 2],
    [5, null],
  ]);
});

test('a round scored out of range arrives after a cold start on another screen', async ({ page, server }) => {
  const { watch, readServerScores } = await openRoundWithWatch(page, server);
  await setPhoneInRange(watch, false);
  for (let index = 0; index < 18; index += 1) await tapWatchButtons(watch, 'Increase strokes', 'Next hole');
  await expect(watch.getByText('90 +18')).toBeVisible();

  await page.goto('/settings');
  await setPhoneInRange(watch, true);

  await expect.poll(readServerScores).toHaveLength(18);
  await expect(watch.getByText('Synced with phone')).toBeVisible();
});

test('the watch follows scoring on the phone', async ({ page, server }) => {
  const { watch, phone } = await openRoundWithWatch(page, server);

  await tapRadio(phone, /Birdie/);
  await phone.getByRole('button', { name: 'Next hole' }).click();

  await expect(watch.getByRole('heading', { name: 'Hole 2' })).toBeVisible();
  await expect(watch.getByText('−1 thru 1')).toBeVisible();
});

test('Settings follows the status of the watch', async ({ page, server }) => {
  const { watch } = await openRoundWithWatch(page, server);
  await page.goto('/settings');
  await tapButton(page, /Apple Watch.*Connected/);

  await setPhoneInRange(watch, false);

  await expect(page.getByRole('heading', { name: 'Ready to play' })).toBeVisible();
});

test('signing out removes the round from the watch', async ({ page, server }) => {
  const { watch } = await openRoundWithWatch(page, server);
  await page.goto('/settings');

  await tapButton(page, 'Sign out');
  await tapButton(page, 'Sign out now');

  await expect(watch.getByRole('heading', { name: 'No round yet' })).toBeVisible();
});
