import { transcribeRecapEndpoint } from '@golf/domain/coach';
import { useMutation } from '@tanstack/react-query';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { getErrorMessage } from '../../services/api-client.ts';
import { useAccount } from '../../sync/account-context.ts';
import { requireSync } from '../../sync/require-sync.ts';
import { Notice } from '../../ui/index.ts';

interface TranscriptionNoticeProps {
  /** A recording that the server has confirmed. */
  mediaKey: string;
  onTranscript(text: string): void;
}

/** Transcribes `mediaKey` when it appears, and shows the progress or the failure. */
export function TranscriptionNotice({ mediaKey, onTranscript }: TranscriptionNoticeProps): ReactNode {
  const { apiClient, syncClient } = useAccount();
  const { mutate, data, error } = useMutation({
    async mutationFn() {
      await requireSync(syncClient);
      return apiClient.callEndpoint(transcribeRecapEndpoint, { mediaKey });
    },
  });

  function requestTranscript(): void {
    mutate(undefined, { onSuccess: ({ text }) => text && onTranscript(text) });
  }

  const handleMount = useEffectEvent(requestTranscript);
  useEffect(() => handleMount(), []);

  if (error)
    return (
      <Notice
        tone="error"
        message={getErrorMessage(error)}
        action={{ label: 'Try again', onPress: requestTranscript }}
      />
    );
  if (data?.text === '')
    return <Notice tone="warning" message="No words came through. Record again, or type your recap." />;
  return <Notice tone="positive" icon={AudioLines} message="Writing down what you said…" />;
}
