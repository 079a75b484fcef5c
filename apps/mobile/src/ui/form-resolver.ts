import { toNestErrors } from '@hookform/resolvers';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/**
 * Validates a form with `schema`, and reports each field's first issue.
 * Metro resolves `@hookform/resolvers/zod` as CommonJS, which would bundle react-hook-form a second time.
 */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const fieldErrors = result.error.issues.map(
      ({ path, code, message }) => [path.join('.'), { type: code, message }] as const,
    );
    const firstErrors = uniqBy(fieldErrors, ([fieldName]) => fieldName);
    return { values: {}, errors: toNestErrors(Object.fromEntries(firstErrors), options) };
  };
}
