import { countCalendarDays, formatDate } from '@golf/domain/primitives';

/** Formats `date` with its weekday, or with its year when that differs from that of `today`. */
export function formatEventDate(date: string, today: string): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'longWithWeekday' : 'long');
}

export function formatSessionDay(date: string, today: string): string {
  return ['Today', 'Tomorrow'][countCalendarDays(today, date)] ?? formatDate(date, 'longWithWeekday');
}
