import { z } from 'zod';

import { calendarDateSchema, countCalendarDays, DAY_MS, HOUR_MS, idSchema } from '../primitives/index.ts';
import { defineMutation, MutationRejection, requireDocument } from '../sync/index.ts';
import { findCompleteHoles, getPlayerHoles } from './player-card.ts';
import { requireAccountPlayer, requireOrganizer } from './round-access.ts';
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

function computeFinishedAt(startedAt: string, occurredAt: string): string {
  return new Date(
    Math.min(Date.parse(occurredAt), Date.parse(startedAt) + MAX_ROUND_DURATION_MS),
  ).toISOString();
}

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
    return replacePlayer(round, {
      ...player,
      status,
      finishedAt: player.finishedAt ?? computeFinishedAt(round.startedAt, occurredAt),
    });
  },
});

/** Moves a round to the day `playedOn`. Its start and finishes follow, because Vitality and the handicap use them. */
export const setRoundDate = defineMutation({
  name: 'setRoundDate',
  documentType: roundType,
  argsSchema: z.object({ roundId: idSchema, playedOn: calendarDateSchema }),
  requiresMembership: false,
  getDocumentId: ({ roundId }) => roundId,
  applyChange(document, { playedOn }, { userId, occurredAt }) {
    const round = requireDocument(document);
    requireOrganizer(round, userId);
    if (playedOn === round.playedOn) return round;
    const offsetMs = countCalendarDays(round.playedOn, playedOn) * DAY_MS;
    const startedAt = new Date(Date.parse(round.startedAt) + offsetMs).toISOString();
    const players = round.players.map((player) => ({
      ...player,
      finishedAt: player.finishedAt && computeFinishedAt(startedAt, occurredAt),
    }));
    return { ...round, playedOn, startedAt, players };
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
