import { downloadUrlEndpoint } from '@golf/domain/media';
import { skipToken, useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';

import { useServices } from '../services/services.ts';
import { useAccount } from './account-context.ts';
import { createUploadQueue, type UploadQueue, type UploadState } from './upload-queue.ts';

const UploadQueueContext = createContext<UploadQueue | null>(null);

/** Runs the account's upload queue, and restarts it when the phone regains a connection. */
export function UploadQueueProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const account = useAccount();
  const [uploadQueue] = useState(() => createUploadQueue({ account, services }));
  useEffect(() => {
    uploadQueue.start();
    const unsubscribeFromNetwork = services.networkMonitor.subscribeToReconnect(uploadQueue.start);
    return () => {
      unsubscribeFromNetwork();
      uploadQueue.stop();
    };
  }, [uploadQueue, services]);
  return <UploadQueueContext value={uploadQueue}>{children}</UploadQueueContext>;
}

export function useUploadQueue(): UploadQueue {
  const uploadQueue = use(UploadQueueContext);
  if (!uploadQueue) throw new Error('useUploadQueue requires an UploadQueueProvider ancestor');
  return uploadQueue;
}

/** Returns null when `mediaKey` is not in this phone's queue: it is confirmed, or another phone holds it. */
export function useUpload(mediaKey: string | null): UploadState | null {
  const { subscribe, getUploads } = useUploadQueue();
  return useSyncExternalStore(
    subscribe,
    () => getUploads().find((upload) => upload.mediaKey === mediaKey) ?? null,
  );
}

/** Returns an address for a player or an image: the phone's copy while it is queued, and then a signed URL. */
export function useMediaUri(mediaKey: string | null): { uri: string | null; error: Error | null } {
  const { mediaFiles, serverUrl } = useServices();
  const { apiClient, userId } = useAccount();
  const fileName = useUpload(mediaKey)?.fileName;

  async function loadUri(key: string): Promise<string> {
    if (fileName) return mediaFiles.getFileUri({ userId, fileName });
    return serverUrl + (await apiClient.callEndpoint(downloadUrlEndpoint, { mediaKey: key })).path;
  }

  const { data: uri = null, error } = useQuery({
    queryKey: ['mediaUri', mediaKey, fileName],
    queryFn: mediaKey === null ? skipToken : () => loadUri(mediaKey),
    // A new URL would restart playback.
    staleTime: Infinity,
  });
  return { uri, error };
}
