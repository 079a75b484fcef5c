import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useSyncStatus } from '../../sync/hooks.ts';

/**
 * Checks entitlements on launch, on foreground, on reconnection and when the store delivers a purchase.
 * A failed check shows nothing: the cached membership stays in force, and the next check retries.
 */
export function useEntitlementChecks(): void {
  const { membershipClient } = useServices();
  const account = useAccount();
  const isOnline = useSyncStatus() === 'online';
  const { mutate: checkEntitlements } = useMutation({
    mutationFn: () => membershipClient.checkEntitlements(account),
    // A scope runs its mutations one at a time, so two checks never finish the same purchase.
    scope: { id: 'checkEntitlements' },
  });

  useEffect(() => {
    if (!isOnline) return;
    checkEntitlements();
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && checkEntitlements(),
    );
    const unsubscribeFromPurchases = membershipClient.subscribeToPurchases(checkEntitlements);
    return () => {
      appStateSubscription.remove();
      unsubscribeFromPurchases();
    };
  }, [isOnline, checkEntitlements, membershipClient]);
}
