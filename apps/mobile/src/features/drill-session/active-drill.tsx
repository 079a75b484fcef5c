import {
  finishPracticePlan,
  pauseTimer,
  saveDrillLog,
  type DrillLog,
  type PracticePlan,
} from '@golf/domain/practice';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import {
  AiNotice,
  Button,
  Column,
  navigateBack,
  Row,
  Screen,
  Text,
  useIsShortWindow,
} from '../../ui/index.ts';
import { SetupDiagram } from '../drills/diagram/setup-diagram.tsx';
import { DrillCaution, DrillHeading, DrillSteps } from '../drills/drill-parts.tsx';
import { DrillGlossary } from '../drills/glossary-chips.tsx';
import { SafetyNotice } from '../practice/safety-notice.tsx';
import type { PlanStep } from '../practice/use-plan-progress.ts';
import { PainSheet } from './pain-sheet.tsx';
import { ResultCounter } from './result-counter.tsx';
import { PainButton, QualityPicker } from './session-controls.tsx';
import { SessionHeader } from './session-header.tsx';
import { TimerButton } from './timer-button.tsx';
import { useDrillAttempts } from './use-drill-attempts.ts';

interface ActiveDrillProps {
  plan: PracticePlan;
  steps: PlanStep[];
  currentStep: PlanStep;
}

/** Mount one instance per drill: it keeps one log id, so that a double tap saves one log. */
export function ActiveDrill({ plan, steps, currentStep }: ActiveDrillProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const { clock, createId } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const { getAttempt, updateAttempt, deleteAttempt } = useDrillAttempts(plan.id);
  const [logId] = useState(createId);
  const [isPainSheetOpen, setIsPainSheetOpen] = useState(false);
  const { item, drill } = currentStep;
  const { timer, result, quality } = getAttempt(drill.id);
  const needsRating = drill.kind !== 'recovery';
  const isLastDrill = steps.every((step) => step.log || step === currentStep);

  function logDrill(outcome: Pick<DrillLog, 'isSkipped' | 'quality' | 'result'>): boolean {
    const isSaved = enqueueMutation(saveDrillLog, {
      id: logId,
      planId: plan.id,
      drillId: drill.id,
      category: drill.category,
      minutes: item.minutes,
      ...outcome,
    });
    if (isSaved) deleteAttempt(drill.id);
    return isSaved;
  }

  const completeDrill = (): boolean => logDrill({ isSkipped: false, quality, result });
  const skipDrill = (): boolean => logDrill({ isSkipped: true, quality: null, result: null });
  const pauseDrill = (): void => updateAttempt(drill.id, { timer: pauseTimer(timer, clock.getNow()) });

  function leaveSession(): void {
    pauseDrill();
    navigateBack();
  }

  function finishEarly(): void {
    const hasEntry = quality !== null || result !== null;
    if (hasEntry ? completeDrill() : skipDrill()) enqueueMutation(finishPracticePlan, { id: plan.id });
  }

  function reportPain(): void {
    pauseDrill();
    setIsPainSheetOpen(true);
  }

  const footer = (
    <>
      {needsRating && (
        <QualityPicker value={quality} onChange={(value) => updateAttempt(drill.id, { quality: value })} />
      )}
      <Row gap={8}>
        <PainButton onPress={reportPain} />
        <Button variant="secondary" label="Skip" style={{ paddingHorizontal: 16 }} onPress={skipDrill} />
        <Button
          label={isLastDrill ? 'Finish' : 'Next drill'}
          isDisabled={needsRating && quality === null}
          style={{ flex: 1, paddingHorizontal: 12 }}
          onPress={completeDrill}
        />
      </Row>
    </>
  );
  return (
    <Screen
      header={
        <SessionHeader
          plan={plan}
          steps={steps}
          currentStep={currentStep}
          onLeave={leaveSession}
          onFinish={finishEarly}
        />
      }
      footer={footer}
    >
      <DrillCaution drill={drill} />
      {drill.kind === 'recovery' && <SafetyNotice plan={{ ...plan, items: [item] }} />}
      <SetupDiagram diagram={drill.diagram} />
      <Row>
        <DrillHeading drill={drill} />
        <TimerButton
          timer={timer}
          minutes={item.minutes}
          onChange={(value) => updateAttempt(drill.id, { timer: value })}
        />
      </Row>
      {/* On a short phone the steps would push the counter out of view. */}
      {!isShortWindow && <DrillSteps drill={drill} />}
      {drill.measure && (
        <ResultCounter
          logId={logId}
          drillId={drill.id}
          measure={drill.measure}
          result={result}
          onChange={(value) => updateAttempt(drill.id, { result: value })}
        />
      )}
      {isShortWindow && <DrillSteps drill={drill} />}
      <Column gap={4}>
        <Text variant="caption">{item.reason}</Text>
        {drill.equipment.length > 0 && (
          <Text variant="caption" color="textMuted">
            You need: {drill.equipment.join(' · ')}
          </Text>
        )}
        {needsRating && item.minutes > drill.minutes && (
          <Text variant="caption" color="textMuted">
            Time to spare? Go again and keep your better score.
          </Text>
        )}
      </Column>
      <DrillGlossary drill={drill} />
      <AiNotice />
      {isPainSheetOpen && <PainSheet onSkipDrill={skipDrill} onClose={() => setIsPainSheetOpen(false)} />}
    </Screen>
  );
}
