import { sumBy } from 'es-toolkit/math/sumBy';

import type { FinishedRound } from '../rounds/index.ts';
import {
  computeRoundScore,
  computeRoundStats,
  computeStatValue,
  hasPersonalHoleScores,
  STATS,
  type StatKey,
} from '../stats/index.ts';
import type { TrendPoint } from '../vitality/index.ts';

export type MetricKey = 'scoreToPar' | StatKey;

export const METRICS: Record<MetricKey, { label: string; unit: 'percent' | 'perRound' }> = {
  scoreToPar: { label: 'Score to par', unit: 'perRound' },
  ...STATS,
};

export const RECENT_ROUND_COUNT = 10;

export interface MetricTrend {
  /** One per round, for the latest 20 rounds. A round that did not track the metric has none. */
  points: TrendPoint[];
  /** Over the latest 10 rounds. */
  recentValue: number | null;
  /** Over the 10 rounds before those. */
  previousValue: number | null;
}

/** Returns the metric over all of `rounds`, as a percentage or per 18 holes. Null when none of them tracked it. */
export function measureRounds(metricKey: MetricKey, rounds: readonly FinishedRound[]): number | null {
  const holes = rounds.flatMap((round) => round.holes);
  if (metricKey !== 'scoreToPar') return computeStatValue(metricKey, computeRoundStats(holes)[metricKey]);
  return holes.length === 0
    ? null
    : (18 * sumBy(rounds, (round) => computeRoundScore(round).toPar)) / holes.length;
}

/** Returns those of `finishedRounds` that can measure `metricKey`. A total counts for the score only. */
export function filterMeasurableRounds(
  metricKey: MetricKey,
  finishedRounds: readonly FinishedRound[],
): FinishedRound[] {
  return finishedRounds.filter((round) =>
    metricKey === 'scoreToPar' ? !round.isScramble : hasPersonalHoleScores(round),
  );
}

export function computeMetricTrend(
  metricKey: MetricKey,
  finishedRounds: readonly FinishedRound[],
): MetricTrend {
  const rounds = filterMeasurableRounds(metricKey, finishedRounds).slice(-2 * RECENT_ROUND_COUNT);
  // For a golfer who enters penalties, a round without an entry had none.
  const blankValue = metricKey === 'penalties' && measureRounds(metricKey, rounds) !== null ? 0 : null;
  return {
    points: rounds.flatMap((round) => {
      const value = measureRounds(metricKey, [round]) ?? blankValue;
      return value === null ? [] : { timeMs: Date.parse(round.round.startedAt), value };
    }),
    recentValue: measureRounds(metricKey, rounds.slice(-RECENT_ROUND_COUNT)),
    previousValue: measureRounds(metricKey, rounds.slice(0, -RECENT_ROUND_COUNT)),
  };
}

/** Whether a `change` in `metricKey` is for the better. */
export function isImprovement(metricKey: MetricKey, change: number): boolean {
  return METRICS[metricKey].unit === 'percent' ? change > 0 : change < 0;
}
