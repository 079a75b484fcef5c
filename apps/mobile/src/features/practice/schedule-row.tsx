import { schedulePracticePlan, type PracticePlan } from '@golf/domain/practice';
import { toCalendarDate } from '@golf/domain/primitives';
import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { useNow } from '../../services/use-now.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Button, IconTile, ListCard, ListRow, Row, Sheet } from '../../ui/index.ts';
import { ReminderOffer } from '../reminders/reminder-offer.tsx';
import { formatDay } from './format-day.ts';
import { useOpenPlans } from './use-plans.ts';
import { WeekStrip } from './week-strip.tsx';

/** Shows the day of `plan`, and opens a sheet to change it. */
export function ScheduleRow({ plan: { id, scheduledOn } }: { plan: PracticePlan }): ReactNode {
  const { DateTimePicker } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const today = toCalendarDate(now);
  const plannedDates = useOpenPlans().flatMap((plan) => (plan.id === id ? [] : plan.scheduledOn));

  const saveDate = (date: string | null): boolean =>
    enqueueMutation(schedulePracticePlan, { id, scheduledOn: date });

  function chooseDate(date: string | null): void {
    if (saveDate(date)) setIsOpen(false);
  }

  return (
    <>
      <ListCard>
        <ListRow
          title="Schedule"
          subtitle={scheduledOn === null ? 'Any day' : formatDay(scheduledOn, today)}
          leading={<IconTile icon={CalendarDays} />}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {scheduledOn !== null && <ReminderOffer message="Want a reminder on the day?" />}
      <Sheet
        isOpen={isOpen}
        title="Which day?"
        footer={
          <Row>
            <Button variant="secondary" label="Any day" onPress={() => chooseDate(null)} />
            <Button label="Done" style={{ flex: 1 }} onPress={() => setIsOpen(false)} />
          </Row>
        }
        onClose={() => setIsOpen(false)}
      >
        <WeekStrip today={today} value={scheduledOn} plannedDates={plannedDates} onChange={chooseDate} />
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
