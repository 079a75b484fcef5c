import { formatCount } from '../primitives/index.ts';
import { formatToPar, type Game, type Round } from '../rounds/index.ts';
import { scoreBestBall } from './best-ball.ts';
import { scoreCustom } from './custom.ts';
import { buildGameCard } from './game-card.ts';
import { scoreMatchPlay } from './match-play.ts';
import { scoreNassau } from './nassau.ts';
import { scoreSkins } from './skins.ts';
import { scoreStableford } from './stableford.ts';
import type { Leaderboard, StandingUnit } from './standings.ts';
import { scoreStrokePlay } from './stroke-play.ts';
import { scoreWolf } from './wolf.ts';

const MAX_SUMMARY_SIDE_COUNT = 5;

/** Derives the standings of `game` from the current scores of `round`. */
export function computeLeaderboard(round: Round, game: Game): Leaderboard {
  const card = buildGameCard(round, game);
  switch (game.format) {
    // A Scramble is Stroke Play between the teams' cards.
    case 'scramble':
    case 'strokePlay':
      return scoreStrokePlay(card);
    case 'matchPlay':
      return scoreMatchPlay(card);
    case 'skins':
      return scoreSkins(card);
    case 'bestBall':
      return scoreBestBall(card);
    case 'nassau':
      return scoreNassau(card, game);
    case 'stableford':
      return scoreStableford(card);
    case 'wolf':
      return scoreWolf(card, game);
    case 'custom':
      return scoreCustom(card, game);
  }
}

export function isMatchUnit(unit: StandingUnit): boolean {
  return unit === 'holesUp' || unit === 'bets';
}

export function formatStandingValue(value: number | null, unit: StandingUnit): string {
  if (value === null) return '–';
  if (unit === 'bets') return formatCount(value, 'bet');
  if (unit === 'holesUp' && value === 0) return 'AS';
  if (unit === 'holesUp') return `${Math.abs(value)} ${value > 0 ? 'up' : 'dn'}`;
  const isSigned = unit === 'toPar' || value < 0 || (unit === 'signedPoints' && value > 0);
  return isSigned ? formatToPar(value) : String(value);
}

/** Lists every side's final value. A match, an unfinished game or a large field has its `headline` instead. */
export function summarizeLeaderboard({ unit, standings, headline, isFinal }: Leaderboard): string {
  if (!isFinal || isMatchUnit(unit) || standings.length > MAX_SUMMARY_SIDE_COUNT) return headline;
  return standings.map(({ name, value }) => `${name} ${formatStandingValue(value, unit)}`).join(', ');
}
