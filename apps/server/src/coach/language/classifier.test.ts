import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { classifyWords } from './classifier.ts';
import { classifyText } from './classify-text.ts';
import { correctSpelling } from './spelling.ts';

function findLabel(text: string, handedness = 'right'): string {
  return classifyText(text, handedness)[0].label;
}

it.each([
  ['i keep slciing my drvier', 'slice'],
  ['SHANKKKKS!!!', 'shank'],
  ['chunkin my chips', 'fatChips'],
  ['so nervus on the 1st tee', 'nerves'],
  ['cant get outta the bunkr', 'bunker'],
  ['another 3putt', 'threePutt'],
  ['i leave all my putts short', 'puttsShort'],
  ['how do I cook rice', 'offTopic'],
])('labels "%s" as %s', (text, expectedLabel) => {
  expect(findLabel(text)).toBe(expectedLabel);
});

it('reads a curve to the left as a slice for a left-hander', () => {
  expect(findLabel('my drives curve left', 'left')).toBe('slice');
});

it('prefers a stated handedness to the profile’s', () => {
  expect(findLabel('im a lefty and my drives curve left', 'right')).toBe('slice');
});

it.each([
  ['cant 2 putt from 12 metres', 'lagPutting'],
  ['keep missing putts from 1,5m', 'shortPutts'],
])('converts the distance in "%s"', (text, expectedLabel) => {
  expect(findLabel(text)).toBe(expectedLabel);
});

it('leaves an English word that resembles a golf word uncorrected', () => {
  expect(correctSpelling('butter for the banker')).toBe('butter for the banker');
});

it('gives probabilities that sum to 1 for any text', async () => {
  await fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.lorem()), (text) => {
      const predictions = classifyWords(correctSpelling(text));

      expect(predictions.reduce((sum, { probability }) => sum + probability, 0)).toBeCloseTo(1);
    }),
  );
});
