import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import { median } from 'es-toolkit/math/median';

import type { Word } from './level-words.ts';

export interface Token extends Word {
  /** The digits of a number or of several merged numbers. Empty for other text. */
  digits: string;
  /** The 5 of "4/5". */
  secondValue: number | null;
}

const DIGITS_BY_LOOKALIKE: Record<string, string> = {
  O: '0',
  o: '0',
  I: '1',
  l: '1',
  Z: '2',
  S: '5',
  B: '8',
};

/** A label that runs into a number ("Black400"), or anything between spaces and table rules. */
const SEGMENT_PATTERN = /[A-Za-z]{3,}(?=\d+(?:\s|$))|[^\s|]+/g;

function parseNumber(text: string): Pick<Token, 'digits' | 'secondValue'> {
  const bareText = text.replace(/^[([{'"_.,*-]+|[)\]}'"_.,*-]+$/g, '').replace(/(\d)[.,](?=\d{3})/g, '$1');
  const [, firstDigits, secondDigits] = /^(\d{1,4})\/(\d{1,4})$/.exec(bareText) ?? [];
  const isRatingAndSlope = firstDigits?.length === 2 && secondDigits?.length === 3;
  if (firstDigits && !isRatingAndSlope) return { digits: firstDigits, secondValue: Number(secondDigits) };

  const digits = bareText.replace(/\D/g, (character) => DIGITS_BY_LOOKALIKE[character] ?? character);
  const isNumber = /^\d+$/.test(digits) && /\d|^[Il]{1,2}$/.test(bareText);
  return { digits: isNumber ? digits : '', secondValue: null };
}

/** Returns the position of the part of `word` from `startFraction` to `endFraction` of its width. */
export function sliceWord(word: Word, startFraction: number, endFraction: number): Omit<Word, 'text'> {
  return {
    x: word.x + ((startFraction + endFraction) / 2 - 0.5) * word.width,
    y: word.y,
    width: (endFraction - startFraction) * word.width,
  };
}

function splitWord(word: Word): Token[] {
  return [...word.text.matchAll(SEGMENT_PATTERN)].map(({ 0: text, index }) => ({
    text,
    ...sliceWord(word, index / word.text.length, (index + text.length) / word.text.length),
    ...parseNumber(text),
  }));
}

function estimateDigitWidth(numbers: Token[]): number {
  const longNumbers = numbers.filter((token) => token.digits.length === 3);
  return median(
    (longNumbers.length >= 5 ? longNumbers : numbers).map((token) => token.width / token.text.length),
  );
}

/** A recognizer can report the digit at the edge of a number a second time, as a word of its own. */
function removeRepeatedDigits(numbers: Token[], digitWidth: number): Token[] {
  const longNumbers = numbers.filter((token) => token.digits.length > 1);
  return numbers.filter(
    (token) =>
      token.digits.length > 1 ||
      !longNumbers.some(
        (other) => Math.abs(other.y - token.y) < digitWidth && Math.abs(other.x - token.x) < other.width / 2,
      ),
  );
}

/** Joins the touching pieces of one number, such as "4" and "09". */
function joinFragments(numbers: Token[], digitWidth: number): Token[] {
  const joinedNumbers: Token[] = [];
  for (const token of sortBy(numbers, ['x'])) {
    const tokenLeft = token.x - token.width / 2;
    const previous = joinedNumbers.findLast(
      (other) =>
        Math.abs(other.y - token.y) < 0.5 * digitWidth &&
        other.digits.length + token.digits.length <= 4 &&
        token.x - other.x < 0.7 * (other.digits.length + token.digits.length) * digitWidth &&
        Math.abs(tokenLeft - other.x - other.width / 2) < 0.42 * digitWidth,
    );
    if (!previous) {
      joinedNumbers.push({ ...token });
      continue;
    }
    const left = previous.x - previous.width / 2;
    previous.width = tokenLeft + token.width - left;
    previous.x = left + previous.width / 2;
    previous.text += token.text;
    previous.digits += token.digits;
  }
  return joinedNumbers;
}

/** Converts level `words` to tokens that do not depend on how the recognizer divided the text into words. */
export function createTokens(words: Word[]): { tokens: Token[]; digitWidth: number } {
  const [numbers, labels] = partition(words.flatMap(splitWord), (token) => token.digits !== '');
  const digitWidth = estimateDigitWidth(numbers);
  return {
    tokens: [...joinFragments(removeRepeatedDigits(numbers, digitWidth), digitWidth), ...labels],
    digitWidth,
  };
}
