import { mapValues, sum } from 'es-toolkit';

import type { FinishedRound } from '../rounds/index.ts';
import type { Baseline } from './baseline.ts';
import { compareWithBaseline } from './score-gaps.ts';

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

/** The rest come from the shots after the drive. */
const TEE_SHARE_OF_PENALTIES = 0.65;
/** Greens are also missed because the drive was short or badly placed. */
const TEE_SHARE_OF_MISSED_GREENS = 0.35;
const TEE_SHARE_OF_EXTRA_STROKES = 0.3;
const SHORT_GAME_SHARE_OF_EXTRA_STROKES = 0.4;
/** A failed up-and-down is mostly the chip. */
const PUTTING_SHARE_OF_FAILED_SAVES = 0.25;
/** What a missed fairway or a recovery adds to the later shots. It is charged to the tee shot instead. */
const APPROACH_COST_OF_MISSED_FAIRWAY = 0.3;
const SHORT_GAME_COST_OF_MISSED_FAIRWAY = 0.2;
const SHORT_GAME_COST_OF_RECOVERY = 0.2;

/**
 * Splits the gap between the scores of `rounds` and `baseline` among the four kinds of shot. Returns null when
 * fewer than 6 holes have quick stats.
 */
export function computeStrokesLost(rounds: readonly FinishedRound[], baseline: Baseline): StrokesLost | null {
  const { holeCount, gaps, excessCounts } = compareWithBaseline(rounds, baseline);
  if (holeCount < MIN_HOLE_COUNT) return null;
  const scoringGap = sum(Object.values(gaps));

  // The lower bound keeps the short putts that follow missed greens from counting as good putting.
  const failedSaves = gaps.puttsAfterChips - excessCounts.threePuttsAfterChips;
  const puttingAfterChips = Math.max(
    0,
    excessCounts.threePuttsAfterChips + PUTTING_SHARE_OF_FAILED_SAVES * failedSaves,
  );
  const shortGameCostOfTeeShots =
    SHORT_GAME_COST_OF_MISSED_FAIRWAY * excessCounts.missedFairways +
    SHORT_GAME_COST_OF_RECOVERY * excessCounts.recoveries;

  const putting = gaps.puttsOnGreensHit + puttingAfterChips;
  const shortGame =
    gaps.puttsAfterChips -
    puttingAfterChips +
    SHORT_GAME_SHARE_OF_EXTRA_STROKES * gaps.extraStrokes -
    shortGameCostOfTeeShots;
  const teeShots =
    TEE_SHARE_OF_PENALTIES * gaps.penaltiesAfterMissedFairways +
    TEE_SHARE_OF_MISSED_GREENS * gaps.missedGreens +
    TEE_SHARE_OF_EXTRA_STROKES * gaps.extraStrokes +
    APPROACH_COST_OF_MISSED_FAIRWAY * excessCounts.missedFairways +
    shortGameCostOfTeeShots;
  const approach = scoringGap - teeShots - shortGame - putting;
  return { byCategory: { teeShots, approach, shortGame, putting }, scoringGap, holeCount };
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
