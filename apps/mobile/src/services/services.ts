import type { Clock } from '@golf/domain/primitives';
import { createContext, use } from 'react';

import type { AuthClient } from './auth-client.ts';
import type { DateTimePicker, Haptics, ImageSharer, NetworkMonitor } from './device.ts';
import type { Locator } from './locator.ts';
import type { MediaFiles, MediaPicker } from './media.ts';
import type { Notifications } from './notifications.ts';
import type { AccountStorage, SessionStorage } from './storage.ts';
import type { TextRecognizer } from './text-recognizer.ts';

/** Everything that the app receives from its entry point, in alphabetical order. */
export interface Services {
  accountStorage: AccountStorage;
  authClient: AuthClient;
  clock: Clock;
  createId(): string;
  DateTimePicker: DateTimePicker;
  haptics: Haptics;
  imageSharer: ImageSharer;
  locator: Locator;
  mediaFiles: MediaFiles;
  mediaPicker: MediaPicker;
  networkMonitor: NetworkMonitor;
  notifications: Notifications;
  serverUrl: string;
  sessionStorage: SessionStorage;
  textRecognizer: TextRecognizer;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
