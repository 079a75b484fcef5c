import { z } from 'zod';

import { calendarDateSchema, idSchema } from '../primitives/index.ts';
import { handicapIndexSchema } from '../profile/index.ts';
import { INVITE_STATUSES, isHoleScored, replacePlayer, type Round } from '../rounds/index.ts';
import { defineMutation, MutationRejection, type DocumentType } from '../sync/index.ts';

/** All that an invitee sees of a round before accepting. */
const inviteSummarySchema = z.object({
  organizerName: z.string(),
  courseName: z.string(),
  playedOn: calendarDateSchema,
  holeCount: z.int(),
  playerCount: z.int(),
  gameNames: z.array(z.string()),
});
export type InviteSummary = z.infer<typeof inviteSummarySchema>;

/** The server creates one for each invited player, and deletes it once the answer is on the round. */
const roundInviteSchema = z.object({
  id: idSchema,
  userId: idSchema,
  roundId: idSchema,
  summary: inviteSummarySchema,
  status: z.enum(INVITE_STATUSES),
  /** The invitee's own index, sent with an acceptance. */
  handicapIndex: handicapIndexSchema.nullable(),
});
export type RoundInvite = z.infer<typeof roundInviteSchema>;

export const roundInviteType: DocumentType<RoundInvite> = {
  name: 'roundInvite',
  label: 'Invite',
  schema: roundInviteSchema,
};

export const acceptInvite = defineMutation({
  name: 'acceptInvite',
  documentType: roundInviteType,
  argsSchema: roundInviteSchema.pick({ id: true, handicapIndex: true }),
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange(invite, { handicapIndex }): RoundInvite {
    if (!invite) throw new MutationRejection('notFound', 'This invite is no longer open.');
    return { ...invite, status: 'accepted', handicapIndex };
  },
});

export const declineInvite = defineMutation({
  name: 'declineInvite',
  documentType: roundInviteType,
  argsSchema: roundInviteSchema.pick({ id: true }),
  requiresMembership: false,
  getDocumentId: ({ id }) => id,
  applyChange: (invite): RoundInvite | null => invite && { ...invite, status: 'declined' },
});

/**
 * Records the answer to `invite` on `round`. Before play the invitee's own index replaces the organizer's, which may
 * be from an earlier round. During play it only fills a missing one, so that the agreed strokes stand.
 */
export function applyInviteAnswer(round: Round, invite: RoundInvite): Round {
  const player = round.players.find(({ userId }) => userId === invite.userId);
  if (player?.inviteStatus !== 'invited') return round;
  const handicapIndex = round.scores.some(isHoleScored)
    ? (player.handicapIndex ?? invite.handicapIndex)
    : (invite.handicapIndex ?? player.handicapIndex);
  return replacePlayer(round, { ...player, inviteStatus: invite.status, handicapIndex });
}
