import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import Storage from 'expo-sqlite/kv-store';

import type { LinkStorage } from '../services/link-storage.ts';

const LATEST_LINK_KEY = 'latestLink';

/** Writes asynchronously, so that a full disk cannot stop a launch from a link. */
function writeLatestLink(url: string | null): void {
  if (url) void Storage.setItemAsync(LATEST_LINK_KEY, url);
}

/** expo-linking keeps the latest link only until the process ends, so a copy is stored. */
export function createNativeLinkStorage(): LinkStorage {
  writeLatestLink(getLinkingURL());
  addEventListener('url', ({ url }) => writeLatestLink(url));
  return {
    readLatestLink: () => getLinkingURL() ?? Storage.getItemSync(LATEST_LINK_KEY),
    clearLatestLink() {
      clearInitialURL();
      void Storage.removeItemAsync(LATEST_LINK_KEY);
    },
  };
}
