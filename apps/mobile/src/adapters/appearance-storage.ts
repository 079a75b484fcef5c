import Storage from 'expo-sqlite/kv-store';
import { Appearance } from 'react-native';

import { appearanceSchema, type AppearanceStorage } from '../services/appearance-storage.ts';

const APPEARANCE_KEY = 'appearance';

/** Applies the stored choice at once, before the first screen renders. */
export function createNativeAppearanceStorage(): AppearanceStorage {
  const storage: AppearanceStorage = {
    readAppearance: () => appearanceSchema.parse(Storage.getItemSync(APPEARANCE_KEY)),
    writeAppearance(appearance) {
      Storage.setItemSync(APPEARANCE_KEY, appearance);
      Appearance.setColorScheme(appearance);
    },
  };
  Appearance.setColorScheme(storage.readAppearance());
  return storage;
}
