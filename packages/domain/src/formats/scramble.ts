import { applyHandicapAllowance, computeScrambleHandicap } from '../handicap/index.ts';
import {
  findCourseHandicap,
  findScrambleTeam,
  getPlayerHoles,
  getSidePlayers,
  type Game,
  type Round,
} from '../rounds/index.ts';

/** Returns the strokes that the team of `playerId` receives in the Scramble `game`. */
export function computeTeamHandicap(round: Round, game: Game, playerId: string): number {
  const courseHandicaps = getSidePlayers(round, findScrambleTeam([game], playerId) ?? [playerId]).map(
    (player) => findCourseHandicap(round, player, getPlayerHoles(round, player)) ?? 0,
  );
  return applyHandicapAllowance(computeScrambleHandicap(courseHandicaps), game.allowancePercent);
}

/** Returns the player ids of each line on the card of `round`: one per Scramble team, and one per other player. */
export function getScoringSides({ players, games }: Round): string[][] {
  return players.flatMap(({ id }) => {
    const side = findScrambleTeam(games, id) ?? [id];
    return side[0] === id ? [side] : [];
  });
}
