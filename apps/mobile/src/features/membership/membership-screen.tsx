import type { MembershipPlan } from '@golf/domain/membership';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { Button, IconTile, ListCard, ListRow, Notice, Screen, ScreenHeader } from '../../ui/index.ts';
import { PlayerCard } from '../profile/player-card.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { describeMembership } from './describe-membership.ts';
import { BenefitList } from './membership-hero.tsx';
import { useMembership, useMembershipStatus } from './use-membership.ts';
import { usePurchase } from './use-purchase.ts';

export function MembershipScreen(): ReactNode {
  const { membershipClient } = useServices();
  const { displayName, handedness } = useProfile();
  const membership = useMembership();
  const status = useMembershipStatus();
  const { startRequest, activeRequest, notice } = usePurchase();
  const storeSettings = useMutation({
    mutationFn: (plan: MembershipPlan) => membershipClient.openSubscriptionSettings(plan),
  });
  const { title, detail } = describeMembership(membership, status);
  const hasBillingIssue = membership?.renewalStatus === 'billingIssue';
  const canManage = membership !== null && (status !== 'lapsed' || hasBillingIssue);

  const footer = (
    <>
      {notice && <Notice {...notice} />}
      {storeSettings.isError && (
        <Notice tone="error" message="We couldn’t open the store. Look under Subscriptions in its app." />
      )}
      {canManage ? (
        <Button
          label={hasBillingIssue ? 'Update payment' : 'Change or cancel'}
          isLoading={storeSettings.isPending}
          onPress={() => storeSettings.mutate(membership.plan)}
        />
      ) : (
        <Button label="See membership" onPress={() => router.push('/paywall')} />
      )}
      <Button
        variant="link"
        size="small"
        label="Restore purchases"
        isLoading={activeRequest !== null}
        onPress={() => startRequest('restore')}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Membership" />} footer={footer}>
      {hasBillingIssue && (
        <Notice
          tone="warning"
          icon={CreditCard}
          message="Your last payment didn’t go through. Update it in the store."
        />
      )}
      <PlayerCard overline={title} name={displayName} handedness={handedness} />
      {membership && (
        <ListCard>
          <ListRow
            leading={<IconTile icon={CalendarClock} />}
            title={detail}
            subtitle="Your history stays yours, member or not."
          />
        </ListCard>
      )}
      <BenefitList isOnHero={false} />
    </Screen>
  );
}
