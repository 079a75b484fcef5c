import { APICallError } from 'ai';

import { HttpError } from '../../http/errors.ts';

export interface ProviderOptions<Model> {
  name: string;
  model: Model;
  timeoutMs: number;
}

/** A failed call to a provider. It keeps no `cause`, because the library's errors quote the golfer's text. */
export class ProviderError extends HttpError {
  /** The error's type, and the provider's status code if there is one. Safe to log. */
  readonly reason: string;

  constructor(statusCode: number, message: string, reason: string) {
    super(statusCode, 'coachUnavailable', message);
    this.reason = reason;
  }
}

/** Runs `sendRequests` under one deadline of `timeoutMs`. Every failure becomes a `ProviderError`. */
export async function callProvider<Result>(
  timeoutMs: number,
  sendRequests: (abortSignal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const abortSignal = AbortSignal.timeout(timeoutMs);
  try {
    return await sendRequests(abortSignal);
  } catch (error) {
    if (abortSignal.aborted)
      throw new ProviderError(504, 'The coach took too long to answer. Try again.', 'timeout');
    const statusCode = APICallError.isInstance(error) ? error.statusCode : undefined;
    const reason = `${error instanceof Error ? error.name : typeof error}, statusCode ${statusCode}`;
    throw statusCode === 429
      ? new ProviderError(503, 'The coach is busy right now. Try again in a minute.', reason)
      : new ProviderError(502, 'The coach couldn’t answer just now. Try again.', reason);
  }
}
