import { getItemAt } from '@golf/domain/primitives';
import { minBy, sumBy, windowed } from 'es-toolkit';

/** Points in time order. Intervals can vary, as they do in a clip with a variable frame rate. */
export type TimeSeries = { timeMs: number; value: number }[];

/** Returns the element of `items`, which must not be empty, that is closest to `timeMs`. */
export function findNearest<Item extends { timeMs: number }>(items: Item[], timeMs: number): Item {
  return minBy(items, (item) => Math.abs(item.timeMs - timeMs)) ?? getItemAt(items, 0);
}

export function selectBetween<Item extends { timeMs: number }>(
  items: Item[],
  startMs: number,
  endMs: number,
): Item[] {
  return items.filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);
}

/** Applies a Gaussian filter with the standard deviation `sigmaMs`. */
export function smoothSeries(series: TimeSeries, sigmaMs: number): TimeSeries {
  return series.map(({ timeMs }) => {
    const getWeight = (point: { timeMs: number }): number =>
      Math.exp(-0.5 * ((point.timeMs - timeMs) / sigmaMs) ** 2);
    return {
      timeMs,
      value: sumBy(series, (point) => point.value * getWeight(point)) / sumBy(series, getWeight),
    };
  });
}

/** Returns the time of the lowest value from `startMs` to `endMs`, or of the nearest point when none is between. */
export function findMinimumTime(series: TimeSeries, startMs: number, endMs: number): number {
  return (minBy(selectBetween(series, startMs, endMs), ({ value }) => value) ?? findNearest(series, startMs))
    .timeMs;
}

/** Returns the interpolated time nearest to `nearMs` at which `series` crosses `level`, or `nearMs` when it never does. */
export function findCrossingTime(
  series: TimeSeries,
  level: number,
  direction: 'up' | 'down',
  nearMs: number,
): number {
  const crossings = windowed(series, 2).flatMap((pair) => {
    const [start, end] = [getItemAt(pair, 0), getItemAt(pair, 1)];
    const [lower, upper] = direction === 'up' ? [start, end] : [end, start];
    if (lower.value >= level || upper.value < level) return [];
    const fraction = (level - start.value) / (end.value - start.value);
    return [{ timeMs: start.timeMs + fraction * (end.timeMs - start.timeMs) }];
  });
  return crossings.length > 0 ? findNearest(crossings, nearMs).timeMs : nearMs;
}

export function listValues(series: TimeSeries, startMs: number, endMs: number): number[] {
  return selectBetween(series, startMs, endMs).map(({ value }) => value);
}
