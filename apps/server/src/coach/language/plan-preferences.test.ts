import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseMinutes, parsePlanPreferences } from './plan-preferences.ts';
import { correctSpelling } from './spelling.ts';

it.each([
  ['half an hour', 30],
  ['1/2 hr', 30],
  ['an hour and a half', 90],
  ['1,5 hours', 90],
  ['1h15', 75],
  ['1 hour 20 min', 80],
  ['Forty-five minutes', 45],
  ['a couple of hours', 120],
  ['a 20-minute plan', 20],
  ['got 25m', 25],
  ['make it 40', 40],
  ['pitching from 40 m', null],
  ['played 9 holes', null],
  ['my 4 hybrid', null],
])('reads "%s" as %s minutes', (text, expectedMinutes) => {
  expect(parseMinutes(text)).toBe(expectedMinutes);
});

it('reads any number of minutes in any spelling of the unit', async () => {
  await fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 999 }),
      fc.constantFrom('min', ' mins', ' Minutes', ' minuts'),
      (minutes, unit) => {
        expect(parseMinutes(`about ${minutes}${unit} today`)).toBe(minutes);
      },
    ),
  );
});

it.each([
  ['chipping in the garden', { location: 'backyard', categories: ['shortGame'] }],
  ['at home instead of the range', { location: 'indoor' }],
  ['range, no driver', { location: 'range', categories: [], excludedCategories: ['teeShots'] }],
  ['wedges inside 100', { location: null }],
])('reads the preferences in "%s"', (text, expectedPreferences) => {
  expect(parsePlanPreferences(text, correctSpelling(text))).toMatchObject(expectedPreferences);
});
