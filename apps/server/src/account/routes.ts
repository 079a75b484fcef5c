import { Readable } from 'node:stream';

import { deleteAccountEndpoint, deletionStatusEndpoint, exportDataEndpoint } from '@golf/domain/account';
import { HOUR_MS } from '@golf/domain/primitives';
import type { FastifyInstance } from 'fastify';

import type { RouteContext } from '../context.ts';
import { addEndpoint, parseRequestBody } from '../http/endpoints.ts';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit.ts';
import { isAccountOpen } from './account-status.ts';
import { generateExportResponse } from './export-data.ts';
import { requestDeletion } from './request-deletion.ts';
import { registerWebPages } from './web-pages.ts';

const EXPORTS_PER_ACCOUNT: RateLimit = { name: 'exportData', maxCount: 20, windowMs: HOUR_MS };

export function registerAccountRoutes(app: FastifyInstance, context: RouteContext): void {
  const { authenticator, analytics, database } = context;

  app.post(exportDataEndpoint.path, async (request, reply) => {
    const { format } = parseRequestBody(exportDataEndpoint, request);
    const session = await authenticator.authenticateRequest(request);
    await enforceRateLimit(context, EXPORTS_PER_ACCOUNT, session.userId);
    analytics.captureEvent(session.userId, 'data_exported', { format });
    // A failure while streaming closes the connection, so a phone never receives a partial export as valid JSON.
    const body = Readable.from(generateExportResponse(context, session, format));
    return reply.type('application/json; charset=utf-8').send(body);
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
