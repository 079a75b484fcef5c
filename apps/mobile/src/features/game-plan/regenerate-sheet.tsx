import { RISK_LEVEL_LABELS, RISK_LEVELS, type GamePlan, type RiskLevel } from '@golf/domain/strategy';
import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Shield from 'lucide-react-native/icons/shield';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';

import { getErrorMessage } from '../../services/api-client.ts';
import { useServices } from '../../services/services.ts';
import { Button, Column, IconTile, ListCard, ListRow, Notice, OptionCard, Sheet } from '../../ui/index.ts';
import { AdviceRuleNotice } from './advice-rule-notice.tsx';
import { usePlanGeneration } from './use-game-plan.ts';

const RISK_OPTIONS: Record<RiskLevel, { icon: LucideIcon; description: string }> = {
  safe: { icon: Shield, description: 'Gives up a little distance to stay out of trouble.' },
  balanced: { icon: Target, description: 'The lowest average score.' },
  bold: { icon: Flame, description: 'Takes on trouble for shorter shots in.' },
};

interface RegenerateSheetProps {
  gamePlan: GamePlan;
  hasPlayStarted: boolean;
  onClose(): void;
}

export function RegenerateSheet({ gamePlan, hasPlayStarted, onClose }: RegenerateSheetProps): ReactNode {
  const { DateTimePicker } = useServices();
  const generation = usePlanGeneration(gamePlan.roundId);
  const [riskLevel, setRiskLevel] = useState(gamePlan.riskLevel);
  const [teeTime, setTeeTime] = useState(() => new Date(gamePlan.teeTime));
  const footer = (
    <>
      {generation.error && <Notice tone="error" message={getErrorMessage(generation.error)} />}
      <Button
        label="Regenerate plan"
        isLoading={generation.isPending}
        onPress={() =>
          generation.mutate({ riskLevel, teeTime: teeTime.toISOString() }, { onSuccess: onClose })
        }
      />
    </>
  );
  return (
    <Sheet isOpen title="How will you play it?" footer={footer} onClose={onClose}>
      {hasPlayStarted && <AdviceRuleNotice />}
      <Column role="radiogroup" aria-label="Approach to risk" gap={8}>
        {RISK_LEVELS.map((level) => (
          <OptionCard
            key={level}
            title={RISK_LEVEL_LABELS[level]}
            description={RISK_OPTIONS[level].description}
            leading={<IconTile icon={RISK_OPTIONS[level].icon} backgroundColor="surfaceMuted" />}
            isSelected={level === riskLevel}
            onPress={() => setRiskLevel(level)}
          />
        ))}
      </Column>
      {gamePlan.weatherTownName !== null && (
        <ListCard>
          <ListRow
            title="Tee time"
            subtitle="For the typical weather"
            trailing={<DateTimePicker mode="time" label="Tee time" value={teeTime} onChange={setTeeTime} />}
          />
        </ListCard>
      )}
    </Sheet>
  );
}
