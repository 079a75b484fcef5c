import { getItemAt } from '../primitives/index.ts';
import { allocateHandicapStrokes } from './playing-handicap.ts';

const MAX_STROKES_OVER_PAR = 5;

/** Returns each hole's net double bogey, at most par + 5. With a null `courseHandicap` it is par + 5. */
export function computeMaximumHoleScores(
  holes: readonly { par: number; strokeIndex: number | null }[],
  courseHandicap: number | null,
): number[] {
  if (courseHandicap === null) return holes.map(({ par }) => par + MAX_STROKES_OVER_PAR);
  const receivedStrokes = allocateHandicapStrokes(
    courseHandicap,
    holes.map((hole) => hole.strokeIndex),
  );
  return holes.map(
    ({ par }, index) => par + Math.min(MAX_STROKES_OVER_PAR, 2 + getItemAt(receivedStrokes, index)),
  );
}
