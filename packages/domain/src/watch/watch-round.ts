import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import { DAY_MS, formatDistance, type DistanceUnit } from '../primitives/index.ts';
import {
  findAccountPlayer,
  findFinishedRound,
  findNextHoleIndex,
  getCardHoles,
  getScoreName,
  MAX_PUTTS,
  MAX_STROKES,
  type CardHole,
  type Round,
} from '../rounds/index.ts';
import { getStrategyLine, type GamePlan } from '../strategy/index.ts';
import type { WatchHole, WatchRound, WatchScoreOption } from './messages.ts';
import { findLatestEditInstant } from './watch-edits.ts';

interface WatchRoundOptions {
  userId: string;
  gamePlan: GamePlan | null;
  distanceUnit: DistanceUnit;
  /** Null until Live Round has been opened. */
  currentHoleIndex: number | null;
  now: Date;
}

function listScoreOptions({ par, score }: CardHole): WatchScoreOption[] {
  return range(1, MAX_STROKES + 1).map((strokes) => ({
    strokes,
    name: strokes === 1 ? 'Hole in one' : getScoreName(strokes - par),
    maxPutts: clamp(strokes - 1 - (score.penalties ?? 0), 0, MAX_PUTTS),
  }));
}

function buildWatchHole(
  hole: CardHole,
  editedAt: string | null,
  { gamePlan, distanceUnit }: WatchRoundOptions,
): WatchHole {
  const advice = gamePlan?.holes[hole.playOrderIndex];
  return {
    holeNumber: hole.holeNumber,
    par: hole.par,
    distanceText: hole.distanceYards === null ? null : formatDistance(hole.distanceYards, distanceUnit),
    strategyLine: advice ? getStrategyLine(advice) : null,
    strokes: hole.countedStrokes,
    isPickedUp: hole.score.isPickedUp,
    putts: hole.score.putts,
    editedAt,
    scoreOptions: listScoreOptions(hole),
  };
}

/** Returns the card of `options.userId` in `round` for the watch; null once abandoned, or a day after the finish. */
export function buildWatchRound(round: Round, options: WatchRoundOptions): WatchRound | null {
  const player = findAccountPlayer(round, options.userId);
  if (!player || player.status === 'abandoned') return null;
  const finishedRound = findFinishedRound(round, options.userId);
  if (finishedRound && options.now.getTime() - Date.parse(finishedRound.finishedAt) > DAY_MS) return null;
  return {
    id: round.id,
    courseName: round.course.name,
    isFinished: finishedRound !== null,
    currentHoleIndex: options.currentHoleIndex ?? findNextHoleIndex(round, player),
    holes: getCardHoles(round, player, finishedRound?.holes).map((hole) =>
      buildWatchHole(
        hole,
        findLatestEditInstant(round, player.id, hole.playOrderIndex, ['strokes', 'putts']),
        options,
      ),
    ),
  };
}
