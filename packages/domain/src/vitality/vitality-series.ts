import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import { DAY_MS, getItemAt } from '../primitives/index.ts';
import { computeDecayedTenths, type VitalityStep } from './vitality.ts';

const MIN_SERIES_DAYS = 7;
const MAX_INTERVAL_COUNT = 45;

export interface TrendPoint {
  timeMs: number;
  value: number;
}

/** Returns a category's value at `timeMs`, by binary search in its `steps`. */
export function getVitalityAt(steps: readonly VitalityStep[], timeMs: number): number {
  let lowerIndex = 0;
  let upperIndex = steps.length;
  while (lowerIndex < upperIndex) {
    const middleIndex = Math.floor((lowerIndex + upperIndex) / 2);
    if (getItemAt(steps, middleIndex).timeMs <= timeMs) lowerIndex = middleIndex + 1;
    else upperIndex = middleIndex;
  }
  return computeDecayedTenths(steps[lowerIndex - 1], timeMs) / 10;
}

/** Samples `steps` at equal intervals over the `dayCount` days up to `now`, or over a shorter history. */
export function computeVitalitySeries(
  steps: readonly VitalityStep[],
  now: Date,
  dayCount: number,
): TrendPoint[] {
  // An event can be slightly later than `now`, which screens refresh once a minute.
  const endMs = Math.max(now.getTime(), steps.at(-1)?.timeMs ?? 0);
  const historyDays = Math.floor((endMs - (steps[0]?.timeMs ?? endMs)) / DAY_MS) + 1;
  const spanDays = clamp(historyDays, MIN_SERIES_DAYS, dayCount);
  const intervalCount = Math.min(spanDays, MAX_INTERVAL_COUNT);
  return range(intervalCount + 1).map((index) => {
    const timeMs = endMs - Math.round((spanDays * DAY_MS * (intervalCount - index)) / intervalCount);
    return { timeMs, value: getVitalityAt(steps, timeMs) };
  });
}
