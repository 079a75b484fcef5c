import { clamp } from 'es-toolkit/math/clamp';

import type { PlayerHole } from '../rounds/index.ts';
import { countFairwayResults } from '../stats/index.ts';
import type { Side } from './game-plan.ts';

/** The pseudocount of each side, which keeps a few observed misses from moving the aim. */
const PRIOR_MISS_COUNT = 4;
/** For normal errors and half the fairways hit, the log odds of missing right are about 2.6 times the bias. */
const LOG_ODDS_PER_DEVIATION = 2.6;
const MAX_BIAS = 0.8;
const MIN_NOTABLE_BIAS = 0.18;

/** Estimates the mean direction error from the fairway results of `holes`, in standard deviations. Positive is right. */
export function estimateMissBias(holes: readonly PlayerHole[]): number {
  const { left, right } = countFairwayResults(holes);
  const logOdds = Math.log(right + PRIOR_MISS_COUNT) - Math.log(left + PRIOR_MISS_COUNT);
  return clamp(logOdds / LOG_ODDS_PER_DEVIATION, -MAX_BIAS, MAX_BIAS);
}

export function findUsualMiss(missBias: number): Side | null {
  if (Math.abs(missBias) < MIN_NOTABLE_BIAS) return null;
  return missBias > 0 ? 'right' : 'left';
}
