import { getCourseHoleCount, type CourseCard } from '@golf/domain/courses';
import { formatCount } from '@golf/domain/primitives';
import { computePlayerTotals, type FinishedRound } from '@golf/domain/rounds';

/** Summarizes those of `finishedRounds` played on the card `id`, such as "12 rounds · Best 84". Null without any. */
export function describeCourseRecord(
  { id, course }: Pick<CourseCard, 'id' | 'course'>,
  finishedRounds: readonly FinishedRound[],
): string | null {
  const rounds = finishedRounds.filter(({ round }) => round.courseCardId === id);
  if (rounds.length === 0) return null;
  const fullScores = rounds
    .filter(({ holes, isScramble }) => !isScramble && holes.length === getCourseHoleCount(course))
    .map(({ round, player }) => computePlayerTotals(round, player).strokes);
  const countText = formatCount(rounds.length, 'round');
  return fullScores.length > 0 ? `${countText} · Best ${Math.min(...fullScores)}` : countText;
}
