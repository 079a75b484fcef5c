import { median } from 'es-toolkit/math/median';

import { splitAcrossColumns, splitDistanceRun, type ColumnFormat } from './digit-runs.ts';
import { swapAxes, type Page } from './level-words.ts';
import { groupIntoLines } from './lines.ts';
import type { Token } from './tokens.ts';

const MIN_COLUMN_LENGTH = 4;
const DISTANCE_FORMAT: ColumnFormat = { possibleRange: [30, 8999], usualRange: [100, 659], emptyCost: 1 };
const SMALL_NUMBER_FORMAT: ColumnFormat = { possibleRange: [1, 80], usualRange: [1, 18], emptyCost: 1 };

interface PrintedColumn {
  x: number;
  format: ColumnFormat;
}

function findPrintedColumns(tokens: Token[], digitWidth: number): PrintedColumn[] {
  const singleNumbers = tokens
    .filter(
      ({ digits, width }) => digits !== '' && digits.length <= 3 && width < (digits.length + 1) * digitWidth,
    )
    .map((token) => ({ ...swapAxes(token), value: Number(token.digits) }));
  return groupIntoLines(singleNumbers, 1.2 * digitWidth)
    .filter((line) => line.length >= MIN_COLUMN_LENGTH)
    .map((line) => ({
      x: median(line.map(({ y }) => y)),
      format: median(line.map(({ value }) => value)) > 40 ? DISTANCE_FORMAT : SMALL_NUMBER_FORMAT,
    }));
}

function splitToken(token: Token, columns: PrintedColumn[]): Token[] {
  const coveredColumns = columns.filter(({ x }) => Math.abs(x - token.x) < token.width / 2);
  if (token.digits === '' || coveredColumns.length < 2) return splitDistanceRun(token);
  const { values, cost } = splitAcrossColumns(
    token.digits,
    coveredColumns.map(({ format }) => format),
  );
  if (cost >= 1) return splitDistanceRun(token);
  return coveredColumns.map(({ x }, index) => ({
    ...token,
    x,
    text: String(values[index]),
    digits: String(values[index]),
  }));
}

/** Swaps the axes of `page`, so that a vertical table reads like a horizontal one. Merged numbers are split first. */
export function transposePage({ words, toPhotoPoint }: Page<Token>, digitWidth: number): Page<Token> {
  const columns = findPrintedColumns(words, digitWidth);
  return {
    words: words
      .flatMap((token) => splitToken(token, columns))
      .map((token) => ({ ...token, ...swapAxes(token), width: 0 })),
    toPhotoPoint: (point) => toPhotoPoint(swapAxes(point)),
  };
}
