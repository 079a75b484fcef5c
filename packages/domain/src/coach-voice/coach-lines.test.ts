import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { COACH_STYLES } from '../profile/index.ts';
import { CHAT_LINES } from './chat-lines.ts';
import { getCoachLine } from './coach-lines.ts';
import { SCREEN_LINES } from './screen-lines.ts';

it('gives each style its own line for any moment and seed', async () => {
  const momentArbitrary = fc.constantFrom(...Object.keys({ ...CHAT_LINES, ...SCREEN_LINES }));
  await fc.assert(
    fc.property(momentArbitrary, fc.string({ unit: 'binary' }), (moment, seed) => {
      expect(new Set(COACH_STYLES.map((style) => getCoachLine(style, moment, seed))).size).toBe(4);
    }),
  );
});

it('changes the line on Home from one day to the next', () => {
  expect(getCoachLine('edgy', 'priority', '2026-05-14')).not.toBe(
    getCoachLine('edgy', 'priority', '2026-05-15'),
  );
});
