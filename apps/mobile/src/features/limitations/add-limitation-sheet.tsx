import { toCalendarDate } from '@golf/domain/primitives';
import { saveLimitation } from '@golf/domain/profile';
import { BODY_AREA_LABELS, type BodyArea } from '@golf/domain/skills';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { useNow } from '../../services/use-now.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Button, ListCard, ListRow, Sheet } from '../../ui/index.ts';
import { SeverityPicker } from './severity-picker.tsx';

export function AddLimitationSheet({ area, onClose }: { area: BodyArea; onClose(): void }): ReactNode {
  const { createId, DateTimePicker } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const now = useNow();
  const [id] = useState(createId);
  const [severity, setSeverity] = useState(1);
  const [startDate, setStartDate] = useState(now);

  function addLimitation(): void {
    if (enqueueMutation(saveLimitation, { id, area, severity, startedOn: toCalendarDate(startDate) }))
      onClose();
  }

  return (
    <Sheet
      isOpen
      title={`Sore ${BODY_AREA_LABELS[area].toLowerCase()}`}
      footer={<Button label="Save injury" onPress={addLimitation} />}
      onClose={onClose}
    >
      <SeverityPicker label="Severity" value={severity} onChange={setSeverity} />
      <ListCard>
        <ListRow
          title="Started"
          trailing={
            <DateTimePicker
              mode="date"
              label="Start date"
              value={startDate}
              maximumDate={now}
              onChange={setStartDate}
            />
          }
        />
      </ListCard>
    </Sheet>
  );
}
