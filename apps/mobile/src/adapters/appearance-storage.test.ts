import Storage from 'expo-sqlite/kv-store';
import { Appearance } from 'react-native';

import { createNativeAppearanceStorage } from './appearance-storage.ts';

jest.mock('expo-sqlite/kv-store', () => ({ getItemSync: jest.fn() }));

it.each([
  ['dark', 'dark'],
  [null, 'auto'],
])('applies the stored value %s as %s at launch', (storedValue, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  Storage.getItemSync.mockReturnValue(storedValue);

  createNativeAppearanceStorage();

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
