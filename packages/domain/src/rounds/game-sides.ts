import { minBy } from 'es-toolkit/array/minBy';
import { uniq } from 'es-toolkit/array/uniq';
import { without } from 'es-toolkit/array/without';

import type { Game, GameFormat } from './game.ts';

interface SideLimits {
  minSideCount: number;
  maxSideCount: number;
  maxSideSize: number;
}

const OPEN_FIELD: SideLimits = { minSideCount: 1, maxSideCount: 16, maxSideSize: 1 };
const TWO_SIDES: SideLimits = { minSideCount: 2, maxSideCount: 2, maxSideSize: 2 };
const TEAMS: SideLimits = { minSideCount: 1, maxSideCount: 8, maxSideSize: 4 };

export const SIDE_LIMITS: Record<GameFormat, SideLimits> = {
  strokePlay: OPEN_FIELD,
  matchPlay: TWO_SIDES,
  skins: { ...OPEN_FIELD, minSideCount: 2 },
  scramble: TEAMS,
  bestBall: TEAMS,
  nassau: TWO_SIDES,
  stableford: OPEN_FIELD,
  wolf: { minSideCount: 3, maxSideCount: 5, maxSideSize: 1 },
  custom: OPEN_FIELD,
};

/** Returns why the sides of `game` cannot be played, in words for the golfer, or null when they can. */
export function findSidesProblem({ format, sides }: Game): string | null {
  const { minSideCount, maxSideCount, maxSideSize } = SIDE_LIMITS[format];
  const noun = maxSideSize === 1 ? 'players' : 'sides';
  if (sides.length === 0 || sides.some((side) => side.length === 0)) return 'Every side needs a player.';
  if (sides.length < minSideCount) return `This game needs at least ${minSideCount} ${noun}.`;
  if (sides.length > maxSideCount) return `This game takes at most ${maxSideCount} ${noun}.`;
  if (sides.some((side) => side.length > maxSideSize))
    return maxSideSize === 1 ? 'This game has no teams.' : `A side takes at most ${maxSideSize} players.`;
  return uniq(sides.flat()).length < sides.flat().length ? 'A player can be on only one side.' : null;
}

/** Returns the Scramble team of `playerId`, who share one score, or undefined. */
export function findScrambleTeam(games: readonly Game[], playerId: string): string[] | undefined {
  return games.find(({ format }) => format === 'scramble')?.sides.find((side) => side.includes(playerId));
}

/** Returns the first `playOrderIndex` on which `game` waits for `playerId`. */
export function getEntryIndex(game: Game, playerId: string): number {
  return game.format === 'skins' ? (game.entryIndexesByPlayerId[playerId] ?? 0) : 0;
}

/** Enters `playerId` in `game` from the hole at `entryIndex`. A match and Wolf keep their players. */
export function addPlayerToGame(game: Game, playerId: string, entryIndex: number): Game {
  switch (game.format) {
    case 'matchPlay':
    case 'nassau':
    case 'wolf':
      return game;
    case 'scramble':
    case 'bestBall': {
      const openTeams = game.sides.filter((side) => side.length < TEAMS.maxSideSize);
      const team = minBy(openTeams, (side) => side.length);
      const sides = game.sides.map((side) => (side === team ? [...side, playerId] : side));
      return { ...game, sides: team ? sides : [...sides, [playerId]] };
    }
    case 'skins':
      return {
        ...game,
        sides: [...game.sides, [playerId]],
        entryIndexesByPlayerId: { ...game.entryIndexesByPlayerId, [playerId]: entryIndex },
      };
    default:
      return { ...game, sides: [...game.sides, [playerId]] };
  }
}

export function removeEmptySides(game: Game): Game {
  return { ...game, sides: game.sides.filter((side) => side.length > 0) };
}

/** Returns `game` without `playerId`, or null when it cannot go on without them. */
export function removePlayerFromGame(game: Game, playerId: string): Game | null {
  const remainingGame = removeEmptySides({
    ...game,
    sides: game.sides.map((side) => without(side, playerId)),
  });
  return remainingGame.sides.length < SIDE_LIMITS[game.format].minSideCount ? null : remainingGame;
}
