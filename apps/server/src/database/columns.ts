import { sql } from 'drizzle-orm';
import { check, customType, type AnyPgColumn, type CheckBuilder } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that reads and writes the domain's ISO instants. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Creates the constraint `name`, which keeps `column` from `minimum` to `maximum` inclusive. */
export function createRangeCheck(
  name: string,
  column: AnyPgColumn,
  minimum: number,
  maximum: number,
): CheckBuilder {
  return check(name, sql`${column} between ${minimum} and ${maximum}`.inlineParams());
}
