import { sumMinutes, type PlanDraft, type PlanSource, type PracticePlan } from '@golf/domain/practice';
import { toCalendarDate } from '@golf/domain/primitives';
import { PRACTICE_LOCATION_LABELS } from '@golf/domain/skills';

import { formatDay } from './format-day.ts';
import type { PlanStep } from './use-plan-progress.ts';

export const PLAN_SOURCE_LABELS: Record<PlanSource, string> = {
  chat: 'From your coach',
  planner: 'Your plan',
  round: 'From your round',
  tournament: 'Tournament prep',
  loop: 'From your loop',
  swing: 'From your swing',
};

export function describePlanSetting({ items, location }: PlanDraft): string {
  return `${sumMinutes(items)} min · ${PRACTICE_LOCATION_LABELS[location]}`;
}

/** Says when `plan` was done or is due, as seen from `today`. */
export function describePlanTiming(
  { status, scheduledOn, completedAt }: PracticePlan,
  today: string,
): string {
  if (completedAt !== null) return formatDay(toCalendarDate(new Date(completedAt)), today);
  if (status === 'inProgress') return 'In progress';
  if (scheduledOn === null) return 'Ready when you are';
  return `${scheduledOn < today ? 'Missed: ' : ''}${formatDay(scheduledOn, today)}`;
}

export function describeStepStatus({ item, log }: PlanStep): string {
  if (!log) return `${item.minutes} min`;
  return log.isSkipped ? 'Skipped' : 'Done';
}
