import { minBy } from 'es-toolkit/array/minBy';

import { getSidePlayers } from '../rounds/index.ts';
import type { GameCard, GameHole, GameSide } from './game-card.ts';
import {
  buildFieldLeaderboard,
  countValues,
  describeThru,
  sumValues,
  type Leaderboard,
  type SideResult,
} from './standings.ts';

export function getNetToPar(hole: GameHole | undefined): number | null {
  return hole === undefined || hole.netStrokes === null ? null : hole.netStrokes - hole.par;
}

/** Returns the lowest net score of `side` on each hole. */
function selectCountingHoles(side: GameSide): (GameHole | undefined)[] {
  return side.holes.map((entries) => minBy(entries, (entry) => getNetToPar(entry) ?? Infinity));
}

function countScoredHoles(side: GameSide): number {
  return countValues(selectCountingHoles(side).map(getNetToPar));
}

/** Fewer holes give a lower total, so a side that ends with fewer than another cannot be ranked. */
export function hasIncompleteCard({ round, sides, isClosed }: GameCard, side: GameSide): boolean {
  const hasStopped =
    isClosed || getSidePlayers(round, side.playerIds).every(({ status }) => status !== 'live');
  return hasStopped && sides.some((other) => countScoredHoles(other) > countScoredHoles(side));
}

/** Totals `side` relative to par, so that sides on different holes or tees can be compared. */
export function computeStrokeResult(card: GameCard, side: GameSide): SideResult {
  const { playerIds, name } = side;
  const countingHoles = selectCountingHoles(side);
  const holeValues = countingHoles.map(getNetToPar);
  if (hasIncompleteCard(card, side))
    return {
      playerIds,
      name,
      holeValues,
      value: null,
      detail: `Scored ${countValues(holeValues)} of ${holeValues.length} holes`,
    };

  const grossTotal = sumValues(countingHoles.map((hole) => hole?.grossStrokes ?? null));
  const netTotal = sumValues(countingHoles.map((hole) => hole?.netStrokes ?? null));
  const totals = card.game.isNet ? [`${grossTotal} gross`, `${netTotal} net`] : [`${grossTotal} strokes`];
  const detail = [describeThru(holeValues), ...(grossTotal === null ? [] : totals)].join(' · ');
  return { playerIds, name, holeValues, value: sumValues(holeValues), detail };
}

export function scoreStrokePlay(card: GameCard): Leaderboard {
  return buildFieldLeaderboard(
    card,
    'toPar',
    card.sides.map((side) => computeStrokeResult(card, side)),
  );
}
