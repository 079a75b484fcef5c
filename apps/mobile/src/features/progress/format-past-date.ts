import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';

/** Formats the past `date` as "May 14", with its year once the month alone would be ambiguous at `now`. */
export function formatPastDate(date: Date, now: Date): string {
  return format(date, differenceInMonths(now, date) < 11 ? 'MMM d' : 'MMM d, yyyy');
}
