import { clamp } from 'es-toolkit/math/clamp';

import { getItemAt } from '../primitives/index.ts';
import type { StatKey } from './round-stats.ts';

export const HANDICAP_STEP = 5;
const MAX_BASELINE_HANDICAP = 25;

/**
 * Shot Scope's published averages for handicaps 0, 5, 10, 15, 20 and 25, read in a third-party transcription.
 * The three-putt figure for 25 is extrapolated.
 */
const SHOT_SCOPE_AVERAGES = {
  scoreToPar: [0.83, 6.33, 10.88, 17.38, 21.69, 28.97],
  fairwayPercent: [50, 48, 49, 48, 46, 46],
  greenPercent: [61, 44, 36, 24, 17, 10],
  upAndDownPercent: [54, 47, 39, 34, 31, 25],
  sandSavePercent: [37, 23, 20, 18, 15, 10],
  puttCount: [29.4, 30.2, 31.2, 33.1, 33.1, 33.8],
  threePuttPercent: [3, 6, 8, 10, 13, 16],
  penaltyCount: [0.56, 0.91, 1.62, 2.45, 3.03, 4.67],
};

/** The average 18-hole round of golfers with `handicap`. Each stat is in its own unit. */
export type Baseline = Record<StatKey, number> & { handicap: number; scoreToPar: number };

/** Returns the averages of the highest published step at or below `handicap`, between 0 and 25. */
export function getBaseline(handicap: number): Baseline {
  const stepIndex = Math.floor(clamp(handicap, 0, MAX_BASELINE_HANDICAP) / HANDICAP_STEP);
  const getAverage = (name: keyof typeof SHOT_SCOPE_AVERAGES): number =>
    getItemAt(SHOT_SCOPE_AVERAGES[name], stepIndex);
  return {
    handicap: stepIndex * HANDICAP_STEP,
    scoreToPar: getAverage('scoreToPar'),
    fairways: getAverage('fairwayPercent'),
    greens: getAverage('greenPercent'),
    upAndDowns: getAverage('upAndDownPercent'),
    sandSaves: getAverage('sandSavePercent'),
    putts: getAverage('puttCount'),
    threePutts: (getAverage('threePuttPercent') * 18) / 100,
    penalties: getAverage('penaltyCount'),
  };
}

/** Returns the baseline of the next step that is at least one stroke better than `handicapIndex`. */
export function getNextBaseline(handicapIndex: number): Baseline {
  return getBaseline(handicapIndex - 1);
}

/** Names `baseline` for a golfer: "10 handicap" or "scratch golfer". */
export function describeBaseline({ handicap }: Baseline): string {
  return handicap === 0 ? 'scratch golfer' : `${handicap} handicap`;
}
