import { getItemAt } from '../primitives/index.ts';
import { findAccountPlayer, type Round } from '../rounds/index.ts';
import { createFieldGame } from './catalog.ts';
import { computeLeaderboard } from './leaderboard.ts';

export type HeadToHeadResult = 'won' | 'tied' | 'lost';

/**
 * Compares the cards of the accounts `userId` and `friendId` in `round`: net when both have a handicap, otherwise
 * gross. Returns null unless both have scored every hole with their own ball.
 */
export function findHeadToHeadResult(
  round: Round,
  userId: string,
  friendId: string,
): HeadToHeadResult | null {
  const [player, friend] = [findAccountPlayer(round, userId), findAccountPlayer(round, friendId)];
  if (!player || !friend || round.games.some(({ format }) => format === 'scramble')) return null;
  const { standings } = computeLeaderboard(round, {
    ...createFieldGame(round),
    sides: [[player.id], [friend.id]],
    isNet: player.handicapIndex !== null && friend.handicapIndex !== null,
  });
  if (standings.some(({ holeValues }) => holeValues.includes(null))) return null;
  const leader = getItemAt(standings, 0);
  if (leader.isTied) return 'tied';
  return leader.playerIds.includes(player.id) ? 'won' : 'lost';
}
