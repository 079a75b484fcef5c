import { sortBy } from 'es-toolkit/array/sortBy';
import { round } from 'es-toolkit/math/round';

import type { Measurement, SwingEvent, SwingFault, SwingFaultCode } from './swing-result.ts';

interface ReferenceRange {
  unit: 'torsoPercent' | 'degrees' | 'stancePercent' | 'ratio';
  /** The event at which the fault is visible. */
  event: 'top' | 'impact';
  /** The 10th and 90th percentiles of professionals' swings. */
  low: number;
  high: number;
  /** A value beyond this is a fault. It is above `high` or below `low`. */
  threshold: number;
  /** The standard deviation of repeated measurements of one swing. */
  standardError: number;
}

/** Measured on clips of GolfDB (McNally et al., 2019). docs/swing-analysis.md defines each measurement. */
export const REFERENCE_RANGES: Record<SwingFaultCode, ReferenceRange> = {
  earlyExtension: {
    unit: 'torsoPercent',
    event: 'impact',
    low: -5,
    high: 14,
    threshold: 18,
    standardError: 3,
  },
  lossOfPosture: { unit: 'degrees', event: 'impact', low: -4, high: 13, threshold: 17, standardError: 2 },
  sway: { unit: 'torsoPercent', event: 'top', low: -9, high: 8, threshold: 14, standardError: 3 },
  reverseSpineAngle: { unit: 'degrees', event: 'top', low: -13, high: 1, threshold: 5, standardError: 2 },
  hangingBack: { unit: 'stancePercent', event: 'impact', low: 60, high: 83, threshold: 50, standardError: 4 },
  quickTempo: { unit: 'ratio', event: 'top', low: 2.7, high: 4.5, threshold: 2, standardError: 0.5 },
};

/** Returns the distance of `value` beyond its threshold, in standard errors. It is positive for a fault. */
function getFaultMargin({ code, value }: Measurement): number {
  const { high, threshold, standardError } = REFERENCE_RANGES[code];
  return (Math.sign(threshold - high) * (value - threshold)) / standardError;
}

function getDistanceFromRange({ code, value }: Measurement): number {
  const { low, high } = REFERENCE_RANGES[code];
  return Math.max(low - value, value - high, 0);
}

/** `borderline` is between the range and the threshold. `outsideRange` is on the side that has no fault. */
export type MeasurementRating = 'inRange' | 'outsideRange' | 'borderline' | 'fault';

export function rateMeasurement(measurement: Measurement): MeasurementRating {
  if (getFaultMargin(measurement) > 0) return 'fault';
  if (getDistanceFromRange(measurement) === 0) return 'inRange';
  const { high, threshold } = REFERENCE_RANGES[measurement.code];
  return Math.sign(measurement.value - high) === Math.sign(threshold - high) ? 'borderline' : 'outsideRange';
}

export function findBorderlineMeasurement(measurements: Measurement[]): Measurement | undefined {
  return measurements.find((measurement) => rateMeasurement(measurement) === 'borderline');
}

/** The logistic approximation of the standard normal distribution function. */
function getNormalProbability(standardScore: number): number {
  return 1 / (1 + Math.exp(-1.702 * standardScore));
}

/**
 * Returns a fault for each of `measurements` beyond its threshold, the most confident first. Confidence is
 * the probability that the true value is beyond the threshold, multiplied by the tracking quality.
 */
export function detectFaults(
  measurements: Measurement[],
  eventTimesMs: Record<SwingEvent, number>,
): SwingFault[] {
  const faultsByMargin = sortBy(measurements, [(measurement) => -getFaultMargin(measurement)])
    .filter((measurement) => rateMeasurement(measurement) === 'fault')
    .map((measurement) => ({
      code: measurement.code,
      confidence: round(getNormalProbability(getFaultMargin(measurement)) * measurement.trackingQuality, 2),
      frameMs: eventTimesMs[REFERENCE_RANGES[measurement.code].event],
    }));
  return sortBy(faultsByMargin, [(fault) => -fault.confidence]);
}

export function getConfidenceLabel(confidence: number): string {
  if (confidence >= 0.8) return 'High confidence';
  return confidence >= 0.6 ? 'Medium confidence' : 'Low confidence';
}

export type MeasurementTrend = 'better' | 'similar' | 'worse' | 'bothInRange';

/** Compares two measurements of one code by their distance from the reference range, ignoring measurement noise. */
export function getMeasurementTrend(earlier: Measurement, later: Measurement): MeasurementTrend {
  const earlierDistance = getDistanceFromRange(earlier);
  const laterDistance = getDistanceFromRange(later);
  if (earlierDistance === 0 && laterDistance === 0) return 'bothInRange';
  if (Math.abs(later.value - earlier.value) <= 2 * REFERENCE_RANGES[later.code].standardError)
    return 'similar';
  return laterDistance < earlierDistance ? 'better' : 'worse';
}
