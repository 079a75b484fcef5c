import { findAccountPlayer, roundType, type Player, type Round } from '@golf/domain/rounds';
import { replaceEqualDeep } from '@tanstack/query-core';
import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useDocument, useStoreValue } from '../../sync/hooks.ts';

/** A round with the signed-in golfer's player. */
export interface OwnRound {
  round: Round;
  player: Player;
}

export function useRouteRoundId(): string {
  return useLocalSearchParams<{ roundId: string }>().roundId;
}

export function useOwnRound(round: Round | null): OwnRound | null {
  const { userId } = useAccount();
  const player = round && findAccountPlayer(round, userId);
  return player ? { round, player } : null;
}

export function useRouteRound(): OwnRound | null {
  return useOwnRound(useDocument(roundType, useRouteRoundId()));
}

/** Selects plain data from the round `roundId`, and renders again only when that data differs. */
export function useRoundValue<Value>(roundId: string, selectValue: (round: Round) => Value): Value | null {
  const selection = useRef<{ round: Round | null; selectValue: unknown; value: Value | null }>(null);
  return useStoreValue((store) => {
    const round = store.getDocument(roundType, roundId);
    if (selection.current?.round !== round || selection.current.selectValue !== selectValue) {
      const value = replaceEqualDeep(selection.current?.value, round && selectValue(round));
      selection.current = { round, selectValue, value };
    }
    return selection.current.value;
  });
}
