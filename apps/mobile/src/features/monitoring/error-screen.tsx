import { router, useCanGoBack, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { Column, EmptyState, Screen } from '../../ui/index.ts';

/** Replaces a screen or layout that threw while rendering, and reports `error`. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { analytics } = useServices();
  useEffect(() => {
    analytics.captureException(error);
    hideSplashScreen();
  }, [analytics, error]);

  const backActions = useCanGoBack() ? [{ label: 'Go back', onPress: () => router.back() }] : [];
  return (
    <Screen>
      <Column flex={1} justify="center">
        <EmptyState
          illustration="bunker"
          title="We found the sand"
          message="Something went wrong on this screen. Your scores and everything else you saved are safe."
          actions={[{ label: 'Try again', onPress: retry }, ...backActions]}
        />
      </Column>
    </Screen>
  );
}
