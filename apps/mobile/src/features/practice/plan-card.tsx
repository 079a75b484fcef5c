import { DRILL_KIND_LABELS, findDrill } from '@golf/domain/drills';
import { sumMinutes, type PlanDraft } from '@golf/domain/practice';
import { PRACTICE_LOCATION_LABELS } from '@golf/domain/skills';
import type { ReactNode } from 'react';

import { AiNotice, Card, Column, Text } from '../../ui/index.ts';
import { DrillRow } from '../drills/drill-row.tsx';
import { SafetyNotice } from './safety-notice.tsx';

interface PlanCardProps {
  plan: PlanDraft;
  /** Turn off only on a screen that always shows the notice itself. */
  hasAiNotice?: boolean;
  /** The plan's buttons. */
  children?: ReactNode;
}

/** A saved or proposed plan with its safety note. */
export function PlanCard({ plan, hasAiNotice = true, children }: PlanCardProps): ReactNode {
  return (
    <Card gap={10}>
      <Column>
        <Text role="heading" variant="subheading">
          {plan.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {sumMinutes(plan.items)} min · {PRACTICE_LOCATION_LABELS[plan.location]}
        </Text>
        {plan.items.map(({ drillId, minutes }) => {
          const drill = findDrill(drillId);
          const duration = (
            <Text variant="caption" color="textMuted">
              {minutes} min
            </Text>
          );
          return (
            drill && (
              <DrillRow
                key={drillId}
                drill={drill}
                subtitle={DRILL_KIND_LABELS[drill.kind]}
                trailing={duration}
              />
            )
          );
        })}
      </Column>
      <SafetyNotice plan={plan} />
      {children}
      {hasAiNotice && <AiNotice />}
    </Card>
  );
}
