import { schedulePracticePlan, type PracticePlan } from '@golf/domain/practice';
import { addCalendarDays, toCalendarDate } from '@golf/domain/primitives';
import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit/math/range';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { useNow } from '../../services/use-now.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Button, Chip, IconTile, ListCard, ListRow, Row, Sheet } from '../../ui/index.ts';
import { ReminderOffer } from '../reminders/reminder-offer.tsx';
import { formatDay } from './format-day.ts';

/** Shows the day of `plan`, and opens a sheet to change it. */
export function ScheduleRow({ plan: { id, scheduledOn } }: { plan: PracticePlan }): ReactNode {
  const { DateTimePicker } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const today = toCalendarDate(now);
  const dateOptions = [null, ...range(7).map((dayCount) => addCalendarDays(today, dayCount))];

  const formatOption = (date: string | null): string => (date === null ? 'Any day' : formatDay(date, today));
  const saveDate = (date: string | null): boolean =>
    enqueueMutation(schedulePracticePlan, { id, scheduledOn: date });

  return (
    <>
      <ListCard>
        <ListRow
          title="Schedule"
          subtitle={formatOption(scheduledOn)}
          leading={<IconTile icon={CalendarDays} />}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {scheduledOn !== null && <ReminderOffer message="Want a reminder on the day?" />}
      <Sheet
        isOpen={isOpen}
        title="Which day?"
        footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
        onClose={() => setIsOpen(false)}
      >
        <Row role="radiogroup" aria-label="Day" gap={8} canWrap>
          {dateOptions.map((date) => (
            <Chip
              key={String(date)}
              role="radio"
              label={formatOption(date)}
              isSelected={date === scheduledOn}
              onPress={() => saveDate(date) && setIsOpen(false)}
            />
          ))}
        </Row>
        <ListCard>
          <ListRow
            title="Another day"
            trailing={
              <DateTimePicker
                mode="date"
                label="Practice date"
                value={scheduledOn === null ? now : parseISO(scheduledOn)}
                minimumDate={parseISO(today)}
                onChange={(date) => saveDate(toCalendarDate(date))}
              />
            }
          />
        </ListCard>
      </Sheet>
    </>
  );
}
