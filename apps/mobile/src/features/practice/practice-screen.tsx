import type { PracticePlan } from '@golf/domain/practice';
import { toCalendarDate } from '@golf/domain/primitives';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import { useAccount } from '../../sync/account-context.ts';
import { Button, IconButton, Screen, SectionHeader, TabHeader } from '../../ui/index.ts';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { TournamentCard } from '../tournaments/tournament-card.tsx';
import { PlanTile } from './plan-tile.tsx';
import { PracticeLinks } from './practice-links.tsx';
import { PracticeWeekCard } from './practice-week-card.tsx';
import { ProposedPlanHero, SavedPlanHero } from './today-hero.tsx';
import { useFinishedPlans, useOpenPlans } from './use-plans.ts';

const MAX_SECTION_PLAN_COUNT = 3;

interface PlanSectionProps {
  title: string;
  plans: PracticePlan[];
  today: string;
}

function PlanSection({ title, plans, today }: PlanSectionProps): ReactNode {
  if (plans.length === 0) return null;
  const listAction = {
    label: 'See all',
    accessibilityLabel: `See all: ${title}`,
    onPress: () => router.push('/plans'),
  };
  return (
    <>
      <SectionHeader title={title} action={listAction} />
      {plans.slice(0, MAX_SECTION_PLAN_COUNT).map((plan) => (
        <PlanTile key={plan.id} plan={plan} today={today} />
      ))}
    </>
  );
}

export function PracticeScreen(): ReactNode {
  const { syncClient } = useAccount();
  const today = toCalendarDate(useNow());
  const openPlans = useOpenPlans();
  const finishedPlans = useFinishedPlans();
  const currentPlan = openPlans.find(
    ({ status, scheduledOn }) => status === 'inProgress' || scheduledOn === null || scheduledOn === today,
  );
  return (
    <Screen
      header={
        <TabHeader
          title="Practice"
          trailing={<IconButton icon={Search} label="Search drills" onPress={() => router.push('/drills')} />}
        />
      }
      footer={<Button icon={Plus} label="Build a plan" onPress={() => router.push('/planner')} />}
      onRefresh={syncClient.syncNow}
    >
      <SyncNotice />
      {currentPlan ? <SavedPlanHero plan={currentPlan} today={today} /> : <ProposedPlanHero />}
      <PracticeWeekCard today={today} />
      <PracticeLinks />
      <TournamentCard />
      <PlanSection title="Planned" plans={openPlans.filter((plan) => plan !== currentPlan)} today={today} />
      <PlanSection title="Recent practice" plans={finishedPlans} today={today} />
    </Screen>
  );
}
