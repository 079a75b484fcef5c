import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Notice } from '../../ui/index.ts';
import { useMembership, useMembershipStatus } from './use-membership.ts';

/** Tells of a lapse or a failed payment, and shows nothing otherwise. */
export function MembershipNotice(): ReactNode {
  const isLapsed = useMembershipStatus() === 'lapsed';
  if (useMembership()?.renewalStatus === 'billingIssue') {
    return (
      <Notice
        tone="warning"
        icon={CreditCard}
        message="Your membership payment didn’t go through."
        action={{ label: 'Fix', onPress: () => router.push('/settings/membership') }}
      />
    );
  }
  if (!isLapsed) return null;
  return (
    <Notice
      tone="warning"
      icon={Lock}
      message="Your membership has ended. Your history is safe."
      action={{ label: 'Renew', onPress: () => router.push('/paywall') }}
    />
  );
}
