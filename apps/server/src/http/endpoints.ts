import type { Endpoint } from '@golf/domain/sync';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';

import { HttpError } from './errors.ts';
import { enforceJsonLimits } from './json-limits.ts';

/** Serves `endpoint`. The response passes through its schema, which drops every undeclared field. */
export function addEndpoint<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
  app: FastifyInstance,
  endpoint: Endpoint<RequestSchema, ResponseSchema>,
  handleRequest: (body: z.output<RequestSchema>, request: FastifyRequest) => Promise<z.input<ResponseSchema>>,
): void {
  app.post(endpoint.path, async (request) => {
    enforceJsonLimits(request.body);
    const body = endpoint.requestSchema.safeParse(request.body);
    if (!body.success)
      throw new HttpError(
        400,
        'invalidRequest',
        body.error.issues[0]?.message ?? 'That request is not valid.',
      );
    return endpoint.responseSchema.parse(await handleRequest(body.data, request));
  });
}
