import { acceptInvite, roundInviteType } from '@golf/domain/friends';
import { requireDocument } from '@golf/domain/sync';

import type { JobContext } from '../src/context.ts';
import { addFriendship } from '../src/friends/add-friendship.ts';
import { createTestMember, type TestAccount } from './test-account.ts';

/** Creates a member called `displayName` who is a friend of `golfer`. */
export async function createTestFriend(
  context: JobContext,
  golfer: TestAccount,
  displayName: string,
): Promise<TestAccount> {
  const friend = await createTestMember(context, { displayName });
  await addFriendship(context, golfer.userId, friend.userId);
  return friend;
}

export async function acceptRoundInvite(
  invitee: TestAccount,
  roundId: string,
  handicapIndex: number | null = null,
): Promise<void> {
  const invites = await invitee.listDocuments(roundInviteType);
  const { id } = requireDocument(invites.find((invite) => invite.roundId === roundId) ?? null);
  await invitee.applyMutation(acceptInvite, { id, handicapIndex });
}
