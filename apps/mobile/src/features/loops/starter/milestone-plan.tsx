import { DRILL_KIND_LABELS } from '@golf/domain/drills';
import type { MilestoneProgress } from '@golf/domain/loops';
import { sumMinutes, type PlanDraft } from '@golf/domain/practice';
import { PRACTICE_LOCATION_LABELS } from '@golf/domain/skills';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AiNotice, Column, ListCard, SectionHeader, SelectionMark, Text } from '../../../ui/index.ts';
import { DrillRow } from '../../drills/drill-row.tsx';
import { SafetyNotice } from '../../practice/safety-notice.tsx';
import { listPlanSteps } from '../../practice/use-plan-progress.ts';

function describePlanRole({ milestone, isComplete, conflicts }: MilestoneProgress): string {
  if (conflicts.length > 0) return 'Something gentler until you’ve recovered.';
  return !isComplete && milestone.goal.type === 'drills'
    ? 'Try each drill once to finish this milestone. Any score counts.'
    : 'Extra practice, if you want it.';
}

export function MilestonePlan({
  plan,
  progress,
}: {
  plan: PlanDraft;
  progress: MilestoneProgress;
}): ReactNode {
  return (
    <>
      <Column gap={2}>
        <SectionHeader title="Your practice plan" />
        <Text variant="caption" color="textMuted">
          {sumMinutes(plan.items)} min · {PRACTICE_LOCATION_LABELS[plan.location]}.{' '}
          {describePlanRole(progress)}
        </Text>
      </Column>
      <ListCard>
        {listPlanSteps(plan.items, []).map(({ item, drill }) => {
          const isLogged = progress.loggedDrillIds.includes(drill.id);
          return (
            <DrillRow
              key={drill.id}
              drill={drill}
              subtitle={isLogged ? 'Done' : `${DRILL_KIND_LABELS[drill.kind]} · ${item.minutes}\u00A0min`}

              trailing={isLogged && <SelectionMark isSelected />}
              onPress={() => router.push(`/drills/${drill.id}`)}
            />
          );
        })}
      </ListCard>
      <SafetyNotice plan={plan} />
      <AiNotice />
    </>
  );
}
