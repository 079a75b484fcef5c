import type { ScoreChange } from '@golf/domain/api';
import { getRoundMemberIds, roundType, type HoleScore, type Player, type Round } from '@golf/domain/rounds';
import { and, eq, getTableColumns, notInArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { difference, isEqual, omit } from 'es-toolkit';

import type { Queryable } from '../database/database.ts';
import {
  definePreparedQuery,
  getExcludedValues,
  matchAnyId,
  selectJsonRows,
} from '../database/prepared-query.ts';
import type { DocumentChange, DocumentRepository } from '../sync/repository.ts';
import { holeScores, roundPlayers, rounds } from './tables.ts';

/** Selects the rows of `table` in a round as one JSON value, which needs no second query and parses faster. */
function selectRoundRows<Row>(
  table: typeof holeScores | typeof roundPlayers,
  columns: Record<string, PgColumn>,
  orderColumns: PgColumn[],
): SQL<Row[]> {
  const fields = Object.entries(columns).map(([key, column]) => sql`${column} as ${sql.identifier(key)}`);
  const rows = sql`select ${sql.join(fields, sql`, `)} from ${table}
    where ${eq(table.roundId, rounds.id)} order by ${sql.join(orderColumns, sql`, `)}`;
  return sql`(select coalesce(json_agg(round_row), '[]') from (${rows}) as round_row)`;
}

const getRoundsQuery = definePreparedQuery((database) => {
  const playerColumns = omit(getTableColumns(roundPlayers), ['roundId', 'playerIndex']);
  const scoreColumns = omit(getTableColumns(holeScores), ['roundId']);
  return database
    .select({
      ...getTableColumns(rounds),
      players: selectRoundRows<Player>(roundPlayers, playerColumns, [roundPlayers.playerIndex]),
      scores: selectRoundRows<HoleScore>(holeScores, scoreColumns, [
        holeScores.playOrderIndex,
        holeScores.playerId,
      ]),
    })
    .from(rounds)
    .where(matchAnyId(rounds.id))
    .prepare('select_rounds');
});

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
  return roundRows.map((round) => ({
    ...round,
    // PostgreSQL's JSON gives an instant with a UTC offset, which the domain's format does not allow.
    players: round.players.map((player) => ({
      ...player,
      finishedAt: player.finishedAt && new Date(player.finishedAt).toISOString(),
    })),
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
