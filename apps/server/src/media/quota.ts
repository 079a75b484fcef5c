import { MEGABYTE } from '@golf/domain/media';
import { sumBy } from 'es-toolkit';

import { HttpError } from '../http/errors.ts';
import type { MediaReference, MediaStore } from './media-store.ts';

const GIGABYTE = 1024 * MEGABYTE;
const MAX_ACCOUNT_GIGABYTES = 10;

/** Throws a 413 error when storing `byteCount` bytes under `mediaKey` would exceed the quota of `userId`. */
export async function enforceMediaQuota(
  mediaStore: MediaStore,
  { userId, mediaKey }: MediaReference,
  byteCount: number,
): Promise<void> {
  const files = await mediaStore.listAccountFiles(userId);
  const otherFiles = files.filter(({ fileName }) => fileName !== mediaKey);
  if (sumBy(otherFiles, (file) => file.byteCount) + byteCount > MAX_ACCOUNT_GIGABYTES * GIGABYTE)
    throw new HttpError(
      413,
      'quotaExceeded',
      `Your ${MAX_ACCOUNT_GIGABYTES} GB of storage is full. Delete a few old swings, then try again.`,
    );
}
