import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';

import { getItemAt } from '../primitives/index.ts';
import type { GameOfFormat } from '../rounds/index.ts';
import { describeMissingScores, type GameCard, type GameSide } from './game-card.ts';
import {
  computeRunningLeads,
  getHoleResults,
  getLeadingSide,
  getLeadsByHole,
  orientLead,
} from './match-play.ts';
import { describeSideAction, rankResults, type Leaderboard, type Standing } from './standings.ts';

type NassauGame = GameOfFormat<'nassau'>;

export interface NassauBet {
  name: string;
  isPress: boolean;
  /** The bet covers `playOrderIndex` values from `startIndex` up to but not including `endIndex`. */
  startIndex: number;
  endIndex: number;
  playedHoleCount: number;
  /** Positive when the first side is up. */
  lead: number;
  isDecided: boolean;
}

function findPressIndexes(game: NassauGame, holeResults: number[], nineStartIndex: number): number[] {
  const candidateIndexes = range(nineStartIndex + 1, nineStartIndex + 9);
  if (game.pressRule === 'off') return [];
  if (game.pressRule === 'manual')
    return candidateIndexes.filter((index) => game.pressIndexes.includes(index));
  const pressIndexes: number[] = [];
  for (const index of candidateIndexes.filter((candidate) => candidate <= holeResults.length)) {
    const newestLead = sum(holeResults.slice(pressIndexes.at(-1) ?? nineStartIndex, index));
    if (Math.abs(newestLead) >= 2) pressIndexes.push(index);
  }
  return pressIndexes;
}

function getNineName(playOrder: number[], startIndex: number): string {
  const isPlayedOnce = playOrder[0] !== playOrder[9];
  if (isPlayedOnce && playOrder[startIndex] === 1) return 'Front nine';
  if (isPlayedOnce && playOrder[startIndex] === 10) return 'Back nine';
  return startIndex === 0 ? 'First nine' : 'Second nine';
}

/** Returns each nine in play order followed by its presses, and then the total when there are two nines. */
export function computeNassauBets(card: GameCard, game: NassauGame): NassauBet[] {
  const { playOrder } = card.round;
  const holeResults = getHoleResults(card);

  function createBet(name: string, startIndex: number, endIndex: number): NassauBet {
    const results = holeResults.slice(startIndex, endIndex);
    const lead = sum(results);
    const remainingCount = endIndex - startIndex - results.length;
    const isDecided = remainingCount === 0 || Math.abs(lead) > remainingCount;
    return {
      name,
      isPress: startIndex % 9 > 0,
      startIndex,
      endIndex,
      playedHoleCount: results.length,
      lead,
      isDecided,
    };
  }

  const bets = range(0, playOrder.length, 9).flatMap((startIndex) => [
    createBet(getNineName(playOrder, startIndex), startIndex, startIndex + 9),
    ...findPressIndexes(game, holeResults, startIndex).map((index) =>
      createBet(`Press from ${playOrder[index]}`, index, startIndex + 9),
    ),
  ]);
  return playOrder.length === 18 ? [...bets, createBet('Total', 0, 18)] : bets;
}

/** Returns the side that can press at `playOrderIndex`: the one down in the newest earlier bet of that nine. */
export function findPressingSide(card: GameCard, game: NassauGame, playOrderIndex: number): GameSide | null {
  if (game.pressRule !== 'manual') return null;
  const nineStartIndex = playOrderIndex - (playOrderIndex % 9);
  const newestStartIndex = Math.max(
    nineStartIndex,
    ...game.pressIndexes.filter((index) => index < playOrderIndex),
  );
  const lead = sum(getHoleResults(card).slice(newestStartIndex, playOrderIndex));
  return lead === 0 ? null : getLeadingSide(card, -lead);
}

export function describeBet(card: GameCard, { lead, playedHoleCount, isDecided }: NassauBet): string {
  if (playedHoleCount === 0) return 'To play';
  if (lead === 0) return isDecided ? 'Halved' : 'All square';
  const { name } = getLeadingSide(card, lead);
  return isDecided ? `${name} won` : `${name} ${Math.abs(lead)} up`;
}

function describeResult(standings: Standing[]): string {
  const [winner, loser] = [getItemAt(standings, 0), getItemAt(standings, 1)];
  return winner.isTied
    ? 'Honors even'
    : `${describeSideAction(winner, 'win')} ${winner.value}–${loser.value}`;
}

/** Ranks the sides by bets won. Until the game is final, a bet also counts for the side that is up in it. */
export function scoreNassau(card: GameCard, game: NassauGame): Leaderboard {
  const holeCount = card.round.playOrder.length;
  const holeResults = getHoleResults(card);
  const bets = computeNassauBets(card, game);
  const missingScores = describeMissingScores(card, holeResults.length);
  const isFinal = missingScores === null && (card.isClosed || holeResults.length === holeCount);
  const results = card.sides.map(({ playerIds, name }, sideIndex) => {
    const ledBets = bets.filter(({ lead }) => orientLead(lead, sideIndex) > 0);
    const wonCount = ledBets.filter(({ isDecided }) => isDecided).length;
    const openCount = isFinal ? 0 : ledBets.length - wonCount;
    return {
      playerIds,
      name,
      holeValues: getLeadsByHole(card, computeRunningLeads(holeResults, Infinity), sideIndex),
      value: holeResults.length === 0 ? null : wonCount + openCount,
      detail: openCount > 0 ? `${wonCount} won, up in ${openCount}` : `${wonCount} of ${bets.length} won`,
    };
  });
  const standings = rankResults(results, 'bets');
  const currentNine = bets.findLast((bet) => bet.endIndex - bet.startIndex === 9 && bet.playedHoleCount > 0);
  const status = currentNine
    ? `${describeBet(card, currentNine)} on the ${currentNine.name.toLowerCase()}`
    : 'No scores yet';
  return {
    unit: 'bets',
    standings,
    isFinal,
    headline: missingScores ?? (isFinal ? describeResult(standings) : status),
  };
}
