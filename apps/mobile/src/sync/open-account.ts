import type { Session } from '@golf/domain/api';
import type { Clock } from '@golf/domain/primitives';

import { createApiClient, type ApiClient } from '../services/api-client.ts';
import type { AccountStorage } from '../services/storage.ts';
import { openLocalStore, type LocalStore } from './local-store.ts';
import { createSyncClient, type SyncClient } from './sync-client.ts';

/** The signed-in account, with its data and its connection to the server. */
export interface OpenAccount extends Session {
  store: LocalStore;
  apiClient: ApiClient;
  syncClient: SyncClient;
}

interface AccountServices {
  accountStorage: AccountStorage;
  clock: Clock;
  createId(): string;
  serverUrl: string;
}

export function openAccount(
  { accountStorage, clock, createId, serverUrl }: AccountServices,
  session: Session,
): OpenAccount {
  const { userId, email, token } = session;
  const store = openLocalStore({
    rowStorage: accountStorage.openRowStorage(userId),
    userId,
    clock,
    createId,
  });
  const apiClient = createApiClient(serverUrl, token);
  return {
    userId,
    email,
    token,
    store,
    apiClient,
    syncClient: createSyncClient({ store, apiClient, clock }),
  };
}
