import { SYNC_SOCKET_PATH, syncEventSchema, UNAUTHORIZED_CLOSE_CODE } from '@golf/domain/api';

import { computeRetryDelayMs } from './retry-delay.ts';
import type { SyncClient } from './sync-client.ts';

/** Covers a missed notification, and a socket that died without closing. */
const POLL_INTERVAL_MS = 60_000;

/**
 * Feeds `syncClient` with live events. Each failed connection also triggers a sync, which is the polling
 * fallback on networks that block sockets. Returns a function that closes the socket.
 */
export function openSyncSocket(serverUrl: string, token: string, syncClient: SyncClient): () => void {
  let socket: WebSocket;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  const pollTimer = setInterval(syncClient.syncNow, POLL_INTERVAL_MS);

  function connectSocket(): void {
    socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + SYNC_SOCKET_PATH);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      const event = syncEventSchema.safeParse(JSON.parse(data));
      if (event.success) syncClient.handleEvent(event.data);
      else void syncClient.syncNow();
    };
    socket.onclose = ({ code }) => {
      failureCount += 1;
      void syncClient.syncNow();
      if (code !== UNAUTHORIZED_CLOSE_CODE)
        reconnectTimer = setTimeout(connectSocket, computeRetryDelayMs(failureCount));
    };
  }

  connectSocket();
  return () => {
    clearInterval(pollTimer);
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
