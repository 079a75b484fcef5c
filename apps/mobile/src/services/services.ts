import type { Clock } from '@golf/domain/primitives';
import { createContext, use } from 'react';

import type { Analytics } from './analytics.ts';
import type { AppearanceStorage } from './appearance-storage.ts';
import type { Audio } from './audio.ts';
import type { AuthClient } from './auth-client.ts';
import type { DateTimePicker, Haptics, ImageSharer, NetworkMonitor } from './device.ts';
import type { ExportSharer } from './export-sharer.ts';
import type { LinkStorage } from './link-storage.ts';
import type { Locator } from './locator.ts';
import type { MediaFiles, MediaPicker } from './media.ts';
import type { MembershipClient } from './membership-client.ts';
import type { Notifications } from './notifications.ts';
import type { AccountStorage, SessionStorage } from './storage.ts';
import type { TextRecognizer } from './text-recognizer.ts';
import type { VideoPlayer } from './video-player.ts';
import type { WatchBridge } from './watch-bridge.ts';

/** Everything that the app receives from its entry point, in alphabetical order. */
export interface Services {
  accountStorage: AccountStorage;
  analytics: Analytics;
  appearanceStorage: AppearanceStorage;
  audio: Audio;
  authClient: AuthClient;
  clock: Clock;
  createId(): string;
  DateTimePicker: DateTimePicker;
  exportSharer: ExportSharer;
  haptics: Haptics;
  imageSharer: ImageSharer;
  linkStorage: LinkStorage;
  locator: Locator;
  mediaFiles: MediaFiles;
  mediaPicker: MediaPicker;
  membershipClient: MembershipClient;
  networkMonitor: NetworkMonitor;
  notifications: Notifications;
  serverUrl: string;
  sessionStorage: SessionStorage;
  textRecognizer: TextRecognizer;
  VideoPlayer: VideoPlayer;
  /** Null on a platform that has no watch app. */
  watchBridge: WatchBridge | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
