import { requestCodeEndpoint, signOutEndpoint, verifyCodeEndpoint, whoamiEndpoint } from '@golf/domain/api';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { RouteContext } from '../context.ts';
import { addEndpoint } from '../http/endpoints.ts';
import { createSession, revokeSessions } from './sessions.ts';
import { consumeSignInCode, sendSignInCode } from './sign-in-codes.ts';
import { sessions } from './tables.ts';

export function registerAuthRoutes(app: FastifyInstance, context: RouteContext): void {
  const { authenticator, database, clock } = context;

  addEndpoint(app, requestCodeEndpoint, async ({ email }, request) => {
    await sendSignInCode(context, email, request.ip);
    return {};
  });

  addEndpoint(app, verifyCodeEndpoint, async ({ email, code }) => {
    await consumeSignInCode(context, email, code);
    return createSession(database, email, clock.getNow());
  });

  addEndpoint(app, whoamiEndpoint, (_body, request) => authenticator.authenticateRequest(request));

  addEndpoint(app, signOutEndpoint, async (_body, request) => {
    const { tokenHash } = await authenticator.authenticateRequest(request);
    await revokeSessions(database, eq(sessions.tokenHash, tokenHash));
    authenticator.evictSession(tokenHash);
    return {};
  });
}
