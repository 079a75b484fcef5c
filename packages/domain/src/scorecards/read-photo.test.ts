import { range, sum, zip } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildSampleRows,
  buildSampleWords,
  layOutRows,
  layOutText,
  SAMPLE_CARD,
} from '../../test/sample-scorecard.ts';
import { mergeWords, rotateWords, splitWords, tiltWords } from '../../test/word-box-distortions.ts';
import { assembleCard, readScorecardPhoto } from './index.ts';

const { pars, strokeIndexes, blue, white, red } = SAMPLE_CARD;
const EXPECTED_GRID = { pars, strokeIndexes, tees: [blue, white, red] };

function scanCard(words) {
  return assembleCard(readScorecardPhoto(words)?.nines ?? []);
}

function readGrid(words) {
  const card = scanCard(words);
  const getValues = (row) => row.cells.map((cell) => cell.value);
  return {
    pars: getValues(card.parRows[0]),
    strokeIndexes: getValues(card.strokeIndexRows[0]),
    tees: card.tees.map(getValues),
  };
}

function selectColumns(columnIndexes, rows = buildSampleRows()) {
  return rows.map((row) => [String(row[0]).split(' ')[0], ...columnIndexes.map((index) => row[index] ?? '')]);
}

function transposeRows(rows) {
  return zip(...rows).map((row) => ['', ...row.map((cell) => (cell === 'Handicap' ? 'SI' : (cell ?? '')))]);
}

const frontRows = selectColumns(range(1, 11));
const backRows = selectColumns(range(11, 22));

describe('layouts', () => {
  it.each([
    ['nines side by side', buildSampleRows()],
    ['stacked nines', [...frontRows, [], ...backRows]],
    ['stacked nines without hole numbers', [...frontRows.slice(1), [], ...backRows.slice(1)]],
    ['a back nine printed first', [...backRows, ...frontRows]],
    ['a vertical table', transposeRows(selectColumns(range(1, 22)))],
    ['two vertical tables side by side', transposeRows([...frontRows, [], ...backRows])],
    ['no total columns', selectColumns([...range(1, 10), ...range(11, 20)])],
    ['par and stroke index above the tees', [0, 4, 5, 1, 2, 3].map((index) => buildSampleRows()[index])],
    ['no labels', buildSampleRows().map((row) => row.with(0, ''))],
  ])('reads a card with %s', (_layout, rows) => {
    expect(readGrid(layOutRows(rows))).toEqual(EXPECTED_GRID);
  });

  it('reads a card without distances', () => {
    expect(readGrid(layOutRows(buildSampleRows().toSpliced(1, 3)))).toEqual({ ...EXPECTED_GRID, tees: [] });
  });

  it('reads a par-3 nine with one tee', () => {
    const distances = [74, 92, 58, 110, 65, 83, 49, 101, 77];
    const rows = [frontRows[0], ['Yards', ...distances, sum(distances)], ['Par', ...Array(9).fill(3), 27]];

    expect(readGrid(layOutRows(rows))).toMatchObject({ pars: Array(9).fill(3), tees: [distances] });
  });

  it('does not take a column of slopes for the first hole', () => {
    const rows = frontRows.map((row, index) => row.toSpliced(1, 0, ['', 131, 126, 119][index] ?? ''));

    expect(readGrid(layOutRows(rows)).tees[0]).toEqual(blue.slice(0, 9));
  });

  it('finds the three nines of a 27-hole card', () => {
    const rows = selectColumns([...range(1, 21), ...range(1, 11)]);

    expect(readScorecardPhoto(layOutRows(rows)).nines).toHaveLength(3);
  });

  it('joins nines from two photos', () => {
    const nines = [layOutRows(frontRows), rotateWords(layOutRows(backRows), 7)].flatMap(
      (words) => readScorecardPhoto(words).nines,
    );

    expect(assembleCard(nines).tees[1].cells.map((cell) => cell.value)).toEqual(white);
  });

  it('ignores written scores above the par row', () => {
    const scores = ['Sam', 5, 6, 4, 4, 5, 3, 6, 5, 5, 43, 4, 4, 6, 5, 5, 4, 4, 6, 5, 43, 86];

    expect(readGrid(layOutRows(buildSampleRows().toSpliced(4, 0, scores)))).toEqual(EXPECTED_GRID);
  });

  it('lists a tee that is printed twice once', () => {
    expect(readGrid(layOutRows([...buildSampleRows(), buildSampleRows()[2]]))).toEqual(EXPECTED_GRID);
  });
});

