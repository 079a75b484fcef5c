import { z } from 'zod';

import { idSchema } from '../primitives/index.ts';
import { displayNameSchema } from '../profile/index.ts';
import { defineDeleteMutation, type DocumentType } from '../sync/index.ts';

/** A name is all that friends see of each other outside a shared round. */
const friendSchema = z.object({ userId: idSchema, name: displayNameSchema });
export type Friend = z.infer<typeof friendSchema>;

/** `friends` are in ascending `userId` order. Only the server creates this document. */
const friendshipSchema = z.object({ id: idSchema, friends: z.tuple([friendSchema, friendSchema]) });
export type Friendship = z.infer<typeof friendshipSchema>;

export const friendshipType: DocumentType<Friendship> = {
  name: 'friendship',
  label: 'Friend',
  schema: friendshipSchema,
};

export const deleteFriendship = defineDeleteMutation('deleteFriendship', friendshipType);

/** Returns the party of `friendship` who is not the account `userId`. */
export function getFriend({ friends: [first, second] }: Friendship, userId: string): Friend {
  return first.userId === userId ? second : first;
}
