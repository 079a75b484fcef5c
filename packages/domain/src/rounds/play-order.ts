import { range } from 'es-toolkit/math/range';

export const ROUND_LAYOUTS = {
  full: { holeCount: 18, startHoleNumber: 1 },
  front: { holeCount: 9, startHoleNumber: 1 },
  back: { holeCount: 9, startHoleNumber: 10 },
};

/**
 * Returns `holeCount` hole numbers from `startHoleNumber`, wrapping after `courseHoleCount`.
 * Eighteen holes on a nine-hole course are the nine played twice.
 */
export function createPlayOrder({
  courseHoleCount,
  holeCount,
  startHoleNumber,
}: {
  courseHoleCount: number;
  holeCount: number;
  startHoleNumber: number;
}): number[] {
  return range(holeCount).map((offset) => ((startHoleNumber - 1 + offset) % courseHoleCount) + 1);
}

/** Describes `playOrder` for a golfer, such as "Back nine" or "18 holes from 10". */
export function describePlayOrder(playOrder: readonly number[]): string {
  const [startHoleNumber] = playOrder;
  if (playOrder[9] === startHoleNumber) return startHoleNumber === 10 ? 'Back nine twice' : 'Nine twice';
  if (playOrder.length === 9 && startHoleNumber === 10) return 'Back nine';
  return `${playOrder.length} holes${startHoleNumber === 1 ? '' : ` from ${startHoleNumber}`}`;
}
