import { computePlayerTotals, getCardHoles, type CardHole } from './card-totals.ts';
import type { FinishedRound } from './player-card.ts';
import type { Round } from './round.ts';

const HOLE_HISTORY_ROUND_COUNT = 5;

/** A card can be renamed, and a friend's card of the same course has another id, so either match is enough. */
export function isSameCourse(
  first: Pick<Round, 'courseCardId' | 'course'>,
  second: Pick<Round, 'courseCardId' | 'course'>,
): boolean {
  return (
    (first.courseCardId !== null && first.courseCardId === second.courseCardId) ||
    first.course.name === second.course.name
  );
}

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
        isSameCourse(round, finishedRound.round) &&
        holes.length === finishedRound.holes.length,
    );
  if (finishedRound.isScramble || comparableRounds.length === 0) return false;
  const toPar = getToPar(finishedRound);
  return comparableRounds.every((other) => toPar < getToPar(other));
}

/** Returns the golfer's own holes from the last five of `finishedRounds` before `currentRound` on its course, oldest first. */
export function listRecentCourseHoles(
  currentRound: Round,
  finishedRounds: readonly FinishedRound[],
): CardHole[] {
  return finishedRounds
    .filter(
      ({ round, player, isScramble }) =>
        !isScramble &&
        player.totalStrokes === null &&
        round.startedAt < currentRound.startedAt &&
        isSameCourse(round, currentRound),
    )
    .slice(-HOLE_HISTORY_ROUND_COUNT)
    .flatMap(({ round, player, holes }) => getCardHoles(round, player, holes));
}
