import { isEqual } from 'es-toolkit/predicate/isEqual';
import { addNetworkStateListener, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../services/device.ts';

export const nativeNetworkMonitor: NetworkMonitor = {
  subscribeToReconnect(listener) {
    let previousState: NetworkState | null = null;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state on each change of signal strength or bandwidth.
      if (isEqual(state, previousState)) return;
      previousState = state;
      if (state.isConnected) listener();
    });
    return () => subscription.remove();
  },
};
