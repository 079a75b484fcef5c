import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LockedState, Screen, TabHeader } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';

export function LimitedHomeScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title={`Hello, ${useProfile().displayName}`} />}>
      <LockedState
        message="Members get the coach, practice plans and the scorecard."
        onUnlock={() => router.push('/paywall')}
      />
    </Screen>
  );
}
