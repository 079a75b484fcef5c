import { clamp, mapValues, partition, sum, sumBy } from 'es-toolkit';

import { getGreenInRegulation, type PlayerHole } from '../rounds/index.ts';
import type { Baseline } from './baseline.ts';
import { arePenaltiesTracked } from './round-stats.ts';

/** In the order of play. */
export const SHOT_CATEGORIES = ['teeShots', 'approach', 'shortGame', 'putting'] as const;
export type ShotCategory = (typeof SHOT_CATEGORIES)[number];

export interface StrokesLost {
  /** Over `holeCount` holes. A negative value is a gain. The four add up to `scoringGap`. */
  byCategory: Record<ShotCategory, number>;
  /** Strokes taken beyond the baseline's on the same number of holes. */
  scoringGap: number;
  holeCount: number;
}

const MIN_HOLE_COUNT = 6;
/** A green hit in regulation leaves a longer first putt than a chip does. */
const EXTRA_PUTTS_PER_GREEN_HIT = 0.4;
/** Rough, sand and recovery shots. Penalties are counted separately. */
const MISSED_FAIRWAY_COST = 0.3;
/** The part of the baseline's penalties, and of penalties with no fairway entry, that comes from the tee. */
const TEE_PENALTY_SHARE = 0.7;
/** How much of a putting loss per green hit recurs on the shorter putts after a chip. */
const PUTTING_CARRYOVER = 0.8;
/** Shrinks the putting loss per green toward zero, as if this many average greens had been putted too. */
const PRIOR_GREEN_COUNT = 6;
/** In strokes per 18 holes: how unexplained strokes are shared when no category shows a loss. */
const PRIOR_MISHIT_WEIGHTS = { teeShots: 0.4, approach: 0.8, shortGame: 0.8 };

interface TrackedHole {
  toPar: number;
  putts: number | null;
  penalties: number;
  isGreenHit: boolean;
  /** Null on a par 3 and when untracked. */
  isFairwayHit: boolean | null;
  teePenaltyShare: number;
}

function getTeePenaltyShare({ par, score }: PlayerHole): number {
  if (par === 3 || score.fairway === 'hit') return 0;
  return score.fairway === null ? TEE_PENALTY_SHARE : 1;
}

function getTrackedHoles(holes: readonly PlayerHole[]): TrackedHole[] {
  return holes.flatMap((hole) => {
    const { strokes, putts, penalties, fairway } = hole.score;
    const isGreenHit = getGreenInRegulation(hole);
    if (strokes === null || isGreenHit === null) return [];
    return {
      toPar: strokes - hole.par,
      putts,
      penalties: penalties ?? 0,
      isGreenHit,
      isFairwayHit: fairway === null || hole.par === 3 ? null : fairway === 'hit',
      teePenaltyShare: getTeePenaltyShare(hole),
    };
  });
}

function countExtraPutts(holes: readonly TrackedHole[], expectedPutts: number): number {
  return sumBy(holes, (hole) => (hole.putts ?? expectedPutts) - expectedPutts);
}

/**
 * Splits the gap between the score on `holes` and `baseline` among the four kinds of shot. Returns null when
 * fewer than 6 holes have strokes and either putts or a green entry.
 */
export function computeStrokesLost(holes: readonly PlayerHole[], baseline: Baseline): StrokesLost | null {
  const trackedHoles = getTrackedHoles(holes);
  const holeCount = trackedHoles.length;
  if (holeCount < MIN_HOLE_COUNT) return null;
  const roundCount = holeCount / 18;
  const scoringGap = sumBy(trackedHoles, (hole) => hole.toPar) - baseline.scoreToPar * roundCount;

  const [hitGreens, missedGreens] = partition(trackedHoles, (hole) => hole.isGreenHit);
  const expectedMissCount = 18 * (1 - baseline.greens / 100);
  const expectedPenalties = arePenaltiesTracked(holes) ? baseline.penalties : 0;
  const puttsAfterMiss = baseline.putts / 18 - (EXTRA_PUTTS_PER_GREEN_HIT * baseline.greens) / 100;
  const strokesBeyondRegulation = baseline.scoreToPar + 36 - baseline.putts - expectedPenalties;
  const missedGreenCost = strokesBeyondRegulation / expectedMissCount - EXTRA_PUTTS_PER_GREEN_HIT;

  const fairwayLoss = sumBy(trackedHoles, ({ isFairwayHit }) =>
    isFairwayHit === null ? 0 : (baseline.fairways / 100 - Number(isFairwayHit)) * MISSED_FAIRWAY_COST,
  );
  const penaltyLoss = sumBy(trackedHoles, (hole) => hole.penalties) - expectedPenalties * roundCount;
  const teePenaltyLoss =
    sumBy(trackedHoles, (hole) => hole.penalties * hole.teePenaltyShare) -
    expectedPenalties * roundCount * TEE_PENALTY_SHARE;
  const greenLoss = (missedGreens.length - expectedMissCount * roundCount) * missedGreenCost;
  const puttLossOnHitGreens = countExtraPutts(hitGreens, puttsAfterMiss + EXTRA_PUTTS_PER_GREEN_HIT);
  const puttLossAfterChips = countExtraPutts(missedGreens, puttsAfterMiss);
  const carriedPuttLoss = clamp(
    (PUTTING_CARRYOVER * missedGreens.length * puttLossOnHitGreens) / (hitGreens.length + PRIOR_GREEN_COUNT),
    0,
    Math.max(0, puttLossAfterChips),
  );

  const putting = puttLossOnHitGreens + carriedPuttLoss;
  const directLosses = {
    teeShots: fairwayLoss + teePenaltyLoss,
    approach: greenLoss - fairwayLoss + penaltyLoss - teePenaltyLoss,
    shortGame: puttLossAfterChips - carriedPuttLoss,
  };
  const mishitLoss = scoringGap - putting - sum(Object.values(directLosses));
  const weights = mapValues(
    directLosses,
    (loss, category) =>
      PRIOR_MISHIT_WEIGHTS[category] + Math.max(0, (Math.sign(mishitLoss) * loss) / roundCount),
  );
  const totalWeight = sum(Object.values(weights));
  const losses = mapValues(
    directLosses,
    (loss, category) => loss + (mishitLoss * weights[category]) / totalWeight,
  );
  return { byCategory: { ...losses, putting }, scoringGap, holeCount };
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
