import { countCalendarDays, formatDate } from '@golf/domain/primitives';

const NEAR_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Formats the calendar `date` as seen from `today`, such as "Tomorrow" or "Sat, May 16". */
export function formatDay(date: string, today: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    NEAR_DAY_NAMES.get(countCalendarDays(today, date)) ??
    formatDate(date, isSameYear ? 'shortWithWeekday' : 'shortWithYear')
  );
}
