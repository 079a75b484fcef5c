import type { DistanceUnit } from '@golf/domain/primitives';
import { FAULTS } from '@golf/domain/skills';
import {
  type FilmingIssue,
  isBodyMeasured,
  REFERENCE_RANGES,
  SWING_CLUB_LABELS,
  SWING_VIEW_LABELS,
  type SwingAnalysis,
  type SwingEvent,
  type SwingFaultCode,
  type SwingResult,
} from '@golf/domain/swings';
import { round } from 'es-toolkit/math/round';

export const EVENT_LABELS: Record<SwingEvent, string> = {
  address: 'Address',
  top: 'Top',
  impact: 'Impact',
  finish: 'Finish',
};

interface MeasurementTexts {
  name: string;
  definition: string;
  /** What the fault is and what it costs. */
  explanation: string;
  /** Shown on the video. */
  callout: string;
}

export const MEASUREMENT_TEXTS: Record<SwingFaultCode, MeasurementTexts> = {
  earlyExtension: {
    name: 'Hips toward the ball',
    definition: 'From address to impact',
    explanation: 'Your hips move toward the ball on the way down, which leaves your arms no room.',
    callout: 'Hips in',
  },
  lossOfPosture: {
    name: 'Posture lost',
    definition: 'Forward bend, address to impact',
    explanation: 'You stand up before you reach the ball, which brings thin and topped shots.',
    callout: 'Standing up',
  },
  sway: {
    name: 'Hip sway',
    definition: 'Away from the target, at the top',
    explanation: 'Your hips drift away from the target instead of turning, so the low point moves around.',
    callout: 'Swaying',
  },
  reverseSpineAngle: {
    name: 'Spine lean',
    definition: 'Toward the target, at the top',
    explanation:
      'Your upper body leans toward the target at the top, which makes a good downswing hard to start.',
    callout: 'Leaning',
  },
  hangingBack: {
    name: 'Hips at impact',
    definition: 'Back foot is 0%, front foot 100%',
    explanation: 'Your hips stay over your back foot at impact, so the club bottoms out behind the ball.',
    callout: 'Hips behind',
  },
  quickTempo: {
    name: 'Tempo',
    definition: 'Backswing to downswing, roughly',
    explanation: 'Your backswing is quick for your downswing, which leaves little time to finish the turn.',
    callout: 'Rushed',
  },
};

export const FILMING_ADVICE: Record<FilmingIssue, string> = {
  wrongView: 'This looks like the other camera view. Check your choice of face on or down the line.',
  bodyOutOfFrame: 'Move the phone back until it sees you from head to toe.',
  cameraMoved: 'The camera moved. Rest the phone on a bag or a tripod.',
  cameraAngle: 'The phone was at an angle. Line it up as the drawing on the filming screen shows.',
  feetMoved: 'Your front foot moved, or we lost sight of it. Keep both feet in clear view.',
  unclearOutline:
    'Your outline was hard to see. Try brighter light, a plain background or closer-fitting clothes.',
  addressMissing: 'The clip starts mid-swing. Start filming before the club moves.',
  slowMotion: 'Slow motion changes the timing. Film at normal speed to get your tempo.',
  lowFrameRate: 'The downswing had too few frames. Film at 60 frames a second if you can.',
};

// A typical adult's length from hips to shoulders. A clip has no scale, so distances are estimates.
const TORSO_CENTIMETERS = 50;
const CENTIMETERS_PER_INCH = 2.54;

function formatNumber(value: number): string {
  return String(value).replace('-', '−');
}

export function formatMeasurement(code: SwingFaultCode, value: number, distanceUnit: DistanceUnit): string {
  const centimeters = (value / 100) * TORSO_CENTIMETERS;
  switch (REFERENCE_RANGES[code].unit) {
    case 'torsoPercent':
      return distanceUnit === 'meters'
        ? `${formatNumber(round(centimeters))} cm`
        : `${formatNumber(round(centimeters / CENTIMETERS_PER_INCH, 1))} in`;
    case 'degrees':
      return `${formatNumber(round(value))}°`;
    case 'stancePercent':
      return `${formatNumber(round(value))}%`;
    case 'ratio':
      return `${value.toFixed(1)} : 1`;
  }
}

export function formatSwingSetup({ club, view }: SwingAnalysis): string {
  return `${SWING_CLUB_LABELS[club]} · ${SWING_VIEW_LABELS[view]}`;
}

export function getResultTitle(result: SwingResult): string {
  const [mainFault] = result.faults;
  if (mainFault) return FAULTS[mainFault.code].label;
  return isBodyMeasured(result) ? 'No fault found' : 'Needs a clearer clip';
}
