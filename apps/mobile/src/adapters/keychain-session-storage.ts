import { sessionSchema } from '@golf/domain/api';
import { AFTER_FIRST_UNLOCK, getItem, setItem } from 'expo-secure-store';

import type { SessionStorage } from '../services/storage.ts';

const SESSION_KEY = 'session';

// A message from the watch can launch the app while the phone is locked.
const keychainOptions = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const keychainSessionStorage: SessionStorage = {
  readSession: () =>
    sessionSchema.nullable().parse(JSON.parse(getItem(SESSION_KEY, keychainOptions) ?? 'null')),
  writeSession: (session) => setItem(SESSION_KEY, JSON.stringify(session), keychainOptions),
};
