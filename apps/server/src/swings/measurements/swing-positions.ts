import { getTorsoLength, type Skeleton, type SwingEvent, type SwingView } from '@golf/domain/swings';
import { mapValues, meanBy, median, pick, sortBy } from 'es-toolkit';

import { getForwardDirection, type TrackedSwing } from '../events/detect-events.ts';
import { findNearest, selectBetween } from '../events/time-series.ts';
import type { PoseSample } from '../pose/pose-track.ts';
import type { FrameSize } from '../video/decode-frames.ts';
import { type CameraMotion, estimateCameraMotion } from './camera-motion.ts';

export type MeasuredEvent = 'top' | 'impact';

/** The body at one event. */
export interface BodyPosition {
  /** The poses nearest to the event. */
  samples: PoseSample[];
  /** Their median, which removes the error of a single frame. */
  joints: Skeleton;
}

/** The input of every measurement. Lengths are in frame pixels. */
export interface SwingPositions {
  view: SwingView;
  eventTimesMs: Record<SwingEvent, number>;
  frameSize: FrameSize;
  downswingFrameCount: number;
  /** False when the clip starts after the takeaway has begun. */
  isAddressInClip: boolean;
  address: BodyPosition;
  top: BodyPosition;
  impact: BodyPosition;
  /** Since address. */
  cameraMotion: Record<MeasuredEvent, CameraMotion>;
  torsoLength: number;
  /** The sign of x toward the target (face on) or the ball (down the line). */
  forwardDirection: 1 | -1;
}

const SAMPLES_PER_POSITION = 3;
const TORSO_JOINTS = ['leftShoulder', 'rightShoulder', 'leftHip', 'rightHip'] as const;

/** Returns the frames or poses from which the position at `eventMs` is computed. */
export function selectAroundEvent<Item extends { timeMs: number }>(items: Item[], eventMs: number): Item[] {
  return sortBy(items, [({ timeMs }) => Math.abs(timeMs - eventMs)]).slice(0, SAMPLES_PER_POSITION);
}

function getPosition(allSamples: PoseSample[], eventMs: number): BodyPosition {
  const samples = selectAroundEvent(allSamples, eventMs);
  const joints = mapValues(findNearest(samples, eventMs).joints, (_point, jointName) => ({
    x: median(samples.map((sample) => sample.joints[jointName].x)),
    y: median(samples.map((sample) => sample.joints[jointName].y)),
  }));
  return { samples, joints };
}

export function getSwingPositions(
  swing: TrackedSwing,
  view: SwingView,
  eventTimesMs: Record<SwingEvent, number>,
): SwingPositions {
  const address = getPosition(swing.samples, eventTimesMs.address);
  const addressFrame = findNearest(swing.frames, eventTimesMs.address);
  const { riseMs, timeScaleMs } = swing.pattern;
  return {
    view,
    eventTimesMs,
    frameSize: pick(addressFrame, ['width', 'height']),
    downswingFrameCount: selectBetween(swing.frames, eventTimesMs.top, eventTimesMs.impact).length - 1,
    // The takeaway lasts about `timeScaleMs`, so a clip with that much lead has missed little or none of it.
    isAddressInClip: eventTimesMs.address > 0.15 * timeScaleMs || riseMs > 0.9 * timeScaleMs,
    address,
    top: getPosition(swing.samples, eventTimesMs.top),
    impact: getPosition(swing.samples, eventTimesMs.impact),
    cameraMotion: mapValues(pick(eventTimesMs, ['top', 'impact']), (timeMs) =>
      estimateCameraMotion(addressFrame, findNearest(swing.frames, timeMs), address.joints),
    ),
    torsoLength: getTorsoLength(address.joints),
    forwardDirection: getForwardDirection(swing, view),
  };
}

/**
 * Rates the tracking of the torso at `position` from 0 to 1: its visibility, reduced when the model's
 * estimate of its length varies between neighboring frames.
 */
export function rateTracking({ samples, joints }: BodyPosition): number {
  const visibility = meanBy(samples, (sample) =>
    meanBy(TORSO_JOINTS, (jointName) => sample.visibility[jointName]),
  );
  const torsoLengths = samples.map((sample) => getTorsoLength(sample.joints));
  const torsoVariation = (Math.max(...torsoLengths) - Math.min(...torsoLengths)) / getTorsoLength(joints);
  return visibility * Math.max(0, 1 - torsoVariation);
}
