import { range } from 'es-toolkit/math/range';

import { courseSchema, HOLE_VALUE_RANGES, type Course } from '../courses/index.ts';
import { getReadValues, HOLES_PER_NINE } from '../scorecards/index.ts';
import { getCell, getRow, type CellAddress, type CourseDraft } from './course-draft.ts';
import { listCellAddresses } from './edit-cells.ts';

/** Returns a tee's stroke indexes. Two nines that are each ranked 1 to 9 become the odd and the even numbers. */
function getStrokeIndexes(draft: CourseDraft, teeIndex: number): (number | null)[] {
  const { cells } = getRow(draft, { teeIndex, field: 'strokeIndex' });
  const values = getReadValues(cells);
  const isRankedByNine = values.length > HOLES_PER_NINE && Math.max(...values) <= HOLES_PER_NINE;
  return cells.map(({ value }, index) =>
    value !== null && isRankedByNine ? 2 * value - (index < HOLES_PER_NINE ? 1 : 0) : value,
  );
}

/** Describes what is wrong with the value in the cell at `address`. Returns null for a valid or empty cell. */
export function findValueProblem(draft: CourseDraft, address: CellAddress): string | null {
  const { value } = getCell(draft, address);
  if (value === null) return null;
  if (value < HOLE_VALUE_RANGES[address.field].minimum)
    return `Hole ${address.holeIndex + 1} can’t be that short.`;
  if (address.field !== 'strokeIndex') return null;
  const strokeIndexes = getStrokeIndexes(draft, address.teeIndex);
  const otherIndex = strokeIndexes.findIndex(
    (other, index) => index !== address.holeIndex && other === strokeIndexes[address.holeIndex],
  );
  return otherIndex < 0 ? null : `Hole ${otherIndex + 1} has stroke index ${value} too.`;
}

/** Finds the first cell that prevents saving: a missing par or an invalid value. */
export function findBlockingCell(draft: CourseDraft): CellAddress | null {
  const isBlocking = (address: CellAddress): boolean =>
    (address.field === 'par' && getCell(draft, address).value === null) ||
    findValueProblem(draft, address) !== null;
  return listCellAddresses(draft).find(isBlocking) ?? null;
}

/** Converts a `draft` that has a name and no blocking cell. */
export function convertDraftToCourse(draft: CourseDraft): Course {
  const teeSets = draft.tees.map((tee, teeIndex) => {
    const strokeIndexes = getStrokeIndexes(draft, teeIndex);
    const holes = range(draft.holeCount).map((holeIndex) => ({
      par: getCell(draft, { teeIndex, field: 'par', holeIndex }).value,
      distance: getCell(draft, { teeIndex, field: 'distance', holeIndex }).value,
      strokeIndex: strokeIndexes[holeIndex],
    }));
    return { ...tee, holes, backNineRating: draft.holeCount === HOLES_PER_NINE ? null : tee.backNineRating };
  });
  return courseSchema.parse({ ...draft, teeSets });
}
