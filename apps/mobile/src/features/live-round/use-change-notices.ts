import { listChangeNotices, roundType } from '@golf/domain/rounds';
import { useEffect } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useToast } from '../../ui/index.ts';

/** Shows the `listChangeNotices` of each change to the round `roundId`, from this phone or another. */
export function useChangeNotices(roundId: string, playerId: string): void {
  const { store } = useAccount();
  const showToast = useToast();
  useEffect(() => {
    let latestRound = store.getDocument(roundType, roundId);
    return store.subscribe(() => {
      const [previousRound, round] = [latestRound, store.getDocument(roundType, roundId)];
      latestRound = round;
      if (!previousRound || !round || round === previousRound) return;
      const notices = listChangeNotices(previousRound, round, playerId);
      if (notices.length > 0) showToast({ tone: 'warning', message: notices.join(' ') });
    });
  }, [store, showToast, roundId, playerId]);
}
