import { z } from 'zod';

import { idSchema } from '../primitives/index.ts';
import { defineMutation, MutationRejection, requireDocument } from '../sync/index.ts';
import { addPlayerToGame, findScrambleTeam, removePlayerFromGame } from './game-sides.ts';
import { isHoleScored } from './hole-score.ts';
import { requireAccountPlayer, requireOrganizer, requirePlayer } from './round-access.ts';
import {
  createPlayer,
  hasPlayerScored,
  isRoundMember,
  playerSetupSchema,
  replaceHoleScore,
  replacePlayer,
  roundType,
  type Player,
  type PlayerSetup,
  type Round,
} from './round.ts';
import { validateRound } from './validate-round.ts';

function addPlayer(round: Round, player: Player): Round {
  const entryIndex =
    Math.max(-1, ...round.scores.filter(isHoleScored).map((score) => score.playOrderIndex)) + 1;
  const games = round.games.map((game) => addPlayerToGame(game, player.id, entryIndex));
  const teammateId = findScrambleTeam(games, player.id)?.[0];
  const teamScores = round.scores
    .filter(({ playerId }) => playerId === teammateId)
    .map((score) => ({ ...score, playerId: player.id }));
  return teamScores.reduce(replaceHoleScore, { ...round, players: [...round.players, player], games });
}

function editPlayer(round: Round, player: Player, setup: PlayerSetup, isHandicapEdited = false): Round {
  const hasStarted = hasPlayerScored(round, player.id) || player.status === 'finished';
  if (hasStarted && setup.teeSetId !== player.teeSetId)
    throw new MutationRejection('conflict', `${player.name} has started, so their tees are fixed.`);
  return replacePlayer(round, {
    ...player,
    name: player.userId === null ? setup.name : player.name,
    teeSetId: setup.teeSetId,
    handicapIndex: hasStarted && !isHandicapEdited ? player.handicapIndex : setup.handicapIndex,
  });
}

/**
 * Adds `player` to the round and its open games, or edits them. After their first score `teeSetId` is fixed, and
 * `handicapIndex` changes only with `isHandicapEdited`, so that a save from a stale copy cannot revert a correction.
 */
export const savePlayer = defineMutation({
  name: 'savePlayer',
  documentType: roundType,
  argsSchema: z.object({
    roundId: idSchema,
    player: playerSetupSchema,
    isHandicapEdited: z.boolean().optional(),
  }),
  requiresMembership: false,
  getDocumentId: ({ roundId }) => roundId,
  applyChange(document, { player: setup, isHandicapEdited }, { userId }) {
    const round = requireDocument(document);
    if (requireAccountPlayer(round, userId).id !== setup.id) requireOrganizer(round, userId);
    const player = round.players.find(({ id }) => id === setup.id);
    return validateRound(
      player
        ? editPlayer(round, player, setup, isHandicapEdited)
        : addPlayer(round, createPlayer(setup, userId)),
    );
  },
});

/** Removes a player with their scores, and any game that cannot go on without them. */
export const removePlayer = defineMutation({
  name: 'removePlayer',
  documentType: roundType,
  argsSchema: z.object({ roundId: idSchema, playerId: idSchema }),
  requiresMembership: false,
  getDocumentId: ({ roundId }) => roundId,
  applyChange(document, { playerId }, { userId }) {
    const round = requireDocument(document);
    requireOrganizer(round, userId);
    const player = round.players.find(({ id }) => id === playerId);
    if (!player) return round;
    if (player.userId === userId)
      throw new MutationRejection('invalid', 'Delete the round to leave it yourself.');
    if (isRoundMember(player) && hasPlayerScored(round, playerId))
      throw new MutationRejection(
        'forbidden',
        `${player.name}’s scores are theirs. Mark them as having left instead.`,
      );
    return {
      ...round,
      players: round.players.filter(({ id }) => id !== playerId),
      games: round.games.flatMap((game) => removePlayerFromGame(game, playerId) ?? []),
      scores: round.scores.filter((score) => score.playerId !== playerId),
    };
  },
});

/** Marks a player as having left, so that games stop waiting for them, or brings them back. Their scores stay. */
export const setPlayerWithdrawn = defineMutation({
  name: 'setPlayerWithdrawn',
  documentType: roundType,
  argsSchema: z.object({ roundId: idSchema, playerId: idSchema, isWithdrawn: z.boolean() }),
  requiresMembership: false,
  getDocumentId: ({ roundId }) => roundId,
  applyChange(document, { playerId, isWithdrawn }, { userId }) {
    const round = requireDocument(document);
    const player = requirePlayer(round, playerId);
    if (requireAccountPlayer(round, userId) !== player && isRoundMember(player))
      requireOrganizer(round, userId);
    if (player.status === 'finished') return round;
    return replacePlayer(round, { ...player, status: isWithdrawn ? 'abandoned' : 'live', finishedAt: null });
  },
});
