import type { ScoreChange } from '@golf/domain/api';
import { getRoundMemberIds, roundType, type Round } from '@golf/domain/rounds';
import { and, eq, inArray, notInArray } from 'drizzle-orm';
import { difference, groupBy, isEqual, omit } from 'es-toolkit';

import type { Queryable } from '../database/database.ts';
import type { DocumentChange, DocumentRepository } from '../sync/repository.ts';
import { holeScores, roundPlayers, rounds } from './tables.ts';

async function loadRounds(database: Queryable, ids: string[]): Promise<Round[]> {
  const roundRows = await database.select().from(rounds).where(inArray(rounds.id, ids));
  const playerRows = await database
    .select()
    .from(roundPlayers)
    .where(inArray(roundPlayers.roundId, ids))
    .orderBy(roundPlayers.playerIndex);
  const scoreRows = await database
    .select()
    .from(holeScores)
    .where(inArray(holeScores.roundId, ids))
    .orderBy(holeScores.playOrderIndex, holeScores.playerId);
  const playersByRoundId = groupBy(playerRows, (row) => row.roundId);
  const scoresByRoundId = groupBy(scoreRows, (row) => row.roundId);
  return roundRows.map((round) => ({
    ...round,
    players: (playersByRoundId[round.id] ?? []).map((row) => omit(row, ['roundId', 'playerIndex'])),
    scores: (scoresByRoundId[round.id] ?? []).map((row) => omit(row, ['roundId'])),
  }));
}

async function savePlayers(database: Queryable, { id: roundId, players }: Round): Promise<void> {
  const playerIds = players.map((player) => player.id);
  await database
    .delete(roundPlayers)
    .where(and(eq(roundPlayers.roundId, roundId), notInArray(roundPlayers.id, playerIds)));
  for (const [playerIndex, player] of players.entries()) {
    const row = { ...player, roundId, playerIndex };
    await database
      .insert(roundPlayers)
      .values(row)
      .onConflictDoUpdate({ target: [roundPlayers.roundId, roundPlayers.id], set: row });
  }
}

/** Writes only the rows that changed. Mutations keep the identity of the parts that they do not change. */
async function saveRound(database: Queryable, round: Round, previousRound: Round | null): Promise<void> {
  const row = omit(round, ['players', 'scores']);
  if (!previousRound || !isEqual(row, omit(previousRound, ['players', 'scores']))) {
    await database.insert(rounds).values(row).onConflictDoUpdate({ target: rounds.id, set: row });
  }
  if (round.players !== previousRound?.players) await savePlayers(database, round);
  for (const score of difference(round.scores, previousRound?.scores ?? [])) {
    await database
      .insert(holeScores)
      .values({ ...score, roundId: round.id })
      .onConflictDoUpdate({
        target: [holeScores.roundId, holeScores.playerId, holeScores.playOrderIndex],
        set: score,
      });
  }
}

function findScoreChange({ previousDocument, document }: DocumentChange<Round>): ScoreChange | null {
  if (
    !previousDocument ||
    !document ||
    !isEqual(omit(document, ['scores']), omit(previousDocument, ['scores']))
  )
    return null;
  const [score, ...otherScores] = difference(document.scores, previousDocument.scores);
  return score && otherScores.length === 0 ? { roundId: document.id, score } : null;
}

export const roundRepository: DocumentRepository<Round> = {
  documentType: roundType,
  getReaderIds: getRoundMemberIds,
  loadDocuments: loadRounds,
  saveDocument: saveRound,
  async deleteDocument(database, id) {
    await database.delete(rounds).where(eq(rounds.id, id));
  },
  findScoreChange,
};
