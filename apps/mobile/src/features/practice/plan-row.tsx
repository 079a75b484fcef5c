import { sumMinutes, type PracticePlan } from '@golf/domain/practice';
import { PRACTICE_LOCATION_LABELS } from '@golf/domain/skills';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '../../ui/index.ts';
import { DiagramThumbnail } from '../drills/diagram/diagram-thumbnail.tsx';
import { describePlanTiming } from './plan-labels.ts';
import { listPlanSteps } from './use-plan-progress.ts';

export function PlanRow({ plan, today }: { plan: PracticePlan; today: string }): ReactNode {
  const drills = listPlanSteps(plan.items, []).map(({ drill }) => drill);
  const mainDrill = drills.find(({ kind }) => kind !== 'warmUp') ?? drills[0];
  return (
    <ListRow
      title={plan.title}
      subtitle={`${describePlanTiming(plan, today)} · ${sumMinutes(plan.items)} min · ${PRACTICE_LOCATION_LABELS[plan.location]}`}
      leading={mainDrill && <DiagramThumbnail diagram={mainDrill.diagram} />}
      onPress={() => router.push(`/plans/${plan.id}`)}
    />
  );
}
