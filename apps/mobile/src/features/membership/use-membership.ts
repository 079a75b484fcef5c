import { getMembershipStatus, membershipType, type MembershipStatus } from '@golf/domain/membership';
import { router } from 'expo-router';

import { useNow } from '../../services/use-now.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useDocument } from '../../sync/hooks.ts';

export function useMembershipStatus(): MembershipStatus {
  return getMembershipStatus(useDocument(membershipType, useAccount().userId), useNow());
}

/** Returns a function that runs `startCreation` for a member, and opens the Paywall for anyone else. */
export function useRequireMembership(): (startCreation: () => void) => void {
  const isMember = useMembershipStatus() === 'active';
  return (startCreation) => (isMember ? startCreation() : router.push('/paywall'));
}
