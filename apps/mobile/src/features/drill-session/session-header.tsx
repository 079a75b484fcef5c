import { deleteDrillLog, type DrillLog, type PracticePlan } from '@golf/domain/practice';
import List from 'lucide-react-native/icons/list';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import {
  AiNotice,
  Badge,
  Button,
  createThemedStyles,
  IconButton,
  ListCard,
  Row,
  SCREEN_MARGIN,
  ScreenHeader,
  Sheet,
} from '../../ui/index.ts';
import { DrillRow } from '../drills/drill-row.tsx';
import { describeStepStatus } from '../practice/plan-labels.ts';
import type { PlanStep } from '../practice/use-plan-progress.ts';
import { useDrillAttempts } from './use-drill-attempts.ts';

interface SessionHeaderProps {
  plan: PracticePlan;
  steps: PlanStep[];
  currentStep: PlanStep;
  onLeave(): void;
  onFinish(): void;
}

/** The title, the progress through `steps`, and a sheet to redo a drill or finish early. */
export function SessionHeader({
  plan,
  steps,
  currentStep,
  onLeave,
  onFinish,
}: SessionHeaderProps): ReactNode {
  const styles = useStyles();
  const enqueueMutation = useEnqueueMutation();
  const { updateAttempt } = useDrillAttempts(plan.id);
  const [isListOpen, setIsListOpen] = useState(false);

  function reopenDrill({ id, drillId, result, quality }: DrillLog): void {
    updateAttempt(drillId, { result, quality });
    enqueueMutation(deleteDrillLog, { id });
    setIsListOpen(false);
  }

  function renderTrailing(step: PlanStep): ReactNode {
    const { drill, log } = step;
    if (log)
      return <IconButton icon={RotateCcw} label={`Redo ${drill.name}`} onPress={() => reopenDrill(log)} />;
    return step === currentStep && <Badge tone="accent" label="Now" />;
  }

  return (
    <>
      <ScreenHeader
        title={plan.title}
        subtitle={`Drill ${steps.indexOf(currentStep) + 1} of ${steps.length}`}
        leading={<IconButton icon={X} label="Pause and leave" onPress={onLeave} />}
        trailing={<IconButton icon={List} label="All drills" onPress={() => setIsListOpen(true)} />}
      />
      <Row aria-hidden gap={4} style={styles.progress}>
        {steps.map((step) => (
          <View
            key={step.drill.id}
            style={[
              styles.segment,
              step.log && styles.loggedSegment,
              step === currentStep && styles.currentSegment,
            ]}
          />
        ))}
      </Row>
      <Sheet
        isOpen={isListOpen}
        title="This session"
        footer={<Button variant="secondary" label="Finish early" onPress={onFinish} />}
        onClose={() => setIsListOpen(false)}
      >
        <ListCard>
          {steps.map((step) => (
            <DrillRow
              key={step.drill.id}
              drill={step.drill}
              subtitle={describeStepStatus(step)}
              trailing={renderTrailing(step)}
            />
          ))}
        </ListCard>
        <AiNotice />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  segment: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.border },
  loggedSegment: { backgroundColor: colors.primary },
  currentSegment: { backgroundColor: colors.primary, opacity: 0.45 },
}));
