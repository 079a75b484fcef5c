import { DRILL_KIND_LABELS } from '@golf/domain/drills';
import type { DrillLog, PlanDraft, PlanItem } from '@golf/domain/practice';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';

import { AiNotice, Badge, Card, IconButton, Row, Text, Touchable } from '../../ui/index.ts';
import { DrillCaution } from '../drills/drill-parts.tsx';
import { DrillRow } from '../drills/drill-row.tsx';
import { SafetyNotice } from './safety-notice.tsx';
import { SwapDrillSheet } from './swap-drill-sheet.tsx';
import { listPlanSteps, type PlanStep } from './use-plan-progress.ts';

function LogBadge({ log }: { log: DrillLog }): ReactNode {
  return log.isSkipped ? <Badge label="Skipped" /> : <Badge tone="positive" icon={Check} label="Done" />;
}

function StepCard({ step: { item, drill, log }, onSwap }: { step: PlanStep; onSwap(): void }): ReactNode {
  return (
    <Card gap={6} style={{ padding: 12, paddingTop: 2 }}>
      <Row gap={4}>
        <Touchable
          accessibilityHint="Shows the drill"
          style={{ flex: 1 }}
          onPress={() => router.push(`/drills/${drill.id}`)}
        >
          <DrillRow
            drill={drill}

            subtitle={`${DRILL_KIND_LABELS[drill.kind]} · ${item.minutes}\u00A0min`}
          />
        </Touchable>
        {log ? (
          <LogBadge log={log} />
        ) : (
          <IconButton icon={ArrowLeftRight} label={`Swap ${drill.name}`} onPress={onSwap} />
        )}
      </Row>
      <Text variant="caption">{item.reason}</Text>
      {drill.equipment.length > 0 && (
        <Text variant="caption" color="textMuted">
          Bring: {drill.equipment.join(' · ')}
        </Text>
      )}
      {!log && <DrillCaution drill={drill} />}
    </Card>
  );
}

interface PlanDrillsProps {
  plan: PlanDraft;
  logs?: readonly DrillLog[];
  ignoresLimitations: boolean;
  onChangeItems(items: PlanItem[]): void;
}

/** The drills of `plan`, each with its reason and a way to swap it, between the safety note and the AI notice. */
export function PlanDrills({
  plan,
  logs = [],
  ignoresLimitations,
  onChangeItems,
}: PlanDrillsProps): ReactNode {
  const [swappedStep, setSwappedStep] = useState<PlanStep | null>(null);
  return (
    <>
      <SafetyNotice plan={plan} logs={logs} />
      {listPlanSteps(plan.items, logs).map((step) => (
        <StepCard key={step.drill.id} step={step} onSwap={() => setSwappedStep(step)} />
      ))}
      <AiNotice />
      {swappedStep && (
        <SwapDrillSheet
          plan={plan}
          step={swappedStep}
          ignoresLimitations={ignoresLimitations}
          onChangeItems={onChangeItems}
          onClose={() => setSwappedStep(null)}
        />
      )}
    </>
  );
}
