import { expect, it } from 'vitest';

import { findRulesTerms } from './glossary.ts';

it.each([
  ['a capitalized plural', 'Loose impediments may be moved.', ['loose impediment']],
  ['a past tense', 'The putt was conceded.', ['concede']],
  ['only the longer of two nested terms', 'You take lateral relief.', ['lateral relief']],
  ['no term within another word', 'Judge the distance.', []],
])('finds %s', (_title, text, expected) => {
  expect(findRulesTerms(text).map(({ term }) => term)).toEqual(expected);
});
