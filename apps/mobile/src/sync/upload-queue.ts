import { findMediaSizeProblem, type MediaKind } from '@golf/domain/media';
import { z } from 'zod';

import type { LocalValue } from './local-values.ts';
import { computeRetryDelayMs } from './retry-delay.ts';
import { StorageError } from './row-store.ts';
import {
  isPermanentRefusal,
  queuedUploadSchema,
  transferUpload,
  type QueuedUpload,
  type UploadContext,
} from './upload-transfer.ts';

export const queuedUploadsValue: LocalValue<QueuedUpload[]> = {
  key: 'queuedUploads',
  schema: z.array(queuedUploadSchema),
  defaultValue: [],
};

/** A file could not be queued. `message` is written for the golfer. */
export class UploadError extends Error {}

export interface UploadState extends QueuedUpload {
  status: 'uploading' | 'offline' | 'failed';
  /** From 0 to 1. */
  progress: number;
}

/** Sends files one at a time. Each stays on the phone, across restarts, until the server confirms it. */
export interface UploadQueue {
  /** Copies the file at `uri` and returns its new media key. Throws `UploadError`. */
  enqueueUpload(file: { uri: string; kind: MediaKind }): Promise<string>;
  retryUpload(mediaKey: string): void;
  /** Stops the upload and deletes the phone's copy. Does nothing once it is confirmed. */
  cancelUpload(mediaKey: string): Promise<void>;
  /** The unconfirmed uploads. The array keeps its identity until one of them changes. */
  getUploads(): readonly UploadState[];
  subscribe(listener: () => void): () => void;
  /** Sends what is waiting, without waiting for the backoff. */
  start(): void;
  stop(): void;
}

export function createUploadQueue(context: UploadContext): UploadQueue {
  const { store, userId } = context.account;
  const { mediaFiles, createId } = context.services;
  const listeners = new Set<() => void>();
  let transfer: { mediaKey: string; progress: number; abortController: AbortController } | null = null;
  let failureCount = 0;
  let isStopped = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let states = computeStates();

  function readUploads(): QueuedUpload[] {
    return store.getLocalValue(queuedUploadsValue);
  }

  function computeStates(): UploadState[] {
    const pendingStatus = failureCount > 0 && !transfer?.progress ? 'offline' : 'uploading';
    return readUploads().map((upload) => ({
      ...upload,
      status: upload.errorMessage === null ? pendingStatus : 'failed',
      progress: transfer?.mediaKey === upload.mediaKey ? transfer.progress : 0,
    }));
  }

  function publishStates(): void {
    states = computeStates();
    for (const listener of listeners) listener();
  }

  function writeUploads(uploads: QueuedUpload[]): void {
    store.setLocalValue(queuedUploadsValue, uploads);
    publishStates();
  }

  function setErrorMessage(mediaKey: string, errorMessage: string | null): void {
    writeUploads(
      readUploads().map((upload) => (upload.mediaKey === mediaKey ? { ...upload, errorMessage } : upload)),
    );
  }

  async function removeUpload(mediaKey: string): Promise<void> {
    const upload = readUploads().find((candidate) => candidate.mediaKey === mediaKey);
    if (!upload) return;
    writeUploads(readUploads().filter((candidate) => candidate !== upload));
    await mediaFiles.deleteFile({ userId, fileName: upload.fileName });
  }

  /** Resolves when `upload` is confirmed, permanently refused, or dropped for a missing file. Rejects on a transient failure. */
  async function sendUpload(upload: QueuedUpload): Promise<void> {
    const activeTransfer = { mediaKey: upload.mediaKey, progress: 0, abortController: new AbortController() };
    transfer = activeTransfer;
    try {
      if (await mediaFiles.hasFile({ userId, fileName: upload.fileName })) {
        await transferUpload(context, upload, {
          signal: activeTransfer.abortController.signal,
          onProgress(sentByteCount) {
            activeTransfer.progress = sentByteCount / upload.byteCount;
            publishStates();
          },
        });
      }
      await removeUpload(upload.mediaKey);
    } catch (error) {
      if (isPermanentRefusal(error)) setErrorMessage(upload.mediaKey, error.message);
      else if (!activeTransfer.abortController.signal.aborted) throw error;
    } finally {
      transfer = null;
    }
  }

  async function sendNextUpload(): Promise<void> {
    clearTimeout(timer);
    const pendingUploads = readUploads().filter((upload) => upload.errorMessage === null);
    // Each failure advances to the next file, so one that always fails cannot block the others.
    const upload = pendingUploads[failureCount % pendingUploads.length];
    if (isStopped || transfer || !upload) return;
    try {
      await sendUpload(upload);
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    publishStates();
    if (!isStopped) timer = setTimeout(sendNextUpload, failureCount && computeRetryDelayMs(failureCount));
  }

  async function storeUpload(uri: string, kind: MediaKind): Promise<string> {
    const mediaKey = createId();
    const { fileName, byteCount } = await mediaFiles.copyFile(uri, userId, mediaKey);
    try {
      const sizeProblem = findMediaSizeProblem(kind, byteCount);
      if (sizeProblem) throw new UploadError(sizeProblem);
      writeUploads([...readUploads(), { mediaKey, kind, fileName, byteCount, errorMessage: null }]);
      return mediaKey;
    } catch (error) {
      await mediaFiles.deleteFile({ userId, fileName });
      throw error;
    }
  }

  return {
    async enqueueUpload({ uri, kind }) {
      const mediaKey = await storeUpload(uri, kind).catch((error: unknown) => {
        throw error instanceof UploadError ? error : new UploadError(new StorageError(error).message);
      });
      void sendNextUpload();
      return mediaKey;
    },
    retryUpload(mediaKey) {
      failureCount = 0;
      setErrorMessage(mediaKey, null);
      void sendNextUpload();
    },
    async cancelUpload(mediaKey) {
      if (transfer?.mediaKey === mediaKey) transfer.abortController.abort();
      await removeUpload(mediaKey);
    },
    getUploads: () => states,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start() {
      isStopped = false;
      void sendNextUpload();
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      transfer?.abortController.abort();
    },
  };
}
