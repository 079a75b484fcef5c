import { DAY_MS } from '@golf/domain/primitives';
import { findAccountPlayer, roundType, sortNewestFirst } from '@golf/domain/rounds';
import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import { getCurrentHoleValue } from '../rounds/current-hole.ts';

/** At launch, returns to a round that this phone was scoring within the last day, unless a link opened the app. */
export function LiveRoundReopener(): null {
  const { clock } = useServices();
  const { store, userId } = useAccount();
  const [launchPathname] = useState(usePathname());

  useEffect(() => {
    if (launchPathname !== '/') return;
    const earliestStart = new Date(clock.getNow().getTime() - DAY_MS).toISOString();
    const openRounds = store
      .getDocuments(roundType)
      .filter(
        (round) =>
          round.startedAt > earliestStart &&
          findAccountPlayer(round, userId)?.status === 'live' &&
          store.getLocalValue(getCurrentHoleValue(round.id)) !== null,
      );
    const [round] = sortNewestFirst(openRounds);
    if (round) router.push(`/rounds/${round.id}`);
  }, [clock, store, userId, launchPathname]);
  return null;
}
