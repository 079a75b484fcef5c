import { once } from 'node:events';

import type { WebSocket } from '@fastify/websocket';
import { socketGreetingSchema, SYNC_SOCKET_PATH, UNAUTHORIZED_CLOSE_CODE } from '@golf/domain/api';
import type { FastifyInstance } from 'fastify';

import type { RouteContext } from '../context.ts';
import { getUserVersion } from './change-log.ts';
import { sendSyncEvent, TRY_AGAIN_CLOSE_CODE, type SocketRegistry } from './socket-registry.ts';

export const MAX_SOCKET_MESSAGE_BYTES = 1024;
const GREETING_TIMEOUT_MS = 10_000;
const PING_INTERVAL_MS = 30_000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

/** Terminates `socket` when a ping stays unanswered, as it does when a phone loses signal. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, PING_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.on('close', () => clearInterval(timer));
}

export function registerSocketRoute(
  app: FastifyInstance,
  { authenticator, database }: RouteContext,
  socketRegistry: SocketRegistry,
): void {
  async function acceptSocket(socket: WebSocket): Promise<void> {
    const [message] = await once(socket, 'message', { signal: AbortSignal.timeout(GREETING_TIMEOUT_MS) });
    socket.once('message', () => socket.close(POLICY_VIOLATION_CLOSE_CODE, 'only the greeting is accepted'));
    const session = await authenticator.verifyToken(
      socketGreetingSchema.parse(JSON.parse(String(message))).token,
    );
    if (!session) return socket.close(UNAUTHORIZED_CLOSE_CODE);
    if (socket.readyState !== socket.OPEN) return;
    socketRegistry.addSocket(socket, session);
    startHeartbeat(socket);
    const { version } = await getUserVersion(database, session.userId);
    sendSyncEvent(socket, { version, scoreChange: null });
  }

  app.get(SYNC_SOCKET_PATH, { websocket: true }, (socket, request) => {
    acceptSocket(socket).catch((error: unknown) => {
      request.log.debug({ err: error }, 'socket greeting failed');
      socket.close(TRY_AGAIN_CLOSE_CODE);
    });
  });
}
