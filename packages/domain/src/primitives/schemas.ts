import { z } from 'zod';

/** Lower case only: PostgreSQL returns UUIDs in lower case, and ids are compared as strings. */
export const idSchema = z.uuid().lowercase();

/** A UTC instant in `Date.toISOString` format, so that string order equals time order. */
export const instantSchema = z.iso.datetime({ precision: 3 });

/** A `YYYY-MM-DD` day in the golfer's time zone. */
export const calendarDateSchema = z.iso.date();

/** Creates a schema for trimmed text of at most `maxLength` characters, which may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Keep it to ${maxLength} characters.`);
}
