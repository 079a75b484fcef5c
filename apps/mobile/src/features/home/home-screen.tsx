import type { ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { EmptyState, Screen, TabHeader } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { SyncNotice } from '../sync-status/sync-notice.tsx';

export function HomeScreen(): ReactNode {
  const { syncClient } = useAccount();
  return (
    <Screen
      header={<TabHeader title={`Hello, ${useProfile().displayName}`} />}
      onRefresh={syncClient.syncNow}
    >
      <SyncNotice />
      <EmptyState
        illustration="green"
        title="Your first round starts the loop"
        message="Score 9 or 18 holes and your coach turns the card into your next practice plan."
      />
    </Screen>
  );
}
