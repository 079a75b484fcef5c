import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { Locator } from '../services/locator.ts';

/** Indoors a position request can stay pending. */
const POSITION_TIMEOUT_MS = 15_000;

export const nativeLocator: Locator = {
  async findPosition() {
    try {
      const { granted } = await requestForegroundPermissionsAsync();
      if (!granted) return { status: 'denied' };
      const { coords } = await withTimeout(
        () => getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
        POSITION_TIMEOUT_MS,
      );
      return { status: 'found', position: { latitude: coords.latitude, longitude: coords.longitude } };
    } catch {
      // The request rejects when location services are off, and on timeout.
      return { status: 'unavailable' };
    }
  },
};
