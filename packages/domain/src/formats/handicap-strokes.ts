import { sumBy } from 'es-toolkit/math/sumBy';

import { allocateHandicapStrokes, applyHandicapAllowance, computeMatchStrokes } from '../handicap/index.ts';
import { getItemAt } from '../primitives/index.ts';
import {
  findCourseHandicap,
  getCardHoles,
  getEntryIndex,
  getPlayerHoles,
  getSidePlayers,
  type Game,
  type Player,
  type PlayerHole,
  type Round,
} from '../rounds/index.ts';
import { createFieldGame } from './catalog.ts';
import { computeTeamHandicap } from './scramble.ts';
import { sumValues } from './standings.ts';

interface Entrant {
  player: Player;
  holes: PlayerHole[];
}

/** Whether `game` is won hole by hole, and so is played off the lowest handicap. */
export function isPlayedOffLowest(game: Game): boolean {
  const format = game.format === 'custom' ? game.rules.base : game.format;
  return ['matchPlay', 'nassau', 'skins', 'wolf'].includes(format);
}

/** Whether strokes, and so handicaps, affect the result of `game`. */
export function isScoredByStrokes(game: Game): boolean {
  return game.format !== 'custom' || game.rules.base !== 'none';
}

export function usesHandicaps(game: Game): boolean {
  return game.isNet && isScoredByStrokes(game);
}

function computePlayingHandicaps(round: Round, game: Game, entrants: Entrant[]): number[] {
  const getHandicap = ({ player, holes }: Entrant, allowancePercent: number): number =>
    findCourseHandicap(round, player, holes, allowancePercent) ?? 0;

  if (game.format === 'scramble')
    return entrants.map(({ player }) => computeTeamHandicap(round, game, player.id));
  if (!isPlayedOffLowest(game)) return entrants.map((entrant) => getHandicap(entrant, game.allowancePercent));
  // A match compares strokes, not scores to par, so tees with a higher par add the difference (Rule 6.2b).
  const differences = computeMatchStrokes(
    entrants.map((entrant) => getHandicap(entrant, 100) + sumBy(entrant.holes, (hole) => hole.par)),
    100,
  );
  // The lowest starter stays at zero, so a better player who joins later does not change settled holes.
  const starterDifferences = differences.filter(
    (_difference, index) => getEntryIndex(game, getItemAt(entrants, index).player.id) === 0,
  );
  const baseline = starterDifferences.length > 0 ? Math.min(...starterDifferences) : 0;
  return differences.map((difference) =>
    applyHandicapAllowance(difference - baseline, game.allowancePercent),
  );
}

/** Returns the strokes that each player of `game` receives per hole in play order. It is empty for a gross game. */
export function computeReceivedStrokes(round: Round, game: Game): Record<string, number[]> {
  if (!usesHandicaps(game)) return {};
  const entrants = getSidePlayers(round, game.sides.flat()).map((player) => ({
    player,
    holes: getPlayerHoles(round, player),
  }));
  const playingHandicaps = computePlayingHandicaps(round, game, entrants);
  return Object.fromEntries(
    entrants.map(({ player, holes }, index) => [
      player.id,
      allocateHandicapStrokes(
        getItemAt(playingHandicaps, index),
        holes.map((hole) => hole.strokeIndex),
      ),
    ]),
  );
}

/** Returns the strokes to mark on the card of `round`: those of its first net game, or without games full handicaps. */
export function computeCardStrokes(round: Round): Record<string, number[]> {
  if (round.games.length === 0)
    return computeReceivedStrokes(round, { ...createFieldGame(round), isNet: true });
  const netGame = round.games.find(usesHandicaps);
  return netGame ? computeReceivedStrokes(round, netGame) : {};
}

/** Returns the net total of the scored holes of `player`. Strokes off the lowest handicap give no net score. */
export function computeNetStrokes(round: Round, player: Player): number | null {
  const games = round.games.filter(
    (game) => game.format === 'scramble' || (usesHandicaps(game) && !isPlayedOffLowest(game)),
  );
  const receivedStrokes = computeCardStrokes({ ...round, games })[player.id];
  if (!receivedStrokes || player.handicapIndex === null) return null;
  return sumValues(
    getCardHoles(round, player).map(
      ({ countedStrokes }, index) => countedStrokes && countedStrokes - getItemAt(receivedStrokes, index),
    ),
  );
}
