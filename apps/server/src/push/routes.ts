import { registerPushTokenEndpoint } from '@golf/domain/notifications';
import { and, eq, ne } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { RouteContext } from '../context.ts';
import { addEndpoint } from '../http/endpoints.ts';
import { pushTokens } from './tables.ts';

export function registerPushRoutes(app: FastifyInstance, { authenticator, database }: RouteContext): void {
  // A session has one token, and a token moves to whichever session registered it last.
  addEndpoint(app, registerPushTokenEndpoint, async ({ pushToken }, request) => {
    const { tokenHash: sessionTokenHash } = await authenticator.authenticateRequest(request);
    await database
      .delete(pushTokens)
      .where(and(eq(pushTokens.sessionTokenHash, sessionTokenHash), ne(pushTokens.pushToken, pushToken)));
    await database
      .insert(pushTokens)
      .values({ pushToken, sessionTokenHash })
      .onConflictDoUpdate({ target: pushTokens.pushToken, set: { sessionTokenHash } });
    return {};
  });
}
