import { sortBy } from 'es-toolkit/array/sortBy';

import { getItemAt } from '../primitives/index.ts';
import type { FinishedRound } from '../rounds/index.ts';
import {
  computeHandicapIndex,
  findDifferentialSelection,
  RECENT_DIFFERENTIAL_COUNT,
} from './handicap-index.ts';
import { computeMaximumHoleScores } from './maximum-hole-score.ts';
import { computeCourseHandicap, findPlayedRating } from './played-rating.ts';
import { combineNineHoleScores, computeScoreDifferential, type RatedScore } from './score-differential.ts';

export interface RatedRound extends RatedScore {
  finishedRound: FinishedRound;
  /** What the hole scores were capped with; null before an index existed. */
  courseHandicap: number | null;
}

export interface DifferentialEntry {
  /** The id and day of the round that completed the differential. */
  id: string;
  playedOn: string;
  /** One 18-hole round, or two nines. */
  ratedRounds: RatedRound[];
  scoreDifferential: number;
  /** The estimate directly after this differential. */
  handicapIndex: number | null;
}

export interface HandicapEstimate {
  /** Null with fewer than 3 differentials. */
  handicapIndex: number | null;
  /** Oldest first. */
  entries: DifferentialEntry[];
  /** A nine that counts once a second nine is played. */
  unpairedNine: RatedRound | null;
  unratedRoundCount: number;
}

function computeAdjustedGrossScore({ player, holes }: FinishedRound, courseHandicap: number | null): number {
  if (player.totalStrokes !== null) return player.totalStrokes;
  return computeMaximumHoleScores(holes, courseHandicap).reduce(
    (total, maximumScore, index) =>
      total + Math.min(maximumScore, getItemAt(holes, index).score.strokes ?? maximumScore),
    0,
  );
}

function rateRound(finishedRound: FinishedRound, handicapIndex: number | null): RatedRound | null {
  const { teeSet, holes } = finishedRound;
  const rating = findPlayedRating(teeSet, holes);
  if (!rating) return null;
  const courseHandicap = handicapIndex === null ? null : computeCourseHandicap(handicapIndex, teeSet, holes);
  const adjustedGrossScore = computeAdjustedGrossScore(finishedRound, courseHandicap);
  return { finishedRound, courseHandicap, adjustedGrossScore, ...rating };
}

/** Replays `finishedRounds` (oldest first), capping each round's holes with the index that preceded it. */
export function computeHandicapEstimate(finishedRounds: readonly FinishedRound[]): HandicapEstimate {
  const estimate: HandicapEstimate = {
    handicapIndex: null,
    entries: [],
    unpairedNine: null,
    unratedRoundCount: 0,
  };
  const scoreDifferentials: number[] = [];

  function addEntry({ round }: FinishedRound, ratedRounds: RatedRound[], scoreDifferential: number): void {
    scoreDifferentials.push(scoreDifferential);
    const handicapIndex = computeHandicapIndex(scoreDifferentials);
    estimate.entries.push({
      id: round.id,
      playedOn: round.playedOn,
      ratedRounds,
      scoreDifferential,
      handicapIndex,
    });
    estimate.handicapIndex = handicapIndex;
  }

  for (const finishedRound of finishedRounds) {
    if (finishedRound.isScramble) continue;
    const ratedRound = rateRound(finishedRound, estimate.handicapIndex);
    const { unpairedNine } = estimate;
    if (!ratedRound) {
      estimate.unratedRoundCount += 1;
    } else if (finishedRound.holes.length === 18) {
      addEntry(finishedRound, [ratedRound], computeScoreDifferential(ratedRound));
    } else if (unpairedNine) {
      addEntry(finishedRound, [unpairedNine, ratedRound], combineNineHoleScores(unpairedNine, ratedRound));
      estimate.unpairedNine = null;
    } else {
      estimate.unpairedNine = ratedRound;
    }
  }
  return estimate;
}

/** Returns the `entries` (oldest first) that the current estimate averages. The newer of two equal ones counts. */
export function getCountingEntries(entries: readonly DifferentialEntry[]): DifferentialEntry[] {
  const recentEntries = entries.slice(-RECENT_DIFFERENTIAL_COUNT).reverse();
  const lowestCount = findDifferentialSelection(entries.length)?.lowestCount ?? 0;
  return sortBy(recentEntries, ['scoreDifferential']).slice(0, lowestCount);
}
