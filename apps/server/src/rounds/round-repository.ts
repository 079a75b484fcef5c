import type { ScoreChange } from '@golf/domain/api';
import { getRoundMemberIds, roundType, type HoleScore, type Round } from '@golf/domain/rounds';
import { and, eq, getTableColumns, notInArray, sql, type SQL } from 'drizzle-orm';
import { difference, groupBy, isEqual, omit } from 'es-toolkit';

import type { Queryable } from '../database/database.ts';
import { definePreparedQuery, getExcludedValues, selectJsonRows } from '../database/prepared-query.ts';
import type { DocumentChange, DocumentRepository } from '../sync/repository.ts';
import { holeScores, roundPlayers, rounds } from './tables.ts';

/** Selects a round's scores as one JSON value, which Node parses several times faster than as rows. */
function selectScores(): SQL<HoleScore[]> {
  const fields = Object.entries(omit(getTableColumns(holeScores), ['roundId'])).map(
    ([key, column]) => sql`${column} as ${sql.identifier(key)}`,
  );
  const scoreRows = sql`select ${sql.join(fields, sql`, `)} from ${holeScores} where ${eq(holeScores.roundId, rounds.id)}`;
  return sql`(select coalesce(json_agg(score order by "playOrderIndex", "playerId"), '[]') from (${scoreRows}) as score)`;
}

const getRoundsQuery = definePreparedQuery((database) =>
  database
    .select({ ...getTableColumns(rounds), scores: selectScores() })
    .from(rounds)
    .where(sql`${rounds.id} = any(${sql.placeholder('ids')})`)
    .prepare('select_rounds'),
);

const getPlayersQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(roundPlayers)
    .where(sql`${roundPlayers.roundId} = any(${sql.placeholder('ids')})`)
    .orderBy(roundPlayers.playerIndex)
    .prepare('select_round_players'),
);

const getUpsertScoresQuery = definePreparedQuery((database) => {
  const { roundId, playerId, playOrderIndex, ...valueColumns } = getTableColumns(holeScores);
  return database
    .insert(holeScores)
    .select(selectJsonRows(holeScores))
    .onConflictDoUpdate({ target: [roundId, playerId, playOrderIndex], set: getExcludedValues(valueColumns) })
    .prepare('upsert_hole_scores');
});

async function loadRounds(database: Queryable, ids: string[]): Promise<Round[]> {
  const roundRows = await getRoundsQuery(database).execute({ ids });
  const playersByRoundId = groupBy(await getPlayersQuery(database).execute({ ids }), (row) => row.roundId);
  return roundRows.map((round) => ({
    ...round,
    players: (playersByRoundId[round.id] ?? []).map((row) => omit(row, ['roundId', 'playerIndex'])),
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
  const scoreRows = difference(round.scores, previousRound?.scores ?? []).map((score) => ({
    ...score,
    roundId: round.id,
  }));
  if (scoreRows.length > 0)
    await getUpsertScoresQuery(database).execute({ rowsJson: JSON.stringify(scoreRows) });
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
