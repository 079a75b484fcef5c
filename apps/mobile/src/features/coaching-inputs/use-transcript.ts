import { transcribeRecapEndpoint } from '@golf/domain/coach';
import { MINUTE_MS } from '@golf/domain/primitives';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useSyncStatus } from '../../sync/hooks.ts';
import { requireSync } from '../../sync/require-sync.ts';
import { useUpload } from '../../sync/upload-hooks.tsx';
import { useProfile } from '../profile/use-profile.ts';

/** Keeps automatic retries well under the server's 15 transcriptions an hour. */
const RETRY_INTERVAL_MS = 15 * MINUTE_MS;

/**
 * Requests the transcript of `mediaKey` once the file is uploaded, the phone is online and the golfer has
 * consented. Callers with the same `mediaKey` share one request.
 */
export function useTranscript(mediaKey: string | null): UseQueryResult<string> {
  const { apiClient, syncClient } = useAccount();
  const { hasAiConsent } = useProfile();
  const isUploaded = useUpload(mediaKey) === null;
  const isOnline = useSyncStatus() === 'online';

  async function requestTranscript(key: string): Promise<string> {
    // The server checks its own copy of `hasAiConsent`.
    await requireSync(syncClient);
    return (await apiClient.callEndpoint(transcribeRecapEndpoint, { mediaKey: key })).text;
  }

  return useQuery({
    queryKey: ['transcript', mediaKey],
    queryFn: mediaKey === null ? skipToken : () => requestTranscript(mediaKey),
    enabled: isUploaded && isOnline && hasAiConsent === true,
    staleTime: Infinity,
    refetchInterval: (query) => query.state.status === 'error' && RETRY_INTERVAL_MS,
  });
}

/** Calls `onTranscript` when the transcript of `mediaKey` arrives. It is empty for a silent recording. */
export function useTranscriptHandler(
  mediaKey: string | null,
  onTranscript: (transcript: string) => void,
): void {
  const { data: transcript } = useTranscript(mediaKey);
  const handleTranscript = useEffectEvent(onTranscript);
  useEffect(() => {
    if (transcript !== undefined) handleTranscript(transcript);
  }, [transcript]);
}
