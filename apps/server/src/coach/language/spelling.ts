import { readFileSync } from 'node:fs';

import { normalizeWords } from '@golf/domain/history';
import { countBy, groupBy, mapValues, maxBy, once, range } from 'es-toolkit';
import MiniSearch from 'minisearch';
import dictionaryPath from 'word-list';

import { ABBREVIATIONS } from './abbreviations.ts';
import { EXAMPLE_QUESTIONS, LIBRARY_EXAMPLES } from './corpus.ts';
import { SYNONYMS } from './synonyms.ts';

const MIN_CORRECTED_LENGTH = 4;
const MAX_CORRECTED_LENGTH = 16;
const TWO_EDIT_LENGTH = 7;

const corpusText = [...EXAMPLE_QUESTIONS, ...LIBRARY_EXAMPLES]
  .map((example) => example.text)
  .concat(Object.values(SYNONYMS))
  .join(' ');
const countsByWord = new Map(Object.entries(countBy(normalizeWords(corpusText).split(' '), (word) => word)));
const wordIndex = new MiniSearch({ fields: ['id'] });
wordIndex.addAll([...countsByWord.keys()].map((id) => ({ id })));

const PREFIX_LENGTH = 3;

/** One space-delimited string for each prefix takes a fraction of the memory of a `Set` of 274,000 words. */
const getDictionary = once(() => {
  const words = readFileSync(dictionaryPath, 'utf8').split('\n');
  return mapValues(
    groupBy(words, (word) => word.slice(0, PREFIX_LENGTH)),
    (group) => ` ${group.join(' ')} `,
  );
});

function isDictionaryWord(word: string): boolean {
  return getDictionary()[word.slice(0, PREFIX_LENGTH)]?.includes(` ${word} `) ?? false;
}

/** Edit distance counts two swapped letters as two edits, although it is the most common slip on a phone. */
function listTranspositions(word: string): string[] {
  return range(1, word.length).map(
    (index) => word.slice(0, index - 1) + word.charAt(index) + word.charAt(index - 1) + word.slice(index + 1),
  );
}

/** Returns the most frequent corpus word within `editCount` edits of `word` that has the same first letter. */
function findNearestWord(word: string, editCount: number): string | undefined {
  const candidates = wordIndex
    .search(word, { fuzzy: editCount })
    .map(({ id }) => String(id))
    .filter((candidate) => candidate.startsWith(word.charAt(0)));
  return maxBy(candidates, (candidate) => countsByWord.get(candidate) ?? 0);
}

function correctWord(word: string): string {
  const isCorrectable = word.length >= MIN_CORRECTED_LENGTH && word.length <= MAX_CORRECTED_LENGTH;
  if (!isCorrectable || /\d/.test(word) || countsByWord.has(word)) return word;
  // These slips are corrected even when they spell a rare dictionary word, as "pian" does.
  const correctedWord = [`${word}g`, ...listTranspositions(word)].find((candidate) =>
    countsByWord.has(candidate),
  );
  if (correctedWord) return correctedWord;
  if (isDictionaryWord(word)) return word;
  return (
    findNearestWord(word, 1) ??
    (word.length >= TWO_EDIT_LENGTH ? findNearestWord(word, 2) : undefined) ??
    word
  );
}

/** Returns `text` as lower-case words, with abbreviations expanded and typos corrected toward corpus words. */
export function correctSpelling(text: string): string {
  return normalizeWords(text)
    .replace(/\b([2-9])i\b/g, '$1 iron')
    .replace(/(\d)(?!s\b|st\b)([a-z])/g, '$1 $2')
    .replace(/([a-z]{2})(\d)/g, '$1 $2')
    .replace(/([a-z])\1{2,}/g, '$1')
    .split(' ')
    .map((word) => ABBREVIATIONS.get(word) ?? correctWord(word))
    .join(' ');
}
