import { countCalendarDays } from '@golf/domain/primitives';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const NEAR_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Formats the calendar `date` as seen from `today`, such as "Tomorrow" or "Sat 16 May". */
export function formatDay(date: string, today: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    NEAR_DAY_NAMES.get(countCalendarDays(today, date)) ??
    format(parseISO(date), isSameYear ? 'EEE d MMM' : 'd MMM yyyy')
  );
}
