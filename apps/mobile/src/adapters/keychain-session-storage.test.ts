import { TEST_SESSION } from '../../test/test-services.ts';
import { keychainSessionStorage } from './keychain-session-storage.ts';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItem: (key) => mockKeychain.get(key) ?? null,
  setItem: (key, value) => mockKeychain.set(key, value),
}));

beforeEach(() => mockKeychain.clear());

it('has no session on a new phone', () => {
  expect(keychainSessionStorage.readSession()).toBeNull();
});

it('reads the session that was written', () => {
  keychainSessionStorage.writeSession(TEST_SESSION);

  expect(keychainSessionStorage.readSession()).toEqual(TEST_SESSION);
});

it('overwrites the token on sign-out', () => {
  keychainSessionStorage.writeSession(TEST_SESSION);

  keychainSessionStorage.writeSession(null);

  expect([...mockKeychain.values()]).toEqual(['null']);
});
