import { createFakeWatch, type FakeWatch } from '@golf/dev-fakes/fake-watch.ts';
import type { WatchBridge, WatchStatus } from '@golf/mobile/src/services/watch-bridge.ts';
import { z } from 'zod';

const STATE_KEY = 'watch:state';
const STATUS_KEY = 'watch:status';

const statusSchema = z.enum(['notPaired', 'notInstalled', 'installed', 'connected']).catch('connected');

/** Both ends of the connection. Messages pass only while the status is `connected`. */
export interface FakeWatchLink {
  bridge: WatchBridge;
  watch: FakeWatch;
  getStatus(): WatchStatus;
  setStatus(status: WatchStatus): void;
}

function getStatus(): WatchStatus {
  return statusSchema.parse(localStorage.getItem(STATUS_KEY));
}

function deliverIfConnected(deliverMessage: () => void): void {
  if (getStatus() === 'connected') setTimeout(deliverMessage);
}

export function createFakeWatchLink(): FakeWatchLink {
  const messageListeners = new Set<(json: string) => void>();
  const statusListeners = new Set<() => void>();
  const watch = createFakeWatch({
    savedState: JSON.parse(localStorage.getItem(STATE_KEY) ?? 'null'),
    clock: { getNow: () => new Date() },
    sendMessage: (json) => deliverIfConnected(() => messageListeners.forEach((listener) => listener(json))),
  });
  watch.subscribe(() => localStorage.setItem(STATE_KEY, JSON.stringify(watch.getState())));

  return {
    watch,
    getStatus,
    setStatus(status) {
      localStorage.setItem(STATUS_KEY, status);
      for (const listener of statusListeners) listener();
    },
    bridge: {
      getStatus: async () => getStatus(),
      publishContext: (json) => deliverIfConnected(() => watch.receiveContext(json)),
      subscribeToMessages(listener) {
        messageListeners.add(listener);
        return () => messageListeners.delete(listener);
      },
      subscribeToStatusChanges(listener) {
        statusListeners.add(listener);
        return () => statusListeners.delete(listener);
      },
    },
  };
}
