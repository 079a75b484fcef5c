import { meanBy } from 'es-toolkit/math/meanBy';

import {
  estimateCourseRatings,
  isRatingLikely,
  isWomensTee,
  MAX_TEE_COUNT,
  MIN_EIGHTEEN_HOLE_RATING,
  type TeeRating,
} from '../courses/index.ts';
import { convertDistance, getItemAt, type DistanceUnit } from '../primitives/index.ts';
import {
  getReadValues,
  HOLES_PER_NINE,
  type ScannedCard,
  type ScannedRow,
  type ScannedTee,
} from '../scorecards/index.ts';
import { createRow, getRow, UNRATED_TEE, type CourseDraft, type TeeDraft } from './course-draft.ts';
import { WOMENS_TEE_SUFFIX } from './edit-tees.ts';
import { expandNineHoleRating } from './tee-form.ts';

/** Extends `row` to 18 cells. A row with no value at all is not on the card, so it needs no checking. */
function padRow(row: ScannedRow): ScannedRow {
  const blankRow = createRow();
  if (getReadValues(row.cells).length === 0) return blankRow;
  return {
    printedTotals: row.printedTotals,
    cells: blankRow.cells.map((cell, index) => row.cells[index] ?? cell),
  };
}

/** Returns the length of 18 holes from the distances that were read in `cells`. */
function estimateTotalYards({ cells }: ScannedRow, distanceUnit: DistanceUnit): number {
  return 18 * meanBy(getReadValues(cells), (distance) => convertDistance(distance, distanceUnit, 'yards'));
}

/** Cards often print one rating without saying whose it is. The length of the tee tells. */
function isWomensRating({ courseRating }: TeeRating, tee: ScannedTee, distanceUnit: DistanceUnit): boolean {
  const { men, women } = estimateCourseRatings(estimateTotalYards(tee, distanceUnit));
  // On a short course the two ratings are too close to tell apart.
  return women - men > 3 && courseRating >= women;
}

/** Creates a draft from a `card` of 9 or 18 holes. A tee with two ratings becomes a men's and a women's tee. */
export function createDraftFromScan(
  card: ScannedCard,
  { name, distanceUnit }: Pick<CourseDraft, 'name' | 'distanceUnit'>,
  createId: () => string,
): CourseDraft {
  const { parRows, strokeIndexRows } = card;
  const holeCount = getItemAt(parRows, 0).cells.length;
  const scannedTees: ScannedTee[] =
    card.tees.length > 0
      ? card.tees
      : [{ ...createRow(), name: 'White', ratings: [], parRowIndex: 0, strokeIndexRowIndex: 0 }];
  const rows = [...parRows, ...strokeIndexRows, ...scannedTees];

  function createTee(
    tee: ScannedTee,
    teeName: string,
    rating: TeeRating | null,
    parRowIndex: number,
    strokeIndexRowIndex: number,
  ): TeeDraft {
    const fullRating = rating && rating.courseRating >= MIN_EIGHTEEN_HOLE_RATING ? rating : null;
    return {
      id: createId(),
      name: teeName,
      ...(holeCount === HOLES_PER_NINE
        ? expandNineHoleRating(rating)
        : { ...UNRATED_TEE, rating: fullRating }),
      rowIndexes: {
        par: parRowIndex,
        strokeIndex: parRows.length + strokeIndexRowIndex,
        distance: rows.indexOf(tee),
      },
    };
  }

  const mainTees: TeeDraft[] = [];
  const womensTees: TeeDraft[] = [];
  for (const [index, tee] of scannedTees.entries()) {
    const teeName = tee.name ?? `Tee ${index + 1}`;
    const womensName = isWomensTee({ name: teeName }) ? teeName : teeName + WOMENS_TEE_SUFFIX;
    const [rating = null, womensRating] = tee.ratings;
    if (womensRating) {
      mainTees.push(createTee(tee, teeName, rating, tee.parRowIndex, 0));
      womensTees.push(
        createTee(tee, womensName, womensRating, parRows.length - 1, strokeIndexRows.length - 1),
      );
    } else {
      const isForWomen = rating !== null && isWomensRating(rating, tee, distanceUnit);
      mainTees.push(
        createTee(tee, isForWomen ? womensName : teeName, rating, tee.parRowIndex, tee.strokeIndexRowIndex),
      );
    }
  }
  const tees = [...mainTees, ...womensTees].slice(0, MAX_TEE_COUNT);
  return { name, holeCount, distanceUnit, position: null, townName: null, tees, rows: rows.map(padRow) };
}

/** Describes what was probably misread in the name or rating of the tee at `teeIndex`, or returns null. */
export function findTeeProblem(draft: CourseDraft, teeIndex: number): string | null {
  const { name, rating } = getItemAt(draft.tees, teeIndex);
  if (/^Tee \d/.test(name)) return 'We couldn’t read this name.';
  if (rating === null) return 'Add the rating and slope to count toward your handicap.';
  const distanceRow = getRow(draft, { teeIndex, field: 'distance' });
  if (getReadValues(distanceRow.cells).length === 0) return null;
  return isRatingLikely(rating.courseRating, estimateTotalYards(distanceRow, draft.distanceUnit))
    ? null
    : 'That’s unusual for this length.';
}
