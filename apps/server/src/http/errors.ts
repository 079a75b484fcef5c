import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A refusal with a status code. `message` is shown to the golfer. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

/** Sends every failure as `{ code, message }`, and hides the details of unexpected ones. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { statusCode = 500, code = 'refused', message } = error;
  if (error instanceof HttpError || statusCode < 500) return reply.code(statusCode).send({ code, message });
  request.log.error({ err: error }, 'request failed');
  return reply
    .code(500)
    .send({ code: 'serverError', message: 'Something went wrong on our side. Try again.' });
}
