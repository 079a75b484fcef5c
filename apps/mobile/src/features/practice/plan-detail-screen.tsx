import {
  deleteDrillLog,
  deletePracticePlan,
  drillLogType,
  practicePlanType,
  setPlanItems,
  type PracticePlan,
} from '@golf/domain/practice';
import { toCalendarDate } from '@golf/domain/primitives';
import { useLocalSearchParams } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import { useDocument, useDocuments, useEnqueueMutation } from '../../sync/hooks.ts';
import {
  AiNotice,
  Button,
  ConfirmSheet,
  IconButton,
  navigateBack,
  NotFoundScreen,
  Screen,
  ScreenHeader,
} from '../../ui/index.ts';
import { useRequireMembership } from '../membership/use-membership.ts';
import { PlanDrills } from './plan-drills.tsx';
import { OpenPlanHero } from './plan-hero.tsx';
import { describePlanTiming, PLAN_SOURCE_LABELS } from './plan-labels.ts';
import { PlanResults } from './plan-results.tsx';
import { ScheduleRow } from './schedule-row.tsx';
import { usePlanProgress } from './use-plan-progress.ts';
import { usePlanActions } from './use-plans.ts';

interface PlanScreenProps {
  plan: PracticePlan;
  header: ReactNode;
}

function OpenPlanScreen({ plan, header }: PlanScreenProps): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const requireMembership = useRequireMembership();
  const { startPlan } = usePlanActions();
  const { items, logs } = usePlanProgress(plan);
  const adaptedPlan = { ...plan, items };
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon={Play}
          label={plan.status === 'inProgress' ? 'Resume' : 'Start'}
          onPress={() => startPlan(plan.id)}
        />
      }
    >
      <OpenPlanHero plan={adaptedPlan} overline={PLAN_SOURCE_LABELS[plan.source]} />
      {plan.status === 'planned' && <ScheduleRow plan={plan} />}
      <PlanDrills
        plan={adaptedPlan}
        logs={logs}
        ignoresLimitations={plan.ignoresLimitations}
        onChangeItems={(newItems) =>
          requireMembership(() => enqueueMutation(setPlanItems, { id: plan.id, items: newItems }))
        }
      />
    </Screen>
  );
}

function FinishedPlanScreen({ plan, header }: PlanScreenProps): ReactNode {
  const { saveAndStartPlan } = usePlanActions();
  const today = toCalendarDate(useNow());
  return (
    <Screen
      header={header}
      footer={
        <Button
          variant="secondary"
          icon={RotateCcw}
          label="Practice it again"
          onPress={() => saveAndStartPlan(plan, { source: 'planner' })}
        />
      }
    >
      <PlanResults plan={plan} overline={describePlanTiming(plan, today)} />
      <AiNotice />
    </Screen>
  );
}

export function PlanDetailScreen(): ReactNode {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const plan = useDocument(practicePlanType, planId);
  const logs = useDocuments(drillLogType).filter((log) => log.planId === planId);
  const enqueueMutation = useEnqueueMutation();
  const [deletion, setDeletion] = useState<'idle' | 'confirming' | 'done'>('idle');
  if (deletion === 'done') return <Screen>{null}</Screen>;
  if (!plan) return <NotFoundScreen />;

  function deletePlan(): void {
    const isDeleted =
      logs.every(({ id }) => enqueueMutation(deleteDrillLog, { id })) &&
      enqueueMutation(deletePracticePlan, { id: planId });
    setDeletion(isDeleted ? 'done' : 'idle');
    if (isDeleted) navigateBack();
  }

  const header = (
    <ScreenHeader
      title={plan.status === 'done' ? 'Practice results' : 'Practice plan'}
      trailing={<IconButton icon={Trash} label="Delete plan" onPress={() => setDeletion('confirming')} />}
    />
  );
  return (
    <>
      {plan.status === 'done' ? (
        <FinishedPlanScreen plan={plan} header={header} />
      ) : (
        <OpenPlanScreen plan={plan} header={header} />
      )}
      <ConfirmSheet
        isOpen={deletion === 'confirming'}
        title="Delete this plan?"
        message={
          logs.length > 0
            ? 'Its drill results go too, with the Vitality that they earned.'
            : 'You can build another at any time.'
        }
        confirmLabel="Delete"
        onConfirm={deletePlan}
        onClose={() => setDeletion('idle')}
      />
    </>
  );
}
