import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { nativeLocator } from './locator.ts';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const position = { latitude: 32.8, longitude: -117.1 };

it.each([
  [{ status: 'found', position }, true, async () => ({ coords: { ...position, altitude: 90 } })],
  [{ status: 'denied' }, false, async () => ({ coords: position })],
  [{ status: 'unavailable' }, true, () => Promise.reject(new Error('Location services are disabled'))],
])('returns %j', async (expectedResult, granted, getPosition) => {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted });
  jest.mocked(getCurrentPositionAsync).mockImplementation(getPosition);

  expect(await nativeLocator.findPosition()).toEqual(expectedResult);
});
