import { toCalendarDate } from '@golf/domain/primitives';
import { saveLimitation, type Limitation } from '@golf/domain/profile';
import type { BodyArea } from '@golf/domain/skills';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Button, Row, Sheet, Text, useToast } from '../../ui/index.ts';
import { BodyDiagram } from '../limitations/body-diagram.tsx';
import { SeverityPicker } from '../limitations/severity-picker.tsx';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';

interface PainSheetProps {
  /** Returns whether the drill was logged as skipped. */
  onSkipDrill(): boolean;
  onClose(): void;
}

/** Ends a drill that hurts, and offers to log the injury. */
export function PainSheet({ onSkipDrill, onClose }: PainSheetProps): ReactNode {
  const { clock, createId } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const limitations = useActiveLimitations();
  const [injury, setInjury] = useState<Omit<Limitation, 'userId' | 'endedOn'> | null>(null);

  function selectArea(area: BodyArea): void {
    const knownInjury = limitations.find((limitation) => limitation.area === area);
    setInjury(
      knownInjury ?? { id: createId(), area, severity: 1, startedOn: toCalendarDate(clock.getNow()) },
    );
  }

  function logInjury(): void {
    // Skip first: the new limitation would otherwise replace the drill that hurt.
    if (injury && onSkipDrill() && enqueueMutation(saveLimitation, injury))
      showToast({ message: `Injury saved. Go easy on that ${injury.area}.` });
  }

  const footer = (
    <Row>
      <Button variant="secondary" label="Just skip" onPress={onSkipDrill} />
      <Button label="Log injury" isDisabled={!injury} style={{ flex: 1 }} onPress={logInjury} />
    </Row>
  );
  return (
    <Sheet isOpen title="Stop this drill" footer={footer} onClose={onClose}>
      <Text color="textMuted">Never practice through pain. Where is it?</Text>
      <BodyDiagram role="checkbox" selectedAreas={injury ? [injury.area] : []} onPressArea={selectArea} />
      {injury && (
        <SeverityPicker
          label="Severity"
          value={injury.severity}
          onChange={(severity) => setInjury({ ...injury, severity })}
        />
      )}
    </Sheet>
  );
}
