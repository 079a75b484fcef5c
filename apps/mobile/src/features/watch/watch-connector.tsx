import { findAccountPlayer, roundType } from '@golf/domain/rounds';
import { SIGNED_OUT_WATCH_CONTEXT } from '@golf/domain/watch';
import { useGlobalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useGuardedWrite, useStoreValue } from '../../sync/hooks.ts';
import { StorageError } from '../../sync/row-store.ts';
import { useToast } from '../../ui/index.ts';
import { startWatchSync } from './watch-sync.ts';
import { watchRoundIdValue } from './watch-values.ts';

const STORAGE_FULL_MESSAGE =
  'Your watch is keeping your scores. Free up some space on this phone to save them.';

function useWatchSync(): void {
  const { watchBridge, clock, analytics, sessionStorage } = useServices();
  const { store, userId } = useAccount();
  const showToast = useToast();

  useEffect(() => {
    if (!watchBridge) return;
    function onError(error: unknown): void {
      if (error instanceof StorageError) showToast({ message: STORAGE_FULL_MESSAGE, tone: 'error' });
      else analytics.captureException(error);
    }
    const stopWatchSync = startWatchSync({ watchBridge, store, userId, clock, onError });
    return () => {
      stopWatchSync();
      // The app can also be unmounted in the background, while the watch still needs its round.
      if (sessionStorage.readSession() === null)
        watchBridge.publishContext(JSON.stringify(SIGNED_OUT_WATCH_CONTEXT));
    };
  }, [watchBridge, store, userId, clock, analytics, sessionStorage, showToast]);
}

/** Selects a live round for the watch when any of its screens opens. */
function useWatchRoundSelection(): void {
  const { userId } = useAccount();
  const { roundId } = useGlobalSearchParams<{ roundId?: string }>();
  const runWrite = useGuardedWrite();
  const liveRoundId = useStoreValue((store) => {
    const round = roundId === undefined ? null : store.getDocument(roundType, roundId);
    return round && findAccountPlayer(round, userId)?.status === 'live' ? round.id : null;
  });

  useEffect(() => {
    if (liveRoundId !== null) runWrite((store) => store.setLocalValue(watchRoundIdValue, liveRoundId));
  }, [liveRoundId, runWrite]);
}

/** Keeps the watch and the signed-in account in sync, whichever screen is open. */
export function WatchConnector(): null {
  useWatchSync();
  useWatchRoundSelection();
  return null;
}
