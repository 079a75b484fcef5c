import { deleteMediaEndpoint, type MediaKind } from '@golf/domain/media';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useUploadQueue } from '../../sync/upload-hooks.tsx';
import { UploadError } from '../../sync/upload-queue.ts';
import { useToast } from '../../ui/index.ts';

export interface Attachment {
  mediaKey: string | null;
  /** Starts the upload. Returns false, and tells the golfer why, when the file cannot be queued. */
  attachFile(file: { uri: string; kind: MediaKind }): Promise<boolean>;
  removeFile(): void;
  /** Hands the file over to the entry that was just saved, and leaves this attachment empty. */
  releaseFile(): void;
}

/** The recording or photo of a note being edited. A file that is never saved with a note is deleted again. */
export function useAttachment(savedMediaKey: string | null): Attachment {
  const { apiClient } = useAccount();
  const uploadQueue = useUploadQueue();
  const showToast = useToast();
  const [mediaKey, setMediaKey] = useState(savedMediaKey);
  const unsavedKeyRef = useRef<string | null>(null);

  function deleteUnsavedFile(): void {
    const unsavedKey = unsavedKeyRef.current;
    unsavedKeyRef.current = null;
    if (unsavedKey === null) return;
    // Without a connection, a file that was already uploaded is left to the server's `deleteAbandonedFiles`.
    void Promise.allSettled([
      uploadQueue.cancelUpload(unsavedKey),
      apiClient.callEndpoint(deleteMediaEndpoint, { mediaKey: unsavedKey }),
    ]);
  }

  const handleUnmount = useEffectEvent(deleteUnsavedFile);
  useEffect(() => () => handleUnmount(), []);

  return {
    mediaKey,
    async attachFile(file) {
      try {
        const queuedKey = await uploadQueue.enqueueUpload(file);
        unsavedKeyRef.current = queuedKey;
        setMediaKey(queuedKey);
        return true;
      } catch (error) {
        if (!(error instanceof UploadError)) throw error;
        showToast({ tone: 'error', message: error.message });
        return false;
      }
    },
    removeFile() {
      deleteUnsavedFile();
      setMediaKey(null);
    },
    releaseFile() {
      unsavedKeyRef.current = null;
      setMediaKey(null);
    },
  };
}
