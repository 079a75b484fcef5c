import { computePlayerTotals, type CardTotals, type FinishedRound } from '../rounds/index.ts';

/** Returns the gross score of a finished round. A pickup takes the handicap maximum. */
export function computeRoundScore({ round, player }: FinishedRound): CardTotals {
  return computePlayerTotals(round, player);
}
