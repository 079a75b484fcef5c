import { clamp } from 'es-toolkit/math/clamp';

import { sumCardHoles, type CardHole } from './card-totals.ts';

/** Strokes to par. The first band includes every better score, and the last every worse one. */
const SCORE_BANDS = [-1, 0, 1, 2] as const;
export type ScoreBand = (typeof SCORE_BANDS)[number];

const PARS = [3, 4, 5, 6];

/** Counts the scored `holes` in each band, from birdie to double bogey. */
export function countScoreBands(holes: readonly CardHole[]): { band: ScoreBand; holeCount: number }[] {
  const holeBands = holes.flatMap(({ countedStrokes, par }) =>
    countedStrokes === null ? [] : clamp(countedStrokes - par, -1, 2),
  );
  return SCORE_BANDS.map((band) => ({
    band,
    holeCount: holeBands.filter((holeBand) => holeBand === band).length,
  }));
}

/** Returns the average strokes for each par that has a score among `holes`. */
export function computeParAverages(holes: readonly CardHole[]): { par: number; averageStrokes: number }[] {
  return PARS.flatMap((par) => {
    const { strokes, holeCount } = sumCardHoles(holes.filter((hole) => hole.par === par));
    return holeCount === 0 ? [] : { par, averageStrokes: strokes / holeCount };
  });
}
