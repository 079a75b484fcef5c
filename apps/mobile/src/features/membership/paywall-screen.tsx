import type { MembershipPlan } from '@golf/domain/membership';
import { useQuery } from '@tanstack/react-query';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useServices } from '../../services/services.ts';
import {
  Button,
  Column,
  HeaderBar,
  IconButton,
  Illustration,
  LoadingState,
  navigateBack,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  Text,
  useIsShortWindow,
} from '../../ui/index.ts';
import { useOpenWebPage } from '../settings/use-open-web-page.ts';
import { MembershipHero } from './membership-hero.tsx';
import { MembershipNotice } from './membership-notice.tsx';
import { PlanPicker } from './plan-picker.tsx';
import { UnverifiedState } from './unverified-state.tsx';
import { useMembership, useMembershipStatus } from './use-membership.ts';
import { usePurchase } from './use-purchase.ts';

const BILLING_PERIODS: Record<MembershipPlan, string> = { monthly: 'month', annual: 'year' };
const STORE_LABEL = Platform.OS === 'android' ? 'Google Play' : 'the App Store';

function OfferScreen({ isLapsed }: { isLapsed: boolean }): ReactNode {
  const { membershipClient } = useServices();
  const hasBillingIssue = useMembership()?.renewalStatus === 'billingIssue';
  const openWebPage = useOpenWebPage();
  const [plan, setPlan] = useState<MembershipPlan>('annual');
  const { startRequest, activeRequest, hasPayment, notice } = usePurchase();
  const {
    data: prices,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['planPrices'],
    queryFn: () => membershipClient.getPrices(),
  });
  const period = BILLING_PERIODS[plan];
  const actionLabel = isLapsed ? 'Renew' : 'Join';

  const header = (
    <HeaderBar>
      <IconButton icon={X} label="Not now" onPress={navigateBack} />
      <Column flex={1} align="flex-end">
        <Button
          variant="outline"
          size="small"
          label="Restore"
          accessibilityLabel="Restore purchases"
          isLoading={activeRequest === 'restore'}
          isDisabled={activeRequest !== null && activeRequest !== 'restore'}
          onPress={() => startRequest('restore')}
        />
      </Column>
    </HeaderBar>
  );
  const footer = (
    <>
      {notice && <Notice {...notice} />}
      {!prices && !isFetching && (
        <Notice
          tone="warning"
          icon={CloudOff}
          message="We couldn’t get prices from the store. Check your signal."
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      <Button
        label={prices ? `${actionLabel} for ${prices[plan].displayPrice} a ${period}` : actionLabel}
        isLoading={activeRequest !== null && activeRequest !== 'restore'}
        isDisabled={!prices || hasPayment || activeRequest === 'restore'}
        onPress={() => startRequest(plan)}
      />
      <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.2}>
        Renews each {period} unless you cancel in {STORE_LABEL} at least 24 hours before.
      </Text>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {hasBillingIssue && <MembershipNotice />}
      <MembershipHero title={isLapsed ? 'Pick up where you left off' : 'Your coach is on the tee'} />
      {prices && <PlanPicker prices={prices} value={plan} onChange={setPlan} />}
      {!prices && isFetching && <LoadingState label="Loading prices" blockHeights={[112]} />}
      <Row justify="center" gap={0} canWrap style={styles.legalLinks}>
        <Button variant="link" size="small" label="Terms" onPress={() => openWebPage('terms')} />
        <Button variant="link" size="small" label="Privacy" onPress={() => openWebPage('privacy')} />
      </Row>
    </Screen>
  );
}

function WelcomeScreen(): ReactNode {
  const { haptics } = useServices();
  const isShortWindow = useIsShortWindow();
  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);
  return (
    <Screen footer={<Button label="Let’s go" trailingIcon={ArrowRight} onPress={navigateBack} />}>
      {!isShortWindow && <Illustration name="trophy" />}
      <MembershipHero title="You’re in. It’s all unlocked." />
    </Screen>
  );
}

export function PaywallScreen(): ReactNode {
  const status = useMembershipStatus();
  if (status === 'active') return <WelcomeScreen />;
  if (status !== 'unverified') return <OfferScreen isLapsed={status === 'lapsed'} />;
  return (
    <Screen header={<ScreenHeader title="Membership" />}>
      <UnverifiedState />
    </Screen>
  );
}

const styles = StyleSheet.create({ legalLinks: { marginTop: -8, marginBottom: -24 } });
