import { toCalendarDate } from '@golf/domain/primitives';
import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import {
  Button,
  Column,
  EmptyState,
  Screen,
  SCREEN_CONTENT_STYLE,
  SCREEN_MARGIN,
  ScreenHeader,
  SegmentedControl,
} from '../../ui/index.ts';
import { PlanTile } from './plan-tile.tsx';
import { PracticeTimeHero } from './practice-time-hero.tsx';
import { useFinishedPlans, useOpenPlans } from './use-plans.ts';

const VIEW_OPTIONS = [
  { value: 'open', label: 'To do' },
  { value: 'finished', label: 'Finished' },
];

export function PlanListScreen(): ReactNode {
  const view = useLocalSearchParams().view === 'finished' ? 'finished' : 'open';
  const plansByView = { open: useOpenPlans(), finished: useFinishedPlans() };
  const plans = plansByView[view];
  const today = toCalendarDate(useNow());
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Your plans" />}
      footer={<Button icon={Plus} label="Build a plan" onPress={() => router.push('/planner')} />}
    >
      <Column style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 }}>
        <SegmentedControl
          label="Plans"
          variant="tabs"
          options={VIEW_OPTIONS}
          value={view}
          onChange={(value) => router.setParams({ view: value })}
        />
      </Column>
      <FlashList
        key={view}
        data={plans}
        keyExtractor={(plan) => plan.id}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        renderItem={({ item }) => (
          <Column style={{ paddingBottom: 10 }}>
            <PlanTile plan={item} today={today} />
          </Column>
        )}
        ListHeaderComponent={view === 'finished' && plans.length > 0 ? PracticeTimeHero : null}
        ListEmptyComponent={
          <EmptyState
            illustration="practice"
            title={view === 'open' ? 'Nothing planned' : 'Nothing finished yet'}
            message="Ten minutes is enough for a useful session."
          />
        }
      />
    </Screen>
  );
}
