import { randomUUID } from 'node:crypto';

import { getGameName } from '@golf/domain/formats';
import {
  applyInviteAnswer,
  roundInviteType,
  type InviteSummary,
  type RoundInvite,
} from '@golf/domain/friends';
import { roundType, type Round } from '@golf/domain/rounds';
import { eq } from 'drizzle-orm';
import { difference, isEqual } from 'es-toolkit';

import type { Queryable } from '../database/database.ts';
import { listFriendIds } from '../friends/friendship-repository.ts';
import type { JobQueue } from '../jobs/job-queue.ts';
import { enqueuePush } from '../push/enqueue-push.ts';
import {
  createTableRepository,
  type DocumentChange,
  type DocumentRepository,
  type SyncTransaction,
} from '../sync/repository.ts';
import { roundInvites } from './tables.ts';

function getInviteeIds(round: Round | null): string[] {
  return (round?.players ?? []).flatMap(({ userId, inviteStatus }) =>
    userId !== null && inviteStatus === 'invited' ? userId : [],
  );
}

function summarizeRound(round: Round): InviteSummary {
  const owner = round.players.find(({ userId }) => userId !== null && userId === round.ownerId);
  return {
    organizerName: owner?.name ?? 'A friend',
    courseName: round.course.name,
    playedOn: round.playedOn,
    holeCount: round.playOrder.length,
    playerCount: round.players.length,
    gameNames: round.games.map(getGameName),
  };
}

/** Makes a guest of each new invitee who is not a friend of `userId`, so that a round set up offline still saves. */
export async function convertNonFriendsToGuests(
  database: Queryable,
  { previousDocument, document: round }: DocumentChange<Round>,
  userId: string,
): Promise<Round | null> {
  const newInviteeIds = difference(getInviteeIds(round), getInviteeIds(previousDocument));
  if (!round || newInviteeIds.length === 0) return round;
  const nonFriendIds = difference(newInviteeIds, await listFriendIds(database, userId));
  return {
    ...round,
    players: round.players.map((player) =>
      player.userId !== null && nonFriendIds.includes(player.userId)
        ? { ...player, userId: null, inviteStatus: 'accepted' }
        : player,
    ),
  };
}

/** Keeps one current invite for each invited player of a changed round, and notifies new invitees. */
export async function updateInvites(
  jobQueue: JobQueue,
  { database, updateDocument }: SyncTransaction,
  { previousDocument: previousRound, document: round }: DocumentChange<Round>,
): Promise<void> {
  const [previousInviteeIds, inviteeIds] = [getInviteeIds(previousRound), getInviteeIds(round)];

  if (previousRound && previousInviteeIds.length > 0) {
    const summary = round && summarizeRound(round);
    for (const row of await database
      .select()
      .from(roundInvites)
      .where(eq(roundInvites.roundId, previousRound.id))) {
      if (!summary || !inviteeIds.includes(row.userId))
        await updateDocument(roundInviteType, row.id, () => null);
      else if (!isEqual(row.summary, summary))
        await updateDocument(roundInviteType, row.id, (invite) => invite && { ...invite, summary });
    }
  }

  const newInviteeIds = difference(inviteeIds, previousInviteeIds);
  if (!round || newInviteeIds.length === 0) return;
  const summary = summarizeRound(round);
  for (const userId of newInviteeIds) {
    const invite: RoundInvite = {
      id: randomUUID(),
      userId,
      roundId: round.id,
      summary,
      status: 'invited',
      handicapIndex: null,
    };
    await updateDocument(roundInviteType, invite.id, () => invite);
  }
  await enqueuePush(jobQueue, database, newInviteeIds, {
    title: `${summary.organizerName} invited you to a round`,
    body: [summary.courseName, ...summary.gameNames].join(' · '),
    path: '/invites',
  });
}

export const roundInviteRepository: DocumentRepository<RoundInvite> = {
  ...createTableRepository(roundInviteType, roundInvites, (invite) => invite.userId),
  async handleChange({ updateDocument }, { document: invite }) {
    if (!invite || invite.status === 'invited') return;
    await updateDocument(roundType, invite.roundId, (round) => round && applyInviteAnswer(round, invite));
  },
};
