import { pullEndpoint, pushEndpoint, SYNC_EPOCH_CHANGED_CODE } from '@golf/domain/api';
import type { FastifyInstance } from 'fastify';

import type { RouteContext } from '../context.ts';
import { addEndpoint } from '../http/endpoints.ts';
import { HttpError } from '../http/errors.ts';
import { recordEmptyOutbox } from '../membership/offline-allowance.ts';
import { verifyCheckpoint } from './change-log.ts';
import { pullChanges } from './pull.ts';
import { pushMutations } from './push.ts';

export function registerSyncRoutes(app: FastifyInstance, context: RouteContext): void {
  const { authenticator, database, clock } = context;

  addEndpoint(app, pushEndpoint, async ({ mutations, checkpoint }, request) => {
    const session = await authenticator.authenticateRequest(request);
    if (!(await verifyCheckpoint(database, session.userId, checkpoint)))
      throw new HttpError(409, SYNC_EPOCH_CHANGED_CODE, 'Your account needs to sync first.');
    return { results: await pushMutations(context, session, mutations) };
  });

  addEndpoint(app, pullEndpoint, async (checkpoint, request) => {
    const session = await authenticator.authenticateRequest(request);
    const page = await pullChanges(context, session.userId, checkpoint);
    // A phone pushes its whole outbox before it pulls, unless a database restore made the server refuse the push.
    const isAfterRestore = checkpoint.cursor > 0 && checkpoint.syncEpoch !== page.syncEpoch;
    if (!isAfterRestore) await recordEmptyOutbox(database, session, clock.getNow());
    return page;
  });
}
