import { MAX_PUSH_MUTATION_COUNT, pushEndpoint, type MutationResult } from '@golf/domain/api';

import { ApiError, type ApiClient } from '../services/api-client.ts';
import type { SyncCheckpoint } from './local-store.ts';
import { isAwaitingPush, MAX_BATCH_CHARACTER_COUNT, type OutboxEntry } from './outbox.ts';

/** Bad Request and Content Too Large: the same body would be refused again. */
const INVALID_BODY_STATUS_CODES = [400, 413];
const INVALID_BODY_RESULT = {
  status: 'rejected',
  code: 'invalid',
  message: 'This contains a value that can’t be saved.',
} as const;

export function selectPushBatch(outbox: readonly OutboxEntry[]): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let characterCount = 0;
  for (const entry of outbox.filter(isAwaitingPush).slice(0, MAX_PUSH_MUTATION_COUNT)) {
    characterCount += JSON.stringify(entry.mutation).length;
    if (batch.length > 0 && characterCount > MAX_BATCH_CHARACTER_COUNT) break;
    batch.push(entry);
  }
  return batch;
}

/**
 * Pushes `batch`, halving it while the server refuses the body. A single mutation whose body is refused gets
 * a rejection, so that it cannot block the outbox.
 */
export async function sendPushBatch(
  apiClient: ApiClient,
  checkpoint: SyncCheckpoint,
  batch: OutboxEntry[],
): Promise<{ sentEntries: OutboxEntry[]; results: MutationResult[] }> {
  const mutations = batch.map((entry) => entry.mutation);
  try {
    const { results } = await apiClient.callEndpoint(pushEndpoint, { mutations, checkpoint });
    return { sentEntries: batch, results };
  } catch (error) {
    if (!(error instanceof ApiError && INVALID_BODY_STATUS_CODES.includes(error.statusCode))) throw error;
    if (batch.length > 1)
      return sendPushBatch(apiClient, checkpoint, batch.slice(0, Math.ceil(batch.length / 2)));
    return {
      sentEntries: batch,
      results: mutations.map(({ mutationId }) => ({ ...INVALID_BODY_RESULT, mutationId })),
    };
  }
}
