import { expect, it } from 'vitest';

import { computeRemainingSeconds, INITIAL_TIMER, pauseTimer, resumeTimer } from './index.ts';

function createTime(seconds: number) {
  return new Date(Date.UTC(2026, 4, 14, 9, 0, seconds));
}

const RUNNING_TIMER = resumeTimer(INITIAL_TIMER, createTime(0));

it.each([
  [0, 300],
  [95, 205],
  [9000, 0],
  [-3600, 300],
])('has, %i seconds after the start of five minutes, %i seconds left', (seconds, expectedSeconds) => {
  expect(computeRemainingSeconds(RUNNING_TIMER, 5, createTime(seconds))).toBe(expectedSeconds);
});

it('leaves out the time spent paused', () => {
  const timer = resumeTimer(pauseTimer(RUNNING_TIMER, createTime(60)), createTime(600));

  expect(computeRemainingSeconds(timer, 5, createTime(630))).toBe(210);
});
