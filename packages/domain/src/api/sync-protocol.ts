import { z } from 'zod';

import { idSchema, instantSchema } from '../primitives/index.ts';
import { holeScoreSchema } from '../rounds/index.ts';
import { REJECTION_CODES, type Endpoint } from '../sync/index.ts';

export const MAX_PUSH_MUTATION_COUNT = 50;
export const MAX_REQUEST_BYTES = 1024 * 1024;

const versionSchema = z.int().min(0);

export const queuedMutationSchema = z.object({
  mutationId: idSchema,
  name: z.string().max(64),
  args: z.unknown(),
  occurredAt: instantSchema,
});
export type QueuedMutation = z.infer<typeof queuedMutationSchema>;

const mutationResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('applied'), mutationId: idSchema, version: versionSchema }),
  z.object({
    status: z.literal('rejected'),
    mutationId: idSchema,
    code: z.enum(REJECTION_CODES),
    message: z.string(),
  }),
]);
export type MutationResult = z.infer<typeof mutationResultSchema>;

/** How far a phone has pulled. */
const checkpointSchema = z.object({ cursor: versionSchema, syncEpoch: idSchema.nullable() });

/** Refuses a push whose `checkpoint` is from before a database restore. The phone must pull first. */
export const SYNC_EPOCH_CHANGED_CODE = 'syncEpochChanged';

/** `results` is shorter than `mutations` when the server stopped at a transient failure. */
export const pushEndpoint = {
  path: '/v1/sync/push',
  requestSchema: z.object({
    mutations: z
      .array(queuedMutationSchema)
      .min(1)
      .max(MAX_PUSH_MUTATION_COUNT, `Send at most ${MAX_PUSH_MUTATION_COUNT} changes at once.`),
    checkpoint: checkpointSchema.default({ cursor: 0, syncEpoch: null }),
  }),
  responseSchema: z.object({ results: z.array(mutationResultSchema) }),
} satisfies Endpoint;

const pullPageSchema = z.object({
  /** Differs from the request's after a database restore. The page then starts from version 0. */
  syncEpoch: idSchema,
  cursor: versionSchema,
  hasMore: z.boolean(),
  /** `document` is null when it was deleted or is no longer shared with the caller. */
  changes: z.array(z.object({ entityType: z.string(), entityId: idSchema, document: z.unknown() })),
});
export type PullPage = z.infer<typeof pullPageSchema>;

export const pullEndpoint = {
  path: '/v1/sync/pull',
  requestSchema: checkpointSchema,
  responseSchema: pullPageSchema,
} satisfies Endpoint;
export type PullRequest = z.infer<typeof pullEndpoint.requestSchema>;

export const SYNC_SOCKET_PATH = '/v1/sync/socket';
export const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The only message that a client sends. The token is not in the URL, which proxies log. */
export const socketGreetingSchema = z.object({ token: z.string().max(200) });

export const scoreChangeSchema = z.object({ roundId: idSchema, score: holeScoreSchema });
export type ScoreChange = z.infer<typeof scoreChangeSchema>;

/** Announces the account's `version`. With `scoreChange`, a client at `version - 1` needs no pull. */
export const syncEventSchema = z.object({
  version: versionSchema,
  scoreChange: scoreChangeSchema.nullable(),
});
export type SyncEvent = z.infer<typeof syncEventSchema>;
