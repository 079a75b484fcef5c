import { getItemAt } from '../primitives/index.ts';
import type { GameCard, GameSide } from './game-card.ts';
import {
  buildFieldLeaderboard,
  describeThru,
  sumValues,
  type Leaderboard,
  type SideResult,
} from './standings.ts';

/** Returns 2 + `par` − `netStrokes`, at least 0. `netStrokes` is null for a pickup. */
export function computeStablefordPoints(par: number, netStrokes: number | null): number {
  return netStrokes === null ? 0 : Math.max(0, 2 + par - netStrokes);
}

export function computeStablefordResult({ playerIds, name, holes }: GameSide): SideResult {
  const holeValues = holes.map((entries) => {
    const { par, netStrokes, isPickedUp } = getItemAt(entries, 0);
    return netStrokes === null ? null : computeStablefordPoints(par, isPickedUp ? null : netStrokes);
  });
  return { playerIds, name, holeValues, value: sumValues(holeValues), detail: describeThru(holeValues) };
}

export function scoreStableford(card: GameCard): Leaderboard {
  return buildFieldLeaderboard(card, 'points', card.sides.map(computeStablefordResult));
}
