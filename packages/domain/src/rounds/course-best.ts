import { computePlayerTotals } from './card-totals.ts';
import type { FinishedRound } from './player-card.ts';

function getToPar({ round, player }: FinishedRound): number {
  return computePlayerTotals(round, player).toPar;
}

/** Whether `finishedRound` beats every earlier one of its length on its course in `finishedRounds` (oldest first). */
export function isBestOnCourse(
  finishedRound: FinishedRound,
  finishedRounds: readonly FinishedRound[],
): boolean {
  const comparableRounds = finishedRounds
    .slice(0, finishedRounds.indexOf(finishedRound))
    .filter(
      ({ round, holes, isScramble }) =>
        !isScramble &&
        round.course.name === finishedRound.round.course.name &&
        holes.length === finishedRound.holes.length,
    );
  if (finishedRound.isScramble || comparableRounds.length === 0) return false;
  const toPar = getToPar(finishedRound);
  return comparableRounds.every((other) => toPar < getToPar(other));
}
