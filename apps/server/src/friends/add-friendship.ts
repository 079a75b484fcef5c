import { randomUUID } from 'node:crypto';

import { friendshipType, type Friend, type Friendship } from '@golf/domain/friends';
import { profileType } from '@golf/domain/profile';

import type { JobContext } from '../context.ts';
import { listFriendIds } from './friendship-repository.ts';

/** Makes friends of `userId` and `friendUserId`. Returns the friend, or null when either has no profile. */
export async function addFriendship(
  { database, documentStore }: JobContext,
  userId: string,
  friendUserId: string,
): Promise<Friend | null> {
  async function findGolfer(id: string): Promise<Friend | null> {
    const profile = await documentStore.findDocument(profileType, id, id);
    return profile && { userId: id, name: profile.displayName };
  }

  const [golfer, friend] = [await findGolfer(userId), await findGolfer(friendUserId)];
  if (!golfer || !friend) return null;
  if ((await listFriendIds(database, userId)).includes(friendUserId)) return friend;

  const friendship: Friendship = {
    id: randomUUID(),
    friends: userId < friendUserId ? [golfer, friend] : [friend, golfer],
  };
  await documentStore.runTransaction(({ updateDocument }) =>
    updateDocument(friendshipType, friendship.id, () => friendship),
  );
  return friend;
}
