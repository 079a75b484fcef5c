import { expect, it } from 'vitest';

import { isClipTooLong } from './clip.ts';

it.each([0.5, 15, 15.99])('accepts a clip of %d seconds', (durationSeconds) => {
  expect(isClipTooLong(durationSeconds)).toBe(false);
});

it.each([16, 20])('rejects a clip of %d seconds', (durationSeconds) => {
  expect(isClipTooLong(durationSeconds)).toBe(true);
});
