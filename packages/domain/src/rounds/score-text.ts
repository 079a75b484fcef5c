const SCORE_NAMES = new Map([
  [-3, 'Albatross'],
  [-2, 'Eagle'],
  [-1, 'Birdie'],
  [0, 'Par'],
  [1, 'Bogey'],
  [2, 'Double'],
  [3, 'Triple'],
]);

/** Formats strokes relative to par as "E", "+5" or "−2". */
export function formatToPar(toPar: number): string {
  if (toPar === 0) return 'E';
  return toPar > 0 ? `+${toPar}` : `−${-toPar}`;
}

/** Names a hole score that is `toPar` strokes over par, such as "Bogey" or "4 over". */
export function getScoreName(toPar: number): string {
  return SCORE_NAMES.get(toPar) ?? `${Math.abs(toPar)} ${toPar > 0 ? 'over' : 'under'}`;
}
