import { ConnectionError } from '../services/api-client.ts';
import type { SyncClient } from './sync-client.ts';

/** Syncs around a request that reads or writes the server's documents. Throws `ConnectionError` when it cannot. */
export async function requireSync(syncClient: SyncClient): Promise<void> {
  await syncClient.syncNow();
  if (syncClient.getStatus() !== 'online') throw new ConnectionError(syncClient.getStatus());
}
