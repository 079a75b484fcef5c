import { getSideName } from '../rounds/index.ts';
import type { GameCard, GameSide } from './game-card.ts';
import { buildFieldLeaderboard, describeThru, type Leaderboard, type SideResult } from './standings.ts';
import { computeStrokeResult, getNetToPar } from './stroke-play.ts';

function computeTeamResult(card: GameCard, side: GameSide): SideResult {
  const result = computeStrokeResult(card, side);
  if (result.value === null) return result;
  const countingEntries = side.holes.flatMap((entries, index) =>
    entries.filter((entry) => entry.netStrokes !== null && getNetToPar(entry) === result.holeValues[index]),
  );
  const contributions = side.playerIds.map((playerId) => {
    const holeCount = countingEntries.filter((entry) => entry.playerId === playerId).length;
    return `${getSideName(card.round, [playerId])} ×${holeCount}`;
  });
  return { ...result, detail: [describeThru(result.holeValues), ...contributions].join(' · ') };
}

/** Scores each team's lowest net score per hole, and counts the holes on which each player had it. */
export function scoreBestBall(card: GameCard): Leaderboard {
  return buildFieldLeaderboard(
    card,
    'toPar',
    card.sides.map((side) => computeTeamResult(card, side)),
  );
}
