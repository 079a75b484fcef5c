import { normalizeWords } from '@golf/domain/history';
import { range, uniq } from 'es-toolkit';
import MiniSearch from 'minisearch';

import { getEntryText, LIBRARY } from '../topics/library.ts';
import { SYNONYMS } from './synonyms.ts';
import { ABBREVIATIONS, COMMON_WORDS, INTENT_WORDS } from './vocabulary.ts';

const MIN_CORRECTED_LENGTH = 4;
const MAX_CORRECTED_LENGTH = 16;
const TWO_EDIT_LENGTH = 9;
/** Their stems, such as "time" and "fit", mean something else. */
const UNINFLECTED_WORDS = ['timing', 'fitting', 'fitted', 'plane', 'bite', 'rating', 'made', 'hate'];

/** Reduces `word` to a form that its inflections share: "topped", "topping" and "tops" all give "top". */
export function stemWord(word: string): string {
  if (UNINFLECTED_WORDS.includes(word)) return word;
  return word
    .replace(/(?<=[a-z]{2}[^su])s$/, '')
    .replace(/(?<=[a-z]{3})(ing|ed|e)$/, '')
    .replace(/([bgmnpt])\1$/, '$1');
}

function splitWords(texts: string[]): string[] {
  return uniq(normalizeWords(texts.join(' ')).split(' '));
}

const keywords = splitWords([
  INTENT_WORDS,
  ...Object.values(SYNONYMS),
  ...LIBRARY.flatMap(({ question, phrases }) => [question, phrases]),
]);
const libraryTexts = LIBRARY.map(getEntryText);
const knownWords = new Set([...keywords, ...splitWords([COMMON_WORDS, ...libraryTexts])]);
const knownStems = new Set([...knownWords].map(stemWord));
const keywordIndex = new MiniSearch({ fields: ['id'] });
keywordIndex.addAll(keywords.map((id) => ({ id })));

function isKnownWord(word: string): boolean {
  return knownWords.has(word) || (/(s|ing|ed|e)$/.test(word) && knownStems.has(stemWord(word)));
}

/** Edit distance counts two swapped letters as two edits, although it is the most common slip on a phone. */
function listTranspositions(word: string): string[] {
  return range(1, word.length).map(
    (index) => word.slice(0, index - 1) + word.charAt(index) + word.charAt(index - 1) + word.slice(index + 1),
  );
}

function findNearestKeyword(word: string): string | undefined {
  return keywordIndex
    .search(word, { fuzzy: word.length >= TWO_EDIT_LENGTH ? 2 : 1 })
    .map(({ id }) => String(id))
    .find((keyword) => keyword.startsWith(word.charAt(0)) && keyword.length > MIN_CORRECTED_LENGTH);
}

function correctWord(word: string): string {
  const isCorrectable = word.length >= MIN_CORRECTED_LENGTH && word.length <= MAX_CORRECTED_LENGTH;
  if (!isCorrectable || /\d/.test(word) || isKnownWord(word)) return word;
  // Covers "chunkin", and slang such as "flopper" or "shanky".
  const baseWord = word.replace(/(?<=.{4})(ers?|y|ies?)$/, '').replace(/([bgp])\1$/, '$1');
  return (
    [`${word}g`, ...listTranspositions(word), baseWord].find(isKnownWord) ?? findNearestKeyword(word) ?? word
  );
}

/** Returns `text` as lower-case words, with abbreviations expanded and golf words spelled correctly. */
export function correctSpelling(text: string): string {
  return normalizeWords(text)
    .replace(/(\d)(?!s\b|st\b)([a-z])/g, '$1 $2')
    .replace(/([a-z])\1{2,}/g, '$1')
    .split(' ')
    .map((word) => ABBREVIATIONS.get(word) ?? correctWord(word))
    .join(' ');
}
