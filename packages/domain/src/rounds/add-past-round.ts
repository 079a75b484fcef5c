import { z } from 'zod';

import { idSchema } from '../primitives/index.ts';
import { defineMutation, MutationRejection, requireDocument } from '../sync/index.ts';
import { createUnplayedScore, holeScoreChangesSchema, isHoleScored, MAX_STROKES } from './hole-score.ts';
import { mergeHoleScore } from './merge-hole-score.ts';
import { requireAccountPlayer } from './round-access.ts';
import { playerSchema, replacePlayer, roundSchema, roundType } from './round.ts';
import { validateRound } from './validate-round.ts';

export const MIN_AVERAGE_STROKES = 2;

function validateTotalStrokes(totalStrokes: number, holeCount: number): void {
  const [minimum, maximum] = [holeCount * MIN_AVERAGE_STROKES, holeCount * MAX_STROKES];
  if (totalStrokes < minimum || totalStrokes > maximum)
    throw new MutationRejection(
      'invalid',
      `A total for ${holeCount} holes runs from ${minimum} to ${maximum}.`,
    );
}

/** Adds a finished solo round, from `totalStrokes` or from one entry of `holeScores` per hole in play order. */
export const addPastRound = defineMutation({
  name: 'addPastRound',
  documentType: roundType,
  argsSchema: roundSchema
    .pick({ id: true, courseCardId: true, course: true, playedOn: true, startedAt: true, playOrder: true })
    .extend({
      player: playerSchema.pick({ id: true, name: true, teeSetId: true, handicapIndex: true }),
      /** Null when the round is entered by hole. */
      totalStrokes: z.int().nullable(),
      /** Empty when the round is entered as a total. */
      holeScores: z.array(holeScoreChangesSchema).max(18),
    }),
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange(existingRound, { player, totalStrokes, holeScores, ...details }, { userId, occurredAt }) {
    if (existingRound) return existingRound;
    const holeCount = details.playOrder.length;
    const scores = holeScores.map((changes, playOrderIndex) =>
      mergeHoleScore(createUnplayedScore(player.id, playOrderIndex), changes, {
        authorId: player.id,
        occurredAt,
      }),
    );
    if (scores.length !== (totalStrokes === null ? holeCount : 0) || !scores.every(isHoleScored))
      throw new MutationRejection('invalid', 'Enter a score for every hole, or one total.');
    if (totalStrokes !== null) validateTotalStrokes(totalStrokes, holeCount);
    // The round counts when it was played, and never in the future.
    const finishedAt = details.startedAt < occurredAt ? details.startedAt : occurredAt;
    return validateRound({
      ...details,
      ownerId: userId,
      players: [
        { ...player, userId, inviteStatus: 'accepted', status: 'finished', finishedAt, totalStrokes },
      ],
      games: [],
      scores,
    });
  },
});

/** Corrects a round that was entered as a total. */
export const setTotalStrokes = defineMutation({
  name: 'setTotalStrokes',
  documentType: roundType,
  argsSchema: z.object({ roundId: idSchema, totalStrokes: z.int() }),
  requiresMembership: false,
  getDocumentId: ({ roundId }) => roundId,
  applyChange(document, { totalStrokes }, { userId }) {
    const round = requireDocument(document);
    const player = requireAccountPlayer(round, userId);
    if (player.totalStrokes === null)
      throw new MutationRejection('invalid', 'This round is scored by hole, so correct a hole instead.');
    validateTotalStrokes(totalStrokes, round.playOrder.length);
    return replacePlayer(round, { ...player, totalStrokes });
  },
});
