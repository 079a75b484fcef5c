import { randomUUID } from 'expo-crypto';

import { createAuthClient } from '../services/auth-client.ts';
import type { Services } from '../services/services.ts';
import { NativeDateTimePicker } from './date-time-picker.tsx';
import { nativeHaptics } from './haptics.ts';
import { nativeImageSharer } from './image-sharer.ts';
import { keychainSessionStorage } from './keychain-session-storage.ts';
import { nativeLocator } from './locator.ts';
import { nativeMediaFiles } from './media-files.ts';
import { nativeMediaPicker } from './media-picker.ts';
import { nativeNetworkMonitor } from './network-monitor.ts';
import { createNativeNotifications } from './notifications.ts';
import { createSqliteAccountStorage } from './sqlite-account-storage.ts';
import { nativeTextRecognizer } from './text-recognizer.ts';

export function createNativeServices(serverUrl: string): Services {
  return {
    accountStorage: createSqliteAccountStorage(),
    authClient: createAuthClient(serverUrl),
    clock: { getNow: () => new Date() },
    createId: randomUUID,
    DateTimePicker: NativeDateTimePicker,
    haptics: nativeHaptics,
    imageSharer: nativeImageSharer,
    locator: nativeLocator,
    mediaFiles: nativeMediaFiles,
    mediaPicker: nativeMediaPicker,
    networkMonitor: nativeNetworkMonitor,
    notifications: createNativeNotifications(),
    serverUrl,
    sessionStorage: keychainSessionStorage,
    textRecognizer: nativeTextRecognizer,
  };
}
