import { range } from 'es-toolkit/math/range';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import {
  getCourseHoleCount,
  type Course,
  type HoleField,
  type Position,
  type TeeSet,
} from '../courses/index.ts';
import { getItemAt, type DistanceUnit } from '../primitives/index.ts';
import type { ScannedCell, ScannedRow } from '../scorecards/index.ts';

export const HOLE_FIELDS = ['par', 'distance', 'strokeIndex'] as const satisfies HoleField[];
const MAX_HOLE_COUNT = 18;

export type TeeDetails = Omit<TeeSet, 'id' | 'holes'>;

export interface TeeDraft extends TeeDetails {
  id: string;
  /** Indexes into `CourseDraft.rows`. Tees share a row as they do on paper, so one edit serves them all. */
  rowIndexes: Record<HoleField, number>;
}

/** A course while it is typed or corrected. Unlike a `Course`, it can be incomplete. */
export interface CourseDraft {
  name: string;
  holeCount: number;
  distanceUnit: DistanceUnit;
  position: Position | null;
  townName: string | null;
  tees: TeeDraft[];
  /** Each has 18 cells whatever `holeCount` is, so that changing it loses nothing. */
  rows: ScannedRow[];
}

export interface RowAddress {
  teeIndex: number;
  field: HoleField;
}

export interface CellAddress extends RowAddress {
  holeIndex: number;
}

export const UNRATED_TEE = { rating: null, frontNineRating: null, backNineRating: null };

/** Creates a row of 18 cells that starts with `values`. */
export function createRow(values: (number | null)[] = []): ScannedRow {
  return {
    cells: range(MAX_HOLE_COUNT).map((index) => ({
      value: values[index] ?? null,
      isUncertain: false,
      photoPoint: null,
    })),
    printedTotals: [],
  };
}

export function getRowIndex(draft: CourseDraft, { teeIndex, field }: RowAddress): number {
  return getItemAt(draft.tees, teeIndex).rowIndexes[field];
}

/** Returns the row at `address`, cut to the draft's `holeCount`. */
export function getRow(draft: CourseDraft, address: RowAddress): ScannedRow {
  const row = getItemAt(draft.rows, getRowIndex(draft, address));
  return { ...row, cells: row.cells.slice(0, draft.holeCount) };
}

export function getCell(draft: CourseDraft, address: CellAddress): ScannedCell {
  return getItemAt(getRow(draft, address).cells, address.holeIndex);
}

export function createBlankDraft(distanceUnit: DistanceUnit, teeId: string): CourseDraft {
  return {
    name: '',
    holeCount: MAX_HOLE_COUNT,
    distanceUnit,
    position: null,
    townName: null,
    tees: [{ ...UNRATED_TEE, id: teeId, name: 'White', rowIndexes: { par: 0, distance: 1, strokeIndex: 2 } }],
    rows: HOLE_FIELDS.map(() => createRow()),
  };
}

export function createDraftFromCourse(course: Course, townName: string | null): CourseDraft {
  const rows: ScannedRow[] = [];
  const rowFields: HoleField[] = [];

  function addRow({ holes }: TeeSet, field: HoleField): number {
    const row = createRow(holes.map((hole) => hole[field]));
    // Two tees without distances are still different tees.
    const canShare = field !== 'distance' || holes.every((hole) => hole.distance !== null);
    const sharedIndex = rows.findIndex((other, index) => rowFields[index] === field && isEqual(other, row));
    if (canShare && sharedIndex >= 0) return sharedIndex;
    rowFields.push(field);
    return rows.push(row) - 1;
  }

  const tees = course.teeSets.map((teeSet) => {
    const { id, name, rating, frontNineRating, backNineRating } = teeSet;
    const rowIndexes = {
      par: addRow(teeSet, 'par'),
      distance: addRow(teeSet, 'distance'),
      strokeIndex: addRow(teeSet, 'strokeIndex'),
    };
    return { id, name, rating, frontNineRating, backNineRating, rowIndexes };
  });
  const { name, distanceUnit, position } = course;
  return { name, holeCount: getCourseHoleCount(course), distanceUnit, position, townName, tees, rows };
}
