import { errorResponseSchema, type Endpoint } from '@golf/domain/sync';
import type { z } from 'zod';

/** Longer than the coach's own 30-second limit, so that the server's retry message arrives first. */
const REQUEST_TIMEOUT_MS = 40_000;

/** The server answered with an error. `message` is written for the golfer. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

/** No answer came from the server: no signal, a timeout, a captive portal or a proxy's error page. */
export class ConnectionError extends Error {
  constructor(cause: unknown) {
    super('Needs connection. Check your signal and try again.', { cause });
  }
}

export function parseErrorResponse(status: number, body: unknown): ApiError | ConnectionError {
  const errorBody = errorResponseSchema.safeParse(body);
  return errorBody.success
    ? new ApiError(status, errorBody.data.code, errorBody.data.message)
    : new ConnectionError(errorBody.error);
}

export interface ApiClient {
  /** Throws `ApiError` or `ConnectionError`. */
  callEndpoint<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
    endpoint: Endpoint<RequestSchema, ResponseSchema>,
    request: z.input<RequestSchema>,
  ): Promise<z.output<ResponseSchema>>;
}

export function createApiClient(serverUrl: string, token: string | null): ApiClient {
  async function postJson(path: string, body: unknown): Promise<{ status: number; body: unknown }> {
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(serverUrl + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
        body: JSON.stringify(body),
        signal: abortController.signal,
      });
      return { status: response.status, body: await response.json() };
    } catch (error) {
      throw new ConnectionError(error);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async callEndpoint(endpoint, request) {
      const { status, body } = await postJson(endpoint.path, request);
      if (status === 200) return endpoint.responseSchema.parse(body);
      throw parseErrorResponse(status, body);
    },
  };
}

/** Returns a sentence about `error` that a golfer can act on. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof ConnectionError
    ? error.message
    : 'Something went wrong. Try again.';
}
