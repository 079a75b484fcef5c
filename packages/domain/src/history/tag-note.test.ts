import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { FAULTS } from '../skills/index.ts';
import { tagNote } from './tag-note.ts';

it('tags the complaint but not the praise', () => {
  expect(tagNote('Putting was great but I kept slicing', 'voice', 'right')).toEqual({
    categories: ['teeShots'],
    faultCodes: ['slice'],
  });
});

it.each([
  ['Chunked three chips and 3-putted twice', ['fatChip', 'puttingPace']],
  ['Chipping was a mess, bladed two over the green', ['thinChip']],
  ['hit my irons fat all day', ['fatShot']],
  ['Thinned two bunker shots', ['bunkerPlay']],
  ['Took three to get out of the bunker on 7', ['bunkerPlay']],
  ['I pulled a couple of putts', ['shortPutts']],
  ['Left every putt short', ['puttingPace']],
  ['Missed four 3-footers', ['shortPutts']],
  ['I couldn’t stop hooking it', ['hook']],
  ['Still haven’t fixed the slice', ['slice']],
  ['The slice isn’t gone', ['slice']],
  ['SO NERVOUS on the first tee, topped it', ['nerves', 'thinShot']],
  ['Driver kept going right', ['slice']],
  ['no shanks today but my tempo was off', ['quickTempo']],
])('finds the faults in "%s"', (text, expectedFaultCodes) => {
  expect(tagNote(text, 'voice', 'right').faultCodes).toEqual(expectedFaultCodes);
});

it.each([
  'No three-putts today!',
  'I didn’t slice once',
  'My slice is finally gone',
  'Bunker play was excellent',
  'Putting wasn’t bad',
  'Couldn’t miss with the putter',
  'I hit driver on the fifth',
  'Heavy rain, but I pulled it together',
  'Driver went right down the middle',
  '',
])('tags nothing in "%s"', (text) => {
  expect(tagNote(text, 'voice', 'right')).toEqual({ categories: [], faultCodes: [] });
});

it.each([
  ['My putting and chipping were awful', ['putting', 'shortGame']],
  ['Drove it well and putted badly', ['putting']],
  ['Irons weren’t great', ['approach']],
  ['Putting was so bad', ['putting']],
])('finds the categories in "%s"', (text, expectedCategories) => {
  expect(tagNote(text, 'voice', 'right').categories).toEqual(expectedCategories);
});

it('reads a miss to the right as a hook for a left-hander', () => {
  expect(tagNote('Driver kept going right', 'voice', 'left').faultCodes).toEqual(['hook']);
});

it.each([
  ['right to left', 'left', 'slice'],
  ['left to right', 'left', 'hook'],
  ['left-to-right', 'right', 'slice'],
])('reads a %s flight of a %s-hander as a %s', (flight, handedness, expectedFaultCode) => {
  expect(tagNote(`Driver kept going ${flight}`, 'voice', handedness).faultCodes).toEqual([expectedFaultCode]);
});

it('tags a skill that a lesson note only mentions', () => {
  expect(tagNote('Tempo: count to three.\nWeight forward.', 'lessonNote', 'right').faultCodes).toEqual([
    'quickTempo',
    'hangingBack',
  ]);
});

it('includes the category of every fault for any text', async () => {
  const wordArbitrary = fc.oneof(
    fc.constantFrom('no', 'fat', 'chip', 'putt', 'pulled', 'but', 'bad', '.'),
    fc.string({ unit: 'binary' }),
  );
  await fc.assert(
    fc.property(fc.array(wordArbitrary), (words) => {
      const { categories, faultCodes } = tagNote(words.join(' '), 'voice', 'right');

      expect(categories).toEqual(expect.arrayContaining(faultCodes.map((code) => FAULTS[code].category)));
    }),
  );
});
