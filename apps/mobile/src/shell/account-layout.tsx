import { profileType } from '@golf/domain/profile';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '../features/auth/session.tsx';
import { useSessionExpiry } from '../features/auth/use-session-expiry.ts';
import { useOfflineTracking } from '../features/membership/offline-since.ts';
import { useEntitlementChecks } from '../features/membership/use-entitlement-checks.ts';
import { useMembership } from '../features/membership/use-membership.ts';
import { ProfileContext } from '../features/profile/use-profile.ts';
import { useRemoteDeletion } from '../features/settings/use-remote-deletion.ts';
import { FirstSyncScreen } from '../features/sync-status/first-sync-screen.tsx';
import { WatchConnector } from '../features/watch/watch-connector.tsx';
import { useAccount } from '../sync/account-context.ts';
import { AccountProvider } from '../sync/account-provider.tsx';
import { useDocument, useStoreValue } from '../sync/hooks.ts';

function AccountStack(): ReactNode {
  useRemoteDeletion();
  useSessionExpiry();
  useEntitlementChecks();
  useOfflineTracking();
  const hasSynced = useStoreValue((store) => store.getCheckpoint().syncedAt !== null);
  const profile = useDocument(profileType, useAccount().userId);
  const hasBeenMember = useMembership() !== null;

  if (!hasSynced) return <FirstSyncScreen />;
  const homeRoute = hasBeenMember ? '(member)' : 'welcome';
  const startRoute = profile ? homeRoute : 'onboarding';
  return (
    <ProfileContext value={profile}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={startRoute === '(member)'} redirectTo={startRoute}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={startRoute === 'welcome'} redirectTo={startRoute}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected
          guard={startRoute === 'onboarding'}
          redirectTo={hasBeenMember ? '(member)' : 'paywall'}
        >
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={profile !== null} redirectTo="onboarding">
          <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
          <Stack.Screen name="rules/index" />
          <Stack.Screen name="rules/daily" />
          <Stack.Screen name="rules/practice" />
          <Stack.Screen name="settings" />
        </Stack.Protected>
      </Stack>
    </ProfileContext>
  );
}

/** Opens the signed-in account, and routes it to onboarding, the limited Home or the full app. */
export function AccountLayout(): ReactNode {
  const { session } = useSession();
  if (!session) return null;
  return (
    <AccountProvider key={session.token} session={session}>
      <AccountStack />
      <WatchConnector />
    </AccountProvider>
  );
}
