import { friendshipType, type Friendship } from '@golf/domain/friends';
import type { Profile } from '@golf/domain/profile';
import { eq, inArray, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Queryable } from '../database/database.ts';
import { profiles } from '../profile/tables.ts';
import type { DocumentChange, DocumentRepository, SyncTransaction } from '../sync/repository.ts';
import { friendships } from './tables.ts';

const firstProfile = alias(profiles, 'first_profile');
const secondProfile = alias(profiles, 'second_profile');

export const friendshipRepository: DocumentRepository<Friendship> = {
  documentType: friendshipType,
  getReaderIds: ({ friends }) => friends.map(({ userId }) => userId),
  async loadDocuments(database, ids) {
    const rows = await database
      .select({
        id: friendships.id,
        first: { userId: firstProfile.id, name: firstProfile.displayName },
        second: { userId: secondProfile.id, name: secondProfile.displayName },
      })
      .from(friendships)
      .innerJoin(firstProfile, eq(firstProfile.id, friendships.firstUserId))
      .innerJoin(secondProfile, eq(secondProfile.id, friendships.secondUserId))
      .where(inArray(friendships.id, ids));
    return rows.map(({ id, first, second }) => ({ id, friends: [first, second] }));
  },
  async saveDocument(database, { id, friends: [first, second] }) {
    await database
      .insert(friendships)
      .values({ id, firstUserId: first.userId, secondUserId: second.userId })
      .onConflictDoNothing();
  },
  async deleteDocument(database, id) {
    await database.delete(friendships).where(eq(friendships.id, id));
  },
};

function listFriendships(database: Queryable, userId: string): Promise<(typeof friendships.$inferSelect)[]> {
  return database
    .select()
    .from(friendships)
    .where(or(eq(friendships.firstUserId, userId), eq(friendships.secondUserId, userId)));
}

export async function listFriendIds(database: Queryable, userId: string): Promise<string[]> {
  const rows = await listFriendships(database, userId);
  return rows.map(({ firstUserId, secondUserId }) => (firstUserId === userId ? secondUserId : firstUserId));
}

/** Sends a golfer's friendships again after their name has changed. */
export async function publishNameChange(
  { database, updateDocument }: SyncTransaction,
  { previousDocument, document: profile }: DocumentChange<Profile>,
): Promise<void> {
  if (!profile || !previousDocument || profile.displayName === previousDocument.displayName) return;
  for (const { id } of await listFriendships(database, profile.id))
    await updateDocument(friendshipType, id, (friendship) => friendship && { ...friendship });
}
