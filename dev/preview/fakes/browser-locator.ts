import type { Locator } from '@golf/mobile/src/services/locator.ts';

export const browserLocator: Locator = {
  findPosition: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude } }) =>
          resolve({ status: 'found', position: { latitude, longitude } }),
        (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: 15_000 },
      ),
    ),
};
