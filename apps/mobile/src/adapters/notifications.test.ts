import { getLastNotificationResponse, getPermissionsAsync } from 'expo-notifications';

import { createNativeNotifications } from './notifications.ts';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (status, expectedPermission) => {
  getPermissionsAsync.mockResolvedValue(status);

  expect(await createNativeNotifications().getPermission()).toBe(expectedPermission);
});

it.each([
  ['/invites', [['/invites']]],
  ['https://example.com', []],
  ['//example.com', []],
  [undefined, []],
])('reports a launch tap with path %s as %j', (path, expectedCalls) => {
  getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data: { path } } } } });
  const listener = jest.fn();

  createNativeNotifications().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual(expectedCalls);
});
