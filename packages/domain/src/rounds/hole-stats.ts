import { MAX_PUTTS, MAX_STROKES, type HoleScoreValues } from './hole-score.ts';
import type { PlayerHole } from './player-card.ts';
import type { PuttLength } from './putt-length.ts';

type ScoredHole = Pick<PlayerHole, 'par' | 'score'>;

/** Whether the green was reached in par minus 2: the golfer's toggle, else inferred from strokes and putts. */
export function getGreenInRegulation({ par, score }: ScoredHole): boolean | null {
  if (score.greenInRegulation !== null) return score.greenInRegulation;
  if (score.strokes === null || score.putts === null) return null;
  return score.strokes - score.putts <= par - 2;
}

/** Whether a missed green took at most one putt: the golfer's toggle, else inferred. Null without an attempt. */
export function getUpAndDown(hole: ScoredHole): boolean | null {
  const { upAndDown, putts, strokes } = hole.score;
  if (upAndDown !== null) return upAndDown;
  if (strokes === null || putts === null || getGreenInRegulation(hole) !== false) return null;
  return putts <= 1;
}

/** Returns the recorded length of the first putt, or null when `score` has no putt. */
export function getFirstPuttLength({ putts, firstPuttLength }: HoleScoreValues): PuttLength | null {
  return putts === 0 ? null : firstPuttLength;
}

/** Returns the most putts and penalties that fit `score`: together they are fewer than its strokes. */
export function getStatMaximums(score: HoleScoreValues): { putts: number; penalties: number } {
  const spareStrokeCount = (score.strokes ?? MAX_STROKES) - 1;
  return {
    putts: Math.min(MAX_PUTTS, spareStrokeCount - (score.penalties ?? 0)),
    penalties: spareStrokeCount - (score.putts ?? 0),
  };
}
