import { clamp } from 'es-toolkit/math/clamp';

import type { FAIRWAY_RESULTS, PlayerHole } from '../rounds/index.ts';

const MIN_MISS_COUNT = 6;
const DOMINANT_MISS_FRACTION = 0.65;

/** Strokes over par. The first includes every better score, and the last every worse one. */
const SCORE_BUCKETS = [-1, 0, 1, 2, 3] as const;
export type ScoreBucket = (typeof SCORE_BUCKETS)[number];

export interface ScoreFrequency {
  toPar: ScoreBucket;
  /** Per 18 holes. */
  holeCount: number;
}

export type FairwayCounts = Record<(typeof FAIRWAY_RESULTS)[number], number>;

/** Returns how often each score occurs on the scored `holes`, best first. A pickup counts as the worst. */
export function computeScoreFrequencies(holes: readonly PlayerHole[]): ScoreFrequency[] {
  if (holes.length === 0) return [];
  const buckets = holes.map(({ par, score }) => clamp((score.strokes ?? Infinity) - par, -1, 3));
  return SCORE_BUCKETS.map((toPar) => ({
    toPar,
    holeCount: (18 * buckets.filter((bucket) => bucket === toPar).length) / holes.length,
  }));
}

/** Counts the tracked tee shots on the par 4s and 5s of `holes`, by result. */
export function countFairwayResults(holes: readonly PlayerHole[]): FairwayCounts {
  const counts = { left: 0, hit: 0, right: 0 };
  for (const { par, score } of holes) {
    if (par > 3 && score.fairway !== null) counts[score.fairway] += 1;
  }
  return counts;
}

/** Returns the side with at least 65% of six or more missed fairways in `counts`. */
export function findDominantMissSide(counts: FairwayCounts): 'left' | 'right' | undefined {
  const missCount = counts.left + counts.right;
  if (missCount < MIN_MISS_COUNT) return undefined;
  return (['left', 'right'] as const).find((side) => counts[side] >= missCount * DOMINANT_MISS_FRACTION);
}
