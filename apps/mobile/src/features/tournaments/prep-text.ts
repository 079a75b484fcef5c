import { sumMinutes, type PlanDraft } from '@golf/domain/practice';
import { countCalendarDays } from '@golf/domain/primitives';
import { PRACTICE_LOCATION_LABELS } from '@golf/domain/skills';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats `date` as "Saturday 14 May", with the year when it differs from that of `today`. */
export function formatEventDate(date: string, today: string): string {
  return format(parseISO(date), date.slice(0, 4) === today.slice(0, 4) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}

export function formatSessionDay(date: string, today: string): string {
  return ['Today', 'Tomorrow'][countCalendarDays(today, date)] ?? format(parseISO(date), 'EEEE d MMM');
}

export function summarizeSession(plan: PlanDraft): string {
  return `${sumMinutes(plan.items)} min · ${PRACTICE_LOCATION_LABELS[plan.location]}`;
}
