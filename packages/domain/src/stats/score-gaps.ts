import { partition, sum, sumBy } from 'es-toolkit';

import { findPlayedRating } from '../handicap/index.ts';
import { getGreenInRegulation, type FinishedRound } from '../rounds/index.ts';
import type { Baseline } from './baseline.ts';
import { arePenaltiesTracked } from './round-stats.ts';

/** Scratch golfers average about 3 over the course rating, and the baseline has them about 1 over par. */
const BASELINE_RATING_TO_PAR = -2;
/** A green hit in regulation leaves a longer first putt than a chip does. */
const EXTRA_PUTTS_PER_GREEN_HIT = 0.4;
/** A three-putt is this many times as likely on a green hit in regulation as after a chip. */
const THREE_PUTT_RATIO = 2;
/** An extra stroke is this many times as likely after a missed fairway. */
const EXTRA_STROKE_RATIO = 2;
/** The part of all penalties that falls on holes with a missed fairway. */
const MISSED_FAIRWAY_PENALTY_FRACTION = 0.75;

interface TrackedHole {
  toPar: number;
  /** The hole's share of how much harder the course is rated than the baseline's. */
  difficulty: number;
  putts: number | null;
  penalties: number;
  isGreenHit: boolean;
  isPar3: boolean;
  /** Null on a par 3 and when untracked. */
  isFairwayHit: boolean | null;
}

/** Strokes beyond the baseline's, by what the scorecard shows. They add up to the scoring gap. */
interface ScoreGaps {
  penaltiesAfterMissedFairways: number;
  otherPenalties: number;
  missedGreens: number;
  /** Strokes to reach a missed green, beyond penalties and one chip: mishits and recoveries. */
  extraStrokes: number;
  puttsOnGreensHit: number;
  puttsAfterChips: number;
}

interface ScoreComparison {
  holeCount: number;
  gaps: ScoreGaps;
  /** Counts beyond the baseline's. They show which kind of shot caused the gaps. */
  excessCounts: {
    missedFairways: number;
    recoveries: number;
    threePuttsAfterChips: number;
  };
}

function getTrackedHoles({ holes, teeSet }: FinishedRound): TrackedHole[] {
  const rating = findPlayedRating(teeSet, holes);
  const par = sumBy(holes, (hole) => hole.par);
  const difficulty = rating ? (rating.courseRating - par) / holes.length - BASELINE_RATING_TO_PAR / 18 : 0;
  return holes.flatMap((hole) => {
    const { strokes, putts, penalties, fairway } = hole.score;
    const isGreenHit = getGreenInRegulation(hole);
    if (strokes === null || isGreenHit === null) return [];
    const isPar3 = hole.par === 3;
    const isFairwayHit = fairway === null || isPar3 ? null : fairway === 'hit';
    return {
      toPar: strokes - hole.par,
      difficulty,
      putts,
      penalties: penalties ?? 0,
      isGreenHit,
      isPar3,
      isFairwayHit,
    };
  });
}

function sumExcessPutts(holes: readonly TrackedHole[], expectedPutts: number): number {
  return sumBy(holes, ({ putts }) => (putts === null ? 0 : putts - expectedPutts));
}

function countExcessThreePutts(holes: readonly TrackedHole[], expectedRate: number): number {
  return sumBy(holes, ({ putts }) => (putts === null ? 0 : Number(putts >= 3) - expectedRate));
}

function countPenaltiesAfterMissedFairway({ penalties, isPar3, isFairwayHit }: TrackedHole): number {
  if (isPar3 || isFairwayHit) return 0;
  return isFairwayHit === null ? penalties * MISSED_FAIRWAY_PENALTY_FRACTION : penalties;
}

function countExtraStrokes({ toPar, putts, penalties }: TrackedHole): number {
  return putts === null ? 0 : Math.max(0, toPar + 1 - putts - penalties);
}

/** Returns how many more of the golfer's own extra strokes followed a missed fairway than usually do. */
function countExcessRecoveries(missedGreens: readonly TrackedHole[]): number {
  const [afterMissedFairway, otherHoles] = partition(missedGreens, (hole) => hole.isFairwayHit === false);
  if (afterMissedFairway.length === 0) return 0;
  const weight = EXTRA_STROKE_RATIO * afterMissedFairway.length;
  const expectedCount = (sumBy(missedGreens, countExtraStrokes) * weight) / (weight + otherHoles.length);
  return sumBy(afterMissedFairway, countExtraStrokes) - expectedCount;
}

/** Compares with `baseline` the holes of `rounds` that have strokes, and either putts or a green entry. */
export function compareWithBaseline(rounds: readonly FinishedRound[], baseline: Baseline): ScoreComparison {
  const holes = rounds.flatMap(getTrackedHoles);
  const [hitGreens, missedGreens] = partition(holes, (hole) => hole.isGreenHit);

  const greenRate = baseline.greens / 100;
  const penaltyRate = rounds.some((round) => arePenaltiesTracked(round.holes)) ? baseline.penalties / 18 : 0;
  const puttsAfterChip = baseline.putts / 18 - EXTRA_PUTTS_PER_GREEN_HIT * greenRate;
  const threePuttRateAfterChip = baseline.threePutts / 18 / (1 + (THREE_PUTT_RATIO - 1) * greenRate);
  const strokesPerMissedGreen =
    ((baseline.scoreToPar + 36 - baseline.putts) / 18 - penaltyRate) / (1 - greenRate);

  const courseDifficulty = sumBy(holes, (hole) => hole.difficulty);
  const scoringGap = sumBy(holes, (hole) => hole.toPar - baseline.scoreToPar / 18) - courseDifficulty;
  const penaltiesAfterMissedFairways = sumBy(
    holes,
    (hole) => countPenaltiesAfterMissedFairway(hole) - penaltyRate * MISSED_FAIRWAY_PENALTY_FRACTION,
  );
  const excessMissCount = missedGreens.length - holes.length * (1 - greenRate);
  const recordedGaps = {
    penaltiesAfterMissedFairways,
    otherPenalties: sumBy(holes, (hole) => hole.penalties - penaltyRate) - penaltiesAfterMissedFairways,
    missedGreens: excessMissCount * (strokesPerMissedGreen - EXTRA_PUTTS_PER_GREEN_HIT) - courseDifficulty,
    puttsOnGreensHit: sumExcessPutts(hitGreens, puttsAfterChip + EXTRA_PUTTS_PER_GREEN_HIT),
    puttsAfterChips: sumExcessPutts(missedGreens, puttsAfterChip),
  };
  return {
    holeCount: holes.length,
    gaps: { ...recordedGaps, extraStrokes: scoringGap - sum(Object.values(recordedGaps)) },
    excessCounts: {
      missedFairways: sumBy(holes, ({ isFairwayHit }) =>
        isFairwayHit === null ? 0 : baseline.fairways / 100 - Number(isFairwayHit),
      ),
      recoveries: countExcessRecoveries(missedGreens),
      threePuttsAfterChips: countExcessThreePutts(missedGreens, threePuttRateAfterChip),
    },
  };
}
