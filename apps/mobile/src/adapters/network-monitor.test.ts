import { addNetworkStateListener } from 'expo-network';

import { nativeNetworkMonitor } from './network-monitor.ts';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const offline = { type: 'NONE', isConnected: false, isInternetReachable: false };
const cellular = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };

it.each([
  ['a regained signal', 1, offline, cellular],
  ['a switch to Wi-Fi', 1, cellular, { ...cellular, type: 'WIFI' }],
  ['a repeated state', 0, cellular, { ...cellular }],
  ['a lost signal', 0, cellular, offline],
])('reports %s as %i reconnections', (_change, expectedCount, previousState, state) => {
  const listener = jest.fn();
  nativeNetworkMonitor.subscribeToReconnect(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;
  emitState(previousState);
  listener.mockClear();

  emitState(state);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
