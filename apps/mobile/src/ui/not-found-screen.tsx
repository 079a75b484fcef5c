import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenHeader } from './header.tsx';
import { Screen } from './screen.tsx';
import { EmptyState } from './states.tsx';

/** Shown for an unknown link, and for a record that has been deleted. */
export function NotFoundScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Not found" />}>
      <EmptyState
        illustration="bunker"
        title="That one’s a lost ball"
        message="It may have been deleted, or the link is out of date."
        actions={[{ label: 'Go to Home', onPress: () => router.dismissTo('/') }]}
      />
    </Screen>
  );
}
