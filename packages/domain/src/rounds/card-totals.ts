import { sumBy } from 'es-toolkit/math/sumBy';

import { computeCourseHandicap, computeMaximumHoleScores } from '../handicap/index.ts';
import { getItemAt } from '../primitives/index.ts';
import { isHoleScored } from './hole-score.ts';
import { findCompleteHoles, getPlayerHoles, getPlayerTeeSet, type PlayerHole } from './player-card.ts';
import type { Player, Round } from './round.ts';
import { formatToPar } from './score-text.ts';

export interface CardHole extends PlayerHole {
  /** The strokes in totals: the handicap maximum for a pickup, and null when the hole is unplayed. */
  countedStrokes: number | null;
}

export interface CardTotals {
  holeCount: number;
  strokes: number;
  toPar: number;
  hasPickup: boolean;
}

/** Returns the strokes that `player` receives over `holes`, or null when they have no handicap. */
export function findCourseHandicap(
  round: Round,
  player: Player,
  holes: readonly PlayerHole[],
  allowancePercent = 100,
): number | null {
  if (player.handicapIndex === null) return null;
  return computeCourseHandicap(player.handicapIndex, getPlayerTeeSet(round, player), holes, allowancePercent);
}

/** Returns `holes` of `player`, by default all of them, with the strokes that count in totals. */
export function getCardHoles(
  round: Round,
  player: Player,
  holes = getPlayerHoles(round, player),
): CardHole[] {
  const maximumScores = holes.some(({ score }) => score.isPickedUp)
    ? computeMaximumHoleScores(holes, findCourseHandicap(round, player, holes))
    : [];
  return holes.map((hole, index) => ({
    ...hole,
    countedStrokes: hole.score.isPickedUp ? getItemAt(maximumScores, index) : hole.score.strokes,
  }));
}

/** Adds up those of `holes` that are scored. */
export function sumCardHoles(holes: readonly CardHole[]): CardTotals {
  const scoredHoles = holes.filter((hole) => hole.countedStrokes !== null);
  const strokes = sumBy(scoredHoles, (hole) => hole.countedStrokes ?? 0);
  return {
    holeCount: scoredHoles.length,
    strokes,
    toPar: strokes - sumBy(scoredHoles, (hole) => hole.par),
    hasPickup: scoredHoles.some(({ score }) => score.isPickedUp),
  };
}

/** Returns the score of `player`: the typed total, the holes kept at the finish, or the holes scored so far. */
export function computePlayerTotals(round: Round, player: Player): CardTotals {
  const holes = getPlayerHoles(round, player);
  if (player.totalStrokes !== null) {
    const toPar = player.totalStrokes - sumBy(holes, (hole) => hole.par);
    return { holeCount: holes.length, strokes: player.totalStrokes, toPar, hasPickup: false };
  }
  const keptHoles = player.status === 'finished' ? findCompleteHoles(holes) : null;
  return sumCardHoles(getCardHoles(round, player, keptHoles ?? holes));
}

/** Formats the strokes of `totals`, with a star when they include a pickup. */
export function formatTotalStrokes({ holeCount, strokes, hasPickup }: CardTotals): string {
  return holeCount === 0 ? '–' : `${strokes}${hasPickup ? '*' : ''}`;
}

/** Formats `totals` as "+5 thru 6". */
export function describeProgress({ toPar, holeCount }: CardTotals): string {
  return holeCount === 0 ? 'No scores yet' : `${formatToPar(toPar)} thru ${holeCount}`;
}

/** Returns the `playOrderIndex` after the last hole that `player` has scored, at most the final one. */
export function findNextHoleIndex(round: Round, player: Player): number {
  const lastScoredIndex = getPlayerHoles(round, player).findLastIndex(({ score }) => isHoleScored(score));
  return Math.min(lastScoredIndex + 1, round.playOrder.length - 1);
}
