import { HttpError } from './errors.ts';

const MAX_JSON_DEPTH = 20;
const MAX_JSON_VALUE_COUNT = 10_000;

/**
 * Throws a 413 error when `body` is nested too deeply or has too many values. A schema is no protection,
 * because zod validates every element of an array before its length.
 */
export function enforceJsonLimits(body: unknown): void {
  let valueCount = 0;

  function visitValue(value: unknown, depth: number): void {
    valueCount += 1;
    if (depth > MAX_JSON_DEPTH)
      throw new HttpError(
        413,
        'nestedTooDeeply',
        `A request can be nested ${MAX_JSON_DEPTH} levels deep at most.`,
      );
    if (valueCount > MAX_JSON_VALUE_COUNT)
      throw new HttpError(413, 'tooManyValues', `A request can hold ${MAX_JSON_VALUE_COUNT} values at most.`);
    if (typeof value !== 'object' || value === null) return;
    for (const child of Object.values(value)) visitValue(child, depth + 1);
  }

  visitValue(body, 0);
}
