import { Platform } from 'react-native';
import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  updateApplicationContext,
  watchEvents,
  type WatchPayload,
} from 'react-native-watch-connectivity';
import { z } from 'zod';

import type { WatchBridge, WatchStatus } from '../services/watch-bridge.ts';

const RETRY_DELAY_MS = 1000;
const MAX_RETRY_COUNT = 5;

/** `WCError.Code.sessionNotActivated`. The library has no event for a successful activation. */
const notActivatedErrorSchema = z.object({ error: z.object({ code: z.literal(7004) }) });

function combineSubscriptions(subscriptions: (() => void)[]): () => void {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

async function getStatus(): Promise<WatchStatus> {
  if (!(await getIsPaired())) return 'notPaired';
  if (!(await getIsWatchAppInstalled())) return 'notInstalled';
  return (await getReachability()) ? 'connected' : 'installed';
}

/** Returns null on Android, where the library exports none of the functions used here. */
export function createNativeWatchBridge(): WatchBridge | null {
  if (Platform.OS !== 'ios') return null;
  let contextJson = '';
  let retryCount = 0;

  function sendContext(): void {
    // A property list cannot hold null, so the JSON stays text. `sentAt` stops the system from skipping a repeat.
    updateApplicationContext({ json: contextJson, sentAt: Date.now() });
  }

  function retryContext(failure: WatchPayload): void {
    if (!notActivatedErrorSchema.safeParse(failure).success || retryCount === MAX_RETRY_COUNT) return;
    retryCount += 1;
    setTimeout(sendContext, RETRY_DELAY_MS);
  }

  return {
    getStatus,
    publishContext(json) {
      contextJson = json;
      retryCount = 0;
      sendContext();
    },
    subscribeToMessages(listener) {
      function forwardPayload({ json }: WatchPayload): void {
        if (typeof json === 'string') listener(json);
      }
      // The first listener of any event flushes all buffered events, so these are added in one tick.
      return combineSubscriptions([
        watchEvents.addListener('user-info', (payloads) => payloads.forEach(forwardPayload)),
        watchEvents.addListener('message', forwardPayload),
        watchEvents.addListener('application-context-error', retryContext),
      ]);
    },
    subscribeToStatusChanges: (listener) =>
      combineSubscriptions([
        watchEvents.addListener('paired', listener),
        watchEvents.addListener('installed', listener),
        watchEvents.addListener('reachability', listener),
      ]),
  };
}
