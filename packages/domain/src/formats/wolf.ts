import { minBy } from 'es-toolkit/array/minBy';
import { partition } from 'es-toolkit/array/partition';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { formatCount, getItemAt } from '../primitives/index.ts';
import type { Game, GameOfFormat, Player, WolfChoice } from '../rounds/index.ts';
import { findContestedStrokes, type GameCard } from './game-card.ts';
import { buildFieldLeaderboard, describeThru, sumValues, type Leaderboard } from './standings.ts';

type WolfGame = GameOfFormat<'wolf'>;
type PointsByPlayerId = Record<string, number>;

export function findWolfChoice(game: WolfGame, playOrderIndex: number): WolfChoice | undefined {
  const playerIds = game.sides.flat();
  return game.choices.find(
    (choice) => choice.playOrderIndex === playOrderIndex && playerIds.includes(choice.wolfId),
  );
}

/** Returns the one of `games` that `player` is still playing and that has no Wolf's pick at `playOrderIndex`. */
export function findUnpickedWolfGame(
  games: readonly Game[],
  player: Player,
  playOrderIndex: number,
): WolfGame | undefined {
  if (player.status !== 'live') return undefined;
  return games
    .filter((game) => game.format === 'wolf')
    .find((game) => game.sides.flat().includes(player.id) && !findWolfChoice(game, playOrderIndex));
}

/** Returns the players of the hole at `playOrderIndex` in rotation order, without those who have left. */
function getPresentPlayerIds({ sides }: GameCard, playOrderIndex: number): string[] {
  return sides
    .flatMap((side) => getItemAt(side.holes, playOrderIndex))
    .filter((hole) => hole.isAwaited || hole.netStrokes !== null)
    .map((hole) => hole.playerId);
}

function getStake({ partnerId, isBlind }: WolfChoice): number {
  if (partnerId !== null) return 1;
  return isBlind ? 3 : 2;
}

/** Each winner takes the stake from each opponent. Returns null until the Wolf has chosen and everyone has scored. */
function computeHolePoints(card: GameCard, game: WolfGame, playOrderIndex: number): PointsByPlayerId | null {
  const choice = findWolfChoice(game, playOrderIndex);
  const strokesBySide = findContestedStrokes(card, playOrderIndex);
  if (!choice || !strokesBySide) return null;
  const [wolfTeam, otherTeam] = partition(
    getPresentPlayerIds(card, playOrderIndex),
    (id) => id === choice.wolfId || id === choice.partnerId,
  );
  const getBestStrokes = (team: string[]): number =>
    Math.min(...team.map((id) => getItemAt(strokesBySide, game.sides.flat().indexOf(id))));
  if (getBestStrokes(wolfTeam) === getBestStrokes(otherTeam)) return {};
  const [winners, losers] =
    getBestStrokes(wolfTeam) < getBestStrokes(otherTeam) ? [wolfTeam, otherTeam] : [otherTeam, wolfTeam];
  const stake = getStake(choice);
  return Object.fromEntries([
    ...winners.map((id) => [id, stake * losers.length]),
    ...losers.map((id) => [id, -stake * winners.length]),
  ]);
}

function selectWolfId(
  card: GameCard,
  game: WolfGame,
  playOrderIndex: number,
  playerIds: string[],
): string | undefined {
  const holeCount = card.round.playOrder.length;
  if (playOrderIndex < holeCount - (holeCount % playerIds.length))
    return playerIds[playOrderIndex % playerIds.length];
  const earlierPoints = range(playOrderIndex).map((index) => computeHolePoints(card, game, index));
  return minBy(playerIds, (id) => sumBy(earlierPoints, (points) => points?.[id] ?? 0));
}

/**
 * Returns the player ids in tee order at `playOrderIndex`, the Wolf first. The order rotates on each hole, and
 * last place is Wolf on the holes after the last full rotation.
 */
export function getWolfTeeOrder(card: GameCard, game: WolfGame, playOrderIndex: number): string[] {
  const playerIds = getPresentPlayerIds(card, playOrderIndex);
  const wolfId =
    findWolfChoice(game, playOrderIndex)?.wolfId ?? selectWolfId(card, game, playOrderIndex, playerIds);
  const wolfIndex = Math.max(
    0,
    playerIds.findIndex((id) => id === wolfId),
  );
  return [...playerIds.slice(wolfIndex), ...playerIds.slice(0, wolfIndex)];
}

export function scoreWolf(card: GameCard, game: WolfGame): Leaderboard {
  const { playOrder } = card.round;
  const pointsByHole = playOrder.map((_holeNumber, index) => computeHolePoints(card, game, index));
  const results = card.sides.map(({ playerIds, name }) => {
    const playerId = getItemAt(playerIds, 0);
    const holeValues = pointsByHole.map((points) => points && (points[playerId] ?? 0));
    const loneWinCount = game.choices.filter(
      ({ wolfId, partnerId, playOrderIndex }) =>
        wolfId === playerId && partnerId === null && (holeValues[playOrderIndex] ?? 0) > 0,
    ).length;
    const loneNote = loneWinCount > 0 ? ` · ${formatCount(loneWinCount, 'win')} alone` : '';
    return {
      playerIds,
      name,
      holeValues,
      value: sumValues(holeValues),
      detail: describeThru(holeValues) + loneNote,
    };
  });
  const leaderboard = buildFieldLeaderboard(card, 'signedPoints', results);
  const holeWithoutChoice = playOrder.find(
    (_holeNumber, index) => !findWolfChoice(game, index) && findContestedStrokes(card, index),
  );
  if (holeWithoutChoice === undefined) return leaderboard;
  return { ...leaderboard, isFinal: false, headline: `Hole ${holeWithoutChoice} needs the Wolf’s pick` };
}
