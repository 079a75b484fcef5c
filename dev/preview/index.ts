import '@expo/metro-runtime';

import { createFakeAuthClient } from '@golf/dev-fakes/fake-auth-client.ts';
import { createFakeMembershipClient } from '@golf/dev-fakes/fake-membership-client.ts';
import { disabledAnalytics } from '@golf/domain/analytics';
import { registerApp } from '@golf/mobile/src/register-app.tsx';

import {
  BrowserDateTimePicker,
  browserNetworkMonitor,
  fakeImageSharer,
  silentHaptics,
} from './fakes/browser-device.tsx';
import { browserLocator } from './fakes/browser-locator.ts';
import { browserMediaFiles } from './fakes/browser-media-files.ts';
import { browserMediaPicker } from './fakes/browser-media-picker.ts';
import { browserAppearanceStorage, browserExportSharer } from './fakes/browser-settings.ts';
import {
  browserAccountStorage,
  browserSessionStorage,
  createBrowserLinkStorage,
} from './fakes/browser-storage.ts';
import { BrowserVideoPlayer } from './fakes/browser-video-player.tsx';
import { fakeAudio } from './fakes/fake-audio.ts';
import { fakeNotifications } from './fakes/fake-notifications.ts';
import { fakeTextRecognizer } from './fakes/fake-text-recognizer.ts';
import { mountFakeWatch } from './fakes/watch/watch-panel.tsx';

// `npm run dev` sets the address. End-to-end tests serve the exported preview from the server itself.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;

registerApp({
  accountStorage: browserAccountStorage,
  analytics: disabledAnalytics,
  appearanceStorage: browserAppearanceStorage,
  audio: fakeAudio,
  authClient: createFakeAuthClient(serverUrl),
  clock: { getNow: () => new Date() },
  createId: () => crypto.randomUUID(),
  DateTimePicker: BrowserDateTimePicker,
  exportSharer: browserExportSharer,
  haptics: silentHaptics,
  imageSharer: fakeImageSharer,
  linkStorage: createBrowserLinkStorage(),
  locator: browserLocator,
  mediaFiles: browserMediaFiles,
  mediaPicker: browserMediaPicker,
  membershipClient: createFakeMembershipClient(serverUrl),
  networkMonitor: browserNetworkMonitor,
  notifications: fakeNotifications,
  serverUrl,
  sessionStorage: browserSessionStorage,
  textRecognizer: fakeTextRecognizer,
  VideoPlayer: BrowserVideoPlayer,
  watchBridge: mountFakeWatch(),
});
