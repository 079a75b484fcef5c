import { range, sum } from 'es-toolkit';

import type { WordBox } from '../src/scorecards/index.ts';

/** An invented course. */
export const SAMPLE_CARD = {
  name: 'Larkspur Valley Golf Club',
  pars: [4, 5, 3, 4, 4, 3, 4, 5, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4],
  strokeIndexes: [7, 11, 15, 1, 5, 17, 9, 13, 3, 8, 16, 12, 2, 6, 14, 18, 10, 4],
  blue: [388, 531, 176, 437, 402, 158, 371, 519, 415, 394, 189, 542, 441, 386, 352, 147, 528, 423],
  white: [364, 502, 153, 408, 379, 139, 346, 487, 391, 368, 165, 511, 412, 361, 327, 131, 496, 397],
  red: [301, 428, 118, 342, 315, 104, 289, 409, 326, 305, 127, 431, 338, 297, 268, 102, 417, 331],
};

export const SAMPLE_LAYOUT = { left: 60, top: 190, labelWidth: 250, columnWidth: 62, rowHeight: 58 };
const CHARACTER_WIDTH = 12;
const TEXT_HEIGHT = 24;

/** A label, then the text of each column. An empty string is a blank cell. */
export type PrintedRow = (string | number)[];

/** Builds a row of 18 `values` with its Out, In and Total columns. */
export function buildTotaledRow(label: string, values: number[]): PrintedRow {
  const [front, back] = [values.slice(0, 9), values.slice(9)];
  return [label, ...front, sum(front), ...back, sum(back), sum(values)];
}

export function buildSampleRows(): PrintedRow[] {
  const { pars, strokeIndexes, blue, white, red } = SAMPLE_CARD;
  return [
    ['Hole', ...range(1, 10), 'Out', ...range(10, 19), 'In', 'Tot'],
    buildTotaledRow('Blue 72.6/131', blue),
    buildTotaledRow('White 70.4/126', white),
    buildTotaledRow('Red 70.1/119', red),
    buildTotaledRow('Par', pars),
    ['Handicap', ...strokeIndexes.slice(0, 9), '', ...strokeIndexes.slice(9)],
  ];
}

/** Lays out the words of `text` on one line that starts at `left`. */
export function layOutText(text: string, left: number, top: number, scale = 1): WordBox[] {
  return [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    left: left + index * CHARACTER_WIDTH * scale,
    top,
    width: word.length * CHARACTER_WIDTH * scale,
    height: TEXT_HEIGHT * scale,
  }));
}

/** Returns the word boxes that a recognizer would find in a table of `rows`. */
export function layOutRows(rows: PrintedRow[]): WordBox[] {
  const { left, top, labelWidth, columnWidth, rowHeight } = SAMPLE_LAYOUT;
  return rows.flatMap((row, rowIndex) =>
    row.flatMap((cell, columnIndex) => {
      const text = String(cell);
      const center = left + labelWidth + (columnIndex - 0.5) * columnWidth;
      const textLeft = columnIndex === 0 ? left + 16 : center - (text.length * CHARACTER_WIDTH) / 2;
      return layOutText(text, textLeft, top + (rowIndex + 0.5) * rowHeight - TEXT_HEIGHT / 2);
    }),
  );
}

export function buildSampleWords(rows = buildSampleRows()): WordBox[] {
  return [...layOutText(SAMPLE_CARD.name, SAMPLE_LAYOUT.left, 90, 2.4), ...layOutRows(rows)];
}
