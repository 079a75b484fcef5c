import { findAccountPlayer, roundType, sortNewestFirst } from '@golf/domain/rounds';
import { useMemo } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useDocuments } from '../../sync/hooks.ts';
import type { OwnRound } from './use-round.ts';

/** Returns the rounds that the golfer is playing (`live`) or has finished or stopped (`ended`), newest first. */
export function useOwnRounds(phase: 'live' | 'ended'): OwnRound[] {
  const { userId } = useAccount();
  const rounds = useDocuments(roundType);
  return useMemo(() => {
    const matchingRounds = rounds.filter(
      (round) => (findAccountPlayer(round, userId)?.status === 'live') === (phase === 'live'),
    );
    return sortNewestFirst(matchingRounds).flatMap((round) => {
      const player = findAccountPlayer(round, userId);
      return player ? { round, player } : [];
    });
  }, [rounds, userId, phase]);
}
