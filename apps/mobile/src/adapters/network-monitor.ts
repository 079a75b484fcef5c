import { addNetworkStateListener } from 'expo-network';

import type { NetworkMonitor } from '../services/device.ts';

export const nativeNetworkMonitor: NetworkMonitor = {
  subscribeToReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
    return () => subscription.remove();
  },
};
