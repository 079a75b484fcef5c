import { z } from 'zod';

import { HOUR_MS, idSchema } from '../primitives/index.ts';
import { defineMutation, MutationRejection, requireDocument } from '../sync/index.ts';
import { findCompleteHoles, getPlayerHoles } from './player-card.ts';
import { requireAccountPlayer } from './round-access.ts';
import {
  createPlayer,
  getRoundMemberIds,
  MAX_PLAYER_COUNT,
  playerSchema,
  playerSetupSchema,
  replacePlayer,
  roundSchema,
  roundType,
} from './round.ts';
import { validateRound } from './validate-round.ts';

/** A round entered or closed later than this after its start still counts at the time it was played. */
const MAX_ROUND_DURATION_MS = 6 * HOUR_MS;

export const createRound = defineMutation({
  name: 'createRound',
  documentType: roundType,
  argsSchema: roundSchema
    .omit({ ownerId: true, scores: true })
    .extend({ players: z.array(playerSetupSchema).min(1).max(MAX_PLAYER_COUNT) }),
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange(existingRound, args, { userId }) {
    if (existingRound) return existingRound;
    const players = args.players.map((setup) => createPlayer(setup, userId));
    const round = validateRound({ ...args, ownerId: userId, players, scores: [] });
    requireAccountPlayer(round, userId);
    return round;
  },
});

export const finishRound = defineMutation({
  name: 'finishRound',
  documentType: roundType,
  argsSchema: z.object({ roundId: idSchema, status: playerSchema.shape.status.exclude(['live']) }),
  requiresMembership: false,
  getDocumentId: ({ roundId }) => roundId,
  applyChange(document, { status }, { userId, occurredAt }) {
    const round = requireDocument(document);
    const player = requireAccountPlayer(round, userId);
    if (status === 'finished' && findCompleteHoles(getPlayerHoles(round, player)) === null) {
      throw new MutationRejection('invalid', 'Score a full nine before you finish.');
    }
    const finishTime = Math.min(Date.parse(occurredAt), Date.parse(round.startedAt) + MAX_ROUND_DURATION_MS);
    return replacePlayer(round, {
      ...player,
      status,
      finishedAt: player.finishedAt ?? new Date(finishTime).toISOString(),
    });
  },
});

/** Removes the round from the caller's account. Other members keep it, with the caller as a guest. */
export const deleteRound = defineMutation({
  name: 'deleteRound',
  documentType: roundType,
  argsSchema: z.object({ roundId: idSchema }),
  requiresMembership: false,
  getDocumentId: ({ roundId }) => roundId,
  applyChange(round, _args, { userId }) {
    if (round === null) return null;
    const player = requireAccountPlayer(round, userId);
    const status = player.status === 'live' ? 'abandoned' : player.status;
    const remainingRound = replacePlayer(round, { ...player, userId: null, status });
    if (getRoundMemberIds(remainingRound).length === 0) return null;
    return { ...remainingRound, ownerId: round.ownerId === userId ? null : round.ownerId };
  },
});
