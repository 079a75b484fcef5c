import { format } from 'date-fns/format';

/** Formats `date` as "May 14", with its year when that differs from the year of `now`. */
export function formatDay(date: Date, now: Date): string {
  return format(date, date.getFullYear() === now.getFullYear() ? 'MMM d' : 'MMM d, yyyy');
}
