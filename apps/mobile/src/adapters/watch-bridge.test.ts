import { DeviceEventEmitter, Platform, TurboModuleRegistry } from 'react-native';

// Only the native module is replaced, so these tests run the library's own JavaScript.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  dequeueUserInfo: jest.fn(),
  getQueuedUserInfo: jest.fn(async () => ({})),
  getIsPaired: jest.fn(),
  getIsWatchAppInstalled: jest.fn(),
  getReachability: jest.fn(),
  updateApplicationContext: jest.fn(),
};
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce(nativeModule);
const { createNativeWatchBridge } = jest.requireActual('./watch-bridge.ts');

async function subscribeToBridge() {
  const bridge = createNativeWatchBridge();
  const listener = jest.fn();
  bridge.subscribeToMessages(listener);
  await jest.runAllTimersAsync();
  return { bridge, listener };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners();
});
afterEach(() => jest.restoreAllMocks());

it('has no bridge on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(createNativeWatchBridge()).toBeNull();
});

it.each([
  ['notPaired', false, false, false],
  ['notInstalled', true, false, false],
  ['installed', true, true, false],
  ['connected', true, true, true],
])('reports the status %s', async (expectedStatus, isPaired, isInstalled, isReachable) => {
  nativeModule.getIsPaired.mockResolvedValue(isPaired);
  nativeModule.getIsWatchAppInstalled.mockResolvedValue(isInstalled);
  nativeModule.getReachability.mockResolvedValue(isReachable);

  expect(await createNativeWatchBridge().getStatus()).toBe(expectedStatus);
});

it('delivers a transfer that arrived before the subscription', async () => {
  nativeModule.getQueuedUserInfo.mockResolvedValueOnce({ 1778752800000: { json: '{}' } });

  const { listener } = await subscribeToBridge();

  expect(listener.mock.calls).toEqual([['{}']]);
});

it.each([
  ['WatchUserInfoReceived', { id: '1778752800000', userInfo: { json: '{}' } }],
  ['WatchReceiveMessage', { json: '{}' }],
])('delivers the text of a %s event', async (eventName, body) => {
  const { listener } = await subscribeToBridge();

  DeviceEventEmitter.emit(eventName, body);

  expect(listener.mock.calls).toEqual([['{}']]);
});

it.each([
  ['retries a context while the session is activating', 7004, 2],
  ['does not retry a context when no watch is paired', 7005, 1],
])('%s', async (_description, code, expectedCallCount) => {
  const { bridge } = await subscribeToBridge();
  bridge.publishContext('{"round":null}');

  DeviceEventEmitter.emit('WatchApplicationContextError', { error: { code, domain: 'WCErrorDomain' } });
  jest.runAllTimers();

  expect(nativeModule.updateApplicationContext.mock.calls).toEqual(
    Array(expectedCallCount).fill([{ json: '{"round":null}', sentAt: expect.any(Number) }]),
  );
});
