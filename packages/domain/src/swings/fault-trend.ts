import { getItemAt } from '../primitives/index.ts';
import { getMeasurementTrend, rateMeasurement } from './faults.ts';
import { isAnalyzed, type AnalyzedSwing, type SwingAnalysis } from './swing-analysis.ts';
import type { Measurement, SwingFaultCode } from './swing-result.ts';

const MAX_TREND_SWING_COUNT = 12;

export interface FaultTrend {
  code: SwingFaultCode;
  /** The measurements of `code`, oldest first. */
  readings: (Measurement & { swing: AnalyzedSwing })[];
  /** `baseline` has one reading. `resolved` ends inside the professionals' range. */
  verdict: 'baseline' | 'better' | 'similar' | 'worse' | 'resolved';
}

function classifyReadings(readings: Measurement[]): FaultTrend['verdict'] {
  if (readings.length === 1) return 'baseline';
  const latest = getItemAt(readings, readings.length - 1);
  const trend = getMeasurementTrend(getItemAt(readings, 0), latest);
  return trend === 'bothInRange' || rateMeasurement(latest) === 'inRange' ? 'resolved' : trend;
}

/** Follows the most recent main fault through the latest of `swings` (newest first). Null when none has a fault. */
export function findFaultTrend(swings: readonly SwingAnalysis[]): FaultTrend | null {
  const recentSwings = swings.filter(isAnalyzed).slice(0, MAX_TREND_SWING_COUNT);
  const code = recentSwings.flatMap(({ result }) => result.faults)[0]?.code;
  if (code === undefined) return null;
  const readings = recentSwings
    .flatMap((swing) => swing.result.measurements.map((measurement) => ({ ...measurement, swing })))
    .filter((reading) => reading.code === code)
    .reverse();
  return { code, readings, verdict: classifyReadings(readings) };
}
