import { afterEach, expect, it, vi } from 'vitest';

import { buildCourse, buildTeeSet, USER_ID } from '../../test/builders.ts';
import { buildGroupRound, FRIEND_USER_ID } from '../../test/group-builders.ts';
import {
  changeDraftCourse,
  createRepeatDraft,
  createRoundDraft,
  getPlayerTeeSet,
  getRecentPartners,
  getRoundDates,
  selectTeeSetId,
} from './index.ts';

const context = {
  organizer: { userId: USER_ID, name: 'Ann', handicapIndex: 12.3 },
  now: new Date('2026-06-01T12:00:00.000Z'),
  createId: () => crypto.randomUUID(),
};
const teeSets = ['White', 'Gold', 'Red'].map((name) => buildTeeSet({ name }));
const card = { id: crypto.randomUUID(), course: buildCourse({ teeSets }) };

afterEach(() => vi.unstubAllEnvs());

it('dates an evening round by the golfer’s own day', () => {
  vi.stubEnv('TZ', 'America/Chicago');

  expect(getRoundDates(new Date('2027-01-09T19:00:00-06:00')).playedOn).toBe('2027-01-09');
});

it('starts from the tees last played on that course', () => {
  const pastRound = buildGroupRound({
    courseCardId: card.id,
    course: card.course,
    players: [{ teeSetId: teeSets[2].id }],
  });

  const draft = createRoundDraft(card, [pastRound], context);

  expect(getPlayerTeeSet(draft, draft.players[0]).name).toBe('Red');
});

it.each([
  [null, 'White'],
  ['Gold', 'White'],
  ['Gold (women)', 'Blue (women)'],
])('selects tees with the same kind of rating as %s', (teeName, expectedName) => {
  const mixedTees = ['Blue', 'Blue (women)', 'White'].map((name) => buildTeeSet({ name }));

  const teeSetId = selectTeeSetId(buildCourse({ teeSets: mixedTees }), teeName);

  expect(mixedTees.find(({ id }) => id === teeSetId).name).toBe(expectedName);
});

it('keeps tees of the same name on another course', () => {
  const draft = changeDraftCourse(buildGroupRound(), card);

  expect(draft.players[1].teeSetId).toBe(teeSets[0].id);
});

it('repeats a group without anything that was recorded during play', () => {
  const pastRound = buildGroupRound({ game: { format: 'nassau', pressIndexes: [4] }, holes: [[4, 5]] });

  expect(createRepeatDraft(pastRound, [], context)).toMatchObject({
    games: [{ pressIndexes: [] }],
    scores: [],
  });
});

it('repeats a group with the organizer’s current handicap', () => {
  expect(createRepeatDraft(buildGroupRound(), [], context).players[0].handicapIndex).toBe(12.3);
});

it.each([
  ['invites a friend again', [FRIEND_USER_ID], FRIEND_USER_ID],
  ['repeats a former friend as a guest', [], null],
])('%s', (_title, friendIds, expectedUserId) => {
  const pastRound = buildGroupRound({ players: [{}, { userId: FRIEND_USER_ID }] });

  expect(createRepeatDraft(pastRound, friendIds, context).players[1].userId).toBe(expectedUserId);
});

it('lists a recent partner once, with their latest handicap', () => {
  const rounds = [
    buildGroupRound({
      startedAt: '2026-05-01T09:00:00.000Z',
      players: [{}, { name: 'bob', handicapIndex: 20 }],
    }),
    buildGroupRound({ startedAt: '2026-05-08T09:00:00.000Z', players: [{}, { handicapIndex: 18 }] }),
  ];

  expect(getRecentPartners(rounds, USER_ID)).toEqual([
    { userId: null, name: 'Bob', handicapIndex: 18, teeName: 'White' },
  ]);
});
