import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getItemAt } from '../primitives/index.ts';
import type { GameCard, GameSide } from './game-card.ts';

export interface SideResult extends Pick<GameSide, 'playerIds' | 'name'> {
  /** The side's figure on each hole in play order; null where the hole does not count yet. */
  holeValues: (number | null)[];
  /** Null for a side with no score. */
  value: number | null;
  detail: string;
}

export interface Standing extends SideResult {
  rank: number;
  isTied: boolean;
}

/** What `value` and `holeValues` count. Only `toPar` ranks lowest first. */
export type StandingUnit = 'toPar' | 'points' | 'signedPoints' | 'skins' | 'holesUp' | 'bets';

export interface Leaderboard {
  unit: StandingUnit;
  standings: Standing[];
  /** The state of the game in a sentence. */
  headline: string;
  isFinal: boolean;
}

export function countValues(holeValues: readonly (number | null)[]): number {
  return holeValues.filter((value) => value !== null).length;
}

/** Adds `holeValues`. Returns null when none counts. */
export function sumValues(holeValues: readonly (number | null)[]): number | null {
  return countValues(holeValues) === 0 ? null : sumBy(holeValues, (value) => value ?? 0);
}

export function describeThru(holeValues: readonly (number | null)[]): string {
  const holeCount = countValues(holeValues);
  if (holeCount === 0) return 'No scores yet';
  return holeCount === holeValues.length ? 'Finished' : `Thru ${holeCount}`;
}

/** Conjugates `verb` for `side`, as in "Sam leads" and "Alex & Sam lead". */
export function describeSideAction(side: Pick<GameSide, 'playerIds' | 'name'>, verb: 'lead' | 'win'): string {
  return `${side.name} ${verb}${side.playerIds.length === 1 ? 's' : ''}`;
}

/** Ranks `results`. Equal values share a rank, the side further through first, and a side with no score is last. */
export function rankResults(results: SideResult[], unit: StandingUnit): Standing[] {
  const direction = unit === 'toPar' ? 1 : -1;
  const getSortKey = ({ value }: SideResult): number => (value === null ? Infinity : direction * value);
  const rankedResults = sortBy(results, [getSortKey, ({ holeValues }) => -countValues(holeValues)]);
  const values = rankedResults.map(({ value }) => value);
  return rankedResults.map((result) => ({
    ...result,
    rank: values.indexOf(result.value) + 1,
    isTied: values.indexOf(result.value) !== values.lastIndexOf(result.value),
  }));
}

/** Returns the sides ranked first. There are none while all of `standings` are tied. */
export function getLeaders(standings: Standing[]): Standing[] {
  const leaders = standings.filter(({ rank }) => rank === 1);
  return leaders.length < standings.length ? leaders : [];
}

export function formatRank({ rank, isTied, value }: Standing): string {
  if (value === null) return '–';
  return isTied ? `T${rank}` : String(rank);
}

export function describeLeader(standings: Standing[], isFinal: boolean): string {
  const leader = getItemAt(standings, 0);
  const runnerUpValue = standings[1]?.value ?? null;
  if (leader.value === null) return 'No scores yet';
  if (leader.isTied) return isFinal ? 'Tied for the win' : 'Tied for the lead';
  if (standings.length === 1) return leader.detail;
  const margin = runnerUpValue === null ? '' : ` by ${Math.abs(leader.value - runnerUpValue)}`;
  return `${describeSideAction(leader, isFinal ? 'win' : 'lead')}${margin}`;
}

/** Builds the leaderboard of a format in which each side builds its own total. */
export function buildFieldLeaderboard(
  card: GameCard,
  unit: StandingUnit,
  results: SideResult[],
): Leaderboard {
  const standings = rankResults(results, unit);
  const isFinal =
    card.isClosed || !card.sides.some(({ holes }) => holes.flat().some((hole) => hole.isAwaited));
  return { unit, standings, isFinal, headline: describeLeader(standings, isFinal) };
}
