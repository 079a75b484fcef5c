import { addCalendarDays, countCalendarDays, toCalendarDate } from '@golf/domain/primitives';
import { computePrepSchedule, MAX_LEAD_DAY_COUNT } from '@golf/domain/tournaments';
import { parseISO } from 'date-fns/parseISO';
import { inRange } from 'es-toolkit/math/inRange';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useServices } from '../../../services/services.ts';
import { FormTextField, ListCard, ListRow, Notice } from '../../../ui/index.ts';
import { CountdownCard } from '../countdown-card.tsx';
import type { StepProps } from './step-props.ts';

export function EventStep({ control }: StepProps): ReactNode {
  const { DateTimePicker } = useServices();
  const [id, name, today] = useWatch({ control, name: ['id', 'name', 'savedOn'] });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'date' });
  const isDateInRange = inRange(countCalendarDays(today, value), MAX_LEAD_DAY_COUNT + 1);
  const tournament = { id, name: name.trim() || 'Your event', date: value, startedOn: today };
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Event name"
        placeholder="Club Championship"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ListCard>
        <ListRow
          title="Date"
          trailing={
            <DateTimePicker
              mode="date"
              label="Event date"
              value={parseISO(value)}
              minimumDate={parseISO(today)}
              maximumDate={parseISO(addCalendarDays(today, MAX_LEAD_DAY_COUNT))}
              onChange={(date) => onChange(toCalendarDate(date))}
            />
          }
        />
      </ListCard>
      {error?.message && <Notice tone="error" message={error.message} />}
      {isDateInRange && (
        <CountdownCard
          tournament={tournament}
          schedule={computePrepSchedule(tournament, [], today)}
          today={today}
        />
      )}
    </>
  );
}
