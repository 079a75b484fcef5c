import { ANALYSIS_STAGES, type SwingAnalysis } from '@golf/domain/swings';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAccount } from '../../sync/account-context.ts';
import { useSyncStatus } from '../../sync/hooks.ts';
import { useUploadQueue } from '../../sync/upload-hooks.tsx';
import type { UploadState } from '../../sync/upload-queue.ts';
import { Card, EmptyState, Icon, OfflineState, ProgressBar, Row, Text, useTheme } from '../../ui/index.ts';

const STEPS = ['uploading', ...ANALYSIS_STAGES] as const;
const STEP_LABELS: Record<(typeof STEPS)[number], string> = {
  uploading: 'Uploading the clip',
  finding: 'Finding your swing',
  measuring: 'Measuring your movement',
  rendering: 'Preparing the replay',
};

export function AnalysisProgress({
  swing,
  upload,
}: {
  swing: SwingAnalysis;
  upload: UploadState | null;
}): ReactNode {
  const { colors } = useTheme();
  const { syncClient } = useAccount();
  const uploadQueue = useUploadQueue();
  const isSyncOffline = useSyncStatus() === 'offline';

  function retryConnection(): void {
    uploadQueue.start();
    void syncClient.syncNow();
  }

  if (upload ? upload.status === 'offline' : isSyncOffline) {
    const message = upload
      ? 'Your clip is saved on this phone. It will upload when you’re back online.'
      : 'Your result will be here when you’re back online.';
    return <OfflineState message={message} onRetry={retryConnection} />;
  }

  const isUploading = swing.status === 'uploading';
  const stepIndex = STEPS.indexOf(isUploading ? 'uploading' : (swing.stage ?? 'finding'));
  const stepFraction = isUploading ? (upload?.progress ?? 1) : 0.5;
  return (
    <>
      <EmptyState
        illustration="camera"
        title={isUploading ? 'Uploading your swing' : 'Analyzing your swing'}
        message="You can leave this screen. The result will be waiting with your swings."
      />
      <Card gap={14}>
        <ProgressBar
          label={isUploading ? 'Upload progress' : 'Analysis progress'}
          fraction={(stepIndex + stepFraction) / STEPS.length}
        />
        {STEPS.map((step, index) => (
          <Row key={step}>
            {index === stepIndex ? (
              <ActivityIndicator aria-label="In progress" color={colors.primary} />
            ) : (
              <Icon
                icon={index < stepIndex ? CircleCheck : Circle}
                color={index < stepIndex ? 'positive' : 'borderStrong'}
              />
            )}
            <Text
              variant={index === stepIndex ? 'bodyStrong' : 'body'}
              color={index > stepIndex ? 'textMuted' : 'text'}
              style={{ flex: 1 }}
            >
              {STEP_LABELS[step]}
            </Text>
            {step === 'uploading' && upload && (
              <Text variant="bodyStrong" isTabular>
                {Math.round(upload.progress * 100)}%
              </Text>
            )}
          </Row>
        ))}
      </Card>
    </>
  );
}
