import { MutationRejection } from '../sync/index.ts';
import { canOrganizeRound, findAccountPlayer, type Player, type Round } from './round.ts';

export function requireAccountPlayer(round: Round, userId: string): Player {
  const player = findAccountPlayer(round, userId);
  if (!player) throw new MutationRejection('forbidden', 'You’re not in this round.');
  return player;
}

export function requireOrganizer(round: Round, userId: string): void {
  requireAccountPlayer(round, userId);
  if (!canOrganizeRound(round, userId))
    throw new MutationRejection('forbidden', 'Only the organizer can change the players, games or date.');
}

export function requirePlayer(round: Round, playerId: string): Player {
  const player = round.players.find(({ id }) => id === playerId);
  if (!player) throw new MutationRejection('notFound', 'That player is no longer in this round.');
  return player;
}

export function requireHoleNumber(round: Round, playOrderIndex: number): number {
  const holeNumber = round.playOrder[playOrderIndex];
  if (holeNumber === undefined) throw new MutationRejection('invalid', 'That hole is not in this round.');
  return holeNumber;
}
