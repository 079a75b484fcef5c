import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const DATE_PATTERNS = {
  short: 'MMM d',
  shortWithYear: 'MMM d, yyyy',
  shortWithTime: 'MMM d, p',
  shortWithWeekday: 'EEE, MMM d',
  long: 'MMMM d, yyyy',
  longWithWeekday: 'EEEE, MMM d',
  monthAndYear: 'MMMM yyyy',
};

/** Formats `date` for the golfer. A string is an instant or a calendar date. */
export function formatDate(date: Date | number | string, style: keyof typeof DATE_PATTERNS): string {
  return format(typeof date === 'string' ? parseISO(date) : date, DATE_PATTERNS[style]);
}
