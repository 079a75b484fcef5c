import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';

import { findPlayedRating } from '../handicap/index.ts';
import { getGreenInRegulation, type FinishedRound, type PuttLength } from '../rounds/index.ts';
import type { Baseline } from './baseline.ts';
import { computeExpectedPutts } from './expected-putts.ts';
import { arePenaltiesTracked } from './round-stats.ts';

/** Scratch golfers average about 3 over the course rating, and the baseline has them about 1 over par. */
const BASELINE_RATING_TO_PAR = -2;
/** A green hit in regulation leaves a longer first putt than a chip does. */
const EXTRA_PUTTS_PER_GREEN_HIT = 0.4;
/** A three-putt is this many times as likely on a green hit in regulation as after a chip. */
const THREE_PUTT_RATIO = 2;
/** The part of the penalties and extra strokes assumed to follow a missed fairway when fairways are untracked. */
const ASSUMED_MISSED_FAIRWAY_FRACTION = 0.75;

interface TrackedHole {
  toPar: number;
  /** The hole's share of how much harder the course is rated than the baseline's. */
  difficulty: number;
  putts: number | null;
  firstPuttLength: PuttLength | null;
  penalties: number;
  isGreenHit: boolean;
  isPar3: boolean;
  /** Null on a par 3 and when untracked. */
  isFairwayHit: boolean | null;
}

/** Putts beyond the baseline's, by cause. */
interface PuttGaps {
  /** From a recorded length, or on a green hit in regulation. */
  putting: number;
  /** The cost of the first putt's length on a green hit in regulation. */
  approachProximity: number;
  /** The cost of the first putt's length on a missed green. */
  chipProximity: number;
  /** Second putts on a missed green without a recorded length. */
  failedSaves: number;
  /** Third putts on a missed green without a recorded length. */
  threePuttsAfterChips: number;
}

/** Strokes beyond the baseline's, by what the scorecard shows. They add up to the scoring gap. */
export interface ScoreGaps extends PuttGaps {
  penaltiesAfterMissedFairways: number;
  otherPenalties: number;
  missedGreensAfterDrives: number;
  missedGreensOnPar3s: number;
  /** Strokes to reach a missed green, beyond penalties and one chip: mishits and recoveries. */
  extraStrokesAfterMissedFairways: number;
  otherExtraStrokes: number;
}

interface HoleComparison {
  /** An absent gap is 0. */
  gaps: Partial<ScoreGaps>;
  scoringGap: number;
  /** Beyond the baseline's rate. */
  excessMissedFairways: number;
}

function getTrackedHoles({ holes, teeSet }: FinishedRound): TrackedHole[] {
  const rating = findPlayedRating(teeSet, holes);
  const par = sumBy(holes, (hole) => hole.par);
  const difficulty = rating ? (rating.courseRating - par) / holes.length - BASELINE_RATING_TO_PAR / 18 : 0;
  return holes.flatMap((hole) => {
    const { strokes, putts, firstPuttLength, penalties, fairway } = hole.score;
    const isGreenHit = getGreenInRegulation(hole);
    if (strokes === null || isGreenHit === null) return [];
    const isPar3 = hole.par === 3;
    const isFairwayHit = fairway === null || isPar3 ? null : fairway === 'hit';
    return {
      toPar: strokes - hole.par,
      difficulty,
      putts,
      firstPuttLength,
      penalties: penalties ?? 0,
      isGreenHit,
      isPar3,
      isFairwayHit,
    };
  });
}

/** Returns the baseline's putts from where the ball stopped on the green, or null when that is not recorded. */
function findPuttsForLength({ putts, firstPuttLength }: TrackedHole, baseline: Baseline): number | null {
  if (putts === 0) return 0;
  return firstPuttLength ? computeExpectedPutts(firstPuttLength, baseline) : null;
}

function computePuttGaps(hole: TrackedHole, baseline: Baseline): Partial<PuttGaps> {
  const { putts, isGreenHit } = hole;
  if (putts === null) return {};
  const greenRate = baseline.greens / 100;
  const averagePutts = baseline.putts / 18 + EXTRA_PUTTS_PER_GREEN_HIT * (Number(isGreenHit) - greenRate);

  const puttsForLength = findPuttsForLength(hole, baseline);
  if (puttsForLength !== null) {
    const putting = putts - puttsForLength;
    const proximity = puttsForLength - averagePutts;
    return isGreenHit ? { putting, approachProximity: proximity } : { putting, chipProximity: proximity };
  }
  if (isGreenHit) return { putting: putts - averagePutts };

  const threePuttRateAfterChip = baseline.threePutts / 18 / (1 + (THREE_PUTT_RATIO - 1) * greenRate);
  const threePuttsAfterChips = Number(putts >= 3) - threePuttRateAfterChip;
  return { threePuttsAfterChips, failedSaves: putts - averagePutts - threePuttsAfterChips };
}

function getMissedFairwayFraction({ isPar3, isFairwayHit }: TrackedHole): number {
  if (isPar3 || isFairwayHit) return 0;
  return isFairwayHit === null ? ASSUMED_MISSED_FAIRWAY_FRACTION : 1;
}

function compareHole(hole: TrackedHole, baseline: Baseline, penaltyRate: number): HoleComparison {
  const { toPar, difficulty, penalties, isGreenHit, isPar3, isFairwayHit } = hole;
  const greenRate = baseline.greens / 100;
  const strokesPerMissedGreen =
    ((baseline.scoreToPar + 36 - baseline.putts) / 18 - penaltyRate) / (1 - greenRate);

  const scoringGap = toPar - baseline.scoreToPar / 18 - difficulty;
  const penaltyGap = penalties - penaltyRate;
  const missedGreenGap =
    (greenRate - Number(isGreenHit)) * (strokesPerMissedGreen - EXTRA_PUTTS_PER_GREEN_HIT) - difficulty;
  const puttGaps = computePuttGaps(hole, baseline);
  const extraStrokeGap = scoringGap - penaltyGap - missedGreenGap - sum(Object.values(puttGaps));

  const missedFairwayFraction = getMissedFairwayFraction(hole);
  // A drive in the fairway avoids the penalties that the baseline's drives average.
  const penaltiesAfterMissedFairways = isFairwayHit ? -penaltyRate : missedFairwayFraction * penaltyGap;
  return {
    gaps: {
      ...puttGaps,
      penaltiesAfterMissedFairways,
      otherPenalties: penaltyGap - penaltiesAfterMissedFairways,
      missedGreensAfterDrives: isPar3 ? 0 : missedGreenGap,
      missedGreensOnPar3s: isPar3 ? missedGreenGap : 0,
      extraStrokesAfterMissedFairways: missedFairwayFraction * extraStrokeGap,
      otherExtraStrokes: (1 - missedFairwayFraction) * extraStrokeGap,
    },
    scoringGap,
    excessMissedFairways: isFairwayHit === null ? 0 : baseline.fairways / 100 - Number(isFairwayHit),
  };
}

/** Compares with `baseline` each hole of `rounds` that has strokes, and either putts or a green entry. */
export function compareWithBaseline(rounds: readonly FinishedRound[], baseline: Baseline): HoleComparison[] {
  const penaltyRate = rounds.some((round) => arePenaltiesTracked(round.holes)) ? baseline.penalties / 18 : 0;
  return rounds.flatMap(getTrackedHoles).map((hole) => compareHole(hole, baseline, penaltyRate));
}
