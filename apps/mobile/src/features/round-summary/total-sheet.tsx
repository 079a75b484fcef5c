import { MAX_STROKES, MIN_AVERAGE_STROKES, setTotalStrokes, type Round } from '@golf/domain/rounds';
import { useState, type ReactNode } from 'react';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Button, Card, Sheet, Stepper } from '../../ui/index.ts';

/** Corrects a round that was entered as a total. */
export function TotalSheet({
  round,
  savedTotal,
  onClose,
}: {
  round: Round;
  savedTotal: number;
  onClose(): void;
}): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const [totalStrokes, setTotal] = useState(savedTotal);
  const holeCount = round.playOrder.length;

  function saveTotal(): void {
    onClose();
    enqueueMutation(setTotalStrokes, { roundId: round.id, totalStrokes });
  }

  return (
    <Sheet
      isOpen
      title="Correct the total"
      footer={<Button label="Save" onPress={saveTotal} />}
      onClose={onClose}
    >
      <Card>
        <Stepper
          size="large"
          label="total"
          value={totalStrokes}
          minimum={holeCount * MIN_AVERAGE_STROKES}
          maximum={holeCount * MAX_STROKES}
          onChange={setTotal}
        />
      </Card>
    </Sheet>
  );
}
