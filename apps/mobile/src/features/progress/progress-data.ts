import { getVitalityHistory, type GolferRecord } from '@golf/domain/diagnosis';
import type { StageAttempt } from '@golf/domain/loops';
import type { PracticePlan } from '@golf/domain/practice';
import {
  buildTimeline,
  computeDrillEffects,
  computeMetricTrend,
  listBreakthroughs,
  listRecurringFaults,
  type Breakthrough,
  type DrillEffect,
  type MetricTrend,
  type RecurringFault,
  type TimelineItem,
} from '@golf/domain/progress';
import type { FinishedRound } from '@golf/domain/rounds';
import {
  computeScoreFrequencies,
  countFairwayResults,
  STAT_KEYS,
  type FairwayCounts,
  type ScoreFrequency,
  type StatKey,
} from '@golf/domain/stats';

interface ProgressInsights {
  drillEffects: DrillEffect[];
  breakthroughs: Breakthrough[];
  recurringFaults: RecurringFault[];
}

export function computeInsights(
  record: GolferRecord,
  stageAttempts: readonly StageAttempt[],
  now: Date,
): ProgressInsights {
  return {
    drillEffects: computeDrillEffects(record.drillLogs, getVitalityHistory(record), now),
    breakthroughs: listBreakthroughs(record, stageAttempts),
    recurringFaults: listRecurringFaults(record.historyEntries, now),
  };
}

export type StatTrend = MetricTrend & { statKey: StatKey };

interface StatsData {
  scoreTrend: MetricTrend;
  statTrends: StatTrend[];
  scoreFrequencies: ScoreFrequency[];
  fairwayCounts: FairwayCounts;
}

/** The trends come from `finishedRounds`, and the distributions from the holes of `sampleRounds`. */
export function computeStatsData(
  finishedRounds: readonly FinishedRound[],
  sampleRounds: readonly FinishedRound[],
): StatsData {
  const holes = sampleRounds.flatMap((round) => round.holes);
  return {
    scoreTrend: computeMetricTrend('scoreToPar', finishedRounds),
    statTrends: STAT_KEYS.map((statKey) => ({ statKey, ...computeMetricTrend(statKey, finishedRounds) })),
    scoreFrequencies: computeScoreFrequencies(holes),
    fairwayCounts: countFairwayResults(holes),
  };
}

export function computeTimeline(
  record: GolferRecord,
  plans: readonly PracticePlan[],
  stageAttempts: readonly StageAttempt[],
): TimelineItem[] {
  return buildTimeline({ ...record, plans, breakthroughs: listBreakthroughs(record, stageAttempts) });
}
