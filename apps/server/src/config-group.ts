import { z } from 'zod';

/** Parses variables that work only together. Returns null when `config` sets none of them, and throws when it sets only some. */
export function parseConfigGroup<Schema extends z.ZodObject>(
  schema: Schema,
  config: object,
): z.output<Schema> | null {
  if (!Object.keys(schema.shape).some((name) => name in config)) return null;
  const result = schema.safeParse(config);
  if (!result.success) throw new Error(`Incomplete configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
