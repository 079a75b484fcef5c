import type { ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useSyncStatus } from '../../sync/hooks.ts';
import { Button, ErrorState, LoadingState, OfflineState, Screen, TabHeader } from '../../ui/index.ts';
import { useSession } from '../auth/session.tsx';

/** Shown until an account's data has reached this phone for the first time. */
export function FirstSyncScreen(): ReactNode {
  const { syncClient } = useAccount();
  const { endSession } = useSession();
  const status = useSyncStatus();
  return (
    <Screen
      header={
        <TabHeader
          subtitle="Fetching your game"
          title={status === 'online' ? 'One moment' : 'Almost there'}
        />
      }
    >
      {status === 'online' && <LoadingState blockHeights={[220, 240, 110]} />}
      {status === 'offline' && (
        <OfflineState
          message="Connect once to bring your rounds and plans to this phone."
          onRetry={syncClient.syncNow}
        />
      )}
      {status === 'serverError' && (
        <ErrorState message="We couldn’t fetch your rounds and plans." onRetry={syncClient.syncNow} />
      )}
      {status === 'storageFull' && (
        <ErrorState message="Free up some space on this phone first." onRetry={syncClient.syncNow} />
      )}
      {status !== 'online' && (
        <Button variant="link" label="Back to sign-in" onPress={() => endSession('signedOut')} />
      )}
    </Screen>
  );
}
