import { coachProvidersEndpoint } from '@golf/domain/coach';
import { updateProfile } from '@golf/domain/profile';
import { useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Column, SwitchRow, Text } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';

export function AiConsentRow({ leading }: { leading: ReactNode }): ReactNode {
  const { apiClient } = useAccount();
  const enqueueMutation = useEnqueueMutation();
  const { data: providers } = useQuery({
    queryKey: ['coachProviders'],
    queryFn: () => apiClient.callEndpoint(coachProvidersEndpoint, {}),
  });
  const recipient =
    uniq(compact([providers?.chat, providers?.transcription])).join(' and ') || 'an AI provider';
  return (
    <Column style={{ paddingBottom: 12 }}>
      <SwitchRow
        leading={leading}
        title="Use outside AI"
        value={useProfile().hasAiConsent === true}
        onChange={(hasAiConsent) => enqueueMutation(updateProfile, { hasAiConsent })}
      />
      <Text variant="caption" color="textMuted">
        Lets your coach send questions, stats, injuries, recaps and swing frames to {recipient}. The coach
        works either way.
      </Text>
    </Column>
  );
}
