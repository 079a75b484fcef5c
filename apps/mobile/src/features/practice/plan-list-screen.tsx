import { toCalendarDate } from '@golf/domain/primitives';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import {
  Column,
  EmptyState,
  Screen,
  SCREEN_CONTENT_STYLE,
  ScreenHeader,
  SectionHeader,
} from '../../ui/index.ts';
import { PlanTile } from './plan-tile.tsx';
import { PracticeTimeHero } from './practice-time-hero.tsx';
import { useFinishedPlans, useOpenPlans } from './use-plans.ts';

export function PlanListScreen(): ReactNode {
  const openPlans = useOpenPlans();
  const finishedPlans = useFinishedPlans();
  const today = toCalendarDate(useNow());
  const plans = [...openPlans, ...finishedPlans];
  const header = <ScreenHeader title="Your plans" />;
  if (plans.length === 0)
    return (
      <Screen header={header}>
        <EmptyState
          illustration="practice"
          title="No plans yet"
          message="Ten minutes is enough for a useful session."
          actions={[{ label: 'Build a plan', onPress: () => router.push('/planner') }]}
        />
      </Screen>
    );
  return (
    <Screen isScrollable={false} header={header}>
      <FlashList
        data={plans}
        keyExtractor={(plan) => plan.id}
        getItemType={(plan) => plan.status}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={PracticeTimeHero}
        renderItem={({ item }) => (
          <Column gap={12} style={{ paddingBottom: 10 }}>
            {item === openPlans[0] && <SectionHeader title="To do" />}
            {item === finishedPlans[0] && <SectionHeader title="Finished" />}
            <PlanTile plan={item} today={today} />
          </Column>
        )}
      />
    </Screen>
  );
}
