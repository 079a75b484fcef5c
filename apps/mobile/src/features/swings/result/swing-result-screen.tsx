import type { SwingOpinion } from '@golf/domain/coach';
import { FAULTS } from '@golf/domain/skills';
import { type AnalyzedSwing, isBodyMeasured, listSwingPriorities } from '@golf/domain/swings';
import { router } from 'expo-router';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, useMemo } from 'react';

import { AiNotice, Button, Card, Screen, ScreenHeader, SectionHeader, Text } from '../../../ui/index.ts';
import { usePlanActions, usePlanForSource, usePlanProposal } from '../../practice/use-plans.ts';
import { CompareButton } from '../comparison/compare-button.tsx';
import { DeleteSwingButton } from '../delete-swing-button.tsx';
import { SwingPlayer } from '../player/swing-player.tsx';
import { formatSwingSetup } from '../swing-texts.ts';
import { FaultCard } from './fault-card.tsx';
import { MeasurementsCard } from './measurements-card.tsx';
import { NoFaultCard } from './no-fault-card.tsx';

function PlanButton({ swing }: { swing: AnalyzedSwing }): ReactNode {
  const plan = usePlanProposal(useMemo(() => listSwingPriorities(swing), [swing]));
  const savedPlan = usePlanForSource(swing.id);
  const { savePlan } = usePlanActions();

  function openPlan(): void {
    const planId = savedPlan?.id ?? savePlan(plan, { source: 'swing', sourceId: swing.id });
    if (planId !== null) router.push(`/plans/${planId}`);
  }

  return <Button label={savedPlan ? 'See the practice plan' : 'Build a practice plan'} onPress={openPlan} />;
}

function OpinionCard({ opinion }: { opinion: SwingOpinion }): ReactNode {
  return (
    <Card gap={8}>
      <Text>{opinion.summary}</Text>
      {opinion.faults.length > 0 && (
        <Text variant="bodyStrong">
          It suspects: {opinion.faults.map(({ code }) => FAULTS[code].label.toLowerCase()).join(', ')}
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        An opinion from four still frames, not a measurement.
      </Text>
    </Card>
  );
}

export function SwingResultScreen({ swing }: { swing: AnalyzedSwing }): ReactNode {
  const [mainFault, ...otherFaults] = swing.result.faults;
  const hasFindings = mainFault !== undefined || isBodyMeasured(swing.result);
  return (
    <Screen
      header={
        <ScreenHeader
          title="Swing result"
          subtitle={formatSwingSetup(swing)}
          trailing={<CompareButton swing={swing} />}
        />
      }
      footer={
        hasFindings ? (
          <PlanButton swing={swing} />
        ) : (
          <Button icon={Video} label="Film it again" onPress={() => router.replace('/swings/new')} />
        )
      }
    >
      <SwingPlayer swing={swing} />
      {mainFault ? <FaultCard fault={mainFault} /> : <NoFaultCard swing={swing} />}
      <SectionHeader title="Measurements" />
      <MeasurementsCard result={swing.result} />
      <Text variant="caption" color="textMuted">
        Estimated from one camera, with distances scaled to an average build. Each range covers about 8 in 10
        pro swings.
      </Text>
      {otherFaults.length > 0 && <SectionHeader title="Work on next" />}
      {otherFaults.map((fault) => (
        <FaultCard key={fault.code} fault={fault} />
      ))}
      {swing.opinion && (
        <>
          <SectionHeader title="The AI coach’s opinion" />
          <OpinionCard opinion={swing.opinion} />
        </>
      )}
      <DeleteSwingButton swing={swing} />
      <AiNotice />
    </Screen>
  );
}
