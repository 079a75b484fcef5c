import { getGameName, isScoredByStrokes } from '@golf/domain/formats';
import { getSideName, SIDE_LIMITS, type Game, type Round } from '@golf/domain/rounds';

export function describeScoring(game: Game): string {
  if (!isScoredByStrokes(game)) return 'Points';
  if (!game.isNet) return 'Gross';
  return game.allowancePercent === 100 ? 'Net' : `Net ${game.allowancePercent}%`;
}

export function getGameTitle(game: Game): string {
  return `${getGameName(game)} · ${describeScoring(game)}`;
}

export function describeSides(round: Round, { format, sides }: Game): string {
  if (SIDE_LIMITS[format].maxSideSize > 1) return sides.map((side) => getSideName(round, side)).join(' vs ');
  return sides.length > 1 && sides.length === round.players.length
    ? 'Everyone'
    : getSideName(round, sides.flat());
}
