import { formatDate } from '@golf/domain/primitives';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import { useAccount } from '../../sync/account-context.ts';
import { Button, Column, IconButton, Screen, TabHeader } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { DailyRuleCard } from '../rules/daily-rule-card.tsx';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { MembershipHero } from './membership-hero.tsx';

/** Home for an account that has never had a membership. */
export function LimitedHomeScreen(): ReactNode {
  const header = (
    <TabHeader
      subtitle={formatDate(useNow(), 'longWithWeekday')}
      title={`Hello, ${useProfile().displayName}`}
      trailing={<IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />}
    />
  );
  return (
    <Screen
      header={header}
      footer={<Button label="See membership" onPress={() => router.push('/paywall')} />}
      onRefresh={useAccount().syncClient.syncNow}
    >
      <SyncNotice />
      <DailyRuleCard variant="featured" />
      <Column>
        <MembershipHero title="Ready when you are" />
      </Column>
    </Screen>
  );
}
