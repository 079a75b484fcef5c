import { registerPushTokenEndpoint } from '@golf/domain/notifications';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useSyncStatus } from '../../sync/hooks.ts';

/** Registers this phone for pushes, which needs no permission, and opens the screen of a tapped notification. */
export function NotificationHandler(): null {
  const { notifications } = useServices();
  const { apiClient } = useAccount();

  // A failed registration runs again the next time the phone comes online.
  useQuery({
    queryKey: ['pushRegistration'],
    queryFn: async () =>
      apiClient.callEndpoint(registerPushTokenEndpoint, { pushToken: await notifications.getPushToken() }),
    enabled: useSyncStatus() === 'online',
    staleTime: Infinity,
  });

  useEffect(() => notifications.subscribeToTaps((path) => router.navigate(path)), [notifications]);
  return null;
}
