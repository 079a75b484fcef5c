import { clamp } from 'es-toolkit/math/clamp';
import { z } from 'zod';

import { MINUTE_MS } from '../primitives/index.ts';

/** Stores instants instead of counting ticks, so that it stays right while the app is suspended or closed. */
export const drillTimerSchema = z.object({
  /** The running time before `resumedAtMs`. */
  elapsedMs: z.number(),
  /** Null while paused. */
  resumedAtMs: z.number().nullable(),
});
export type DrillTimer = z.infer<typeof drillTimerSchema>;

export const INITIAL_TIMER: DrillTimer = { elapsedMs: 0, resumedAtMs: null };

function computeElapsedMs({ elapsedMs, resumedAtMs }: DrillTimer, now: Date): number {
  return elapsedMs + (resumedAtMs === null ? 0 : Math.max(0, now.getTime() - resumedAtMs));
}

export function pauseTimer(timer: DrillTimer, now: Date): DrillTimer {
  return { elapsedMs: computeElapsedMs(timer, now), resumedAtMs: null };
}

export function resumeTimer(timer: DrillTimer, now: Date): DrillTimer {
  return { elapsedMs: computeElapsedMs(timer, now), resumedAtMs: now.getTime() };
}

/** Returns the whole seconds left at `now` of a drill that lasts `minutes`. */
export function computeRemainingSeconds(timer: DrillTimer, minutes: number, now: Date): number {
  return clamp(Math.ceil((minutes * MINUTE_MS - computeElapsedMs(timer, now)) / 1000), 0, minutes * 60);
}
