import { z } from 'zod';

/** A JSON `POST` route, declared once for the server and the app. */
export interface Endpoint<
  RequestSchema extends z.ZodType = z.ZodType,
  ResponseSchema extends z.ZodType = z.ZodType,
> {
  path: string;
  requestSchema: RequestSchema;
  responseSchema: ResponseSchema;
}

/** The body of every error response. `message` is written for the golfer. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
