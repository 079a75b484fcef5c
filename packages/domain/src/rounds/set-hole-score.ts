import { z } from 'zod';

import { idSchema } from '../primitives/index.ts';
import { defineMutation, MutationRejection, requireDocument } from '../sync/index.ts';
import { findScrambleTeam } from './game-sides.ts';
import {
  holeScoreChangesSchema,
  isConfirmedByPlayer,
  playOrderIndexSchema,
  type HoleScore,
} from './hole-score.ts';
import { mergeHoleScore, overwritesOwnEntry } from './merge-hole-score.ts';
import { findCompleteHoles, getPlayerHoles } from './player-card.ts';
import { requireAccountPlayer, requireHoleNumber, requirePlayer } from './round-access.ts';
import { getHoleScore, replaceHoleScore, roundType, type Player, type Round } from './round.ts';

function createConflict(round: Round, { playerId, playOrderIndex, strokes }: HoleScore): MutationRejection {
  const { name } = requirePlayer(round, playerId);
  const holeNumber = requireHoleNumber(round, playOrderIndex);
  return new MutationRejection(
    'conflict',
    `${name} entered their own ${strokes ?? 'score'} on hole ${holeNumber}, so theirs stands.`,
  );
}

function countCompleteHoles(round: Round, player: Player): number {
  return findCompleteHoles(getPlayerHoles(round, player))?.length ?? 0;
}

/** Scores a hole for any player of the round. In a Scramble the score goes on every teammate's card. */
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
    const player = requirePlayer(round, playerId);
    requireHoleNumber(round, playOrderIndex);
    if (player.totalStrokes !== null)
      throw new MutationRejection(
        'invalid',
        'This round was entered as a total, so correct the total instead.',
      );

    const sideIds = findScrambleTeam(round.games, playerId) ?? [playerId];
    const scores = sideIds.map((id) => getHoleScore(round, id, playOrderIndex));
    if (!sideIds.includes(author.id)) {
      const protectedScore = scores.find((score) => overwritesOwnEntry(score, changes));
      if (protectedScore) throw createConflict(round, protectedScore);
      // The scorer agrees with the player, whose confirmation must stay.
      if (scores.some(isConfirmedByPlayer)) return round;
    }

    const scoredRound = scores
      .map((score) => mergeHoleScore(score, changes, { authorId: author.id, occurredAt }))
      .reduce(replaceHoleScore, round);
    if (
      player.status === 'finished' &&
      countCompleteHoles(scoredRound, player) < countCompleteHoles(round, player)
    )
      throw new MutationRejection('invalid', 'A finished round needs a score on this hole.');
    return scoredRound;
  },
});
