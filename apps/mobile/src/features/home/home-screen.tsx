import type { ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { Screen } from '../../ui/index.ts';
import { ActiveLoopCards } from '../loops/active-loop-cards.tsx';
import { MilestoneHero } from '../loops/starter/milestone-hero.tsx';
import { useLeadingMilestone } from '../loops/use-loops.ts';
import { MembershipNotice } from '../membership/membership-notice.tsx';
import { LiveRoundCards } from '../rounds/live-round-cards.tsx';
import { DailyRuleCard } from '../rules/daily-rule-card.tsx';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { TournamentCard } from '../tournaments/tournament-card.tsx';
import { VitalityCard } from '../vitality/vitality-card.tsx';
import { HomeHeader } from './home-header.tsx';
import { NextSessionCard } from './next-session-card.tsx';
import { PriorityHero } from './priority-hero.tsx';
import { Shortcuts } from './shortcuts.tsx';

export function HomeScreen(): ReactNode {
  const { syncClient } = useAccount();
  const leadingMilestone = useLeadingMilestone();
  return (
    <Screen header={<HomeHeader />} onRefresh={syncClient.syncNow}>
      <SyncNotice />
      <MembershipNotice />
      <LiveRoundCards variant="tint" />
      {leadingMilestone ? (
        <>
          <MilestoneHero {...leadingMilestone} />
          <DailyRuleCard />
          <VitalityCard />
        </>
      ) : (
        <>
          <PriorityHero />
          <VitalityCard />
          <DailyRuleCard />
        </>
      )}
      <ActiveLoopCards />
      <TournamentCard />
      <NextSessionCard />
      <Shortcuts />
    </Screen>
  );
}
