import { groupBy } from 'es-toolkit/array/groupBy';
import { minBy } from 'es-toolkit/array/minBy';
import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import { memoize } from 'es-toolkit/function/memoize';
import { median } from 'es-toolkit/math/median';

import { getItemAt } from '../primitives/index.ts';
import { findColumns, type Column } from './columns.ts';
import { splitDistanceRun } from './digit-runs.ts';
import { findRatings } from './labels.ts';
import type { Page } from './level-words.ts';
import { estimateRowPitch, groupIntoLines } from './lines.ts';
import { readLine } from './read-line.ts';
import { isRowPlausible, ROW_KINDS } from './row-kinds.ts';
import { HOLES_PER_NINE, type NineRow, type RowKind, type ScannedNine } from './scanned-card.ts';
import { splitStackedNines } from './stacked-nines.ts';
import type { Token } from './tokens.ts';

const MIN_LINE_DIGIT_COUNT = 3;

interface Table {
  page: Page<Token>;
  columns: Column[];
  pitch: number;
  /** How far a row's label can be from its first hole, in columns. */
  maxLabelDistance: number;
}

/** Returns the height of the possibly bent `line` at `x`. */
function getLineY(line: Token[], x: number): number {
  return minBy(line, (token) => Math.abs(token.x - x))?.y ?? 0;
}

function joinText(tokens: Token[]): string {
  return sortBy(tokens, ['x'])
    .map((token) => token.text)
    .join(' ');
}

/** Returns the `texts` that belong to each of `lines`. */
function assignTexts(lines: Token[][], texts: Token[], rowPitch: number): Token[][] {
  const entries = lines.map((line) => ({ line, y: median(line.map(({ y }) => y)), texts: [] as Token[] }));
  for (const text of texts) {
    const getGap = ({ line }: { line: Token[] }): number => Math.abs(getLineY(line, text.x) - text.y);
    const entry = minBy(
      entries.filter(({ y }) => Math.abs(y - text.y) < 2 * rowPitch),
      getGap,
    );
    if (entry && getGap(entry) < 0.6 * rowPitch) entry.texts.push(text);
  }
  return entries.map((entry) => entry.texts);
}

/** Returns the row that `line` holds in each nine of the table, or null where it holds none. */
function readRows(
  { page, columns, pitch, maxLabelDistance }: Table,
  line: Token[],
  texts: Token[],
): (NineRow | null)[] {
  const startX = getItemAt(columns, 0).x - pitch / 2;
  const tokens = [...texts, ...line];
  const label = joinText(tokens.filter(({ x }) => x < startX && x > startX - maxLabelDistance * pitch));
  const ratings = findRatings(joinText(tokens)).map(({ rating }) => rating);
  const offset = median(line.map((token) => token.y));
  const getReadings = memoize((kind: RowKind) => readLine(line, columns, pitch, kind));

  function buildRow(kind: RowKind, nineColumns: Column[]): NineRow {
    const readings = getReadings(kind);
    const holeColumns = nineColumns.slice(0, HOLES_PER_NINE);
    const cells = holeColumns.map((column) => {
      const reading = readings.get(column);
      const photoPoint = page.toPhotoPoint({ x: column.x, y: reading?.y ?? getLineY(line, column.x) });
      return { value: reading?.value ?? null, isUncertain: reading?.isGuess ?? true, photoPoint };
    });
    const secondValues = holeColumns.map((column) => readings.get(column)?.secondValue ?? null);
    const totals = nineColumns.slice(HOLES_PER_NINE).map((column) => readings.get(column)?.value ?? null);
    return { kind, offset, label, ratings, cells, secondValues, totals };
  }

  return Object.values(groupBy(columns, (column) => column.nineIndex)).map((nineColumns) => {
    const leftX = getItemAt(nineColumns, 0).x - pitch / 2;
    const rightX = getItemAt(nineColumns, HOLES_PER_NINE - 1).x + pitch / 2;
    const tokenCount = line.filter(({ x }) => x > leftX && x < rightX).length;
    for (const kind of ROW_KINDS) {
      const row = buildRow(kind, nineColumns);
      if (isRowPlausible(row, Math.min(tokenCount, HOLES_PER_NINE))) return row;
    }
    return null;
  });
}

/** Reads the nines of a table on `page` whose holes run from left to right. */
export function readTable(page: Page<Token>, digitWidth: number, maxLabelDistance: number): ScannedNine[] {
  const [numbers, texts] = partition(page.words, (token) => token.digits !== '');
  // Widely spaced digits are merged pars or stroke indexes, which cannot be split before the columns are known.
  const getSingleNumbers = (tokens: Token[]): Token[] =>
    tokens
      .filter(({ text, width }) => width < (1.5 * text.length + 1) * digitWidth)
      .flatMap(splitDistanceRun);
  const rowPitch = estimateRowPitch(getSingleNumbers(numbers), digitWidth);
  const lines = groupIntoLines(numbers, 0.45 * rowPitch).filter(
    (line) => line.map((token) => token.digits).join('').length >= MIN_LINE_DIGIT_COUNT,
  );
  const { columns, pitch } = findColumns(lines.map(getSingleNumbers));
  if (columns.length === 0) return [];

  const textsByLine = assignTexts(lines, texts, rowPitch);
  const table = { page, columns, pitch, maxLabelDistance };
  const rowsByLine = lines.map((line, index) => readRows(table, line, getItemAt(textsByLine, index)));
  const nines = getItemAt(rowsByLine, 0).flatMap((_row, nineIndex) => {
    const rows = rowsByLine.flatMap((lineRows) => lineRows[nineIndex] ?? []);
    return splitStackedNines(rows, rowPitch).map((nine, stackIndex) => ({ nine, stackIndex }));
  });
  return sortBy(nines, ['stackIndex']).map(({ nine }) => nine);
}
