import { UNAUTHORIZED_CLOSE_CODE, type SyncEvent } from '@golf/domain/api';
import type { WebSocket } from '@fastify/websocket';

import type { VerifiedSession } from '../auth/authenticator.ts';
import { parseChangeNotification } from './change-notifications.ts';

const MAX_SOCKETS_PER_ACCOUNT = 10;
export const TRY_AGAIN_CLOSE_CODE = 1013;

interface Connection {
  socket: WebSocket;
  tokenHash: string;
}

/** The authenticated sockets of one server instance. */
export interface SocketRegistry {
  addSocket(socket: WebSocket, session: VerifiedSession): void;
  forwardChange(payload: string): void;
  closeSession(tokenHash: string): void;
  closeAllSockets(): void;
}

export function sendSyncEvent(socket: WebSocket, event: SyncEvent): void {
  socket.send(JSON.stringify(event));
}

export function createSocketRegistry(): SocketRegistry {
  const connectionsByUserId = new Map<string, Set<Connection>>();

  function listConnections(): Connection[] {
    return [...connectionsByUserId.values()].flatMap((connections) => [...connections]);
  }

  return {
    addSocket(socket, { userId, tokenHash }) {
      const connections = connectionsByUserId.get(userId) ?? new Set();
      if (connections.size >= MAX_SOCKETS_PER_ACCOUNT)
        return socket.close(TRY_AGAIN_CLOSE_CODE, `at most ${MAX_SOCKETS_PER_ACCOUNT} sockets per account`);
      const connection = { socket, tokenHash };
      connectionsByUserId.set(userId, connections.add(connection));
      socket.on('close', () => {
        connections.delete(connection);
        if (connections.size === 0) connectionsByUserId.delete(userId);
      });
    },
    forwardChange(payload) {
      const { versionsByUserId, scoreChange } = parseChangeNotification(payload);
      for (const [userId, version] of Object.entries(versionsByUserId)) {
        for (const { socket } of connectionsByUserId.get(userId) ?? [])
          sendSyncEvent(socket, { version, scoreChange });
      }
    },
    closeSession(revokedTokenHash) {
      for (const { socket, tokenHash } of listConnections()) {
        if (tokenHash === revokedTokenHash) socket.close(UNAUTHORIZED_CLOSE_CODE);
      }
    },
    closeAllSockets() {
      for (const { socket } of listConnections()) socket.close(TRY_AGAIN_CLOSE_CODE);
    },
  };
}
