import { listReplacementDrills, replacePlanItem, type PlanDraft, type PlanItem } from '@golf/domain/practice';
import type { ReactNode } from 'react';

import { EmptyState, Sheet, Text } from '../../ui/index.ts';
import { DrillTile } from '../drills/drill-tile.tsx';
import { TileRows } from '../drills/gallery-tile.tsx';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';
import { useProfile } from '../profile/use-profile.ts';
import type { PlanStep } from './use-plan-progress.ts';

const MAX_OPTION_COUNT = 6;

interface SwapDrillSheetProps {
  plan: PlanDraft;
  step: PlanStep;
  ignoresLimitations: boolean;
  onChangeItems(items: PlanItem[]): void;
  onClose(): void;
}

export function SwapDrillSheet({
  plan,
  step,
  ignoresLimitations,
  onChangeItems,
  onClose,
}: SwapDrillSheetProps): ReactNode {
  const { level } = useProfile();
  const limitations = useActiveLimitations();
  const drills = listReplacementDrills(plan, step.item, {
    level,
    limitations: ignoresLimitations ? [] : limitations,
  }).slice(0, MAX_OPTION_COUNT);
  return (
    <Sheet isOpen title="Swap drill" onClose={onClose}>
      {drills.length === 0 ? (
        <EmptyState
          illustration="practice"
          title="Nothing else fits"
          message="No other drill suits this time and place. You can skip it when you practice."
          actions={[{ label: 'Keep this drill', onPress: onClose }]}
        />
      ) : (
        <>
          <Text color="textMuted">These fit in place of {step.drill.name}, closest first.</Text>
          <TileRows>
            {drills.map((drill) => (
              <DrillTile
                key={drill.id}
                drill={drill}
                onPress={() => {
                  onChangeItems(replacePlanItem(plan, step.item, drill));
                  onClose();
                }}
              />
            ))}
          </TileRows>
        </>
      )}
    </Sheet>
  );
}
