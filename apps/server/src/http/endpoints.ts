import type { Endpoint } from '@golf/domain/sync';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';

import { HttpError } from './errors.ts';
import { enforceJsonLimits } from './json-limits.ts';

/** Returns the validated body of `request`, or throws a 400 or 413 error. */
export function parseRequestBody<RequestSchema extends z.ZodType>(
  { requestSchema }: Endpoint<RequestSchema>,
  request: FastifyRequest,
): z.output<RequestSchema> {
  enforceJsonLimits(request.body);
  const body = requestSchema.safeParse(request.body);
  if (!body.success)
    throw new HttpError(400, 'invalidRequest', body.error.issues[0]?.message ?? 'That request is not valid.');
  return body.data;
}

/** Serves `endpoint`. The response passes through its schema, which drops every undeclared field. */
export function addEndpoint<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
  app: FastifyInstance,
  endpoint: Endpoint<RequestSchema, ResponseSchema>,
  handleRequest: (body: z.output<RequestSchema>, request: FastifyRequest) => Promise<z.input<ResponseSchema>>,
): void {
  app.post(endpoint.path, async (request) =>
    endpoint.responseSchema.parse(await handleRequest(parseRequestBody(endpoint, request), request)),
  );
}
