import { deleteSwingAnalysis, type SwingAnalysis, swingAnalysisType } from '@golf/domain/swings';
import { orderBy } from 'es-toolkit/array/orderBy';
import { useMemo } from 'react';

import { ApiError } from '../../services/api-client.ts';
import { useDocuments, useEnqueueMutation } from '../../sync/hooks.ts';
import { useMediaUri, useUpload, useUploadQueue } from '../../sync/upload-hooks.tsx';

/** Returns the golfer's swings, newest first. */
export function useSwings(): SwingAnalysis[] {
  const swings = useDocuments(swingAnalysisType);
  return useMemo(() => orderBy(swings, ['createdAt'], ['desc']), [swings]);
}

/** Whether `swing` waits for a clip that is neither in this phone's upload queue nor on the server. */
export function useIsClipMissing({ status, videoKey }: SwingAnalysis): boolean {
  const isQueued = useUpload(videoKey) !== null;
  const { error } = useMediaUri(status === 'uploading' && !isQueued ? videoKey : null);
  return error instanceof ApiError && error.statusCode === 404;
}

/** Returns a function that deletes a swing and stops its upload. It returns false when the deletion was not saved. */
export function useDeleteSwing(): (swing: SwingAnalysis) => boolean {
  const enqueueMutation = useEnqueueMutation();
  const { cancelUpload } = useUploadQueue();
  return ({ id, videoKey }) => {
    const isDeleted = enqueueMutation(deleteSwingAnalysis, { id });
    if (isDeleted) void cancelUpload(videoKey);
    return isDeleted;
  };
}
