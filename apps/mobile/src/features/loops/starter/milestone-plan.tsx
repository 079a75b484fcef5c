import type { MilestoneProgress } from '@golf/domain/loops';
import type { PlanDraft } from '@golf/domain/practice';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AiNotice, Column, ListCard, SectionHeader, SelectionMark, Text } from '../../../ui/index.ts';
import { describeDrill, DrillRow } from '../../drills/drill-row.tsx';
import { describePlanSetting } from '../../practice/plan-labels.ts';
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
          {describePlanSetting(plan)}. {describePlanRole(progress)}
        </Text>
      </Column>
      <ListCard>
        {listPlanSteps(plan.items, []).map(({ item, drill }) => {
          const isLogged = progress.loggedDrillIds.includes(drill.id);
          return (
            <DrillRow
              key={drill.id}
              drill={drill}
              subtitle={isLogged ? 'Done' : describeDrill(drill, item.minutes)}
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
