import type { Category, FaultCode } from '../skills/index.ts';

/** One piece of evidence for working on `category`. */
export interface Signal {
  category: Category;
  source: 'rounds' | 'history' | 'level' | 'vitality';
  /** Its contribution to the ranking, on the scale of strokes per round. Negative for a strength. */
  weight: number;
  /** The advice to show when this is the category's leading evidence. */
  headline: string;
  /** One or two sentences for the golfer. */
  text: string;
  faultCodes: FaultCode[];
}

/** The number of average rounds that a sample is blended with, so that one odd round cannot decide the ranking. */
const PRIOR_ROUND_COUNT = 2;

/** Returns how far a figure measured over `holeCount` holes is trusted, from 0 toward 1. */
export function computeSampleWeight(holeCount: number): number {
  return holeCount / (holeCount + 18 * PRIOR_ROUND_COUNT);
}
