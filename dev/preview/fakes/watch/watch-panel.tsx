import './watch-panel.css';

import type { WatchBridge } from '@golf/mobile/src/services/watch-bridge.ts';
import { COLORS } from '@golf/mobile/src/ui/tokens.ts';
import { useSyncExternalStore, type ReactNode } from 'react';
import { AppRegistry, type RootTag } from 'react-native';

import { createFakeWatchLink, type FakeWatchLink } from './fake-watch-link.ts';
import { WatchFace } from './watch-face.tsx';

/** The narrowest window in which the panel fits beside the phone. */
const MIN_WINDOW_WIDTH = 940;

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

function WatchPanel({ link }: { link: FakeWatchLink }): ReactNode {
  const status = useSyncExternalStore(link.bridge.subscribeToStatusChanges, link.getStatus);
  const windowWidth = useSyncExternalStore(subscribeToResize, () => window.innerWidth);
  if (windowWidth < MIN_WINDOW_WIDTH) return null;
  return (
    <section aria-label="Watch" className="watch-panel">
      <div className="watch-case">
        <WatchFace watch={link.watch} isPhoneReachable={status === 'connected'} />
      </div>
      <label>
        <input
          type="checkbox"
          checked={status === 'connected'}
          onChange={({ target }) => link.setStatus(target.checked ? 'connected' : 'installed')}
        />
        Phone in range
      </label>
    </section>
  );
}

/** Draws a fake watch beside the phone, in a React root of its own, and returns the bridge to it. */
export function mountFakeWatch(): WatchBridge {
  const link = createFakeWatchLink();
  // The body is as wide as a phone and clips its children.
  const container = document.documentElement.appendChild(document.createElement('div'));
  for (const [name, color] of Object.entries(COLORS.dark)) container.style.setProperty(`--${name}`, color);
  AppRegistry.registerComponent('watch', () => WatchPanel);
  // react-native-web takes an element where the native types declare a tag.
  AppRegistry.runApplication('watch', { rootTag: container as unknown as RootTag, initialProps: { link } });
  return link.bridge;
}
