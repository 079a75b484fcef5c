import {
  type FilmingIssue,
  REFERENCE_RANGES,
  type SwingFaultCode,
  type SwingResult,
  type SwingView,
} from '@golf/domain/swings';
import { round } from 'es-toolkit';

import { FILMING_CHECKS } from './filming-checks.ts';
import { measureHipTravel } from './hip-edge.ts';
import { measureSpineAngle } from './spine-angle.ts';
import { rateTracking, type SwingPositions } from './swing-positions.ts';
import { measureWeightShift } from './weight-shift.ts';

interface MeasurementMethod {
  /** The issues that make the value unreliable. The first one found is reported. */
  issues: FilmingIssue[];
  computeValue(positions: SwingPositions): number;
}

const MIN_TRACKING_QUALITY = 0.6;
const FRAMING_ISSUES: FilmingIssue[] = ['bodyOutOfFrame', 'wrongView', 'cameraAngle'];

const CODES_BY_VIEW: Record<SwingView, SwingFaultCode[]> = {
  faceOn: ['sway', 'reverseSpineAngle', 'hangingBack', 'quickTempo'],
  downTheLine: ['earlyExtension', 'lossOfPosture', 'quickTempo'],
};

const METHODS: Record<SwingFaultCode, MeasurementMethod> = {
  earlyExtension: {
    issues: [...FRAMING_ISSUES, 'addressMissing', 'cameraMoved', 'unclearOutline'],
    computeValue: (positions) => measureHipTravel(positions, 'impact'),
  },
  lossOfPosture: {
    issues: [...FRAMING_ISSUES, 'addressMissing'],
    computeValue: (positions) =>
      measureSpineAngle(positions, 'address') - measureSpineAngle(positions, 'impact'),
  },
  sway: {
    issues: [...FRAMING_ISSUES, 'addressMissing', 'cameraMoved', 'unclearOutline'],
    computeValue: (positions) => -measureHipTravel(positions, 'top'),
  },
  reverseSpineAngle: {
    issues: FRAMING_ISSUES,
    computeValue: (positions) => measureSpineAngle(positions, 'top'),
  },
  hangingBack: {
    issues: [...FRAMING_ISSUES, 'cameraMoved', 'feetMoved', 'lowFrameRate'],
    computeValue: measureWeightShift,
  },
  quickTempo: {
    issues: ['addressMissing', 'slowMotion', 'lowFrameRate'],
    computeValue: ({ eventTimesMs: { address, top, impact } }) => (top - address) / (impact - top),
  },
};

/** Takes each measurement that the view and the clip support, and gives the reason for each other one of the view. */
export function measureSwing(
  positions: SwingPositions,
): Pick<SwingResult, 'measurements' | 'skippedMeasurements'> {
  const measurements: SwingResult['measurements'] = [];
  const skippedMeasurements: SwingResult['skippedMeasurements'] = [];

  for (const code of CODES_BY_VIEW[positions.view]) {
    const { issues, computeValue } = METHODS[code];
    const { event } = REFERENCE_RANGES[code];
    const issue = issues.find((candidate) => FILMING_CHECKS[candidate](positions, event));
    const trackingQuality = Math.min(rateTracking(positions.address), rateTracking(positions[event]));

    if (issue) skippedMeasurements.push({ code, issue });
    else if (trackingQuality < MIN_TRACKING_QUALITY)
      skippedMeasurements.push({ code, issue: 'unclearOutline' });
    else
      measurements.push({
        code,
        value: round(computeValue(positions), 1),
        trackingQuality: round(trackingQuality, 2),
      });
  }
  return { measurements, skippedMeasurements };
}
