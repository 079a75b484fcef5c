import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../services/api-client.ts';
import { useSyncStatus } from '../../sync/hooks.ts';
import { useUpload } from '../../sync/upload-hooks.tsx';
import { EmptyState, Notice } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { UploadNotice } from './upload-notice.tsx';
import { useTranscript } from './use-transcript.ts';

/** Shows why the recording `mediaKey` has no transcript yet. */
export function TranscriptionNotice({ mediaKey }: { mediaKey: string }): ReactNode {
  const { hasAiConsent } = useProfile();
  const isOnline = useSyncStatus() === 'online';
  const upload = useUpload(mediaKey);
  const { data: transcript, error, refetch } = useTranscript(mediaKey);

  if (!hasAiConsent)
    return <Notice message="Outside AI is off in Settings, so this recording isn’t written down." />;
  if (upload ? upload.status === 'offline' : !isOnline)
    return (
      <EmptyState
        illustration="clouds"
        title="Needs connection"
        message="I write down a saved recap as soon as you have a signal."
      />
    );
  if (upload) return <UploadNotice upload={upload} />;
  if (transcript === '')
    return <Notice tone="warning" message="No words came through. Record again, or type your recap." />;
  if (error)
    return (
      <Notice
        tone="error"
        message={getErrorMessage(error)}
        action={{ label: 'Try again', onPress: () => refetch() }}
      />
    );
  return <Notice tone="positive" icon={AudioLines} message="Writing down what you said…" />;
}
