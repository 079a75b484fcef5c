import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { mapValues, snakeCase } from 'es-toolkit';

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
