import type { Clock } from '../src/primitives/index.ts';

export interface FakeClock extends Clock {
  advanceTime(durationMs: number): void;
}

export function createFakeClock(startInstant = '2026-05-14T12:00:00.000Z'): FakeClock {
  let timeMs = Date.parse(startInstant);
  return {
    getNow: () => new Date(timeMs),
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
