import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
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

interface StoredFile {
  /** A media key, or the temporary name of an upload that is running or was interrupted by a crash. */
  fileName: string;
  byteCount: number;
  modifiedAt: Date;
}

/** Stores each account's files in a directory of its own, so a `mediaKey` never reaches another account's file. */
export interface MediaStore {
  /** Streams `content` to disk. Throws an `HttpError`, and keeps nothing, unless it matches `expected`. */
  saveFile(reference: MediaReference, content: Readable, expected: ExpectedContent): Promise<void>;
  hasFile(reference: MediaReference): boolean;
  /** Returns an absolute path. The file may not exist. */
  getFilePath(reference: MediaReference): string;
  deleteFile(reference: MediaReference): Promise<void>;
  listAccountFiles(userId: string): Promise<StoredFile[]>;
  deleteMatchingFiles(userId: string, isMatch: (file: StoredFile) => boolean): Promise<void>;
  deleteAccountFiles(userId: string): Promise<void>;
  /** Returns the free space of the whole volume. */
  getFreeByteCount(): Promise<number>;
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

  async function listAccountFiles(userId: string): Promise<StoredFile[]> {
    const directory = getAccountDirectory(userId);
    const fileNames = existsSync(directory) ? await readdir(directory) : [];
    // `stat` rejects for a file that a concurrent request has renamed or deleted.
    const results = await Promise.allSettled(
      fileNames.map(async (fileName) => {
        const { size, mtime } = await stat(join(directory, fileName));
        return { fileName, byteCount: size, modifiedAt: mtime };
      }),
    );
    return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  }

  return {
    getFilePath,
    listAccountFiles,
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
    async deleteMatchingFiles(userId, isMatch) {
      for (const { fileName } of (await listAccountFiles(userId)).filter(isMatch))
        await rm(join(getAccountDirectory(userId), fileName), { force: true });
    },
    deleteAccountFiles: (userId) => rm(getAccountDirectory(userId), { recursive: true, force: true }),
    async getFreeByteCount() {
      await mkdir(rootDirectory, { recursive: true });
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
