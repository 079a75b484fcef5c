import { addEventListener, getLinkingURL } from 'expo-linking';

import { createNativeLinkStorage } from './link-storage.ts';

const LINK_URL = 'golfimprovement://friends?code=ABCD2345';
const mockItems = new Map();

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-sqlite/kv-store', () => ({
  getItemSync: (key) => mockItems.get(key) ?? null,
  setItemAsync: async (key, value) => mockItems.set(key, value),
  removeItemAsync: async (key) => mockItems.delete(key),
}));

beforeEach(() => mockItems.clear());

function launchApp(launchUrl: string | null) {
  getLinkingURL.mockReturnValue(launchUrl);
  return createNativeLinkStorage();
}

it('keeps the link of a cold start across a restart', () => {
  launchApp(LINK_URL);

  expect(launchApp(null).readLatestLink()).toBe(LINK_URL);
});

it('keeps the link of a warm start across a restart', () => {
  launchApp(null);
  const [, emitLink] = addEventListener.mock.lastCall;

  emitLink({ url: LINK_URL });

  expect(launchApp(null).readLatestLink()).toBe(LINK_URL);
});

it('does not restore a cleared link', () => {
  launchApp(LINK_URL).clearLatestLink();

  expect(launchApp(null).readLatestLink()).toBeNull();
});
