import { deleteSwingAnalysis, type SwingAnalysis, swingAnalysisType } from '@golf/domain/swings';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useDocuments, useEnqueueMutation } from '../../sync/hooks.ts';
import { useUploadQueue } from '../../sync/upload-hooks.tsx';

/** Returns the golfer's swings, newest first. */
export function useSwings(): SwingAnalysis[] {
  const swings = useDocuments(swingAnalysisType);
  return useMemo(() => orderBy(swings, ['createdAt'], ['desc']), [swings]);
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
