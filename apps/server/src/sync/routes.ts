import { pullEndpoint, pushEndpoint } from '@golf/domain/api';
import type { FastifyInstance } from 'fastify';

import type { RouteContext } from '../context.ts';
import { addEndpoint } from '../http/endpoints.ts';
import { pullChanges } from './pull.ts';
import { pushMutations } from './push.ts';

export function registerSyncRoutes(app: FastifyInstance, context: RouteContext): void {
  addEndpoint(app, pushEndpoint, async ({ mutations }, request) => {
    const { userId } = await context.authenticator.authenticateRequest(request);
    return { results: await pushMutations(context, userId, mutations) };
  });

  addEndpoint(app, pullEndpoint, async (pullRequest, request) => {
    const { userId } = await context.authenticator.authenticateRequest(request);
    return pullChanges(context, userId, pullRequest);
  });
}
