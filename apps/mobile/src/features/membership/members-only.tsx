import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LockedState, Screen, ScreenHeader } from '../../ui/index.ts';
import { UnverifiedState } from './unverified-state.tsx';
import { useMembershipStatus } from './use-membership.ts';

/** Wraps a screen that creates data. After a lapse it shows the locked state under `title` instead. */
export function MembersOnly({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const status = useMembershipStatus();
  if (status === 'active') return children;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {status === 'unverified' ? (
        <UnverifiedState />
      ) : (
        <LockedState
          message="Your membership has ended. Everything you saved is still here. Renew to add more."
          onUnlock={() => router.push('/paywall')}
        />
      )}
    </Screen>
  );
}
