import type { ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { Row, Screen } from '../../ui/index.ts';
import { MilestoneHero } from '../loops/starter/milestone-hero.tsx';
import { useLeadingMilestone } from '../loops/use-loops.ts';
import { MembershipNotice } from '../membership/membership-notice.tsx';
import { LiveRoundCards } from '../rounds/live-round-cards.tsx';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { VitalityCard } from '../vitality/vitality-card.tsx';
import { DailyRuleTile } from './daily-rule-tile.tsx';
import { HomeHeader } from './home-header.tsx';
import { LoopTiles } from './loop-tiles.tsx';
import { NextSessionTile } from './next-session-tile.tsx';
import { PriorityHero } from './priority-hero.tsx';
import { Shortcuts } from './shortcuts.tsx';
import { TournamentTile } from './tournament-tile.tsx';

export function HomeScreen(): ReactNode {
  const { syncClient } = useAccount();
  const leadingMilestone = useLeadingMilestone();
  return (
    <Screen header={<HomeHeader />} onRefresh={syncClient.syncNow}>
      <SyncNotice />
      <MembershipNotice />
      <LiveRoundCards variant="tint" />
      {leadingMilestone ? <MilestoneHero {...leadingMilestone} /> : <PriorityHero />}
      <VitalityCard />
      <Row canWrap gap={12} align="stretch">
        <DailyRuleTile />
        <NextSessionTile />
        <LoopTiles hasMilestoneHero={leadingMilestone !== undefined} />
        <TournamentTile />
      </Row>
      <Shortcuts />
    </Screen>
  );
}
