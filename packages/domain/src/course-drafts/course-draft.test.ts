import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildCourse, buildTeeSet } from '../../test/builders.ts';
import { buildSampleRows, layOutRows } from '../../test/sample-scorecard.ts';
import { assembleCard, readScorecardPhoto } from '../scorecards/index.ts';
import {
  addTee,
  addWomensTee,
  appendDigit,
  computeNineTotals,
  convertDraftToCourse,
  createDraftFromCourse,
  createDraftFromScan,
  findBlockingCell,
  findTeeProblem,
  getRow,
  listUncertainCells,
  separatePars,
  setCellValue,
  UNRATED_TEE,
  updateTee,
} from './index.ts';

const FIRST_PAR = { teeIndex: 0, field: 'par', holeIndex: 0 } as const;

function buildDraft() {
  return createDraftFromCourse(buildCourse(), null);
}

function buildTwoTeeDraft() {
  return addTee(buildDraft(), crypto.randomUUID(), { ...UNRATED_TEE, name: 'Red' });
}

function scanDraft(rows) {
  const card = assembleCard(readScorecardPhoto(layOutRows(rows)).nines);
  return createDraftFromScan(card, { name: 'Larkspur', distanceUnit: 'yards' }, () => crypto.randomUUID());
}

function getFirstHoles(draft) {
  return convertDraftToCourse(draft).teeSets.map((teeSet) => teeSet.holes[0]);
}

it('converts any course to a draft and back unchanged', async () => {
  const hole = fc.record({
    par: fc.integer({ min: 3, max: 6 }),
    distance: fc.option(fc.integer({ min: 20, max: 999 })),
  });
  const teeSets = fc.constantFrom(9, 18).chain((holeCount) => {
    const teeSet = fc
      .array(hole, { minLength: holeCount, maxLength: holeCount })
      .map((holes) =>
        buildTeeSet({ holes: holes.map((values, index) => ({ ...values, strokeIndex: index + 1 })) }),
      );
    return fc.array(teeSet, { minLength: 1, maxLength: 4 });
  });

  await fc.assert(
    fc.property(teeSets, (generatedTeeSets) => {
      const course = buildCourse({ teeSets: generatedTeeSets });
      expect(convertDraftToCourse(createDraftFromCourse(course, null))).toEqual(course);
    }),
  );
});

it.each([
  ['par', 0, 4, { value: 4, isComplete: true }],
  ['par', 0, 2, null],
  ['strokeIndex', 0, 1, { value: 1, isComplete: false }],
  ['strokeIndex', 0, 2, { value: 2, isComplete: true }],
  ['strokeIndex', 1, 8, { value: 18, isComplete: true }],
  ['strokeIndex', 1, 9, null],
  ['distance', 0, 0, null],
  ['distance', 8, 9, { value: 89, isComplete: false }],
  ['distance', 36, 2, { value: 362, isComplete: true }],
])('in a %s cell, %i followed by the key %i gives %j', (field, typedValue, digit, expectedResult) => {
  expect(appendDigit(field, typedValue, digit)).toEqual(expectedResult);
});

it.each([
  ['par', null],
  ['distance', 7],
  ['strokeIndex', 7],
])('blocks saving while the first %s is %j', (field, value) => {
  const address = { ...FIRST_PAR, field };

  expect(findBlockingCell(setCellValue(buildDraft(), address, value))).toEqual(address);
});

it('interleaves two nines that are each ranked 1 to 9', () => {
  const holes = buildTeeSet().holes.map((hole, index) => ({ ...hole, strokeIndex: (index % 9) + 1 }));
  const draft = createDraftFromCourse(buildCourse({ teeSets: [buildTeeSet({ holes })] }), null);

  expect(convertDraftToCourse(draft).teeSets[0].holes.map((hole) => hole.strokeIndex)).toEqual([
    1, 3, 5, 7, 9, 11, 13, 15, 17, 2, 4, 6, 8, 10, 12, 14, 16, 18,
  ]);
});

describe('tees', () => {
  it('changes a par on every tee that shares it', () => {
    expect(getFirstHoles(setCellValue(buildTwoTeeDraft(), FIRST_PAR, 5))).toMatchObject([
      { par: 5 },
      { par: 5 },
    ]);
  });

  it('leaves a tee with separate pars unchanged', () => {
    expect(getFirstHoles(setCellValue(separatePars(buildTwoTeeDraft(), 1), FIRST_PAR, 5))).toMatchObject([
      { par: 5 },
      { par: 4 },
    ]);
  });

  it('gives a women’s version the same distances with its own pars', () => {
    const draft = setCellValue(
      addWomensTee(buildDraft(), 0, crypto.randomUUID()),
      { ...FIRST_PAR, teeIndex: 1 },
      5,
    );

    expect(getFirstHoles(draft)).toMatchObject([
      { par: 4, distance: 362 },
      { par: 5, distance: 362 },
    ]);
  });
});

describe('a scanned card', () => {
  const misreadCell = { teeIndex: 1, field: 'distance', holeIndex: 3 } as const;
  const misreadRows = buildSampleRows().map((row) => row.map((cell) => (cell === 408 ? 403 : cell)));

  it('reports a nine that differs from its printed total', () => {
    expect(computeNineTotals(getRow(scanDraft(misreadRows), misreadCell))[0]).toEqual({
      sum: 3164,
      printedTotal: 3169,
      status: 'differs',
    });
  });

  it('confirms a nine once a correction makes it add up', () => {
    expect(listUncertainCells(setCellValue(scanDraft(misreadRows), misreadCell, 408))).toEqual([]);
  });

  it('highlights nothing for a row that is not printed', () => {
    expect(listUncertainCells(scanDraft(buildSampleRows().slice(0, -1)))).toEqual([]);
  });

  it('adds a women’s tee for a second rating', () => {
    const rows = buildSampleRows();
    rows[2][0] = 'Red 70/126 76/135';
    rows[4][1] = '4/5';

    expect(convertDraftToCourse(scanDraft(rows)).teeSets.at(-1)).toMatchObject({
      name: 'Red (women)',
      rating: { courseRating: 76, slopeRating: 135 },
      holes: expect.arrayContaining([{ par: 5, distance: 364, strokeIndex: 7 }]),
    });
  });
});

it.each([
  [{}, null],
  [{ name: 'Tee 1' }, 'We couldn’t read this name.'],
  [UNRATED_TEE, 'Add the rating and slope to count toward your handicap.'],
  [{ rating: { courseRating: 60.8, slopeRating: 125 } }, 'That’s unusual for this length.'],
])('reports for a scanned tee with %j: %s', (changes, expectedProblem) => {
  expect(findTeeProblem(updateTee(buildDraft(), 0, changes), 0)).toBe(expectedProblem);
});
