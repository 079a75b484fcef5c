import type { Mutation } from '../sync/index.ts';
import { deleteFriendship } from './friendship.ts';
import { acceptInvite, declineInvite } from './round-invite.ts';

export const friendMutations: Mutation[] = [deleteFriendship, acceptInvite, declineInvite];
