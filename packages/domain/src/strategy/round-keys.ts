import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import { meanBy } from 'es-toolkit/math/meanBy';
import { round } from 'es-toolkit/math/round';

import type { FinishedRound, PlayerHole } from '../rounds/index.ts';
import { computeRoundStats, computeStatValue, countFairwayResults, getNextBaseline } from '../stats/index.ts';
import type { HolePlan, RoundKey } from './game-plan.ts';
import { estimateMissBias, findUsualMiss } from './miss-pattern.ts';

const KEY_COUNT = 3;
const STRETCH_HOLE_COUNT = 3;
const MIN_STRETCH_ROUND_COUNT = 3;
/** The standard deviation of an amateur's score on one hole. */
const HOLE_SCORE_DEVIATION = 1.1;
const STANDARD_ERROR_COUNT = 1.5;
const BIG_NUMBER_TO_PAR = 3;
/** Roughly what aiming down the middle costs over a round, per standard deviation of bias. */
const STROKES_PER_MISS_BIAS = 3;

/** `strokeCost` is per round, and ranks the keys. */
type Pattern = Omit<RoundKey, 'holeNumbers'> & { strokeCost: number };

/** A pickup counts as a big number. */
function getToPar({ par, score }: PlayerHole): number {
  return score.strokes === null ? BIG_NUMBER_TO_PAR : score.strokes - par;
}

function measureMisses(holes: PlayerHole[]): Pattern[] {
  const missBias = estimateMissBias(holes);
  const side = findUsualMiss(missBias);
  if (!side) return [];
  const counts = countFairwayResults(holes);
  const percent = (100 * counts[side]) / (counts.left + counts.right);
  const kind = side === 'left' ? 'missLeft' : 'missRight';
  return [{ kind, value: Math.round(percent), strokeCost: Math.abs(missBias) * STROKES_PER_MISS_BIAS }];
}

function measureStats(holes: PlayerHole[], handicapIndex: number): Pattern[] {
  const stats = computeRoundStats(holes);
  const baseline = getNextBaseline(handicapIndex);
  return (['penalties', 'threePutts'] as const).flatMap((kind) => {
    const value = computeStatValue(kind, stats[kind]);
    return value === null ? [] : [{ kind, value, strokeCost: value - baseline[kind] }];
  });
}

function measureBigNumbers(holes: PlayerHole[], handicapIndex: number): Pattern[] {
  if (holes.length === 0) return [];
  const value = (18 * holes.filter((hole) => getToPar(hole) >= BIG_NUMBER_TO_PAR).length) / holes.length;
  // An assumed usual count: about one a round at index 12, and three at index 20.
  const usualCount = 0.3 + (Math.max(0, handicapIndex) / 12) ** 2;
  return [{ kind: 'bigNumbers', value, strokeCost: value - usualCount }];
}

/** Compares the first and the last three holes with the rest. Only a gap beyond chance has a cost. */
function measureStretches(rounds: readonly FinishedRound[]): Pattern[] {
  if (rounds.length < MIN_STRETCH_ROUND_COUNT) return [];
  const allHoles = rounds.flatMap(({ holes }) => holes);
  const stretches = [
    { kind: 'slowStart', members: rounds.flatMap(({ holes }) => holes.slice(0, STRETCH_HOLE_COUNT)) },
    { kind: 'weakFinish', members: rounds.flatMap(({ holes }) => holes.slice(-STRETCH_HOLE_COUNT)) },
  ] as const;
  return stretches.map(({ kind, members }) => {
    const [stretch, others] = partition(allHoles, (hole) => members.includes(hole));
    const difference = meanBy(stretch, getToPar) - meanBy(others, getToPar);
    const standardError = HOLE_SCORE_DEVIATION * Math.sqrt(1 / stretch.length + 1 / others.length);
    const value = difference * STRETCH_HOLE_COUNT;
    return { kind, value, strokeCost: difference > STANDARD_ERROR_COUNT * standardError ? value : 0 };
  });
}

/** Returns keys that need no history. A nine played twice lists each hole once. */
function listCourseKeys(holePlans: readonly HolePlan[]): RoundKey[] {
  const distinctHoles = [...new Map(holePlans.map((hole) => [hole.holeNumber, hole])).values()];
  const easiestFirst = sortBy(distinctHoles, [(hole) => hole.expectedStrokes - hole.par]);
  const createKey = (kind: RoundKey['kind'], holes: HolePlan[]): RoundKey => ({
    kind,
    value: round(
      meanBy(holes, (hole) => hole.expectedStrokes - hole.par),
      1,
    ),
    holeNumbers: sortBy(holes, ['holeNumber']).map((hole) => hole.holeNumber),
  });
  return [
    createKey('hardHoles', easiestFirst.slice(-STRETCH_HOLE_COUNT)),
    createKey('scoringHoles', easiestFirst.slice(0, STRETCH_HOLE_COUNT)),
    { kind: 'middleOfGreen', value: 0, holeNumbers: [] },
  ];
}

/** Selects three keys: the costliest patterns in `recentRounds`, then what `holePlans` say about the course. */
export function selectRoundKeys(
  recentRounds: readonly FinishedRound[],
  holePlans: readonly HolePlan[],
  handicapIndex: number,
): RoundKey[] {
  const holes = recentRounds.flatMap((recentRound) => recentRound.holes);
  const patterns = [
    ...measureMisses(holes),
    ...measureStats(holes, handicapIndex),
    ...measureBigNumbers(holes, handicapIndex),
    ...measureStretches(recentRounds),
  ].filter(({ strokeCost }) => strokeCost > 0);
  const patternKeys = sortBy(patterns, [({ strokeCost }) => -strokeCost]).map(({ kind, value }) => ({
    kind,
    value: round(value, 1),
    holeNumbers: [],
  }));
  return [...patternKeys, ...listCourseKeys(holePlans)].slice(0, KEY_COUNT);
}
