import { maxBy } from 'es-toolkit/array/maxBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';

import { findCourseName, findDistanceUnit, findRatings, parseTeeName } from './labels.ts';
import { levelWords, rotatePage, type Page } from './level-words.ts';
import { groupIntoLines } from './lines.ts';
import { readTable } from './read-table.ts';
import {
  getReadValues,
  type NineRow,
  type ScannedNine,
  type ScannedPhoto,
  type TextLayout,
} from './scanned-card.ts';
import { createTokens, type Token } from './tokens.ts';
import { transposePage } from './transpose-page.ts';
import type { WordBox } from './word-box.ts';

/** The densest cards have about 400 words and 900 digits. A photo beyond any limit is not read. */
const MAX_WORD_COUNT = 1500;
const MAX_CHARACTER_COUNT = 8000;
const MAX_NUMERIC_CHARACTER_COUNT = 2500;
const MAX_WORD_LENGTH = 200;
const MAX_COORDINATE = 100_000;
const MAX_NINE_COUNT = 4;

/** In columns. A label is wide beside a row, and one or two lines high above a column. */
const MAX_HORIZONTAL_LABEL_DISTANCE = 7;
const MAX_VERTICAL_LABEL_DISTANCE = 1.8;

interface Interpretation {
  nines: ScannedNine[];
  tokens: Token[];
  textLayout: TextLayout;
}

function isUsableBox({ text, left, top, width, height }: WordBox): boolean {
  const hasBounds = [left, top, width, height].every((value) => Math.abs(value) < MAX_COORDINATE);
  return hasBounds && width > 0 && height > 0 && text.length > 0 && text.length <= MAX_WORD_LENGTH;
}

function hasTooMuchText(boxes: WordBox[]): boolean {
  const numericBoxes = boxes.filter(({ text }) => /\d/.test(text));
  return (
    sumBy(boxes, ({ text }) => text.length) > MAX_CHARACTER_COUNT ||
    sumBy(numericBoxes, ({ text }) => text.length) > MAX_NUMERIC_CHARACTER_COUNT
  );
}

function hasMatchingTotal(row: NineRow): boolean {
  return sum(getReadValues(row.cells)) === row.totals[0];
}

/** Distances count least, because a table read in the wrong direction has as many. */
function scoreNine({ firstHoleNumber, rows }: ScannedNine): number {
  const scoreRow = (row: NineRow): number =>
    getReadValues(row.cells).length * (row.kind === 'distance' ? 1 : 4) +
    (hasMatchingTotal(row) ? 30 : 0) +
    (/[a-z]{3}/i.test(row.label) ? 3 : 0);
  return rows.length === 0 ? 0 : sumBy(rows, scoreRow) + (firstHoleNumber === null ? 0 : 30);
}

/** Reads `page` as a horizontal and as a vertical table, upright and upside down, and returns the best result. */
function findBestInterpretation(page: Page): Interpretation | undefined {
  const interpretations: Interpretation[] = [];
  for (const angle of [0, Math.PI]) {
    const { words, toPhotoPoint } = rotatePage(page, angle);
    const { tokens, digitWidth } = createTokens(words);
    const [origin, unitPoint] = [toPhotoPoint({ x: 0, y: 0 }), toPhotoPoint({ x: 1, y: 0 })];
    const textLayout = {
      angleRadians: Math.atan2(unitPoint.y - origin.y, unitPoint.x - origin.x),
      digitWidthPixels: digitWidth,
    };
    const tokenPage = { words: tokens, toPhotoPoint };
    for (const [tablePage, maxLabelDistance] of [
      [tokenPage, MAX_HORIZONTAL_LABEL_DISTANCE],
      [transposePage(tokenPage, digitWidth), MAX_VERTICAL_LABEL_DISTANCE],
    ] as const) {
      const nines = readTable(tablePage, digitWidth, maxLabelDistance);
      interpretations.push({ nines, tokens, textLayout });
      const isConclusive = nines.every((nine) => nine.rows.filter(hasMatchingTotal).length >= 2);
      if (nines.length > 0 && isConclusive) return interpretations.at(-1);
    }
  }
  return maxBy(interpretations, ({ nines }) => sumBy(nines, scoreNine));
}

/** Adds the ratings that `textLines` list by tee name, outside the table, to the tees of `nine` that have none. */
function addListedRatings(nine: ScannedNine, textLines: string[]): ScannedNine {
  const listedRatings = textLines.flatMap((line) => {
    let teeName: string | null = null;
    return findRatings(line).map(({ rating, precedingText }) => {
      teeName = parseTeeName(precedingText.replace(/\b(wo)?men['’]?s?|ladies/gi, '')) ?? teeName;
      return { teeName, rating };
    });
  });
  const rows = nine.rows.map((row) => {
    const name = row.kind === 'distance' && row.ratings.length === 0 ? parseTeeName(row.label) : null;
    if (name === null) return row;
    return {
      ...row,
      ratings: listedRatings.filter(({ teeName }) => teeName === name).map(({ rating }) => rating),
    };
  });
  return { ...nine, rows };
}

/** Orders `nines` by their printed hole numbers when those tell them apart. */
export function sortNines<Nine extends ScannedNine>(nines: Nine[]): Nine[] {
  const holeNumbers = nines.map((nine) => nine.firstHoleNumber);
  if (uniq(holeNumbers).length < nines.length) return nines;
  const missingNumber = [1, 10, 19].find((holeNumber) => !holeNumbers.includes(holeNumber));
  return sortBy(nines, [(nine) => nine.firstHoleNumber ?? missingNumber]);
}

/** Finds the nines of a scorecard in the word `boxes` of one photo. Returns null when there is no table. */
export function readScorecardPhoto(boxes: readonly WordBox[]): ScannedPhoto | null {
  if (boxes.length > MAX_WORD_COUNT) return null;
  const usableBoxes = boxes
    .map((box) => ({ ...box, text: box.text.normalize('NFKC').trim() }))
    .filter(isUsableBox);
  if (hasTooMuchText(usableBoxes)) return null;
  const interpretation = findBestInterpretation(levelWords(usableBoxes));
  if (!interpretation) return null;

  const { nines, tokens, textLayout } = interpretation;
  const textLines = groupIntoLines(tokens, textLayout.digitWidthPixels).map((line) =>
    line.map(({ text }) => text).join(' '),
  );
  const minScore = 0.15 * Math.max(...nines.map(scoreNine));
  const tableNines = nines.filter((nine) => scoreNine(nine) > minScore).slice(0, MAX_NINE_COUNT);
  if (tableNines.length === 0) return null;
  return {
    textLayout,
    courseName: findCourseName(textLines),
    distanceUnit: findDistanceUnit(textLines.join(' ')),
    nines: sortNines(tableNines.map((nine) => addListedRatings(nine, textLines))),
  };
}
