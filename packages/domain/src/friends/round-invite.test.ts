import { expect, it } from 'vitest';

import { buildGroupRound, FRIEND_USER_ID } from '../../test/group-builders.ts';
import { replacePlayer } from '../rounds/index.ts';
import { applyInviteAnswer } from './round-invite.ts';

function getIndexAfterAcceptance({ listedIndex, ownIndex, holes }) {
  const round = buildGroupRound({ holes, playerCount: 2 });
  const invitedRound = replacePlayer(round, {
    ...round.players[1],
    userId: FRIEND_USER_ID,
    inviteStatus: 'invited',
    handicapIndex: listedIndex,
  });
  const invite = { userId: FRIEND_USER_ID, status: 'accepted', handicapIndex: ownIndex };
  return applyInviteAnswer(invitedRound, invite).players[1].handicapIndex;
}

it('replaces the listed index with the invitee’s own before play', () => {
  expect(getIndexAfterAcceptance({ listedIndex: 12.1, ownIndex: 9.4, holes: [] })).toBe(9.4);
});

it('keeps the listed index of an invitee who has none', () => {
  expect(getIndexAfterAcceptance({ listedIndex: 12.1, ownIndex: null, holes: [] })).toBe(12.1);
});

it('keeps the listed index once any player has a score', () => {
  expect(getIndexAfterAcceptance({ listedIndex: 12.1, ownIndex: 9.4, holes: [[4, null]] })).toBe(12.1);
});

it('fills a missing index during play', () => {
  expect(getIndexAfterAcceptance({ listedIndex: null, ownIndex: 9.4, holes: [[4, 5]] })).toBe(9.4);
});
