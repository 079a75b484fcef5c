import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Readable } from 'node:stream';

import { MEDIA_KIND_LABELS, type MediaKind } from '@golf/domain/media';
import { idSchema } from '@golf/domain/primitives';
import { fileTypeFromFile } from 'file-type';
import { z } from 'zod';

import { HttpError } from '../http/errors.ts';

export const mediaReferenceSchema = z.object({ userId: idSchema, mediaKey: idSchema });
export type MediaReference = z.infer<typeof mediaReferenceSchema>;

interface ExpectedContent {
  kind: MediaKind;
  byteCount: number;
}

/** Stores each account's files in a directory of its own, so a `mediaKey` never reaches another account's file. */
export interface MediaStore {
  /** Streams `content` to disk. Throws an `HttpError`, and keeps nothing, unless it matches `expected`. */
  saveFile(reference: MediaReference, content: Readable, expected: ExpectedContent): Promise<void>;
  hasFile(reference: MediaReference): boolean;
  /** Returns an absolute path. The file may not exist. */
  getFilePath(reference: MediaReference): string;
  deleteFile(reference: MediaReference): Promise<void>;
  deleteAccountFiles(userId: string): Promise<void>;
}

/** An MP4 or WebM container is detected as video even when it holds only sound. */
const CONTENT_TYPES: Record<MediaKind, string[]> = {
  video: ['video/mp4', 'video/quicktime', 'video/x-m4v', 'video/3gpp', 'video/webm', 'video/matroska'],
  audio: ['audio/x-m4a', 'audio/mp4', 'audio/wav', 'video/mp4', 'video/webm'],
  photo: ['image/jpeg', 'image/png', 'image/webp'],
};

/** Yields `content`, and throws once it is known not to be `expectedByteCount` long. */
async function* readExactBytes(content: Readable, expectedByteCount: number): AsyncGenerator<Buffer> {
  let byteCount = 0;
  // A destroyed request could not receive the error response.
  for await (const chunk of content.iterator({ destroyOnReturn: false })) {
    byteCount += chunk.length;
    if (byteCount > expectedByteCount)
      throw new HttpError(413, 'sizeMismatch', 'That file is larger than expected.');
    yield chunk;
  }
  if (byteCount < expectedByteCount)
    throw new HttpError(400, 'sizeMismatch', 'Only part of that file arrived. Try again.');
}

async function checkContentType(filePath: string, kind: MediaKind): Promise<void> {
  const fileType = await fileTypeFromFile(filePath);
  if (!fileType || !CONTENT_TYPES[kind].includes(fileType.mime))
    throw new HttpError(415, 'unsupportedType', `That file isn’t a ${MEDIA_KIND_LABELS[kind]} we can open.`);
}

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  // Parsing the ids prevents a path outside `rootDirectory`.
  const getAccountDirectory = (userId: string): string => resolve(rootDirectory, idSchema.parse(userId));
  const getFilePath = ({ userId, mediaKey }: MediaReference): string =>
    join(getAccountDirectory(userId), idSchema.parse(mediaKey));

  return {
    getFilePath,
    hasFile: (reference) => existsSync(getFilePath(reference)),
    async saveFile(reference, content, { kind, byteCount }) {
      const temporaryPath = `${getFilePath(reference)}.${randomUUID()}.partial`;
      await mkdir(getAccountDirectory(reference.userId), { recursive: true });
      try {
        await writeFile(temporaryPath, readExactBytes(content, byteCount), { flush: true });
        await checkContentType(temporaryPath, kind);
        await rename(temporaryPath, getFilePath(reference));
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    deleteFile: (reference) => rm(getFilePath(reference), { force: true }),
    deleteAccountFiles: (userId) => rm(getAccountDirectory(userId), { recursive: true, force: true }),
  };
}
