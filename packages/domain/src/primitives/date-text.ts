import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit/function/memoize';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  shortWithTime: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  shortWithWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  long: { month: 'long', day: 'numeric', year: 'numeric' },
  longWithWeekday: { weekday: 'long', month: 'short', day: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

// A formatter is slow to create and keeps its time zone, so it is cached in UTC and given the local fields.
const getFormatter = memoize(
  (style: DateStyle) => new Intl.DateTimeFormat('en-US', { ...DATE_STYLES[style], timeZone: 'UTC' }),
);

/** Formats `date` for the golfer, in the runtime's time zone. A string is an instant or a calendar date. */
export function formatDate(date: Date | number | string, style: DateStyle): string {
  const local = typeof date === 'string' ? parseISO(date) : new Date(date);
  return getFormatter(style).format(
    Date.UTC(local.getFullYear(), local.getMonth(), local.getDate(), local.getHours(), local.getMinutes()),
  );
}
