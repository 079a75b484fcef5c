import { z } from 'zod';

import { createTextSchema, idSchema } from '../primitives/index.ts';
import type { Endpoint } from '../sync/index.ts';

export const questionTextSchema = createTextSchema(1000).min(1, 'Type a question first.');

/** The question and its answer arrive by sync. Repeating an answered `messageId` does nothing. */
export const askCoachEndpoint = {
  path: '/v1/coach/ask',
  requestSchema: z.object({ messageId: idSchema, text: questionTextSchema }),
  responseSchema: z.object({}),
} satisfies Endpoint;
export type CoachQuestion = z.infer<typeof askCoachEndpoint.requestSchema>;

export const clearChatEndpoint = {
  path: '/v1/coach/clear-chat',
  requestSchema: z.object({}),
  responseSchema: z.object({}),
} satisfies Endpoint;

/** Names the outside providers that would receive the golfer's data. Null means that none is configured. */
export const coachProvidersEndpoint = {
  path: '/v1/coach/providers',
  requestSchema: z.object({}),
  responseSchema: z.object({ chat: z.string().nullable(), transcription: z.string().nullable() }),
} satisfies Endpoint;
export type CoachProviderNames = z.infer<typeof coachProvidersEndpoint.responseSchema>;

export const transcribeRecapEndpoint = {
  path: '/v1/coach/transcribe',
  requestSchema: z.object({ mediaKey: idSchema }),
  responseSchema: z.object({ text: z.string() }),
} satisfies Endpoint;
