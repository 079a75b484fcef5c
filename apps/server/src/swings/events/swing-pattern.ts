import { getItemAt } from '@golf/domain/primitives';
import { getCenter, getDistance, getTorsoLength, interpolatePoint, type Point } from '@golf/domain/swings';
import { meanBy, median, windowed } from 'es-toolkit';

import type { PoseSample } from '../pose/pose-track.ts';
import { findCrossingTime, listValues, selectBetween, type TimeSeries } from './time-series.ts';

/** The outline of a swing: the hands go low, high, low, high. */
export interface SwingPattern {
  /** The hands pass chest height in the backswing. */
  riseMs: number;
  /** The hands pass chest height in the downswing. */
  fallMs: number;
  /** The hands are high again. */
  followThroughMs: number;
  /** `fallMs - riseMs`, about 480 ms at normal speed. Other durations are multiples of it, so slow motion needs no rule. */
  timeScaleMs: number;
}

// Hand heights above the hips, in torso lengths. The gap between low and high is hysteresis.
const MAX_LOW_HEIGHT = 0.38;
const CHEST_HEIGHT = 0.65;
const MIN_HIGH_HEIGHT = 0.8;
const MIN_TIME_SCALE_MS = 180;
const MIN_SETUP_MS = 500;
// In torso lengths.
const MAX_WRIST_DISTANCE = 0.5;
const MIN_DOWNSWING_HEIGHT = 0.75;

interface Transition {
  direction: 'up' | 'down';
  timeMs: number;
}

/** Weights the wrists by visibility, because the model guesses the position of a hidden one. */
export function getHandPosition({ joints, visibility }: PoseSample): Point {
  const rightWeight = visibility.rightWrist / (visibility.leftWrist + visibility.rightWrist);
  return interpolatePoint(joints.leftWrist, joints.rightWrist, rightWeight);
}

/** Returns the height of the hands above the hips, in torso lengths. */
export function getHandHeights(samples: PoseSample[]): TimeSeries {
  return samples.map((sample) => {
    // A local median, because a golfer who walks away from the phone shrinks.
    const nearbySamples = selectBetween(samples, sample.timeMs - 1000, sample.timeMs + 1000);
    const torsoLength = median(nearbySamples.map(({ joints }) => getTorsoLength(joints)));
    return {
      timeMs: sample.timeMs,
      value: (getCenter(sample.joints, 'Hip').y - getHandPosition(sample).y) / torsoLength,
    };
  });
}

function listTransitions(handHeights: TimeSeries): Transition[] {
  const decidedHeights = handHeights.filter(
    ({ value }) => value <= MAX_LOW_HEIGHT || value >= MIN_HIGH_HEIGHT,
  );
  return windowed(decidedHeights, 2).flatMap((pair) => {
    const [start, end] = [getItemAt(pair, 0), getItemAt(pair, 1)];
    if (start.value > CHEST_HEIGHT === end.value > CHEST_HEIGHT) return [];
    const direction = end.value > CHEST_HEIGHT ? 'up' : 'down';
    const heights = selectBetween(handHeights, start.timeMs, end.timeMs);
    return [{ direction, timeMs: findCrossingTime(heights, CHEST_HEIGHT, direction, end.timeMs) }];
  });
}

function areHandsTogether({ joints }: PoseSample): boolean {
  return getDistance(joints.leftWrist, joints.rightWrist) < MAX_WRIST_DISTANCE * getTorsoLength(joints);
}

function isStanding({ joints }: PoseSample): boolean {
  const hipsY = getCenter(joints, 'Hip').y;
  const minimumHeight = getTorsoLength(joints) / 2;
  return (
    hipsY - getCenter(joints, 'Shoulder').y > minimumHeight &&
    getCenter(joints, 'Ankle').y - hipsY > minimumHeight
  );
}

/** Tells a swing from a gesture, from a tracking error, and from a finish followed by the next backswing. */
function isPlausibleSwing(pattern: SwingPattern, samples: PoseSample[], minDownswingHeight: number): boolean {
  const handHeights = getHandHeights(samples);
  const { riseMs, fallMs, followThroughMs, timeScaleMs } = pattern;
  const impactPhaseMs = followThroughMs - fallMs;
  const setupMs = riseMs - Math.max(MIN_SETUP_MS, timeScaleMs, impactPhaseMs);
  const topHeight = Math.max(...listValues(handHeights, riseMs, fallMs));
  const impactHeight = Math.min(...listValues(handHeights, fallMs, followThroughMs));

  return (
    timeScaleMs >= MIN_TIME_SCALE_MS &&
    impactPhaseMs < 2 * timeScaleMs &&
    median(listValues(handHeights, setupMs, riseMs)) < CHEST_HEIGHT &&
    topHeight - impactHeight > minDownswingHeight &&
    median(listValues(handHeights, riseMs, fallMs)) > CHEST_HEIGHT &&
    selectBetween(samples, setupMs - MIN_SETUP_MS, followThroughMs + timeScaleMs).some(areHandsTogether) &&
    meanBy(selectBetween(samples, setupMs, followThroughMs), (sample) => Number(isStanding(sample))) > 0.75
  );
}

/** Returns every swing in `samples`, in time order. */
export function findSwingPatterns(samples: PoseSample[]): SwingPattern[] {
  return windowed(listTransitions(getHandHeights(samples)), 3)
    .filter((transitions) => getItemAt(transitions, 0).direction === 'up')
    .map((transitions) => {
      const riseMs = getItemAt(transitions, 0).timeMs;
      const fallMs = getItemAt(transitions, 1).timeMs;
      return {
        riseMs,
        fallMs,
        followThroughMs: getItemAt(transitions, 2).timeMs,
        timeScaleMs: fallMs - riseMs,
      };
    })
    .filter((pattern) => isPlausibleSwing(pattern, samples, MIN_DOWNSWING_HEIGHT));
}

/** True when `samples` agree with `pattern`, even if the model lost the blurred arms at the bottom of the swing. */
export function isPatternConfirmed(pattern: SwingPattern, samples: PoseSample[]): boolean {
  return isPlausibleSwing(pattern, samples, MIN_DOWNSWING_HEIGHT / 2);
}

/** Returns each time at which the hands go high after being low for long enough to be a setup. */
export function listRiseTimes(samples: PoseSample[]): number[] {
  const transitions = listTransitions(getHandHeights(samples));
  return transitions
    .filter(
      ({ direction, timeMs }, index) =>
        direction === 'up' && timeMs - (transitions[index - 1]?.timeMs ?? -Infinity) > MIN_SETUP_MS,
    )
    .map(({ timeMs }) => timeMs);
}
