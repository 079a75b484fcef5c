import { chunk } from 'es-toolkit/array/chunk';

import {
  isHoleScored,
  MAX_PLAYER_COUNT,
  SIDE_LIMITS,
  type Game,
  type GameFormat,
  type Player,
  type Round,
} from '../rounds/index.ts';
import { STARTER_RULES } from './rule-set.ts';

interface FormatDetails {
  name: string;
  /** A few words, to fit a tile. */
  summary: string;
  description: string;
  minPlayerCount: number;
}

export const FORMAT_DETAILS: Record<GameFormat, FormatDetails> = {
  strokePlay: {
    name: 'Stroke Play',
    summary: 'Fewest strokes',
    description: 'The fewest strokes over the round wins.',
    minPlayerCount: 1,
  },
  matchPlay: {
    name: 'Match Play',
    summary: 'Most holes won',
    description: 'Two sides play hole by hole. Most holes wins.',
    minPlayerCount: 2,
  },
  skins: {
    name: 'Skins',
    summary: 'Ties carry over',
    description: 'Win a hole outright to take its skin. Ties carry over.',
    minPlayerCount: 2,
  },
  nassau: {
    name: 'Nassau',
    summary: 'Three bets in one',
    description: 'Three matches in one: each nine, and the total.',
    minPlayerCount: 2,
  },
  stableford: {
    name: 'Stableford',
    summary: 'Points per hole',
    description: 'Points on each hole: 1 for a bogey, 2 for a par, 3 for a birdie.',
    minPlayerCount: 1,
  },
  bestBall: {
    name: 'Best Ball',
    summary: 'Team’s best score',
    description: 'Play your own ball. The team’s best score on each hole counts.',
    minPlayerCount: 2,
  },
  scramble: {
    name: 'Scramble',
    summary: 'Team’s best shot',
    description: 'Everyone hits, then plays from the best shot. One score per team.',
    minPlayerCount: 2,
  },
  wolf: {
    name: 'Wolf',
    summary: 'Pair up or go alone',
    description: 'Take turns as the Wolf, who picks a partner or takes on the rest.',
    minPlayerCount: 3,
  },
  custom: {
    name: 'Custom',
    summary: 'Your own awards and penalties',
    description: 'Your own awards and penalties, like greenies and three-putts.',
    minPlayerCount: 1,
  },
};

export const GAME_FORMATS = Object.keys(FORMAT_DETAILS) as GameFormat[];

export function describePlayerRange(format: GameFormat): string {
  const { minPlayerCount } = FORMAT_DETAILS[format];
  const maxPlayerCount = SIDE_LIMITS[format].maxSideCount * SIDE_LIMITS[format].maxSideSize;
  if (minPlayerCount === 1) return 'Solo or any group';
  return `${minPlayerCount} ${maxPlayerCount < MAX_PLAYER_COUNT ? `to ${maxPlayerCount}` : 'or more'} players`;
}

/** Returns why a game of `format` cannot be added to `round`, in words for the golfer, or null when it can. */
export function findFormatProblem({ players, games, scores }: Round, format: GameFormat): string | null {
  const { name, minPlayerCount } = FORMAT_DETAILS[format];
  if (players.length < minPlayerCount)
    return `${name} needs ${minPlayerCount} players. Add ${minPlayerCount - players.length} more first.`;
  if (format !== 'scramble') return null;
  if (scores.some(isHoleScored)) return 'A Scramble can’t be added once scoring has started.';
  return games.length > 0 ? 'A Scramble is the only game of its round. Remove the others first.' : null;
}

export function getGameName(game: Game): string {
  return game.format === 'custom' ? game.rules.name : FORMAT_DETAILS[game.format].name;
}

/** Returns the allowance of the Rules of Handicapping, Appendix C. A Scramble's applies to the team handicap. */
export function getDefaultAllowancePercent(format: GameFormat, sides: readonly string[][]): number {
  const sideSize = Math.max(...sides.map((side) => side.length));
  switch (format) {
    case 'strokePlay':
    case 'stableford':
    case 'custom':
      return 95;
    case 'bestBall':
      return sideSize > 2 ? 75 : 85;
    case 'matchPlay':
    case 'nassau':
      return sideSize > 1 ? 90 : 100;
    default:
      return 100;
  }
}

function createDefaultSides(format: GameFormat, playerIds: string[]): string[][] {
  const { maxSideCount, maxSideSize, minSideCount } = SIDE_LIMITS[format];
  const sideSize = maxSideSize > 1 && playerIds.length >= 2 * minSideCount ? 2 : 1;
  return chunk(playerIds, sideSize).slice(0, maxSideCount);
}

/** Creates a game of `format` for `players`, in pairs where it has teams. It is net when everyone has a handicap. */
export function createGame(
  id: string,
  format: GameFormat,
  players: readonly Pick<Player, 'id' | 'handicapIndex'>[],
): Game {
  const sides = createDefaultSides(
    format,
    players.map((player) => player.id),
  );
  const settings = {
    id,
    sides,
    isNet: players.every(({ handicapIndex }) => handicapIndex !== null),
    allowancePercent: getDefaultAllowancePercent(format, sides),
  };
  switch (format) {
    case 'skins':
      return { ...settings, format, entryIndexesByPlayerId: {} };
    case 'nassau':
      return { ...settings, format, pressRule: 'manual', pressIndexes: [] };
    case 'wolf':
      return { ...settings, format, choices: [] };
    case 'custom':
      return { ...settings, format, rules: STARTER_RULES, events: [] };
    default:
      return { ...settings, format };
  }
}

/** Creates gross Stroke Play between all players of `round`. */
export function createFieldGame(round: Round): Game {
  const sides = round.players.map(({ id }) => [id]);
  return { id: round.id, format: 'strokePlay', isNet: false, allowancePercent: 100, sides };
}

/** Returns the games that have a leaderboard. A round without games is ranked by gross score. */
export function getRankedGames(round: Round): Game[] {
  return round.games.length > 0 ? round.games : [createFieldGame(round)];
}
