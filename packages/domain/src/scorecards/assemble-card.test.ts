import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildSampleRows, layOutRows, SAMPLE_CARD } from '../../test/sample-scorecard.ts';
import { assembleCard, readScorecardPhoto } from './index.ts';

const [WHITE_ROW, PAR_ROW, STROKE_INDEX_ROW] = [2, 4, 5];
const OUT_COLUMN = 10;

/** Scans the sample card with the cells of one row replaced by `textsByColumn`. Column 1 is hole 1. */
function scanAlteredCard(rowIndex, textsByColumn) {
  const rows = buildSampleRows();
  Object.assign(rows[rowIndex], textsByColumn);
  return assembleCard(readScorecardPhoto(layOutRows(rows)).nines);
}

it('flags nothing on a card whose totals match', () => {
  const { tees, parRows, strokeIndexRows } = scanAlteredCard(WHITE_ROW, {});

  const cells = [...tees, ...parRows, ...strokeIndexRows].flatMap((row) => row.cells);
  expect(cells.filter((cell) => cell.isUncertain)).toEqual([]);
});

it.each([
  ['unread', { 4: '' }],
  ['misread', { 4: '108' }],
  ['unread along with its nine’s total', { 4: '', [OUT_COLUMN]: '' }],
])('infers a distance that is %s from the printed totals', (_fault, textsByColumn) => {
  expect(scanAlteredCard(WHITE_ROW, textsByColumn).tees[1].cells[3]).toMatchObject({
    value: 408,
    isUncertain: true,
  });
});

it('keeps the rest of a row with two unread distances', () => {
  const { cells } = scanAlteredCard(WHITE_ROW, { 1: '', 2: '' }).tees[1];

  expect(cells.slice(0, 4).map((cell) => cell.value)).toEqual([null, null, 153, 408]);
});

it('infers unread pars from the lengths of the holes', () => {
  const { cells } = scanAlteredCard(PAR_ROW, { 2: '', 3: '' }).parRows[0];

  expect(cells.slice(1, 3)).toMatchObject([
    { value: 5, isUncertain: true },
    { value: 3, isUncertain: true },
  ]);
});

it('corrects a par that fits neither its hole nor the total', () => {
  expect(scanAlteredCard(PAR_ROW, { 3: 5 }).parRows[0].cells[2]).toMatchObject({
    value: 3,
    isUncertain: true,
  });
});

it('reads a split par cell into a second row', () => {
  const { parRows } = scanAlteredCard(PAR_ROW, { 4: '4/5' });

  expect(parRows.map((row) => row.cells[3].value)).toEqual([4, 5]);
});

it.each([
  ['unread', ''],
  ['a repeat from the other nine', 16],
])('infers a stroke index that is %s from the permutation', (_fault, text) => {
  const { cells } = scanAlteredCard(STROKE_INDEX_ROW, { 3: text }).strokeIndexRows[0];

  expect(cells[2]).toMatchObject({ value: 15, isUncertain: true });
});

it('corrects or flags any one misread distance', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 100, max: 999 }), (holeNumber, value) => {
      const cell = scanAlteredCard(WHITE_ROW, { [holeNumber]: value }).tees[1].cells[holeNumber - 1];
      expect(cell.isUncertain || cell.value === SAMPLE_CARD.white[holeNumber - 1]).toBe(true);
    }),
  );
});
