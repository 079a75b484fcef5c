import { basename, dirname } from 'node:path';

import send from '@fastify/send';
import type { FastifyReply } from 'fastify';
import { fileTypeFromFile } from 'file-type';

import { HttpError } from '../http/errors.ts';
import type { MediaReference, MediaStore } from './media-store.ts';

/** Returns the path of the file `reference`, or throws a 404 error. */
export function requireFilePath(mediaStore: MediaStore, reference: MediaReference): string {
  if (!mediaStore.hasFile(reference))
    throw new HttpError(404, 'notFound', 'That file hasn’t been uploaded yet, or was deleted.');
  return mediaStore.getFilePath(reference);
}

/** Sends the file `reference`, honoring range requests. The caller has authorized the read. */
export async function sendMediaFile(
  mediaStore: MediaStore,
  reference: MediaReference,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const filePath = requireFilePath(mediaStore, reference);
  const fileType = await fileTypeFromFile(filePath);
  const { statusCode, headers, stream } = await send(reply.request.raw, basename(filePath), {
    root: dirname(filePath),
    cacheControl: false,
    contentType: false,
  });
  return reply
    .code(statusCode)
    .headers({ 'content-type': fileType?.mime, 'cache-control': 'private, no-store', ...headers })
    .send(stream);
}
