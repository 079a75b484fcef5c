import { acceptInvite, roundInviteType } from '@golf/domain/friends';
import { roundType, setHoleScore } from '@golf/domain/rounds';
import { PLAYER_IDS } from '@golf/domain/test/group-builders';
import { createTestMember } from '@golf/server/test/test-account';
import { acceptRoundInvite } from '@golf/server/test/test-friends';

import { openApp, tapButton } from './support/device.ts';
import { expect, test } from './support/fixtures.ts';
import { createGolferWithCard, getScoreRow, startRound, tapRadio } from './support/rounds.ts';

test('acceptance check 7: winning hole 3 after two ties gives 3 skins', async ({ page, server }) => {
  await openApp(page, await createGolferWithCard(server), '/rounds/new');
  for (const name of [/Pine Hollow/, 'Add a player', /New guest/]) await tapButton(page, name);
  await page.getByRole('textbox', { name: 'Name' }).fill('Bo');
  for (const name of ['Add to round', /Add a game/, /^Skins/, 'Add game', 'Start round'])
    await tapButton(page, name);

  for (const guestScore of [/Par/, /Par/, /Bogey/]) {
    await tapRadio(getScoreRow(page, 'Alex'), /Par/);
    await tapRadio(getScoreRow(page, 'Bo'), guestScore);
    await tapButton(page, 'Next hole');
  }
  await tapButton(page, 'Leaderboard');

  await expect(page.getByRole('listitem').first()).toHaveText(/You\s+Won hole 3\s+3$/, {
    useInnerText: true,
  });
});

test('acceptance check 8: three holes scored offline reach the server and a friend’s phone', async ({
  page,
  secondPage,
  server,
}) => {
  const { organizer, friend, roundId } = await startRound(server, { playerCount: 2 });
  await acceptRoundInvite(friend, roundId);
  await openApp(secondPage, friend, `/rounds/${roundId}/leaderboard`);
  await secondPage.getByRole('heading', { name: 'No scores yet' }).waitFor();
  await openApp(page, organizer, `/rounds/${roundId}`);
  await getScoreRow(page, 'Alex').waitFor();
  const getServerStrokes = async () =>
    (await organizer.listDocuments(roundType))[0].scores.map(({ strokes }) => strokes).sort();

  await page.context().setOffline(true);
  for (const score of ['5, Bogey', '7, Double', '3, Par']) {
    await tapRadio(getScoreRow(page, 'Alex'), score);
    await tapButton(page, 'Next hole');
  }
  await expect(page.getByText('No signal. Scores are saved on this phone.')).toBeVisible();
  expect(await getServerStrokes()).toEqual([]);
  await page.context().setOffline(false);

  await expect(secondPage.getByText('Thru 3 · 15 strokes')).toBeVisible();
  expect(await getServerStrokes()).toEqual([3, 5, 7]);
});

test('a friend added by code joins a Nassau from other tees on the 10th', async ({
  page,
  secondPage,
  server,
}) => {
  await openApp(secondPage, await createTestMember(server, { displayName: 'Jordan' }), '/friends');
  const code = await secondPage.getByText(/^\w{4}-\w{4}$/).innerText();
  await openApp(page, await createGolferWithCard(server), '/rounds/new');
  for (const name of [/Pine Hollow/, 'Add a player', /New friend/]) await tapButton(page, name);
  await page.getByRole('textbox', { name: 'A friend’s code' }).fill(code.toLowerCase());
  await tapButton(page, 'Add friend');
  await page.getByRole('button', { name: 'Remove Jordan' }).waitFor();
  for (const name of ['Back', /^Jordan/]) await tapButton(page, name);
  await tapRadio(page.getByRole('dialog'), 'Red');
  for (const name of ['Add to round', /Add a game/, /^Nassau/, 'Add game', /Start on/])
    await tapButton(page, name);
  await tapRadio(page, '10');
  await tapButton(page, 'Start round');

  for (const name of ['Invites', 'Accept']) await tapButton(secondPage, name);

  await expect(secondPage.getByRole('heading', { name: 'Hole 10' })).toBeVisible();
  await expect(secondPage.getByText('Red tees')).toBeVisible();
});

test('tells an offline scorer that the player’s own score stands', async ({ page, server }) => {
  const { organizer, friend, roundId } = await startRound(server, { playerCount: 2 });
  await acceptRoundInvite(friend, roundId);
  await openApp(page, organizer, `/rounds/${roundId}`);
  await getScoreRow(page, 'Jordan').waitFor();
  await page.context().setOffline(true);
  await tapRadio(getScoreRow(page, 'Jordan'), '5, Bogey');
  await friend.applyMutation(setHoleScore, {
    roundId,
    playerId: PLAYER_IDS[1],
    playOrderIndex: 0,
    changes: { strokes: 4 },
  });

  await page.context().setOffline(false);

  await expect(page.getByText('Jordan Lee entered their own 4 on hole 1, so theirs stands.')).toBeVisible();
  await expect(page.getByText('couldn’t be synced')).toBeHidden();
});

test('tells the organizer when a friend’s own index replaces the typed one', async ({ page, server }) => {
  const { organizer, friend, roundId } = await startRound(server, { playerCount: 2 });
  const [invite] = await friend.listDocuments(roundInviteType);
  await openApp(page, organizer, `/rounds/${roundId}`);
  await getScoreRow(page, 'Jordan').waitFor();

  await friend.applyMutation(acceptInvite, { id: invite.id, handicapIndex: 7.3 });

  await expect(page.getByText('Jordan Lee now plays off 7.3, not 9.1.')).toBeVisible();
});

test('selects a format that was created while adding a game', async ({ page, server }) => {
  await openApp(page, await createGolferWithCard(server), '/rounds/new');
  for (const name of [/Pine Hollow/, /Add a game/, /^Custom/, 'New format']) await tapButton(page, name);
  await page.getByRole('textbox', { name: 'Format name' }).fill('Thursday junk');

  for (const name of [/Greenie/, 'Save format']) await tapButton(page, name);

  await expect(page.getByRole('radio', { name: /Thursday junk/ })).toBeChecked();
});
