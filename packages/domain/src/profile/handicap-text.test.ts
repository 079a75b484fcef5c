import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { formatHandicapIndex, parseHandicapIndex } from './handicap-text.ts';
import { handicapIndexSchema } from './profile.ts';

it.each([
  ['14.2', 14.2],
  [' 14,2 ', 14.2],
  ['+2.1', -2.1],
  ['+ 2,1', -2.1],
  ['+0', 0],
  ['', null],
  ['-3', null],
  ['1e1', null],
  ['ten', null],
])('parses "%s" as %s', (text, expectedIndex) => {
  expect(parseHandicapIndex(text)).toBe(expectedIndex);
});

it('accepts every formatted index', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: -100, max: 540 }), (tenths) => {
      expect(handicapIndexSchema.parse(parseHandicapIndex(formatHandicapIndex(tenths / 10)))).toBe(
        tenths / 10,
      );
    }),
  );
});
