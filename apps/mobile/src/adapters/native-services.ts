import { randomUUID } from 'expo-crypto';

import { createAuthClient } from '../services/auth-client.ts';
import type { Services } from '../services/services.ts';
import { createNativeAppearanceStorage } from './appearance-storage.ts';
import { nativeAudio } from './audio.ts';
import { NativeDateTimePicker } from './date-time-picker.tsx';
import { nativeExportSharer } from './export-sharer.ts';
import { nativeHaptics } from './haptics.ts';
import { nativeImageSharer } from './image-sharer.ts';
import { keychainSessionStorage } from './keychain-session-storage.ts';
import { createNativeLinkStorage } from './link-storage.ts';
import { nativeLocator } from './locator.ts';
import { nativeMediaFiles } from './media-files.ts';
import { nativeMediaPicker } from './media-picker.ts';
import { nativeNetworkMonitor } from './network-monitor.ts';
import { createNativeNotifications } from './notifications.ts';
import { createPostHogAnalytics } from './posthog-analytics.ts';
import { createSqliteAccountStorage } from './sqlite-account-storage.ts';
import { storeMembershipClient } from './store-membership-client.ts';
import { nativeTextRecognizer } from './text-recognizer.ts';
import { NativeVideoPlayer } from './video-player.tsx';
import { createNativeWatchBridge } from './watch-bridge.ts';

export function createNativeServices(serverUrl: string): Services {
  return {
    accountStorage: createSqliteAccountStorage(),
    analytics: createPostHogAnalytics(
      process.env.EXPO_PUBLIC_POSTHOG_KEY,
      process.env.EXPO_PUBLIC_POSTHOG_HOST,
    ),
    appearanceStorage: createNativeAppearanceStorage(),
    audio: nativeAudio,
    authClient: createAuthClient(serverUrl),
    clock: { getNow: () => new Date() },
    createId: randomUUID,
    DateTimePicker: NativeDateTimePicker,
    exportSharer: nativeExportSharer,
    haptics: nativeHaptics,
    imageSharer: nativeImageSharer,
    linkStorage: createNativeLinkStorage(),
    locator: nativeLocator,
    mediaFiles: nativeMediaFiles,
    mediaPicker: nativeMediaPicker,
    membershipClient: storeMembershipClient,
    networkMonitor: nativeNetworkMonitor,
    notifications: createNativeNotifications(),
    serverUrl,
    sessionStorage: keychainSessionStorage,
    textRecognizer: nativeTextRecognizer,
    VideoPlayer: NativeVideoPlayer,
    watchBridge: createNativeWatchBridge(),
  };
}
