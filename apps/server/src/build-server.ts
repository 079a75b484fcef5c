import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { MAX_REQUEST_BYTES } from '@golf/domain/api';
import { MINUTE_MS } from '@golf/domain/primitives';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import { registerAccountRoutes } from './account/routes.ts';
import { registerAdminRoutes } from './admin/routes.ts';
import { createAuthenticator } from './auth/authenticator.ts';
import { registerAuthRoutes } from './auth/routes.ts';
import { SESSION_REVOKED_CHANNEL } from './auth/sessions.ts';
import { registerCoachRoutes } from './coach/routes.ts';
import type { RouteContext, ServerDependencies } from './context.ts';
import { registerCourseRoutes } from './courses/routes.ts';
import { startNotificationListener } from './database/notifications.ts';
import { registerFriendRoutes } from './friends/routes.ts';
import { handleError } from './http/errors.ts';
import { registerHealthRoute } from './http/health.ts';
import { RequestLogController } from './http/request-log.ts';
import { registerMediaRoutes } from './media/routes.ts';
import { registerMembershipRoutes } from './membership/routes.ts';
import { registerPushRoutes } from './push/routes.ts';
import { registerReminderRoutes } from './reminders/routes.ts';
import { createJobContext } from './repositories.ts';
import { registerStrategyRoutes } from './strategy/routes.ts';
import { CHANGE_CHANNEL } from './sync/change-notifications.ts';
import { registerSyncRoutes } from './sync/routes.ts';
import { createSocketRegistry } from './sync/socket-registry.ts';
import { MAX_SOCKET_MESSAGE_BYTES, registerSocketRoute } from './sync/socket-route.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;

function registerRoutes(app: FastifyInstance, context: RouteContext): void {
  registerAccountRoutes(app, context);
  registerAdminRoutes(app, context);
  registerAuthRoutes(app, context);
  registerCoachRoutes(app, context);
  registerCourseRoutes(app, context);
  registerFriendRoutes(app, context);
  registerHealthRoute(app, context);
  registerMediaRoutes(app, context);
  registerMembershipRoutes(app, context);
  registerPushRoutes(app, context);
  registerReminderRoutes(app, context);
  registerStrategyRoutes(app, context);
  registerSyncRoutes(app, context);
}

export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { settings, database, logger } = dependencies;
  const authenticator = createAuthenticator(dependencies);
  const socketRegistry = createSocketRegistry();
  const context: RouteContext = { ...createJobContext(dependencies), authenticator };

  const loggerInstance: FastifyBaseLogger = logger;
  const app = Fastify({
    loggerInstance,
    logController: new RequestLogController(),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_REQUEST_BYTES,
  });
  app.setErrorHandler(handleError);
  await app.register(helmet);
  await app.register(rateLimit, { max: settings.requestsPerMinute, timeWindow: MINUTE_MS });
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  registerRoutes(app, context);
  registerSocketRoute(app, context, socketRegistry);

  const stopListener = await startNotificationListener({
    database,
    logger,
    handlersByChannel: {
      [CHANGE_CHANNEL]: socketRegistry.forwardChange,
      [SESSION_REVOKED_CHANNEL]: (tokenHash) => {
        authenticator.evictSession(tokenHash);
        socketRegistry.closeSession(tokenHash);
      },
    },
    onReconnect() {
      authenticator.evictAllSessions();
      socketRegistry.closeAllSockets();
    },
  });
  // A connection that never sends a request would otherwise block `app.close`.
  app.addHook('preClose', async () => {
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  });
  app.addHook('onClose', stopListener);
  return app;
}
