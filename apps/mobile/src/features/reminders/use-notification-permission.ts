import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { NotificationPermission } from '../../services/notifications.ts';
import { useServices } from '../../services/services.ts';

const QUERY_KEY = ['notificationPermission'];

interface PermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission(): void;
}

/** The permission is read again on foreground, because it can change in the system's settings. */
export function useNotificationPermission(): PermissionState {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
  });
  const { mutate } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (newPermission) => queryClient.setQueryData(QUERY_KEY, newPermission),
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);
  return { permission, requestPermission: () => mutate() };
}
