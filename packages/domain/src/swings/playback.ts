import { minBy } from 'es-toolkit/array/minBy';
import { clamp } from 'es-toolkit/math/clamp';

import { getItemAt } from '../primitives/index.ts';
import { getTrackBounds, type TrackFrame } from './skeleton.ts';
import { SWING_EVENTS, type SwingResult } from './swing-result.ts';

/** Returns the time at which the swing `target` is in the phase that `source` is in at `timeMs`. */
export function alignSwingTime(source: SwingResult, target: SwingResult, timeMs: number): number {
  const passedEventIndex = SWING_EVENTS.findLastIndex((event) => source.eventTimesMs[event] <= timeMs);
  const phaseIndex = clamp(passedEventIndex, 0, SWING_EVENTS.length - 2);
  const startEvent = getItemAt(SWING_EVENTS, phaseIndex);
  const endEvent = getItemAt(SWING_EVENTS, phaseIndex + 1);
  const getPhaseMs = ({ eventTimesMs }: SwingResult): number =>
    Math.max(1, eventTimesMs[endEvent] - eventTimesMs[startEvent]);

  const fraction = (timeMs - source.eventTimesMs[startEvent]) / getPhaseMs(source);
  const { startMs, endMs } = getTrackBounds(target.track);
  return clamp(Math.round(target.eventTimesMs[startEvent] + fraction * getPhaseMs(target)), startMs, endMs);
}

/** Returns the time of the frame of `track` that is nearest to `timeMs`. */
export function snapToTrackFrame(track: TrackFrame[], timeMs: number): number {
  return minBy(track, (frame) => Math.abs(frame.timeMs - timeMs))?.timeMs ?? timeMs;
}
