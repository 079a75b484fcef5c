import { MEDIA_KINDS, uploadUrlEndpoint, URL_EXPIRED_CODE } from '@golf/domain/media';
import { z } from 'zod';

import { ApiError, ConnectionError, parseErrorResponse } from '../services/api-client.ts';
import type { FileUploadOptions, MediaFiles } from '../services/media.ts';
import type { OpenAccount } from './open-account.ts';

export const queuedUploadSchema = z.object({
  mediaKey: z.string(),
  kind: z.enum(MEDIA_KINDS),
  fileName: z.string(),
  byteCount: z.number(),
  /** Set when the server refused the file. It is then sent again only on request. */
  errorMessage: z.string().nullable(),
});
export type QueuedUpload = z.infer<typeof queuedUploadSchema>;

export interface UploadContext {
  account: Pick<OpenAccount, 'userId' | 'token' | 'apiClient' | 'store'>;
  services: { mediaFiles: MediaFiles; serverUrl: string; createId(): string };
}

/** Sends `upload` to a newly signed URL. Throws `ApiError` or `ConnectionError`. */
export async function transferUpload(
  { account, services }: UploadContext,
  { mediaKey, kind, byteCount, fileName }: QueuedUpload,
  options: Pick<FileUploadOptions, 'signal' | 'onProgress'>,
): Promise<void> {
  const { path } = await account.apiClient.callEndpoint(uploadUrlEndpoint, { mediaKey, kind, byteCount });
  const headers = { authorization: `Bearer ${account.token}`, 'content-type': 'application/octet-stream' };
  const { status, body } = await services.mediaFiles
    .uploadFile({ userId: account.userId, fileName }, { ...options, url: services.serverUrl + path, headers })
    // A captive portal's page has status 200 too, so only a JSON body counts as the server's answer.
    .then((response) => ({ status: response.status, body: JSON.parse(response.body) }))
    .catch((error: unknown) => Promise.reject(new ConnectionError(error)));
  if (status !== 200) throw parseErrorResponse(status, body);
}

/** Whether sending the same file again cannot succeed until the golfer acts. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.code === URL_EXPIRED_CODE) return false;
  return error.statusCode < 500 && ![401, 408, 429].includes(error.statusCode);
}
