import { sumBy } from 'es-toolkit';

import { computeCourseHandicap, computeMaximumHoleScores } from '../handicap/index.ts';
import { getItemAt } from '../primitives/index.ts';
import type { FinishedRound } from '../rounds/index.ts';

function sumPickupStrokes({ player, teeSet, holes }: FinishedRound): number {
  if (!holes.some((hole) => hole.score.isPickedUp)) return 0;
  const courseHandicap =
    player.handicapIndex === null ? null : computeCourseHandicap(player.handicapIndex, teeSet, holes);
  return sumBy(computeMaximumHoleScores(holes, courseHandicap), (maximumScore, index) =>
    getItemAt(holes, index).score.isPickedUp ? maximumScore : 0,
  );
}

/** Returns the gross score of `finishedRound`. A pickup takes the handicap maximum. */
export function computeRoundScore(finishedRound: FinishedRound): { strokes: number; toPar: number } {
  const { player, holes } = finishedRound;
  const strokes =
    player.totalStrokes ?? sumBy(holes, (hole) => hole.score.strokes ?? 0) + sumPickupStrokes(finishedRound);
  return { strokes, toPar: strokes - sumBy(holes, (hole) => hole.par) };
}
