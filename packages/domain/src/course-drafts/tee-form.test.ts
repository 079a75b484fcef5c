import { expect, it } from 'vitest';

import { createTeeFormSchema, createTeeFormValues, UNRATED_TEE } from './index.ts';

function parseRating(holeCount, field, courseRating, slopeRating = '113') {
  const blankValues = createTeeFormValues({ ...UNRATED_TEE, name: 'White' }, holeCount);
  return createTeeFormSchema(holeCount).safeParse({ ...blankValues, [field]: { courseRating, slopeRating } });
}

it.each([
  ['71.4', 71.4],
  ['71,4', 71.4],
  [' 70 ', 70],
])('parses the rating %j', (text, courseRating) => {
  expect(parseRating(18, 'rating', text).data.rating).toEqual({ courseRating, slopeRating: 113 });
});

it('accepts tees without a rating', () => {
  expect(parseRating(18, 'rating', '', '').data).toEqual({ ...UNRATED_TEE, name: 'White' });
});

it('recognizes 62.5 on a nine-hole card as an 18-hole rating', () => {
  expect(parseRating(9, 'rating', '62.5').data).toMatchObject({
    rating: { courseRating: 62.5 },
    frontNineRating: null,
  });
});

it('doubles the nine-hole rating of a nine-hole card', () => {
  expect(parseRating(9, 'rating', '35,2').data).toMatchObject({
    rating: { courseRating: 70.4 },
    frontNineRating: { courseRating: 35.2 },
  });
});

it.each([
  ['frontNineRating', '62.5', '113', 'courseRating', 'That’s an 18-hole rating. A nine is about half of it.'],
  ['rating', '35.2', '113', 'courseRating', 'That’s a nine-hole rating. 18 holes are about twice that.'],
  ['rating', '714', '113', 'courseRating', 'A rating is close to par, like 71.4.'],
  ['rating', '71.45', '113', 'courseRating', 'A rating has one decimal, like 71.4.'],
  ['rating', '', '113', 'courseRating', 'Enter a rating, like 71.4.'],
  ['rating', '71.4', '', 'slopeRating', 'Enter a slope, like 125.'],
  ['rating', '71.4', '162', 'slopeRating', 'Slope runs from 55 to 155.'],
])('refuses a %s of %j with slope %j', (field, ratingText, slopeText, inputName, message) => {
  expect(parseRating(18, field, ratingText, slopeText).error.issues).toMatchObject([
    { path: [field, inputName], message },
  ]);
});
