import type { TeeRating } from '../courses/index.ts';
import type { DistanceUnit } from '../primitives/index.ts';

export const HOLES_PER_NINE = 9;

export interface Point {
  x: number;
  y: number;
}

export interface ScannedCell {
  /** Null when unread. */
  value: number | null;
  /** True when `value` was inferred, or fails one of the card's own checks. */
  isUncertain: boolean;
  /** The center of the cell in the photo, in pixels. Null when the card has no such row. */
  photoPoint: Point | null;
}

export const UNREAD_CELL: ScannedCell = { value: null, isUncertain: true, photoPoint: null };

export type RowKind = 'holeNumber' | 'distance' | 'par' | 'strokeIndex';

/** The part of one printed row that covers one nine. On a vertical card it is a printed column. */
export interface NineRow {
  kind: RowKind;
  /** Increases in the card's reading order, and is equal for the parts of one printed row. */
  offset: number;
  label: string;
  ratings: TeeRating[];
  cells: ScannedCell[];
  /** The second value of each split cell, such as the 5 of "4/5". */
  secondValues: (number | null)[];
  /** The numbers printed after the nine: its own total, then any others. */
  totals: (number | null)[];
}

export interface ScannedNine {
  /** 1, 10 or 19. Null when the hole numbers were not read. */
  firstHoleNumber: number | null;
  rows: NineRow[];
}

/** How the card's text lies in the photo. */
export interface TextLayout {
  /** Clockwise from horizontal. */
  angleRadians: number;
  digitWidthPixels: number;
}

/** What one photo shows, before any check or repair. */
export interface ScannedPhoto {
  courseName: string | null;
  distanceUnit: DistanceUnit | null;
  textLayout: TextLayout;
  /** At least one. */
  nines: ScannedNine[];
}

/** One checked row across all nines. */
export interface ScannedRow {
  cells: ScannedCell[];
  /** One for each nine. */
  printedTotals: (number | null)[];
}

export interface ScannedTee extends ScannedRow {
  name: string | null;
  /** Lowest first. A second rating is the women's. */
  ratings: TeeRating[];
  /** The rows printed with this tee, as indexes into `parRows` and `strokeIndexRows`. */
  parRowIndex: number;
  strokeIndexRowIndex: number;
}

/** `parRows` and `strokeIndexRows` each have at least one row. */
export interface ScannedCard {
  parRows: ScannedRow[];
  strokeIndexRows: ScannedRow[];
  tees: ScannedTee[];
}

export function getReadValues(cells: readonly ScannedCell[]): number[] {
  return cells.map((cell) => cell.value).filter((value) => value !== null);
}
