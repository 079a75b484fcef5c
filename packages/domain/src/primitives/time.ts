import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  getNow(): Date;
}

/** Returns the `YYYY-MM-DD` day of `date` in the runtime's time zone. */
export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(calendarDate), dayCount));
}

/** Returns the number of days from `startDate` to `endDate`, negative when `endDate` is earlier. */
export function countCalendarDays(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
