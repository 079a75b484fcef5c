import { pullEndpoint, SYNC_EPOCH_CHANGED_CODE, type PullPage, type SyncEvent } from '@golf/domain/api';
import type { Clock } from '@golf/domain/primitives';
import { delay } from 'es-toolkit/promise/delay';

import { ApiError, ConnectionError, type ApiClient } from '../services/api-client.ts';
import type { LocalStore } from './local-store.ts';
import type { OutboxEntry } from './outbox.ts';
import { selectPushBatch, sendPushBatch } from './push-batch.ts';
import { startRestoreRecovery } from './restore-recovery.ts';
import { computeRetryDelayMs } from './retry-delay.ts';
import { StorageError } from './row-store.ts';
import { commitPullPage, commitPushResults, commitScoreChange } from './server-changes.ts';
import { reparseUnreadableDocuments } from './unreadable-documents.ts';

/** The outcome of the latest attempt to sync. */
export type SyncStatus = 'online' | 'offline' | 'unauthorized' | 'storageFull' | 'serverError';

export interface SyncClient {
  /** Syncs now, and from then on after every local write. */
  start(): void;
  stop(): void;
  /** Pushes and pulls without waiting for the backoff. Resolves when the attempt ends; `getStatus` has its outcome. */
  syncNow(): Promise<void>;
  handleEvent(event: SyncEvent): void;
  getStatus(): SyncStatus;
  subscribe(listener: () => void): () => void;
}

function getFailureStatus(error: unknown): SyncStatus {
  if (error instanceof ConnectionError) return 'offline';
  if (error instanceof StorageError) return 'storageFull';
  return error instanceof ApiError && error.statusCode === 401 ? 'unauthorized' : 'serverError';
}

/** Runs pushes, socket events and pulls for `store` in one serial loop. */
export function createSyncClient({
  store,
  apiClient,
  clock,
}: {
  store: LocalStore;
  apiClient: ApiClient;
  clock: Clock;
}): SyncClient {
  const listeners = new Set<() => void>();
  const queuedEvents: SyncEvent[] = [];
  let status: SyncStatus = 'online';
  let isPullNeeded = false;
  let isStopped = false;
  let failureCount = 0;
  let activeLoop: Promise<void> | null = null;
  /** The request for the page after the stored cursor. It resolves to null when it fails. */
  let prefetchedPage: Promise<PullPage | null> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromStore: (() => void) | undefined;

  function setStatus(nextStatus: SyncStatus): void {
    status = nextStatus;
    for (const listener of listeners) listener();
  }

  async function pushBatch(batch: OutboxEntry[]): Promise<void> {
    try {
      const { sentEntries, results } = await sendPushBatch(apiClient, store.getCheckpoint(), batch);
      if (isStopped) return;
      commitPushResults(store, sentEntries, results);
      isPullNeeded ||= results.some((result) => result.status === 'rejected');
      if (results.length < sentEntries.length)
        throw new Error(`the server processed ${results.length} of ${sentEntries.length} mutations`);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === SYNC_EPOCH_CHANGED_CODE)) throw error;
      await pullPage();
    }
  }

  function applyEvent({ version, scoreChange }: SyncEvent): void {
    if (isPullNeeded || version <= store.getCheckpoint().cursor) return;
    isPullNeeded = !scoreChange || !commitScoreChange(store, version, scoreChange, clock.getNow());
  }

  /** Stores `page` while the next page loads. */
  async function commitAndPrefetch(page: PullPage): Promise<void> {
    const { cursor, syncEpoch } = page;
    const nextPage = apiClient.callEndpoint(pullEndpoint, { cursor, syncEpoch }).catch(() => null);
    // Storing blocks the thread, so the request must be sent first.
    await delay(0);
    if (isStopped) return;
    commitPullPage(store, page, clock.getNow());
    prefetchedPage = nextPage;
  }

  async function pullPage(): Promise<void> {
    // A prefetched page can be older than the latest event, so another pull follows it.
    isPullNeeded = prefetchedPage !== null;
    const { cursor, syncEpoch } = store.getCheckpoint();
    const page =
      (await prefetchedPage) ?? (await apiClient.callEndpoint(pullEndpoint, { cursor, syncEpoch }));
    prefetchedPage = null;
    if (isStopped) return;
    const isServerRestored = cursor > 0 && page.syncEpoch !== syncEpoch;
    if (isServerRestored) startRestoreRecovery(store, page.syncEpoch, clock.getNow());
    else if (page.hasMore) await commitAndPrefetch(page);
    else commitPullPage(store, page, clock.getNow());
    isPullNeeded ||= isServerRestored || page.hasMore;
    if (!isPullNeeded) reparseUnreadableDocuments(store);
  }

  /** Performs the next unit of work. Returns false when there is none. */
  async function runStep(): Promise<boolean> {
    const batch = selectPushBatch(store.getOutbox());
    if (batch.length > 0) await pushBatch(batch);
    else if (queuedEvents.length > 0) queuedEvents.splice(0).forEach(applyEvent);
    else if (isPullNeeded || store.getOutbox().some((entry) => entry.appliedVersion !== null))
      await pullPage();
    else return false;
    return true;
  }

  async function runLoop(): Promise<void> {
    try {
      while ((await runStep()) && !isStopped) setStatus('online');
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      isPullNeeded = true;
      setStatus(getFailureStatus(error));
      if (status !== 'unauthorized') scheduleLoop(computeRetryDelayMs(failureCount));
    } finally {
      activeLoop = null;
    }
  }

  function startLoop(): Promise<void> {
    clearTimeout(timer);
    return isStopped ? Promise.resolve() : (activeLoop ??= runLoop());
  }

  function scheduleLoop(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(startLoop, delayMs);
  }

  function syncNow(): Promise<void> {
    isPullNeeded = true;
    return startLoop();
  }

  return {
    start() {
      isStopped = false;
      // Scheduled, so that a score tap renders before the request is prepared. A pending backoff is kept.
      unsubscribeFromStore = store.subscribe(() => failureCount === 0 && scheduleLoop(0));
      void syncNow();
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribeFromStore?.();
    },
    syncNow,
    handleEvent(event) {
      queuedEvents.push(event);
      void startLoop();
    },
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
