import { groupBy } from 'es-toolkit/array/groupBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { meanBy } from 'es-toolkit/math/meanBy';

import type { DrillLog } from '../practice/index.ts';
import { DAY_MS, getItemAt } from '../primitives/index.ts';
import type { FinishedRound } from '../rounds/index.ts';
import type { Category } from '../skills/index.ts';
import { getVitalityAt, type VitalityHistory } from '../vitality/index.ts';
import { filterMeasurableRounds, measureRounds, type MetricKey } from './stat-trends.ts';

export const EFFECT_WINDOW_DAYS = 14;
const WINDOW_MS = EFFECT_WINDOW_DAYS * DAY_MS;
const MAX_LOG_AGE_MS = 365 * DAY_MS;

const MATCHING_METRICS: Record<Category, MetricKey> = {
  putting: 'putts',
  shortGame: 'upAndDowns',
  approach: 'greens',
  teeShots: 'fairways',
  mentalGame: 'scoreToPar',
  courseManagement: 'penalties',
};

export interface DrillEffect {
  drillId: string;
  category: Category;
  /** The mean change in the category's Vitality from just before the drill to 14 days after it. */
  vitalityChange: number;
  /** When each measured drill was completed. The length is the sample size. */
  timesMs: number[];
  /** True while no 14-day window has ended, so that the change runs up to now. */
  isProvisional: boolean;
}

/** Means over the drills that had a round in both windows. */
export interface MetricChange {
  metricKey: MetricKey;
  valueBefore: number;
  valueAfter: number;
}

function measureDrill(logs: readonly DrillLog[], history: VitalityHistory, nowMs: number): DrillEffect {
  const { drillId, category } = getItemAt(logs, 0);
  const allTimesMs = logs.map((log) => Date.parse(log.completedAt));
  const completeTimesMs = allTimesMs.filter((timeMs) => timeMs + WINDOW_MS <= nowMs);
  const isProvisional = completeTimesMs.length === 0;
  const timesMs = isProvisional ? allTimesMs : completeTimesMs;
  const vitalityChange = meanBy(timesMs, (timeMs) => {
    const endMs = isProvisional ? Math.max(nowMs, timeMs) : timeMs + WINDOW_MS;
    return getVitalityAt(history[category], endMs) - getVitalityAt(history[category], timeMs - 1);
  });
  return { drillId, category, vitalityChange, timesMs, isProvisional };
}

/** Returns the effect of each drill that `logs` rate in the year before `now`: the largest first, provisional ones last. */
export function computeDrillEffects(
  logs: readonly DrillLog[],
  history: VitalityHistory,
  now: Date,
): DrillEffect[] {
  const earliestInstant = new Date(now.getTime() - MAX_LOG_AGE_MS).toISOString();
  const ratedLogs = logs.filter((log) => log.quality !== null && log.completedAt >= earliestInstant);
  const effects = Object.values(groupBy(ratedLogs, (log) => log.drillId)).map((drillLogs) =>
    measureDrill(drillLogs, history, now.getTime()),
  );
  return orderBy(effects, ['isProvisional', 'vitalityChange', 'drillId'], ['asc', 'desc', 'asc']);
}

/** Compares the matching round stat in the 14 days after each drill of `effect` with the 14 days before it. */
export function computeMetricChange(
  effect: DrillEffect,
  finishedRounds: readonly FinishedRound[],
): MetricChange | null {
  const metricKey = MATCHING_METRICS[effect.category];
  const earliestInstant = new Date(Math.min(...effect.timesMs) - WINDOW_MS).toISOString();
  const rounds = filterMeasurableRounds(
    metricKey,
    finishedRounds.filter((round) => round.finishedAt >= earliestInstant),
  );

  function measureWindow(startMs: number): number | null {
    const startInstant = new Date(startMs).toISOString();
    const endInstant = new Date(startMs + WINDOW_MS).toISOString();
    return measureRounds(
      metricKey,
      rounds.filter(({ finishedAt }) => finishedAt >= startInstant && finishedAt < endInstant),
    );
  }

  const changes = effect.timesMs.flatMap((timeMs) => {
    const [valueBefore, valueAfter] = [measureWindow(timeMs - WINDOW_MS), measureWindow(timeMs)];
    return valueBefore === null || valueAfter === null ? [] : { valueBefore, valueAfter };
  });
  if (changes.length === 0) return null;
  return {
    metricKey,
    valueBefore: meanBy(changes, (change) => change.valueBefore),
    valueAfter: meanBy(changes, (change) => change.valueAfter),
  };
}
