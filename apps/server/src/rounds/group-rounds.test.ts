import { acceptInvite, declineInvite, roundInviteType } from '@golf/domain/friends';
import { createRound, deleteRound, removePlayer, roundType, setHoleScore } from '@golf/domain/rounds';
import { buildGroupRound, PLAYER_IDS } from '@golf/domain/test/group-builders';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { registerPushToken } from '../../test/register-push-token.ts';
import { createTestMember, expireMembership } from '../../test/test-account.ts';
import { acceptRoundInvite, createTestFriend } from '../../test/test-friends.ts';
import { startTestServer } from '../../test/test-server.ts';
import { registerPushJobs } from '../push/jobs.ts';
import { registerRoundJobs } from './score-push.ts';

const server = await startTestServer();
await registerPushJobs(server);
await registerRoundJobs(server);
afterAll(server.stop);

const organizer = await createTestMember(server, { displayName: 'Ann' });

async function inviteToSkins(invitee) {
  const round = buildGroupRound({ game: { format: 'skins' } });
  const players = [organizer, invitee].map(({ userId }, index) => ({ ...round.players[index], userId }));
  await organizer.applyMutation(createRound, { ...round, players });
  return round.id;
}

async function inviteFriend() {
  const friend = await createTestFriend(server, organizer, 'Bob');
  const pushToken = await registerPushToken(server, friend);
  const roundId = await inviteToSkins(friend);
  const [invite] = await friend.listDocuments(roundInviteType);
  return { friend, pushToken, roundId, invite };
}

async function getInvitedPlayer(roundId) {
  return (await server.documentStore.findDocument(roundType, roundId, organizer.userId)).players[1];
}

function pushStrokes(scorer, roundId, playerIndex, strokes) {
  return scorer.pushMutation(setHoleScore, {
    roundId,
    playerId: PLAYER_IDS[playerIndex],
    playOrderIndex: 0,
    changes: { strokes },
  });
}

describe('scores entered within one batch window', () => {
  let invitation;
  let organizerPushToken;

  function getScorePushes(pushToken) {
    return server.pushSender.getSentContents(pushToken).filter(({ path }) => path !== '/invites');
  }

  beforeAll(async () => {
    organizerPushToken = await registerPushToken(server, organizer);
    invitation = await inviteFriend();
    const { friend, roundId } = invitation;
    await acceptRoundInvite(friend, roundId);
    await pushStrokes(organizer, roundId, 0, 4);
    await pushStrokes(organizer, roundId, 1, 4);
    await server.database.execute(
      sql`update pgboss.job set start_after = now() where singleton_key = ${roundId}`,
    );
    const unfinishedJobs = sql`select from pgboss.job where name in ('push-scores', 'send-push') and state <> 'completed'`;
    await vi.waitUntil(async () => (await server.database.execute(unfinishedJobs)).rowCount === 0, 50_000);
  });

  it('reach the other member as one push', () => {
    expect(getScorePushes(invitation.pushToken)).toEqual([
      {
        title: 'Scores from Pine Hollow',
        body: 'Skins · Hole 2 is worth 2 skins',
        path: `/rounds/${invitation.roundId}/leaderboard`,
      },
    ]);
  });

  it('are not pushed to their author', () => {
    expect(getScorePushes(organizerPushToken)).toEqual([]);
  });
});

describe('an invitee', () => {
  it('receives a summary', async () => {
    expect((await inviteFriend()).invite.summary).toEqual({
      organizerName: 'Ann',
      courseName: 'Pine Hollow',
      playedOn: '2026-05-14',
      holeCount: 18,
      playerCount: 2,
      gameNames: ['Skins'],
    });
  });

  it('receives a push that opens Invites', async () => {
    const { pushToken } = await inviteFriend();

    await expect
      .poll(() => server.pushSender.getSentContents(pushToken))
      .toEqual([{ title: 'Ann invited you to a round', body: 'Pine Hollow · Skins', path: '/invites' }]);
  });

  it('cannot read the round before accepting', async () => {
    expect(await (await inviteFriend()).friend.listDocuments(roundType)).toEqual([]);
  });

  it('cannot score before accepting', async () => {
    const { friend, roundId } = await inviteFriend();

    expect(await pushStrokes(friend, roundId, 1, 4)).toMatchObject({ code: 'forbidden' });
  });

  it('joins with their own handicap', async () => {
    const { friend, roundId } = await inviteFriend();

    await acceptRoundInvite(friend, roundId, 9.4);

    expect(await friend.listDocuments(roundType)).toMatchObject([{ players: [{}, { handicapIndex: 9.4 }] }]);
  });

  it('joins with their own handicap after the group has scored for them', async () => {
    const { friend, roundId } = await inviteFriend();
    await pushStrokes(organizer, roundId, 1, 4);

    await acceptRoundInvite(friend, roundId, 9.4);

    expect((await getInvitedPlayer(roundId)).handicapIndex).toBe(9.4);
  });

  it('needs a membership to accept', async () => {
    const { friend, invite } = await inviteFriend();
    await expireMembership(server, friend);

    const result = await friend.pushMutation(acceptInvite, { id: invite.id, handicapIndex: null });

    expect(result).toMatchObject({ code: 'membershipRequired' });
  });

  it('shows as declined to the organizer', async () => {
    const { friend, roundId, invite } = await inviteFriend();

    await friend.applyMutation(declineInvite, { id: invite.id });

    expect((await getInvitedPlayer(roundId)).inviteStatus).toBe('declined');
  });

  it('becomes a guest when they are not a friend', async () => {
    const roundId = await inviteToSkins(await createTestMember(server));

    expect(await getInvitedPlayer(roundId)).toMatchObject({ name: 'Bob', userId: null });
  });

  it('becomes a guest when their account does not exist', async () => {
    const roundId = await inviteToSkins({ userId: crypto.randomUUID() });

    expect(await getInvitedPlayer(roundId)).toMatchObject({ name: 'Bob', userId: null });
  });

  it.each([removePlayer, deleteRound])('loses the invite after $name', async (mutation) => {
    const { friend, roundId } = await inviteFriend();

    await organizer.applyMutation(mutation, { roundId, playerId: PLAYER_IDS[1] });

    expect(await friend.listDocuments(roundInviteType)).toEqual([]);
  });
});
