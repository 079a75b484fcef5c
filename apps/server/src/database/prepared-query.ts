import { hash } from 'node:crypto';

import { DrizzleQueryError, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { mapValues, memoize, snakeCase } from 'es-toolkit';
import type { QueryResult, QueryResultRow } from 'pg';

import type { Queryable } from './database.ts';

/**
 * Returns a getter that calls `prepareQuery` once for each pool or connection. On the path of a score,
 * building and planning a query cost more than running it.
 */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Queryable) => Query,
): (database: Queryable) => Query {
  const queriesByDatabase = new WeakMap<Queryable, Query>();
  return (database) => {
    const query = queriesByDatabase.get(database) ?? prepareQuery(database);
    queriesByDatabase.set(database, query);
    return query;
  };
}

const getStatementName = memoize((text: string) => hash('sha1', text));

/** Runs SQL that Drizzle does not build. Each connection prepares `text` once, so it must not contain values. */
export async function runPreparedStatement<Row extends QueryResultRow>(
  database: Queryable,
  text: string,
  values: unknown[] = [],
): Promise<QueryResult<Row>> {
  return database.$client.query<Row>({ name: getStatementName(text), text }, values).catch((error: Error) => {
    throw new DrizzleQueryError(text, values, error);
  });
}

/**
 * Matches `column` against the placeholder `ids`. The subquery hides the array's length from the planner, which
 * otherwise plans a prepared query again at every execution with a short array.
 */
export function matchAnyId(column: PgColumn): SQL {
  return sql`${column} = any(array(select unnest(${sql.placeholder('ids')}::uuid[])))`;
}

/** Selects whole rows of `table` from the placeholder `rowsJson`, so that one prepared insert takes any number. */
export function selectJsonRows(table: PgTable): SQL {
  const definitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`,
  );
  return sql`select * from json_to_recordset(${sql.placeholder('rowsJson')}) as (${sql.raw(definitions.join())})`;
}

/** Returns the `set` of an upsert that takes each of `columns` from the proposed row. */
export function getExcludedValues(columns: Record<string, unknown>): Record<string, SQL> {
  return mapValues(columns, (_column, key) => sql`excluded.${sql.identifier(snakeCase(key))}`);
}
