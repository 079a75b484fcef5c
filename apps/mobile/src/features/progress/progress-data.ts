import { getHandicapEstimate, getVitalityHistory, type GolferRecord } from '@golf/domain/diagnosis';
import {
  getCountingEntries,
  RECENT_DIFFERENTIAL_COUNT,
  type DifferentialEntry,
  type HandicapEstimate,
} from '@golf/domain/handicap';
import type { StageAttempt } from '@golf/domain/loops';
import type { PracticePlan } from '@golf/domain/practice';
import {
  buildTimeline,
  computeDrillEffects,
  computeMetricTrend,
  listBreakthroughs,
  listRecurringFaults,
  METRIC_KEYS,
  type Breakthrough,
  type DrillEffect,
  type MetricKey,
  type MetricTrend,
  type RecurringFault,
  type TimelineItem,
} from '@golf/domain/progress';
import type { FinishedRound } from '@golf/domain/rounds';
import type { TrendPoint } from '@golf/domain/vitality';
import { parseISO } from 'date-fns/parseISO';

const HANDICAP_POINT_COUNT = 40;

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

export type KeyedTrend = MetricTrend & { metricKey: MetricKey };

export function computeMetricTrends(finishedRounds: readonly FinishedRound[]): KeyedTrend[] {
  return METRIC_KEYS.map((metricKey) => ({ metricKey, ...computeMetricTrend(metricKey, finishedRounds) }));
}

export function computeTimeline(
  record: GolferRecord,
  plans: readonly PracticePlan[],
  stageAttempts: readonly StageAttempt[],
): TimelineItem[] {
  return buildTimeline({ ...record, plans, breakthroughs: listBreakthroughs(record, stageAttempts) });
}

export interface HandicapData extends HandicapEstimate {
  /** The latest 20, newest first. */
  recentEntries: DifferentialEntry[];
  countingEntries: DifferentialEntry[];
  trendPoints: TrendPoint[];
}

export function computeHandicapData(finishedRounds: readonly FinishedRound[]): HandicapData {
  const estimate = getHandicapEstimate(finishedRounds);
  return {
    ...estimate,
    recentEntries: estimate.entries.slice(-RECENT_DIFFERENTIAL_COUNT).reverse(),
    countingEntries: getCountingEntries(estimate.entries),
    trendPoints: estimate.entries
      .slice(-HANDICAP_POINT_COUNT)
      .flatMap(({ playedOn, handicapIndex }) =>
        handicapIndex === null ? [] : { timeMs: parseISO(playedOn).getTime(), value: handicapIndex },
      ),
  };
}
