import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/services.ts';
import type { OpenAccount } from './open-account.ts';
import { openSyncSocket } from './sync-socket.ts';

/** Syncs `account` on launch, on foreground and on reconnection. The socket is closed in the background. */
export function useSyncLifecycle({ syncClient, token }: OpenAccount): void {
  const { serverUrl, networkMonitor } = useServices();
  useEffect(() => {
    syncClient.start();
    let closeSocket = openSyncSocket(serverUrl, token, syncClient);

    function restartConnection(): void {
      closeSocket();
      if (AppState.currentState !== 'background') closeSocket = openSyncSocket(serverUrl, token, syncClient);
      void syncClient.syncNow();
    }

    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => state !== 'inactive' && restartConnection(),
    );
    const unsubscribeFromNetwork = networkMonitor.subscribeToReconnect(restartConnection);
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      closeSocket();
      syncClient.stop();
    };
  }, [syncClient, token, serverUrl, networkMonitor]);
}
