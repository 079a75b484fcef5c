import { expect, it } from 'vitest';

import { computeTermWeights } from './term-weights.ts';

const weightsByTerm = computeTermWeights([
  { label: 'slice', terms: ['right', 'right', 'ball'] },
  { label: 'hook', terms: ['left', 'ball'] },
]);

it.each([
  ['a term of one label', 'left', 0.693],
  ['a repeated term', 'right', 1.04],
  ['a term of every label', 'ball', 0.182],
])('weights %s by BM25', (_title, term, expectedWeight) => {
  expect(weightsByTerm.get(term)[0].weight).toBeCloseTo(expectedWeight, 3);
});
