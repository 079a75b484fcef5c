import { deleteRound, replacePlayer, type Round } from '../rounds/index.ts';

const ANONYMOUS_NAME = 'Anonymous';

export interface DeletedAccount {
  userId: string;
  displayName: string | null;
  requestedAt: string;
}

/**
 * Returns `round` without the identity of `account`, or null when no other account has the round.
 * The player's scores and handicap stay, because friends' match results depend on them.
 */
export function anonymizePlayer(
  round: Round,
  { userId, displayName, requestedAt }: DeletedAccount,
): Round | null {
  const player =
    round.players.find((candidate) => candidate.userId === userId) ??
    // A golfer who deleted this round earlier is on it as a guest, by name only.
    round.players.find((candidate) => candidate.userId === null && candidate.name === displayName);
  if (!player) return round;

  const anonymousRound = replacePlayer(round, { ...player, name: ANONYMOUS_NAME, inviteStatus: 'accepted' });
  if (player.userId === null) return anonymousRound;
  return deleteRound.applyChange(anonymousRound, { roundId: round.id }, { userId, occurredAt: requestedAt });
}
