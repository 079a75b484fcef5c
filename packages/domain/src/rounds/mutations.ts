import { z } from 'zod';

import { getCourseHoleCount } from '../courses/index.ts';
import { HOUR_MS, idSchema } from '../primitives/index.ts';
import { defineMutation, MutationRejection, requireDocument, type Mutation } from '../sync/index.ts';
import { addPastRound } from './add-past-round.ts';
import { holeScoreChangesSchema, isConfirmedByPlayer, playOrderIndexSchema } from './hole-score.ts';
import { mergeHoleScore } from './merge-hole-score.ts';
import { findCompleteHoles, getPlayerHoles } from './player-card.ts';
import {
  findAccountPlayer,
  getHoleScore,
  getRoundMemberIds,
  playerSchema,
  replaceHoleScore,
  roundSchema,
  roundType,
  type Player,
  type Round,
} from './round.ts';

/** A round entered or closed later than this after its start still counts at the time it was played. */
const MAX_ROUND_DURATION_MS = 6 * HOUR_MS;

function requireAccountPlayer(round: Round, userId: string): Player {
  const player = findAccountPlayer(round, userId);
  if (!player) throw new MutationRejection('forbidden', 'You’re not in this round.');
  return player;
}

function replacePlayer(round: Round, player: Player): Round {
  return { ...round, players: round.players.map((other) => (other.id === player.id ? player : other)) };
}

export const createRound = defineMutation({
  name: 'createRound',
  documentType: roundType,
  argsSchema: roundSchema.omit({ ownerId: true, scores: true }).extend({
    players: z
      .array(playerSchema.pick({ id: true, userId: true, name: true, teeSetId: true, handicapIndex: true }))
      .min(1)
      .max(16),
  }),
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange(existingRound, args, { userId }) {
    if (existingRound) return existingRound;
    const teeSetIds = args.course.teeSets.map(({ id }) => id);
    if (args.players.some((player) => !teeSetIds.includes(player.teeSetId)))
      throw new MutationRejection('invalid', 'Choose tees from this card.');
    if (Math.max(...args.playOrder) > getCourseHoleCount(args.course))
      throw new MutationRejection('invalid', 'Choose holes from this card.');
    const players = args.players.map((player): Player => ({
      ...player,
      inviteStatus: player.userId === null || player.userId === userId ? 'accepted' : 'invited',
      status: 'live',
      finishedAt: null,
      totalStrokes: null,
    }));
    const round = { ...args, ownerId: userId, players, scores: [] };
    requireAccountPlayer(round, userId);
    return round;
  },
});

export const setHoleScore = defineMutation({
  name: 'setHoleScore',
  documentType: roundType,
  argsSchema: z.object({
    roundId: idSchema,
    playerId: idSchema,
    playOrderIndex: playOrderIndexSchema,
    changes: holeScoreChangesSchema,
  }),
  // A started round can always finish.
  requiresMembership: false,
  getDocumentId: ({ roundId }) => roundId,
  applyChange(document, { playerId, playOrderIndex, changes }, { userId, occurredAt }) {
    const round = requireDocument(document);
    const author = requireAccountPlayer(round, userId);
    const player = round.players.find(({ id }) => id === playerId);
    if (!player) throw new MutationRejection('notFound', 'That player is no longer in this round.');
    if (playOrderIndex >= round.playOrder.length)
      throw new MutationRejection('invalid', 'That hole is not in this round.');
    const score = getHoleScore(round, playerId, playOrderIndex);
    if (author.id !== playerId && isConfirmedByPlayer(score)) {
      throw new MutationRejection(
        'conflict',
        `${player.name} entered their own score on hole ${round.playOrder[playOrderIndex]}, so theirs stands.`,
      );
    }
    return replaceHoleScore(round, mergeHoleScore(score, changes, { authorId: author.id, occurredAt }));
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
    const remainingRound = replacePlayer(round, { ...requireAccountPlayer(round, userId), userId: null });
    if (getRoundMemberIds(remainingRound).length === 0) return null;
    return { ...remainingRound, ownerId: round.ownerId === userId ? null : round.ownerId };
  },
});

export const roundMutations: Mutation[] = [createRound, addPastRound, setHoleScore, finishRound, deleteRound];
