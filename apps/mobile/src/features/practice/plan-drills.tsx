import type { DrillLog, PlanDraft, PlanItem } from '@golf/domain/practice';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';

import { AiNotice, Badge, Card, Column, IconButton, Row, Text, Touchable } from '../../ui/index.ts';
import { DiagramThumbnail } from '../drills/diagram/diagram-thumbnail.tsx';
import { DrillCaution } from '../drills/drill-parts.tsx';
import { describeDrill } from '../drills/drill-row.tsx';
import { MAX_TILE_TEXT_SCALE } from '../drills/gallery-tile.tsx';
import { SafetyNotice } from './safety-notice.tsx';
import { SwapDrillSheet } from './swap-drill-sheet.tsx';
import { listPlanSteps, type PlanStep } from './use-plan-progress.ts';

function LogBadge({ log }: { log: DrillLog }): ReactNode {
  return log.isSkipped ? <Badge label="Skipped" /> : <Badge tone="positive" icon={Check} label="Done" />;
}

function StepCard({ step: { item, drill, log }, onSwap }: { step: PlanStep; onSwap(): void }): ReactNode {
  return (
    <Card gap={8} style={{ padding: 10 }}>
      <Touchable accessibilityHint="Shows the drill" onPress={() => router.push(`/drills/${drill.id}`)}>
        <Row gap={12}>
          <DiagramThumbnail diagram={drill.diagram} width="40%" />
          <Column flex={1} gap={2}>
            <Text variant="subheading" maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
              {drill.name}
            </Text>
            <Text variant="captionStrong" color="primary">
              {describeDrill(drill, item.minutes)}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <Row style={{ paddingLeft: 4 }}>
        <Text variant="caption" color="textMuted" style={{ flex: 1 }}>
          {item.reason}
        </Text>
        {log ? (
          <LogBadge log={log} />
        ) : (
          <IconButton icon={ArrowLeftRight} label={`Swap ${drill.name}`} onPress={onSwap} />
        )}
      </Row>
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
