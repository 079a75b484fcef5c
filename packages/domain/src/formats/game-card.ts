import { getItemAt } from '../primitives/index.ts';
import {
  getCardHoles,
  getEntryIndex,
  getSideName,
  getSidePlayers,
  isRoundMember,
  type Game,
  type Player,
  type Round,
} from '../rounds/index.ts';
import { computeReceivedStrokes } from './handicap-strokes.ts';

/** One player's hole as a game counts it. */
export interface GameHole {
  playerId: string;
  par: number;
  /** Null when the hole is unplayed. A pickup counts as the handicap maximum. */
  grossStrokes: number | null;
  netStrokes: number | null;
  isPickedUp: boolean;
  /** Whether a score is still to come. It is not, for a player who has stopped or had not yet joined. */
  isAwaited: boolean;
}

export interface GameSide {
  playerIds: string[];
  name: string;
  /** Indexed by `playOrderIndex`, then by player. A Scramble team has one entry. */
  holes: GameHole[][];
}

/** The input of every format. */
export interface GameCard {
  round: Round;
  game: Game;
  sides: GameSide[];
  /** Whether nobody is scoring any more. */
  isClosed: boolean;
}

function getGameHoles(round: Round, game: Game, player: Player, receivedStrokes: number[] = []): GameHole[] {
  const entryIndex = getEntryIndex(game, player.id);
  return getCardHoles(round, player).map(({ par, countedStrokes, score }, index) => ({
    playerId: player.id,
    par,
    grossStrokes: countedStrokes,
    netStrokes: countedStrokes === null ? null : countedStrokes - (receivedStrokes[index] ?? 0),
    isPickedUp: score.isPickedUp,
    isAwaited: countedStrokes === null && player.status === 'live' && index >= entryIndex,
  }));
}

/** Scramble teammates have identical cards, so one who is still playing represents the team. */
function selectCardPlayers(game: Game, sidePlayers: Player[]): Player[] {
  if (game.format !== 'scramble') return sidePlayers;
  return [sidePlayers.find(({ status }) => status === 'live') ?? getItemAt(sidePlayers, 0)];
}

export function buildGameCard(round: Round, game: Game): GameCard {
  const receivedStrokes = computeReceivedStrokes(round, game);
  const sides = game.sides.map((playerIds) => {
    const players = selectCardPlayers(game, getSidePlayers(round, playerIds));
    const cards = players.map((player) => getGameHoles(round, game, player, receivedStrokes[player.id]));
    return {
      playerIds,
      name: getSideName(round, playerIds),
      holes: round.playOrder.map((_holeNumber, index) => cards.map((card) => getItemAt(card, index))),
    };
  });
  const isClosed = round.players.filter(isRoundMember).every(({ status }) => status !== 'live');
  return { round, game, sides, isClosed };
}

function getHoleEntries({ sides }: GameCard, playOrderIndex: number): GameHole[] {
  return sides.flatMap((side) => getItemAt(side.holes, playOrderIndex));
}

/**
 * Returns each side's lowest net strokes at `playOrderIndex`, or null until every player has scored.
 * A side without a holed ball has Infinity, so that it cannot win the hole.
 */
export function findContestedStrokes(card: GameCard, playOrderIndex: number): number[] | null {
  const entries = getHoleEntries(card, playOrderIndex);
  if (entries.some((entry) => entry.isAwaited) || entries.every((entry) => entry.netStrokes === null))
    return null;
  return card.sides.map((side) =>
    Math.min(
      ...getItemAt(side.holes, playOrderIndex).map(({ netStrokes, isPickedUp }) =>
        netStrokes === null || isPickedUp ? Infinity : netStrokes,
      ),
    ),
  );
}

/** Returns `findContestedStrokes` for each hole before the first one that is still open. */
export function getSettledHoles(card: GameCard): number[][] {
  const settledHoles: number[][] = [];
  for (const playOrderIndex of card.round.playOrder.keys()) {
    const strokesBySide = findContestedStrokes(card, playOrderIndex);
    if (!strokesBySide) break;
    settledHoles.push(strokesBySide);
  }
  return settledHoles;
}

/** Names the missing scores at `playOrderIndex` once play has moved past that hole. Otherwise returns null. */
export function describeMissingScores(card: GameCard, playOrderIndex: number): string | null {
  const { round, sides, isClosed } = card;
  const hasMovedOn = sides.some(({ holes }) =>
    holes
      .slice(isClosed ? playOrderIndex : playOrderIndex + 1)
      .flat()
      .some((entry) => entry.netStrokes !== null),
  );
  if (!hasMovedOn) return null;
  const awaitedIds = getHoleEntries(card, playOrderIndex).flatMap((entry) =>
    entry.isAwaited ? entry.playerId : [],
  );
  const subject = awaitedIds.length === 1 ? `${getSideName(round, awaitedIds)}’s score` : 'scores';
  return `Hole ${round.playOrder[playOrderIndex]} needs ${subject}`;
}
