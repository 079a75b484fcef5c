import { deleteAccountEndpoint, deletionStatusEndpoint, exportDataEndpoint } from '@golf/domain/account';
import { HOUR_MS } from '@golf/domain/primitives';
import type { FastifyInstance } from 'fastify';

import type { RouteContext } from '../context.ts';
import { addEndpoint } from '../http/endpoints.ts';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit.ts';
import { isAccountOpen } from './account-status.ts';
import { exportData } from './export-data.ts';
import { requestDeletion } from './request-deletion.ts';
import { registerWebPages } from './web-pages.ts';

const EXPORTS_PER_ACCOUNT: RateLimit = { name: 'exportData', maxCount: 20, windowMs: HOUR_MS };

export function registerAccountRoutes(app: FastifyInstance, context: RouteContext): void {
  const { authenticator, analytics, database } = context;

  addEndpoint(app, exportDataEndpoint, async ({ format }, request) => {
    const session = await authenticator.authenticateRequest(request);
    await enforceRateLimit(context, EXPORTS_PER_ACCOUNT, session.userId);
    const content = await exportData(context, session, format);
    analytics.captureEvent(session.userId, 'data_exported', { format });
    return { content };
  });

  addEndpoint(app, deleteAccountEndpoint, async (_body, request) => {
    const { email, tokenHash } = await authenticator.authenticateRequest(request);
    await requestDeletion(context, email);
    authenticator.evictSession(tokenHash);
    return {};
  });

  addEndpoint(app, deletionStatusEndpoint, async ({ userId }) => ({
    isDeleted: !(await isAccountOpen(database, userId)),
  }));

  // A scope of their own, so that no other route accepts a form body.
  void app.register((scope) => registerWebPages(scope, context));
}
