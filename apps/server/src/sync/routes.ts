import { pullEndpoint, pushEndpoint, SYNC_EPOCH_CHANGED_CODE } from '@golf/domain/api';
import type { FastifyInstance } from 'fastify';

import type { RouteContext } from '../context.ts';
import { addEndpoint } from '../http/endpoints.ts';
import { HttpError } from '../http/errors.ts';
import { verifyCheckpoint } from './change-log.ts';
import { pullChanges } from './pull.ts';
import { pushMutations } from './push.ts';

export function registerSyncRoutes(app: FastifyInstance, context: RouteContext): void {
  addEndpoint(app, pushEndpoint, async ({ mutations, checkpoint }, request) => {
    const { userId } = await context.authenticator.authenticateRequest(request);
    if (!(await verifyCheckpoint(context.database, userId, checkpoint)))
      throw new HttpError(409, SYNC_EPOCH_CHANGED_CODE, 'Your account needs to sync first.');
    return { results: await pushMutations(context, userId, mutations) };
  });

  addEndpoint(app, pullEndpoint, async (pullRequest, request) => {
    const { userId } = await context.authenticator.authenticateRequest(request);
    return pullChanges(context, userId, pullRequest);
  });
}
