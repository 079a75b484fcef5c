import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';
import { mapValues } from 'es-toolkit/object/mapValues';

import type { FinishedRound } from '../rounds/index.ts';
import type { Baseline } from './baseline.ts';
import { compareWithBaseline, type ScoreGaps } from './score-gaps.ts';

/** In the order of play. */
export const SHOT_CATEGORIES = ['teeShots', 'approach', 'shortGame', 'putting'] as const;
export type ShotCategory = (typeof SHOT_CATEGORIES)[number];

export interface StrokesLost {
  /** Over `holeCount` holes. A negative value is a gain. The four add up to `scoringGap`. */
  byCategory: Record<ShotCategory, number>;
  /** Strokes taken beyond the baseline's on the same holes. */
  scoringGap: number;
  holeCount: number;
}

const MIN_HOLE_COUNT = 6;

// A scorecard does not say which shot was at fault, so a gap with several possible causes is shared.
// The shares were fitted to simulated rounds: see docs/progress.md.

/** Each row adds up to 1. */
const SHARES: Record<keyof ScoreGaps, Partial<Record<ShotCategory, number>>> = {
  penaltiesAfterMissedFairways: { teeShots: 0.65, approach: 0.35 },
  otherPenalties: { approach: 1 },
  missedGreensAfterDrives: { teeShots: 0.5, approach: 0.5 },
  missedGreensOnPar3s: { approach: 1 },
  extraStrokesAfterMissedFairways: { teeShots: 0.35, approach: 0.3, shortGame: 0.35 },
  otherExtraStrokes: { approach: 0.5, shortGame: 0.5 },
  approachProximity: { approach: 1 },
  chipProximity: { shortGame: 1 },
  failedSaves: { shortGame: 0.8, putting: 0.2 },
  threePuttsAfterChips: { putting: 1 },
  putting: { putting: 1 },
};
const GAP_NAMES = Object.keys(SHARES) as (keyof ScoreGaps)[];

/** Charges the tee shot with what a missed fairway adds to the later shots. The values add up to 0. */
const STROKES_PER_MISSED_FAIRWAY: Record<ShotCategory, number> = {
  teeShots: 0.4,
  approach: -0.3,
  shortGame: -0.1,
  putting: 0,
};

/**
 * Splits the gap between the scores of `rounds` and `baseline` among the four kinds of shot. Returns null when
 * fewer than 6 holes have quick stats.
 */
export function computeStrokesLost(rounds: readonly FinishedRound[], baseline: Baseline): StrokesLost | null {
  const holes = compareWithBaseline(rounds, baseline);
  if (holes.length < MIN_HOLE_COUNT) return null;
  const gaps = mapValues(SHARES, (_shares, gapName) => sumBy(holes, (hole) => hole.gaps[gapName] ?? 0));
  const excessMissedFairways = sumBy(holes, (hole) => hole.excessMissedFairways);
  const computeLoss = (category: ShotCategory): number =>
    sumBy(GAP_NAMES, (gapName) => gaps[gapName] * (SHARES[gapName][category] ?? 0)) +
    excessMissedFairways * STROKES_PER_MISSED_FAIRWAY[category];

  // Without a recorded length, few putts after missed greens are credited to the chips, never to putting.
  const putting = Math.max(computeLoss('putting'), gaps.putting);
  const shortGame = computeLoss('shortGame') + computeLoss('putting') - putting;
  return {
    byCategory: { teeShots: computeLoss('teeShots'), approach: computeLoss('approach'), shortGame, putting },
    scoringGap: sumBy(holes, (hole) => hole.scoringGap),
    holeCount: holes.length,
  };
}

/** Scales `strokesLost` to 18 holes. */
export function scaleToFullRound({ byCategory, scoringGap, holeCount }: StrokesLost): StrokesLost {
  const scale = 18 / holeCount;
  return {
    byCategory: mapValues(byCategory, (loss) => loss * scale),
    scoringGap: scoringGap * scale,
    holeCount: 18,
  };
}

/** Rounds `strokesLost` to tenths for display, by largest remainder, so that the parts still add up to the gap. */
export function roundStrokesLost({ byCategory, scoringGap, holeCount }: StrokesLost): StrokesLost {
  const gapTenths = Math.round(scoringGap * 10);
  const tenths = mapValues(byCategory, (loss) => Math.floor(loss * 10));
  const categoriesByRemainder = [...SHOT_CATEGORIES].sort(
    (first, second) => byCategory[second] * 10 - tenths[second] - (byCategory[first] * 10 - tenths[first]),
  );
  for (const category of categoriesByRemainder.slice(0, gapTenths - sum(Object.values(tenths))))
    tenths[category] += 1;
  return { byCategory: mapValues(tenths, (value) => value / 10), scoringGap: gapTenths / 10, holeCount };
}
