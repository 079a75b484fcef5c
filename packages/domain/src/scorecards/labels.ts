import { uniqBy } from 'es-toolkit/array/uniqBy';
import { capitalize } from 'es-toolkit/string/capitalize';

import type { TeeRating } from '../courses/index.ts';
import type { DistanceUnit } from '../primitives/index.ts';

const TEE_COLOR_PATTERN = /black|blue|white|yellow|gold|green|silver|orange|purple|bronze|copper|red/g;
const FILLER_WORDS = 'tees?|yardage|yards?|yds|meters?|metres?|rating|slope|course';
const RATING_PATTERN = /(?<!\d)(\d\d[.,]\d|\d\d(?=\s*\/\s*1\d\d))\s*[/|\s-]\s*(\d{2,3})(?!\d|[.,]\d)/g;
const MAX_TEE_NAME_LENGTH = 20;

function keepLetters(text: string): string {
  return text.toLowerCase().replace(/[^a-z]/g, '');
}

export function isParLabel(label: string): boolean {
  return /^(mens?|ladies|womens?)?par(m|l|w|$)/.test(keepLetters(label));
}

export function isStrokeIndexLabel(label: string): boolean {
  return /handicap|hcp|hdcp|hcap|index|stroke|^si$/.test(keepLetters(label));
}

/** Extracts a tee's name from the `label` of its row, such as "White" from "W hite (M) 70.8/122". */
export function parseTeeName(label: string): string | null {
  // A recognizer splits and joins words freely, so known names are matched without the spaces.
  const letters = keepLetters(label).replace(new RegExp(FILLER_WORDS, 'g'), '');
  const colors = letters.match(TEE_COLOR_PATTERN) ?? [];
  // "Redwood" contains a color without being one.
  if (colors.length > 0 && letters.length - colors.join('').length <= 2)
    return colors.slice(0, 2).map(capitalize).join('/');
  if (/^(mens?|womens?|ladies)$/.test(letters)) return capitalize(letters.replace(/ens$/, 'en'));

  const words = label.match(/[A-Za-zÀ-ÿ][A-Za-zÀ-ÿ'’/]+/g) ?? [];
  const name = words
    .filter((word) => !new RegExp(`^(${FILLER_WORDS})$`, 'i').test(word))
    .map((word) => word.split('/').map(capitalize).join('/'))
    .join(' ');
  // In Scandinavia a tee is named for its length in hundreds of meters.
  return name.slice(0, MAX_TEE_NAME_LENGTH).trim() || (/^(?:tee )?(\d\d)(?: |$)/i.exec(label)?.[1] ?? null);
}

/** Finds each rating and slope in `text`, with the text between it and the previous one. */
export function findRatings(text: string): { rating: TeeRating; precedingText: string }[] {
  let previousEnd = 0;
  return [...text.matchAll(RATING_PATTERN)].flatMap(
    ({ 0: match, 1: ratingText = '', 2: slopeText, index }) => {
      const precedingText = text.slice(previousEnd, index);
      previousEnd = index + match.length;
      const [courseRating, slopeRating] = [Number(ratingText.replace(',', '.')), Number(slopeText)];
      const isPlausible = courseRating >= 23 && courseRating <= 85 && slopeRating >= 55 && slopeRating <= 155;
      return isPlausible ? [{ rating: { courseRating, slopeRating }, precedingText }] : [];
    },
  );
}

/** Returns the distinct `ratings` of one tee: the lowest, then the highest when there are several. */
export function selectRatings(ratings: TeeRating[]): TeeRating[] {
  return uniqBy(ratings, (rating) => rating.courseRating)
    .sort((first, second) => first.courseRating - second.courseRating)
    .filter((_rating, index, { length }) => index === 0 || index === length - 1);
}

/** Returns null when `text` names neither unit, or both. */
export function findDistanceUnit(text: string): DistanceUnit | null {
  const hasMeters = /\b(m[eè]t(er|re)s?|metros|metri|mtrs)\b/i.test(text);
  const hasYards = /yard|\by(ds|dg)\b/i.test(text);
  if (hasMeters === hasYards) return null;
  return hasMeters ? 'meters' : 'yards';
}

/** Finds a line such as "Larkspur Valley Golf Club" in `textLines`. */
export function findCourseName(textLines: string[]): string | null {
  const namePattern =
    /^((?:[A-ZÀ-Þ][A-Za-zÀ-ÿ'’.]+ ){1,4})(golf (?:club|course|links)|country club|golfklubb?)\b/i;
  for (const line of textLines) {
    const name = namePattern.exec(line)?.[0];
    if (name && !/\b(the|of|to|on|our|this)\b/i.test(name.slice(3)))
      return name.split(' ').map(capitalize).join(' ');
  }
  return null;
}
