import { listDrillsForFault } from '@golf/domain/drills';
import { FAULT_CODES } from '@golf/domain/skills';
import { expect, it } from 'vitest';

import { LIBRARY } from '../topics/library.ts';
import { searchLibrary } from './library-search.ts';
import { correctSpelling } from './spelling.ts';

const TOPICS = LIBRARY.filter((entry) => entry.kind !== 'reference');

function findQuestion(text: string, handedness = 'right'): string | undefined {
  return searchLibrary(correctSpelling(text), handedness)[0]?.question;
}

it('has a topic for every fault', () => {
  expect(TOPICS.map((topic) => topic.faultCodes[0])).toEqual(expect.arrayContaining([...FAULT_CODES]));
});

it('links every topic to a drill that a beginner can do', () => {
  const hasDrill = (faultCode) =>
    listDrillsForFault(faultCode, { level: 'beginner', limitations: [] }).length > 0;

  expect(TOPICS.filter((topic) => !topic.faultCodes.some(hasDrill))).toEqual([]);
});

it.each([
  ['i keep slciing my drvier', 'Why do I slice?'],
  ['SHANKKKKS!!!', 'How do I stop shanking?'],
  ['chunkin my chips', 'Why do I chunk my chips?'],
  ['hitting my sand wedge heavy', 'Why do I chunk my chips?'],
  ['so nervus on the 1st tee', 'How do I handle first-tee nerves?'],
  ['cant get outta the bunkr', 'How do I get out of a bunker?'],
  ['another 3putt', 'How do I stop three-putting?'],
  ['i leave all my putts short', 'Why do I leave putts short?'],
])('reads "%s" as "%s"', (text, expectedQuestion) => {
  expect(findQuestion(text)).toBe(expectedQuestion);
});

it('reads a curve to the left as a slice for a left-hander', () => {
  expect(findQuestion('my drives curve left', 'left')).toBe('Why do I slice?');
});

it.each(['what should I cook tonight', 'are you sure', '', '🏌️'])('finds nothing for "%s"', (text) => {
  expect(findQuestion(text)).toBeUndefined();
});
