import { getCenter, getTorsoLength, type SwingEvent, type SwingView } from '@golf/domain/swings';
import { mapValues, median, percentile } from 'es-toolkit';

import type { PoseSample } from '../pose/pose-track.ts';
import type { VideoFrame } from '../video/decode-frames.ts';
import { type Box, measureImageMotion } from './image-motion.ts';
import { getHandHeights, getHandPosition, type SwingPattern } from './swing-pattern.ts';
import {
  findCrossingTime,
  findMinimumTime,
  findNearest,
  listValues,
  selectBetween,
  smoothSeries,
  type TimeSeries,
} from './time-series.ts';

/** The frames and poses around one swing. */
export interface TrackedSwing {
  frames: VideoFrame[];
  samples: PoseSample[];
  pattern: SwingPattern;
}

// As a fraction of `timeScaleMs`: two thirds of a frame at normal speed and 30 fps.
const SMOOTHING_SIGMA_SHARE = 0.042;

/** Returns a pose from about the time of address. */
export function getSetupSample({ samples, pattern }: Omit<TrackedSwing, 'frames'>): PoseSample {
  return findNearest(samples, pattern.riseMs - 1.1 * pattern.timeScaleMs);
}

/**
 * Returns 1 when the target (face on) or the ball (down the line) is on the right of the image, otherwise -1.
 * It is read from the movement, because a front camera can mirror a clip.
 */
export function getForwardDirection(swing: TrackedSwing, view: SwingView): 1 | -1 {
  const setup = getSetupSample(swing);
  const backswing = findNearest(swing.samples, swing.pattern.riseMs);
  const forwardOffset =
    view === 'faceOn'
      ? getHandPosition(setup).x - getHandPosition(backswing).x
      : getCenter(setup.joints, 'Shoulder').x - getCenter(setup.joints, 'Hip').x;
  return forwardOffset >= 0 ? 1 : -1;
}

/** The area that the shaft and club head cross in the takeaway. */
function getClubBox(swing: TrackedSwing, view: SwingView): Box {
  const setup = getSetupSample(swing);
  const torsoLength = getTorsoLength(setup.joints);
  const hands = getHandPosition(setup);
  const { forwardOffset, halfWidth } =
    view === 'faceOn' ? { forwardOffset: -0.2, halfWidth: 0.6 } : { forwardOffset: 0.95, halfWidth: 0.95 };
  const centerX = hands.x + getForwardDirection(swing, view) * forwardOffset * torsoLength;
  return {
    left: centerX - halfWidth * torsoLength,
    right: centerX + halfWidth * torsoLength,
    top: hands.y + 0.1 * torsoLength,
    bottom: getCenter(setup.joints, 'Ankle').y + 0.6 * torsoLength,
  };
}

/** The area around the shoulders and the raised arms. */
function getUpperBodyBox({ joints }: PoseSample): Box {
  const torsoLength = getTorsoLength(joints);
  const hips = getCenter(joints, 'Hip');
  return {
    left: hips.x - 1.4 * torsoLength,
    right: hips.x + 1.4 * torsoLength,
    top: hips.y - 2.3 * torsoLength,
    bottom: hips.y - 0.5 * torsoLength,
  };
}

/** Address is the last moment at which the club is still before the takeaway. */
function detectAddress(clubMotion: TimeSeries, { riseMs, timeScaleMs }: SwingPattern): number {
  const earlierMotion = selectBetween(clubMotion, -Infinity, riseMs - 0.4 * timeScaleMs);
  const peakLevel = Math.max(...listValues(earlierMotion, riseMs - 1.1 * timeScaleMs, riseMs));
  // The motion also falls once the club has left the measured area, so search back from inside the takeaway.
  const takeawayMs = earlierMotion.findLast(({ value }) => value >= 0.7 * peakLevel)?.timeMs ?? riseMs;
  const restLevel = percentile(listValues(earlierMotion, -Infinity, takeawayMs), 20);
  // The cap matters when the clip starts in the takeaway, and so has no rest.
  const stillLevel = Math.min(restLevel + 0.07 * (peakLevel - restLevel), 0.6 * peakLevel);
  const lastStillPoint = earlierMotion.findLast(
    ({ timeMs, value }) => timeMs < takeawayMs && value < stillLevel,
  );
  return lastStillPoint?.timeMs ?? riseMs - 1.2 * timeScaleMs;
}

/** The hands are nearly level around the top, so this takes the median of three independent estimates. */
function detectTop(
  handHeights: TimeSeries,
  upperBodyMotion: TimeSeries,
  { riseMs, fallMs, timeScaleMs }: SwingPattern,
): number {
  const topHeight = percentile(listValues(handHeights, riseMs, fallMs), 75);
  const descentMs =
    findCrossingTime(handHeights, 0.15 * topHeight, 'down', fallMs) -
    findCrossingTime(handHeights, 0.8 * topHeight, 'down', fallMs);

  const fromStillness = findMinimumTime(
    upperBodyMotion,
    fallMs - 0.55 * timeScaleMs,
    fallMs - 0.12 * timeScaleMs,
  );
  const fromDescentSpeed = fallMs - 1.8 * descentMs;
  const fromProportion = fallMs - 0.35 * timeScaleMs;
  return median([fromStillness, fromDescentSpeed, fromProportion]);
}

/** Returns the timestamp of the frame of each event. */
export function detectEvents(swing: TrackedSwing, view: SwingView): Record<SwingEvent, number> {
  const { frames, samples, pattern } = swing;
  const { fallMs, followThroughMs, timeScaleMs } = pattern;
  const sigmaMs = SMOOTHING_SIGMA_SHARE * timeScaleMs;
  const handHeights = getHandHeights(samples);
  const clubMotion = smoothSeries(measureImageMotion(frames, getClubBox(swing, view)), sigmaMs);
  const upperBodyMotion = smoothSeries(
    measureImageMotion(frames, getUpperBodyBox(getSetupSample(swing))),
    sigmaMs,
  );

  const estimatesMs = {
    address: detectAddress(clubMotion, pattern),
    top: detectTop(handHeights, upperBodyMotion, pattern),
    impact: findMinimumTime(
      smoothSeries(handHeights, sigmaMs),
      fallMs,
      Math.min(followThroughMs, fallMs + 0.375 * timeScaleMs),
    ),
    finish: findMinimumTime(upperBodyMotion, fallMs + 1.3 * timeScaleMs, fallMs + 1.9 * timeScaleMs),
  };
  return mapValues(estimatesMs, (timeMs) => findNearest(frames, timeMs).timeMs);
}
