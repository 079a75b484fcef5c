import { coachProvidersEndpoint, type CoachProviderNames } from '@golf/domain/coach';
import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../../sync/account-context.ts';
import { useLocalValue, useSyncStatus } from '../../sync/hooks.ts';
import type { LocalValue } from '../../sync/local-values.ts';

export const providerNamesValue: LocalValue<CoachProviderNames> = {
  key: 'coachProviderNames',
  schema: coachProvidersEndpoint.responseSchema,
  defaultValue: { chat: null, transcription: null },
};

/** Returns the server's outside AI providers. The last answer is kept, so a recap can be recorded offline. */
export function useCoachProviders(): CoachProviderNames {
  const { apiClient } = useAccount();
  const [providerNames, setProviderNames] = useLocalValue(providerNamesValue);
  useQuery({
    queryKey: ['coachProviders'],
    queryFn: async () => setProviderNames(await apiClient.callEndpoint(coachProvidersEndpoint, {})),
    enabled: useSyncStatus() === 'online',
  });
  return providerNames;
}
