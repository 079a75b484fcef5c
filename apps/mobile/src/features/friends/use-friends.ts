import {
  friendshipType,
  getFriend,
  roundInviteType,
  type Friend,
  type RoundInvite,
} from '@golf/domain/friends';
import { sortBy } from 'es-toolkit/array/sortBy';

import { useAccount } from '../../sync/account-context.ts';
import { useDocuments } from '../../sync/hooks.ts';

export interface ListedFriend extends Friend {
  friendshipId: string;
}

export function useFriends(): ListedFriend[] {
  const { userId } = useAccount();
  const friends = useDocuments(friendshipType).map((friendship) => ({
    ...getFriend(friendship, userId),
    friendshipId: friendship.id,
  }));
  return sortBy(friends, [({ name }) => name.toLowerCase()]);
}

/** Returns unanswered invites, and accepted ones whose round has not arrived yet, soonest first. */
export function useInvites(): RoundInvite[] {
  const invites = useDocuments(roundInviteType).filter(({ status }) => status !== 'declined');
  return sortBy(invites, [({ summary }) => summary.playedOn]);
}
