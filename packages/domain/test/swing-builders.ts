import { range } from 'es-toolkit';

import {
  detectFaults,
  type Measurement,
  type SwingAnalysis,
  type SwingFaultCode,
  type SwingResult,
} from '../src/swings/index.ts';
import { USER_ID } from './builders.ts';

export const EVENT_TIMES_MS = { address: 1000, top: 1900, impact: 2200, finish: 3000 };

export function buildMeasurement(code: SwingFaultCode, value: number, trackingQuality = 1): Measurement {
  return { code, value, trackingQuality };
}

/** Builds a result whose faults follow from `measurements`. Each coordinate of its track grows by 100. */
export function buildSwingResult(
  measurements: Measurement[],
  overrides: Partial<SwingResult> = {},
): SwingResult {
  return {
    eventTimesMs: EVENT_TIMES_MS,
    measurements,
    skippedMeasurements: [],
    faults: detectFaults(measurements, EVENT_TIMES_MS),
    track: [
      { timeMs: 800, coordinates: range(100, 740, 20) },
      { timeMs: 3200, coordinates: range(200, 840, 20) },
    ],
    hipEdge: null,
    ...overrides,
  };
}

/** Builds an analyzed swing with early extension. */
export function buildSwing(overrides: Partial<SwingAnalysis> = {}): SwingAnalysis {
  return {
    id: '00000000-0000-4000-8000-00000000a001',
    userId: USER_ID,
    videoKey: '00000000-0000-4000-8000-00000000a002',
    view: 'downTheLine',
    club: 'midIron',
    handedness: 'right',
    status: 'done',
    stage: null,
    failureCode: null,
    result: buildSwingResult([buildMeasurement('earlyExtension', 26), buildMeasurement('lossOfPosture', 5)]),
    playback: null,
    drillIds: [],
    opinion: null,
    createdAt: '2026-05-14T09:00:00.000Z',
    ...overrides,
  };
}
