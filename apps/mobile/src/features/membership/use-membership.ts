import {
  getCachedMembershipStatus,
  membershipType,
  type Membership,
  type MembershipStatus,
} from '@golf/domain/membership';
import { router } from 'expo-router';

import { useNow } from '../../services/use-now.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useDocument, useStoreValue, useSyncStatus } from '../../sync/hooks.ts';
import { getOfflineSince } from './offline-since.ts';

export function useMembership(): Membership | null {
  return useDocument(membershipType, useAccount().userId);
}

export function useMembershipStatus(): MembershipStatus {
  const membership = useMembership();
  const isOnline = useSyncStatus() === 'online';
  const now = useNow();
  return useStoreValue((store) =>
    getCachedMembershipStatus(
      {
        membership,
        syncedAt: store.getCheckpoint().syncedAt ?? now.toISOString(),
        offlineSince: isOnline ? null : getOfflineSince(store),
      },
      now,
    ),
  );
}

/** Returns a function that runs `startCreation` for a member, and opens the Paywall for anyone else. */
export function useRequireMembership(): (startCreation: () => void) => void {
  const isMember = useMembershipStatus() === 'active';
  return (startCreation) => (isMember ? startCreation() : router.push('/paywall'));
}
