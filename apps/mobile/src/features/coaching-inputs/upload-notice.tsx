import { MEDIA_KIND_LABELS } from '@golf/domain/media';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { useUploadQueue } from '../../sync/upload-hooks.tsx';
import type { UploadState } from '../../sync/upload-queue.ts';
import { Column, Notice, ProgressBar, Text } from '../../ui/index.ts';

export function UploadNotice({ upload }: { upload: UploadState }): ReactNode {
  const { retryUpload } = useUploadQueue();
  const { mediaKey, kind, status, progress, errorMessage } = upload;
  const label = MEDIA_KIND_LABELS[kind];
  if (errorMessage !== null)
    return (
      <Notice
        tone="error"
        message={errorMessage}
        action={{ label: 'Try again', onPress: () => retryUpload(mediaKey) }}
      />
    );
  if (status === 'offline')
    return (
      <Notice
        icon={CloudOff}
        message={`Needs connection. A saved ${label} uploads as soon as you have a signal.`}
      />
    );
  return (
    <Column gap={6}>
      <Text variant="captionStrong" color="textMuted" isTabular>
        Uploading your {label} · {Math.round(progress * 100)}%
      </Text>
      <ProgressBar label="Upload progress" height={6} fraction={progress} />
    </Column>
  );
}
