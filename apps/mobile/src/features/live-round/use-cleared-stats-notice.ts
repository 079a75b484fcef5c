import { findClearedStats, getHoleScore, roundType } from '@golf/domain/rounds';
import { formatCount } from '@golf/domain/primitives';
import { difference } from 'es-toolkit/array/difference';
import { useEffect } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useToast } from '../../ui/index.ts';

/** Tells the golfer when new strokes, from this phone or another, have cleared putts or penalties of `playerId`. */
export function useClearedStatsNotice(roundId: string, playerId: string): void {
  const { store } = useAccount();
  const showToast = useToast();
  useEffect(() => {
    let latestRound = store.getDocument(roundType, roundId);
    return store.subscribe(() => {
      const [previousRound, round] = [latestRound, store.getDocument(roundType, roundId)];
      latestRound = round;
      if (!previousRound || !round || round === previousRound) return;
      for (const score of difference(round.scores, previousRound.scores)) {
        if (score.playerId !== playerId || score.strokes === null) continue;
        const clearedStats = findClearedStats(
          getHoleScore(previousRound, playerId, score.playOrderIndex),
          score,
        );
        if (clearedStats.length === 0) continue;
        const subject = `Your ${clearedStats.join(' and ')} on hole ${round.playOrder[score.playOrderIndex]}`;
        showToast({
          tone: 'warning',
          message: `${subject} don’t fit ${formatCount(score.strokes, 'stroke')}, so they were cleared.`,
        });
      }
    });
  }, [store, showToast, roundId, playerId]);
}
