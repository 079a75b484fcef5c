import { GAME_FORMATS } from '@golf/domain/formats';
import { getItemAt } from '@golf/domain/primitives';
import type { GameFormat } from '@golf/domain/rounds';
import { PICKUP, PLAYER_IDS, type HoleEntry } from '@golf/domain/test/group-builders';
import { createTestMember } from '@golf/server/test/test-account';
import { acceptRoundInvite } from '@golf/server/test/test-friends';
import { kebabCase, range } from 'es-toolkit';

import { openApp, tapButton } from '../../support/device.ts';
import { getScoreRow, startRound, tapRadio } from '../../support/rounds.ts';
import type { SceneContext, Scenes } from '../scene.ts';

const HOLES: HoleEntry[][] = [
  [5, 5, 6, 5],
  [5, 5, 6, 7],
  [2, 4, 3, 4],
  [6, 4, 5, 6],
  [5, 4, 5, PICKUP],
  [5, 4, 5, 5],
];

function getPlayerId(index: number): string {
  return getItemAt(PLAYER_IDS, index % 4);
}

const GAME_RECORDS = {
  pressIndexes: [3],
  choices: range(6).map((index) => ({
    playOrderIndex: index,
    wolfId: getPlayerId(index),
    partnerId: index === 2 ? null : getPlayerId(index + 1),
    isBlind: false,
  })),
  events: ['Greenie', 'Sandy', 'Three-putt'].map((ruleItemLabel, index) => ({
    playerId: getPlayerId(index),
    playOrderIndex: 2 + 2 * index,
    ruleItemLabel,
  })),
};

async function openFoursome({ page, server }: SceneContext, formats: GameFormat[], path = ''): Promise<void> {
  const { organizer, roundId } = await startRound(server, {
    holes: HOLES,
    games: formats.map((format) => ({ ...GAME_RECORDS, format })),
  });
  await openApp(page, organizer, `/rounds/${roundId}${path}`);
}

async function openDemo(
  { page, getDemoGolfer }: SceneContext,
  path: string,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await openApp(page, await getDemoGolfer(), path);
  for (const name of buttonNames) await tapButton(page, name);
}

function openRepeatSetup(context: SceneContext, ...buttonNames: (string | RegExp)[]): Promise<void> {
  return openDemo(context, '/play', /Same as last time/, ...buttonNames);
}

async function openAsNewMember({ page, server }: SceneContext, path: string): Promise<void> {
  await openApp(page, await createTestMember(server), path);
}

const leaderboardScenes: Scenes = Object.fromEntries(
  GAME_FORMATS.map((format) => [
    `leaderboard--${kebabCase(format)}`,
    (context: SceneContext) =>
      openFoursome(context, format === 'skins' ? [format, 'nassau', 'strokePlay'] : [format], '/leaderboard'),
  ]),
);

export const scenes: Scenes = {
  ...leaderboardScenes,
  'round-setup--first-course': (context) => openAsNewMember(context, '/rounds/new'),
  'round-setup--group': (context) => openRepeatSetup(context),
  async 'round-setup--strokes'(context) {
    await openRepeatSetup(context);
    await context.page
      .getByRole('img', { name: /^Holes with strokes/ })
      .last()
      .scrollIntoViewIfNeeded();
  },
  'round-setup--add-player': (context) => openDemo(context, '/rounds/new', 'Add a player'),
  'round-setup--guest': (context) => openRepeatSetup(context, /^Priya/),
  'round-setup--formats': (context) => openRepeatSetup(context, 'Add a game'),
  'round-setup--too-few-players': (context) => openDemo(context, '/rounds/new', /^Add a game/, /^Skins/),
  async 'round-setup--teams'(context) {
    await openRepeatSetup(context, 'Add a game', /^Best Ball/);
    await tapRadio(context.page, /^Jordan/);
  },
  'round-setup--wolf': (context) => openRepeatSetup(context, 'Add a game', /^Wolf/),
  'round-setup--nassau': (context) => openRepeatSetup(context, /^Nassau/),
  'round-setup--custom': (context) => openRepeatSetup(context, 'Add a game', /^Custom/),
  async 'group-scorecard--nassau-and-skins'(context) {
    await openFoursome(context, ['nassau', 'skins']);
    await tapRadio(getScoreRow(context.page, 'Alex'), /Bogey/);
    await tapRadio(getScoreRow(context.page, 'Jordan'), /Par/);
  },
  'group-scorecard--wolf': (context) => openFoursome(context, ['wolf']),
  async 'group-scorecard--wolf-pick'(context) {
    await openFoursome(context, ['wolf']);
    await context.page.getByRole('button', { name: 'Priya picks' }).last().click();
  },
  'group-scorecard--scramble': (context) => openFoursome(context, ['scramble']),
  async 'group-scorecard--awards'(context) {
    await openFoursome(context, ['custom']);
    await tapButton(context.page, 'Awards and penalties');
  },
  async 'group-scorecard--confirm'({ page, server }) {
    const { friend, roundId } = await startRound(server, { holes: HOLES, games: [{ format: 'matchPlay' }] });
    await acceptRoundInvite(friend, roundId);
    await openApp(page, friend, `/rounds/${roundId}`);
    await page.getByRole('tab', { name: /^Hole 6/ }).click();
  },
  'group-scorecard--players': (context) => openFoursome(context, ['nassau', 'skins'], '/group'),
  async 'group-scorecard--correct-handicap'(context) {
    await openFoursome(context, ['skins'], '/group');
    await context.page.getByRole('button', { name: /Hcp/ }).first().click();
  },
  'group-results--share': (context) => openDemo(context, '/play', /18 holes · Nassau/, 'Share results'),
  'group-results--four-games': (context) => openFoursome(context, ['wolf', 'nassau', 'skins'], '/results'),
  async 'group-results--six-players'({ page, server }) {
    const { organizer, roundId } = await startRound(server, {
      holes: HOLES.map((entries) => [...entries, 4, 6]),
      games: [{ format: 'stableford' }, { format: 'skins' }],
    });
    await openApp(page, organizer, `/rounds/${roundId}/results`);
  },
  'friends--populated': (context) => openDemo(context, '/friends'),
  'friends--link-page': ({ page }) => page.goto('/add-friend?code=K7M1Q0X4'),
  'friends--from-link': (context) => openAsNewMember(context, '/friends?code=K7M1Q0X4'),
  async 'friends--offline'(context) {
    await context.page.route('**/v1/friends/*', (route) => route.abort());
    await openAsNewMember(context, '/friends?code=K7M1Q0X4');
    await tapButton(context.page, 'Add friend');
  },
  'invites--open': (context) => openDemo(context, '/invites'),
  'invites--empty': (context) => openAsNewMember(context, '/invites'),
  'custom-formats--empty': (context) => openAsNewMember(context, '/formats'),
  'custom-formats--saved': (context) => openDemo(context, '/formats'),
  'custom-formats--new': (context) => openAsNewMember(context, '/formats/new'),
  'custom-formats--editor': (context) => openDemo(context, '/formats', /Saturday dots/),
};
