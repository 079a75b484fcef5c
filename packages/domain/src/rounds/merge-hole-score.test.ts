import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { createUnplayedScore } from './hole-score.ts';
import { findClearedStats, mergeHoleScore } from './merge-hole-score.ts';

/** Each of `edits` is `[changes, authorId, timeMs]`, in order of arrival. */
function mergeEdits(...edits) {
  return edits.reduce(
    (score, [changes, authorId = 'ann', timeMs = 0]) =>
      mergeHoleScore(score, changes, { authorId, occurredAt: new Date(timeMs).toISOString() }),
    createUnplayedScore('guest', 0),
  );
}

const editArbitrary = fc.tuple(
  fc.record(
    {
      strokes: fc.option(fc.integer({ min: 1, max: 15 })),
      isPickedUp: fc.boolean(),
      putts: fc.option(fc.nat(10)),
      penalties: fc.option(fc.nat(14)),
    },
    { requiredKeys: [] },
  ),
  fc.constantFrom('ann', 'bob'),
  fc.nat(5),
);

it('keeps edits of different fields by different authors', () => {
  expect(mergeEdits([{ strokes: 5 }, 'ann'], [{ putts: 2 }, 'bob'])).toMatchObject({ strokes: 5, putts: 2 });
});

it('keeps the later edit of one author when it arrives first', () => {
  expect(mergeEdits([{ strokes: 6 }, 'ann', 2], [{ strokes: 5 }, 'ann', 1]).strokes).toBe(6);
});

it('keeps the last arrival between two authors', () => {
  expect(mergeEdits([{ strokes: 6 }, 'ann', 2], [{ strokes: 5 }, 'bob', 1]).strokes).toBe(5);
});

it('clears putts that no longer fit the strokes', () => {
  const score = mergeEdits([{ strokes: 5, putts: 2, penalties: 1 }], [{ strokes: 3 }]);

  expect(score).toMatchObject({ strokes: 3, putts: null, penalties: 1 });
});

it.each([
  [{ strokes: 3 }, ['putts']],
  [{ strokes: 1 }, ['putts', 'penalties']],
  [{ putts: null }, []],
  [{ strokes: 4 }, []],
])('reports what %j cleared as %j', (changes, expectedStats) => {
  const firstEdit = [{ strokes: 5, putts: 2, penalties: 1 }];

  expect(findClearedStats(mergeEdits(firstEdit), mergeEdits(firstEdit, [changes]))).toEqual(expectedStats);
});

it('keeps putts plus penalties below strokes after any edits', async () => {
  await fc.assert(
    fc.property(fc.array(editArbitrary), (edits) => {
      const { strokes, putts, penalties } = mergeEdits(...edits);

      expect((putts ?? 0) + (penalties ?? 0)).toBeLessThan(strokes ?? Infinity);
    }),
  );
});

it('never records both strokes and a pickup', async () => {
  await fc.assert(
    fc.property(fc.array(editArbitrary), (edits) => {
      const { strokes, isPickedUp } = mergeEdits(...edits);

      expect(isPickedUp && strokes !== null).toBe(false);
    }),
  );
});

it('is unchanged by a repeated edit', async () => {
  await fc.assert(
    fc.property(fc.array(editArbitrary), editArbitrary, (edits, edit) => {
      expect(mergeEdits(...edits, edit, edit)).toEqual(mergeEdits(...edits, edit));
    }),
  );
});
