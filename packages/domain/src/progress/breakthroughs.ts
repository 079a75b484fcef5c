import { sumBy } from 'es-toolkit/math/sumBy';

import type { GolferRecord } from '../diagnosis/index.ts';
import { findDrill } from '../drills/index.ts';
import {
  CHALLENGER_KINDS,
  computeChallengerProgress,
  LOOP_TITLES,
  type StageAttempt,
} from '../loops/index.ts';
import { listPersonalBests, type DrillLog } from '../practice/index.ts';
import { compareStrings } from '../primitives/index.ts';
import type { FinishedRound } from '../rounds/index.ts';
import { FAULTS } from '../skills/index.ts';
import { CLEARING_ANALYSIS_COUNT, listClearedFaults } from './fault-history.ts';

export interface Breakthrough {
  id: string;
  kind: 'score' | 'putting' | 'drill' | 'fault' | 'stage';
  title: string;
  detail: string;
  occurredAt: string;
}

/** Scores are compared to par, so that a short course does not set a best by its total alone. */
function listBestScores(rounds: readonly FinishedRound[], holeCount: number): Breakthrough[] {
  const breakthroughs: Breakthrough[] = [];
  let bestToPar: number | null = null;
  for (const { round, player, holes, finishedAt } of rounds) {
    if (holes.length !== holeCount) continue;
    const strokes = player.totalStrokes ?? sumBy(holes, ({ score }) => score.strokes ?? 0);
    const toPar = strokes - sumBy(holes, ({ par }) => par);
    if (bestToPar !== null && toPar < bestToPar) {
      breakthroughs.push({
        id: `score:${round.id}`,
        kind: 'score',
        title: `Best ${holeCount === 9 ? 'nine' : 'round'} yet: ${strokes}`,
        detail: round.course.name,
        occurredAt: finishedAt,
      });
    }
    bestToPar = Math.min(bestToPar ?? toPar, toPar);
  }
  return breakthroughs;
}

function listFirstRoundWithoutThreePutt(rounds: readonly FinishedRound[]): Breakthrough[] {
  const firstRound = rounds.find(
    ({ holes }) => holes.length === 18 && holes.every(({ score }) => score.putts !== null && score.putts < 3),
  );
  if (!firstRound) return [];
  const { round, finishedAt } = firstRound;
  return [
    {
      id: `putts:${round.id}`,
      kind: 'putting',
      title: 'First round with no three-putts',
      detail: round.course.name,
      occurredAt: finishedAt,
    },
  ];
}

function listDrillBests(logs: readonly DrillLog[]): Breakthrough[] {
  return listPersonalBests(logs).flatMap((log) => {
    const drill = findDrill(log.drillId);
    if (!drill?.measure) return [];
    return {
      id: `drill:${log.id}`,
      kind: 'drill',
      title: `Personal best: ${log.result} of ${drill.measure.maximum}`,
      detail: drill.name,
      occurredAt: log.completedAt,
    };
  });
}

function listPassedStages(attempts: readonly StageAttempt[]): Breakthrough[] {
  return CHALLENGER_KINDS.flatMap((kind) => computeChallengerProgress(kind, attempts, [])).flatMap(
    ({ stage, firstPass }) => {
      if (!firstPass) return [];
      return {
        id: `stage:${firstPass.id}`,
        kind: 'stage',
        title: `${LOOP_TITLES[stage.kind]}: stage ${stage.stageNumber} passed`,
        detail: stage.title,
        occurredAt: firstPass.completedAt,
      };
    },
  );
}

/** Returns the golfer's personal bests, passed stages and cleared faults, newest first. */
export function listBreakthroughs(
  { finishedRounds, drillLogs, historyEntries }: Omit<GolferRecord, 'profile'>,
  stageAttempts: readonly StageAttempt[],
): Breakthrough[] {
  // A pickup's score is assumed, so it cannot set a record.
  const holedRounds = finishedRounds.filter(
    ({ isScramble, holes }) => !isScramble && !holes.some(({ score }) => score.isPickedUp),
  );
  const clearedFaults = listClearedFaults(historyEntries).map(({ faultCode, clearedAt }): Breakthrough => ({
    id: `fault:${faultCode}:${clearedAt}`,
    kind: 'fault',
    title: `${FAULTS[faultCode].label} cleared`,
    detail: `Not seen in ${CLEARING_ANALYSIS_COUNT} swings in a row`,
    occurredAt: clearedAt,
  }));
  return [
    ...listBestScores(holedRounds, 18),
    ...listBestScores(holedRounds, 9),
    ...listFirstRoundWithoutThreePutt(holedRounds),
    ...listDrillBests(drillLogs),
    ...listPassedStages(stageAttempts),
    ...clearedFaults,
  ].sort((first, second) => compareStrings(second.occurredAt, first.occurredAt));
}
