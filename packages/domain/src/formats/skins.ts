import { formatCount } from '../primitives/index.ts';
import { describeMissingScores, getSettledHoles, type GameCard } from './game-card.ts';
import { describeLeader, rankResults, sumValues, type Leaderboard, type SideResult } from './standings.ts';

interface SkinsResult {
  results: SideResult[];
  settledHoleCount: number;
  /** Skins from tied holes that nobody has won yet. */
  carryoverCount: number;
}

function findOutrightWinner(strokesBySide: number[]): number | null {
  const lowestStrokes = Math.min(...strokesBySide);
  const sideIndex = strokesBySide.indexOf(lowestStrokes);
  return Number.isFinite(lowestStrokes) && sideIndex === strokesBySide.lastIndexOf(lowestStrokes)
    ? sideIndex
    : null;
}

export function computeSkins(card: GameCard): SkinsResult {
  const { playOrder } = card.round;
  let carryoverCount = 0;
  const outcomes = getSettledHoles(card).map((strokesBySide) => {
    const outcome = { winnerIndex: findOutrightWinner(strokesBySide), skinCount: carryoverCount + 1 };
    carryoverCount = outcome.winnerIndex === null ? outcome.skinCount : 0;
    return outcome;
  });
  const results = card.sides.map(({ playerIds, name }, sideIndex): SideResult => {
    const holeValues = playOrder.map((_holeNumber, index) => {
      const outcome = outcomes[index];
      if (!outcome) return null;
      return outcome.winnerIndex === sideIndex ? outcome.skinCount : 0;
    });
    const wonHoles = playOrder.filter((_holeNumber, index) => holeValues[index]);
    const noun = wonHoles.length === 1 ? 'hole' : 'holes';
    const detail = wonHoles.length > 0 ? `Won ${noun} ${wonHoles.join(', ')}` : 'No skins';
    return { playerIds, name, holeValues, value: sumValues(holeValues), detail };
  });
  return { results, settledHoleCount: outcomes.length, carryoverCount };
}

export function scoreSkins(card: GameCard): Leaderboard {
  const { results, settledHoleCount, carryoverCount } = computeSkins(card);
  const standings = rankResults(results, 'skins');
  const nextHoleNumber = card.round.playOrder[settledHoleCount];
  const missingScores = describeMissingScores(card, settledHoleCount);
  const isFinal = missingScores === null && (card.isClosed || nextHoleNumber === undefined);
  const unclaimedNote = carryoverCount > 0 ? ` (${formatCount(carryoverCount, 'skin')} unclaimed)` : '';
  const status = isFinal
    ? describeLeader(standings, true) + unclaimedNote
    : `Hole ${nextHoleNumber} is worth ${formatCount(carryoverCount + 1, 'skin')}`;
  return { unit: 'skins', standings, isFinal, headline: missingScores ?? status };
}
