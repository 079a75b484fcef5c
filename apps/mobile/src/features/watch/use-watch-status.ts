import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { WatchBridge, WatchStatus } from '../../services/watch-bridge.ts';

export const WATCH_STATUS_LABELS: Record<WatchStatus, string> = {
  notPaired: 'No watch paired',
  notInstalled: 'App not on your watch',
  installed: 'Ready to play',
  connected: 'Connected',
};

/** Returns the status of the watch behind `watchBridge`, or undefined until it is known. */
export function useWatchStatus(watchBridge: WatchBridge): WatchStatus | undefined {
  const { data: status, refetch } = useQuery({ queryKey: ['watchStatus'], queryFn: watchBridge.getStatus });
  useEffect(() => {
    const refreshStatus = (): void => void refetch();
    // Pairing and installing happen in another app.
    const appStateSubscription = AppState.addEventListener('change', refreshStatus);
    const unsubscribeFromWatch = watchBridge.subscribeToStatusChanges(refreshStatus);
    return () => {
      appStateSubscription.remove();
      unsubscribeFromWatch();
    };
  }, [watchBridge, refetch]);
  return status;
}
