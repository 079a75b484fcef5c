import { meanBy } from 'es-toolkit/math/meanBy';

import type { FinishedRound } from '../rounds/index.ts';
import { computeRoundScore } from '../stats/index.ts';
import type { CoachMoment } from './coach-lines.ts';

const COMPARED_ROUND_COUNT = 10;
/** Per 18 holes. An amateur's scores have a standard deviation of 3 to 4 strokes. */
const NOTABLE_STROKE_COUNT = 3;

/** Returns the mean score of `rounds` against par, per 18 holes. */
export function computeMeanToPar(rounds: readonly FinishedRound[]): number {
  return meanBy(rounds, (round) => (computeRoundScore(round).toPar * 18) / round.holes.length);
}

/** Chooses how the coach greets `finishedRound`, by comparing it with the earlier of `finishedRounds` (oldest first). */
export function selectRoundMoment(
  finishedRound: FinishedRound,
  finishedRounds: readonly FinishedRound[],
): CoachMoment {
  if (finishedRound.isScramble) return 'teamRound';
  const earlierRounds = finishedRounds
    .filter(({ finishedAt, isScramble }) => finishedAt < finishedRound.finishedAt && !isScramble)
    .slice(-COMPARED_ROUND_COUNT);
  if (earlierRounds.length === 0) return 'firstRound';
  const difference = computeMeanToPar([finishedRound]) - computeMeanToPar(earlierRounds);
  if (Math.abs(difference) < NOTABLE_STROKE_COUNT) return 'typicalRound';
  return difference < 0 ? 'goodRound' : 'toughRound';
}
