import { findAccountPlayer, roundType } from '@golf/domain/rounds';
import { useEffect } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useStoreValue, useSyncStatus } from '../../sync/hooks.ts';
import { useSession } from './session.tsx';

/** Returns to sign-in after a 401, once no round is being played. */
export function useSessionExpiry(): void {
  const { userId } = useAccount();
  const { endSession } = useSession();
  const isUnauthorized = useSyncStatus() === 'unauthorized';
  const mustSignIn = useStoreValue(
    (store) =>
      isUnauthorized &&
      !store.getDocuments(roundType).some((round) => findAccountPlayer(round, userId)?.status === 'live'),
  );
  useEffect(() => {
    if (mustSignIn) endSession('expired');
  }, [mustSignIn, endSession]);
}
