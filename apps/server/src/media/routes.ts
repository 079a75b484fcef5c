import {
  deleteMediaEndpoint,
  downloadUrlEndpoint,
  findMediaSizeProblem,
  uploadUrlEndpoint,
} from '@golf/domain/media';
import { HOUR_MS, idSchema, MINUTE_MS } from '@golf/domain/primitives';
import type { FastifyInstance } from 'fastify';

import type { RouteContext } from '../context.ts';
import { addEndpoint } from '../http/endpoints.ts';
import { HttpError } from '../http/errors.ts';
import { enforceRateLimit } from '../http/rate-limit.ts';
import { requireMember } from '../membership/require-member.ts';
import { enqueueAnalysisOfUpload } from '../swings/analysis-queue.ts';
import { mediaReferenceSchema } from './media-store.ts';
import { enforceMediaQuota } from './quota.ts';
import { requireFilePath, sendMediaFile } from './send-media-file.ts';
import { createSignedPath, verifySignedQuery } from './signed-urls.ts';

const UPLOAD_LIMIT = { name: 'mediaUpload', maxCount: 120, windowMs: HOUR_MS };

const uploadRoute = {
  path: '/v1/media/upload',
  grantSchema: uploadUrlEndpoint.requestSchema.extend({ userId: idSchema }),
  lifetimeMs: 15 * MINUTE_MS,
};

/** A player requests ranges for as long as the golfer studies a clip, so this outlives an upload URL. */
const downloadRoute = { path: '/v1/media/download', grantSchema: mediaReferenceSchema, lifetimeMs: HOUR_MS };

function registerUploadRoutes(app: FastifyInstance, context: RouteContext): void {
  addEndpoint(app, uploadUrlEndpoint, async (upload, request) => {
    const { userId } = await requireMember(context, request);
    const sizeProblem = findMediaSizeProblem(upload.kind, upload.byteCount);
    if (sizeProblem) throw new HttpError(413, 'sizeRefused', sizeProblem);
    await enforceRateLimit(context, UPLOAD_LIMIT, userId);
    await enforceMediaQuota(context, { userId, mediaKey: upload.mediaKey }, upload.byteCount);
    return { path: createSignedPath(context, uploadRoute, { ...upload, userId }) };
  });

  // This scope has no body parser, so that the route can stream the request to disk.
  void app.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _payload, done) => done(null));
    scope.put(uploadRoute.path, async (request) => {
      const session = await context.authenticator.authenticateRequest(request);
      const { userId, mediaKey, ...expected } = verifySignedQuery(context, uploadRoute, request.query);
      if (userId !== session.userId) throw new HttpError(403, 'forbidden', 'You don’t have access to this.');
      // Other uploads can have finished since this URL was signed.
      await enforceMediaQuota(context, { userId, mediaKey }, expected.byteCount);
      try {
        await context.mediaStore.saveFile({ userId, mediaKey }, request.raw, expected);
      } catch (error) {
        // After a disk error, discard the rest. A client that sends its whole body before reading would hang.
        if (!(error instanceof HttpError)) request.raw.resume();
        throw error;
      }
      await enqueueAnalysisOfUpload(context, { userId, mediaKey });
      return {};
    });
  });
}

export function registerMediaRoutes(app: FastifyInstance, context: RouteContext): void {
  const { authenticator, mediaStore } = context;
  registerUploadRoutes(app, context);

  addEndpoint(app, downloadUrlEndpoint, async ({ mediaKey }, request) => {
    const { userId } = await authenticator.authenticateRequest(request);
    requireFilePath(mediaStore, { userId, mediaKey });
    return { path: createSignedPath(context, downloadRoute, { userId, mediaKey }) };
  });

  // The signature authorizes the read, whichever origin embeds the file.
  const helmet = { crossOriginResourcePolicy: { policy: 'cross-origin' } } as const;
  app.get(downloadRoute.path, { helmet }, async (request, reply) =>
    sendMediaFile(mediaStore, verifySignedQuery(context, downloadRoute, request.query), reply),
  );

  addEndpoint(app, deleteMediaEndpoint, async ({ mediaKey }, request) => {
    const { userId } = await authenticator.authenticateRequest(request);
    await mediaStore.deleteFile({ userId, mediaKey });
    return {};
  });
}