describe('photos and recognizers', () => {
  it.each([
    ['a rotation of 14 degrees', (words) => rotateWords(words, 14)],
    ['a quarter turn', (words) => rotateWords(words, 90)],
    ['a three-quarter turn', (words) => rotateWords(words, 268)],
    ['a half turn', (words) => rotateWords(words, 180)],
    ['perspective', (words) => tiltWords(words, 0.2)],
    ['merged digit runs', (words) => mergeWords(words, 1, '', () => 0)],
    ['split numbers', (words) => splitWords(words, 1, () => 0)],
  ])('reads a card with %s', (_distortion, distortWords) => {
    expect(readGrid(distortWords(buildSampleWords()))).toEqual(EXPECTED_GRID);
  });

  it('splits a distance that is merged with its par in a vertical table', () => {
    const words = layOutRows(transposeRows(selectColumns(range(1, 22))));
    const [distance, par] = words.splice(
      words.findIndex((word) => word.text === '301'),
      2,
    );
    const mergedWord = { ...distance, text: '3014', width: par.left + par.width - distance.left };

    expect(scanCard([...words, mergedWord]).tees[2].cells[0]).toMatchObject({
      value: 301,
      isUncertain: false,
    });
  });

  it('locates a cell in a rotated photo', () => {
    const words = rotateWords(buildSampleWords(), 100);
    const { left, top, width, height } = words.find((word) => word.text === '542');

    expect(scanCard(words).tees[0].cells[11].photoPoint).toEqual({
      x: expect.closeTo(left + width / 2, 0),
      y: expect.closeTo(top + height / 2, 0),
    });
  });
});

describe('text around the table', () => {
  it('reads the course name', () => {
    expect(readScorecardPhoto(buildSampleWords()).courseName).toBe('Larkspur Valley Golf Club');
  });

  it('reads the name and rating of a tee', () => {
    expect(scanCard(buildSampleWords()).tees[0]).toMatchObject({
      name: 'Blue',
      ratings: [{ courseRating: 72.6, slopeRating: 131 }],
    });
  });

  it('reads a rating with a decimal comma from a separate list', () => {
    const words = [...layOutText('White 70,4 / 126', 60, 40), ...layOutRows(frontRows)];

    expect(scanCard(words).tees[1].ratings).toEqual([{ courseRating: 70.4, slopeRating: 126 }]);
  });

  it('recognizes a card in meters', () => {
    const words = [...layOutText('Distances in metres', 60, 700), ...buildSampleWords()];

    expect(readScorecardPhoto(words).distanceUnit).toBe('meters');
  });
});

describe('other photos', () => {
  it.each([
    ['no words', []],
    ['prose', layOutText('Lunch is served from 12 to 3', 0, 0)],
    [
      'more than 2,500 digits',
      [...buildSampleWords(), ...layOutText(`${'362'.repeat(50)} `.repeat(20), 0, 900)],
    ],
    ['more than 1,500 words', range(12).flatMap(() => buildSampleWords())],
  ])('finds no card in a photo with %s', (_content, words) => {
    expect(readScorecardPhoto(words)).toBeNull();
  });

  it('returns whole nines for arbitrary word boxes', async () => {
    const coordinate = fc.oneof(
      fc.double(),
      fc.nat(30).map((step) => step * 31),
      fc.constant(0),
    );
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[\d/. ]{1,60}$/),
      fc.nat(600).map(String),
    );
    const word = fc.record({
      text,
      left: coordinate,
      top: coordinate,
      width: coordinate,
      height: coordinate,
    });
    const words = fc.array(word, { maxLength: 120, size: 'max' });

    await fc.assert(
      fc.property(words, fc.subarray(buildSampleWords()), (noiseWords, cardWords) => {
        const grid = readGrid([...noiseWords, ...cardWords]);
        expect(grid.pars.length % 9).toBe(0);
        for (const row of [grid.strokeIndexes, ...grid.tees]) expect(row).toHaveLength(grid.pars.length);
      }),
    );
  });
});
