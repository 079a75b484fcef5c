import { MEGABYTE } from '@golf/domain/media';
import { sumBy } from 'es-toolkit';

import type { ServerDependencies } from '../context.ts';
import { HttpError } from '../http/errors.ts';
import type { MediaReference } from './media-store.ts';

const GIGABYTE = 1024 * MEGABYTE;
const MAX_ACCOUNT_GIGABYTES = 10;
/** Uploads leave this much of the volume free, so that a worker can still store the replay of a swing. */
const VOLUME_RESERVE_BYTES = 100 * MEGABYTE;

/**
 * Throws a 413 error when storing `byteCount` bytes under `mediaKey` would exceed the quota of `userId`, and a
 * 507 error, which a phone retries, when the volume has no room for them.
 */
export async function enforceMediaQuota(
  { mediaStore, logger }: ServerDependencies,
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

  const freeByteCount = await mediaStore.getFreeByteCount();
  if (freeByteCount < byteCount + VOLUME_RESERVE_BYTES) {
    const error = new HttpError(
      507,
      'serverStorageFull',
      'We can’t take uploads right now. Try again later.',
    );
    logger.error({ err: error, freeByteCount }, 'media volume is full');
    throw error;
  }
}
