import type { Session } from '@golf/domain/api';
import { USER_ID } from '@golf/domain/test/builders';
import { createFakeClock } from '@golf/domain/test/fake-clock';

import { createMediaMocks } from './media-mocks.ts';
import { createMemoryAccountStorage, createMemoryLinkStorage } from './memory-storage.ts';

export const TEST_SESSION = { userId: USER_ID, email: 'sam@example.com', token: 'test-token' };

/** Creates services for a signed-in golfer, with a mock for each device function. */
export function createTestServices() {
  let storedSession: Session | null = TEST_SESSION;
  return {
    accountStorage: createMemoryAccountStorage(),
    analytics: { captureEvent: jest.fn(), captureException: jest.fn() },
    appearanceStorage: { readAppearance: () => 'auto', writeAppearance: jest.fn() },
    authClient: {
      requestCode: jest.fn(),
      verifyCode: jest.fn(async () => TEST_SESSION),
      getAccount: jest.fn(),
      signOut: jest.fn(),
    },
    clock: createFakeClock(),
    createId: () => crypto.randomUUID(),
    DateTimePicker: () => null,
    exportSharer: { shareExport: jest.fn(), deleteExports: jest.fn() },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    imageSharer: { shareView: jest.fn() },
    linkStorage: createMemoryLinkStorage(null),
    locator: { findPosition: jest.fn() },
    ...createMediaMocks(),
    membershipClient: {
      getPrices: jest.fn(() => new Promise(jest.fn())),
      purchasePlan: jest.fn(),
      restorePurchases: jest.fn(),
      checkEntitlements: jest.fn(async () => undefined),
      subscribeToPurchases: jest.fn(() => jest.fn()),
      openSubscriptionSettings: jest.fn(),
    },
    networkMonitor: { subscribeToReconnect: () => jest.fn() },
    notifications: {
      getPermission: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'granted'),
      getPushToken: jest.fn(() => new Promise(jest.fn())),
      replaceSchedule: jest.fn(async () => undefined),
      subscribeToTaps: jest.fn(() => jest.fn()),
    },
    serverUrl: 'http://127.0.0.1',
    sessionStorage: {
      readSession: () => storedSession,
      writeSession: (session: Session | null) => (storedSession = session),
    },
    textRecognizer: { recognizeText: jest.fn() },
    VideoPlayer: jest.fn(() => null),
    watchBridge: null,
  };
}
