import {
  findAccountPlayer,
  getFinishedRounds,
  roundType,
  type FinishedRound,
  type Round,
} from '@golf/domain/rounds';

import { useAccount } from '../../sync/account-context.ts';
import { useStoreValue } from '../../sync/hooks.ts';
import type { LocalStore } from '../../sync/local-store.ts';

interface Selection {
  allRounds: readonly Round[];
  sourceRounds: Round[];
  finishedRounds: FinishedRound[];
}

const selectionsByStore = new WeakMap<LocalStore, Selection>();

/** Returns the finished rounds of `userId`, oldest first. All callers share one array until one of them changes. */
export function selectFinishedRounds(store: LocalStore, userId: string): FinishedRound[] {
  const allRounds = store.getDocuments(roundType);
  const cached = selectionsByStore.get(store);
  if (cached?.allRounds === allRounds) return cached.finishedRounds;

  const sourceRounds = allRounds.filter((round) => findAccountPlayer(round, userId)?.status === 'finished');
  const isUnchanged =
    cached?.sourceRounds.length === sourceRounds.length &&
    sourceRounds.every((round, index) => round === cached.sourceRounds[index]);
  const finishedRounds = isUnchanged ? cached.finishedRounds : getFinishedRounds(sourceRounds, userId);
  selectionsByStore.set(store, { allRounds, sourceRounds, finishedRounds });
  return finishedRounds;
}

/** Returns the golfer's finished rounds, oldest first. Scoring a live round does not change the array's identity. */
export function useFinishedRounds(): FinishedRound[] {
  const { userId } = useAccount();
  return useStoreValue((store) => selectFinishedRounds(store, userId));
}
