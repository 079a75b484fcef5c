import { formatCount, getItemAt } from '../primitives/index.ts';
import { describeMissingScores, getSettledHoles, type GameCard, type GameSide } from './game-card.ts';
import { describeSideAction, rankResults, type Leaderboard } from './standings.ts';

/** Returns 1 for each settled hole that the first side won, -1 for the second side, and 0 for a half. */
export function getHoleResults(card: GameCard): number[] {
  return getSettledHoles(card).map((strokesBySide) => {
    const [first, second] = [getItemAt(strokesBySide, 0), getItemAt(strokesBySide, 1)];
    return Number(first < second) - Number(second < first);
  });
}

/** Returns the first side's lead after each of `holeResults`, up to the hole that decides a match of `holeCount`. */
export function computeRunningLeads(holeResults: readonly number[], holeCount: number): number[] {
  const leads: number[] = [];
  let lead = 0;
  for (const holeResult of holeResults) {
    lead += holeResult;
    leads.push(lead);
    if (Math.abs(lead) > holeCount - leads.length) break;
  }
  return leads;
}

/** Converts the first side's `lead` to that of the side at `sideIndex`. */
export function orientLead(lead: number, sideIndex: number): number {
  return sideIndex === 0 || lead === 0 ? lead : -lead;
}

/** Returns the lead of the side at `sideIndex` on every hole of `card`, from the first side's `leads`. */
export function getLeadsByHole(card: GameCard, leads: number[], sideIndex: number): (number | null)[] {
  const sideLeads = leads.map((lead) => orientLead(lead, sideIndex));
  return card.round.playOrder.map((_holeNumber, index) => sideLeads[index] ?? null);
}

export function getLeadingSide(card: GameCard, lead: number): GameSide {
  return getItemAt(card.sides, lead > 0 ? 0 : 1);
}

function describeMatch(card: GameCard, leads: number[], isFinal: boolean): string {
  const lead = leads.at(-1) ?? 0;
  if (leads.length === 0) return 'No scores yet';
  if (lead === 0) return isFinal ? 'Match halved' : `All square thru ${leads.length}`;
  const margin = Math.abs(lead);
  const remainingCount = card.round.playOrder.length - leads.length;
  const leader = getLeadingSide(card, lead);
  if (isFinal) {
    const result =
      remainingCount > 0 && margin > remainingCount ? `${margin}&${remainingCount}` : `${margin} up`;
    return `${describeSideAction(leader, 'win')} ${result}`;
  }
  return `${leader.name} ${margin} up${margin === remainingCount ? ', dormie' : ` thru ${leads.length}`}`;
}

export function scoreMatchPlay(card: GameCard): Leaderboard {
  const holeCount = card.round.playOrder.length;
  const holeResults = getHoleResults(card);
  const leads = computeRunningLeads(holeResults, holeCount);
  const lead = leads.at(-1) ?? 0;
  const isDecided = leads.length === holeCount || Math.abs(lead) > holeCount - leads.length;
  const missingScores = isDecided ? null : describeMissingScores(card, leads.length);
  const isFinal = isDecided || (card.isClosed && missingScores === null);
  const results = card.sides.map(({ playerIds, name }, sideIndex) => {
    const wonHoles = holeResults.slice(0, leads.length).filter((result) => orientLead(result, sideIndex) > 0);
    return {
      playerIds,
      name,
      holeValues: getLeadsByHole(card, leads, sideIndex),
      value: leads.length === 0 ? null : orientLead(lead, sideIndex),
      detail: `Won ${formatCount(wonHoles.length, 'hole')}`,
    };
  });
  return {
    unit: 'holesUp',
    standings: rankResults(results, 'holesUp'),
    isFinal,
    headline: missingScores ?? describeMatch(card, leads, isFinal),
  };
}
