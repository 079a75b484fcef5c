import { retrySwingAnalysis, SWING_FAILURE_TEXTS, type SwingAnalysis } from '@golf/domain/swings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import { useUploadQueue } from '../../sync/upload-hooks.tsx';
import type { UploadState } from '../../sync/upload-queue.ts';
import { type ButtonProps, EmptyState } from '../../ui/index.ts';
import { useRequireMembership } from '../membership/use-membership.ts';

const PAIN_POINTS_ACTION: ButtonProps = {
  label: 'Pick pain points instead',
  variant: 'link',
  onPress: () => router.push('/pain-points'),
};

function openCapture(): void {
  router.replace('/swings/new');
}

/** Explains a missing clip, a refused upload or a failed analysis. The same clip is offered again only when that can help. */
export function AnalysisFailure({
  swing,
  upload,
}: {
  swing: SwingAnalysis;
  upload: UploadState | null;
}): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const requireMembership = useRequireMembership();
  const { retryUpload } = useUploadQueue();
  const { id, videoKey, failureCode } = swing;

  function retryClip(): void {
    if (failureCode) enqueueMutation(retrySwingAnalysis, { id });
    else retryUpload(videoKey);
  }

  if (!failureCode && !upload)
    return (
      <EmptyState
        illustration="bunker"
        title="The clip isn’t on this phone"
        message="It hasn’t uploaded either. Film your swing again, or open the app on the phone that has the clip."
        actions={[{ label: 'Film again', onPress: openCapture }, PAIN_POINTS_ACTION]}
      />
    );

  const texts = failureCode
    ? SWING_FAILURE_TEXTS[failureCode]
    : { title: 'The clip didn’t upload', message: upload?.errorMessage ?? '' };
  const retryActions: ButtonProps[] =
    failureCode === null || failureCode === 'serverError'
      ? [
          { label: 'Try again', onPress: () => requireMembership(retryClip) },
          { label: 'Use another clip', onPress: openCapture },
        ]
      : [{ label: 'Try a new clip', onPress: openCapture }];
  return <EmptyState illustration="bunker" {...texts} actions={[...retryActions, PAIN_POINTS_ACTION]} />;
}
