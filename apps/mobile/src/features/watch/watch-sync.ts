import type { Clock } from '@golf/domain/primitives';
import { profileType } from '@golf/domain/profile';
import { roundType } from '@golf/domain/rounds';
import { gamePlanType, getGamePlanId } from '@golf/domain/strategy';
import {
  buildWatchRound,
  parseWatchMessage,
  WATCH_PROTOCOL_VERSION,
  type WatchContext,
  type WatchRound,
} from '@golf/domain/watch';
import { debounce } from 'es-toolkit/function/debounce';

import type { WatchBridge } from '../../services/watch-bridge.ts';
import type { LocalStore } from '../../sync/local-store.ts';
import { getCurrentHoleValue } from '../rounds/current-hole.ts';
import { saveWatchEdits } from './save-watch-edits.ts';
import { acknowledgedEditIdsValue, watchRoundIdValue } from './watch-values.ts';

/** Keeps the context out of a score tap's frame, and sends a burst of taps once. */
const PUBLISH_DELAY_MS = 200;

interface WatchSyncOptions {
  watchBridge: WatchBridge;
  store: LocalStore;
  userId: string;
  clock: Clock;
  /** Receives a failure after which the watch keeps its edits and sends them again. */
  onError(error: unknown): void;
}

function selectWatchRound({ store, userId, clock }: WatchSyncOptions): WatchRound | null {
  const roundId = store.getLocalValue(watchRoundIdValue);
  const round = roundId === null ? null : store.getDocument(roundType, roundId);
  if (!round) return null;
  return buildWatchRound(round, {
    userId,
    gamePlan: store.getDocument(gamePlanType, getGamePlanId(userId, round.id)),
    distanceUnit: store.getDocument(profileType, userId)?.distanceUnit ?? round.course.distanceUnit,
    currentHoleIndex: store.getLocalValue(getCurrentHoleValue(round.id)),
    now: clock.getNow(),
  });
}

/** Publishes the round in `options.store` to the watch and saves its edits, until the returned function is called. */
export function startWatchSync(options: WatchSyncOptions): () => void {
  const { watchBridge, store, userId, clock, onError } = options;
  let publishedJson: string | null = null;

  function publishContext(): void {
    const json = JSON.stringify({
      version: WATCH_PROTOCOL_VERSION,
      userId,
      round: selectWatchRound(options),
      acknowledgedEditIds: store.getLocalValue(acknowledgedEditIdsValue),
    } satisfies WatchContext);
    if (json === publishedJson) return;
    publishedJson = json;
    watchBridge.publishContext(json);
  }

  /** A context is discarded when it is published before the watch app is installed. */
  function republishContext(): void {
    publishedJson = null;
    publishContext();
  }

  function handleMessage(json: string): void {
    // Before the first pull, a missing round cannot be told from a deleted one.
    if (store.getCheckpoint().syncedAt === null) return;
    const { edits, isMalformed } = parseWatchMessage(json);
    if (isMalformed)
      onError(new Error(`the watch message does not match protocol version ${WATCH_PROTOCOL_VERSION}`));
    const accountEdits = edits.filter((edit) => edit.userId === userId);
    try {
      saveWatchEdits(store, accountEdits, clock.getNow());
    } catch (error) {
      onError(error);
    }
    // Not delayed: the system suspends an app soon after waking it for a message.
    publishContext();
  }

  const schedulePublish = debounce(publishContext, PUBLISH_DELAY_MS);
  const subscriptions = [
    watchBridge.subscribeToMessages(handleMessage),
    watchBridge.subscribeToStatusChanges(republishContext),
    store.subscribe(schedulePublish),
  ];
  schedulePublish();
  return () => {
    schedulePublish.cancel();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
