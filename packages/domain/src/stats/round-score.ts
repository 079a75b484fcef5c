import { computePlayerTotals, type CardTotals, type FinishedRound } from '../rounds/index.ts';

/** Returns the gross score of a finished round. A pickup takes the handicap maximum. */
export function computeRoundScore({ round, player }: FinishedRound): Pick<CardTotals, 'strokes' | 'toPar'> {
  return computePlayerTotals(round, player);
}
