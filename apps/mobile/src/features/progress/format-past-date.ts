import { formatDate } from '@golf/domain/primitives';
import { differenceInMonths } from 'date-fns/differenceInMonths';

/** Formats the past `date` as "May 14", with its year once the month alone would be ambiguous at `now`. */
export function formatPastDate(date: Date, now: Date): string {
  return formatDate(date, differenceInMonths(now, date) < 11 ? 'short' : 'shortWithYear');
}
