import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import type { PracticePlan } from '../practice/index.ts';
import { addCalendarDays, countCalendarDays, toCalendarDate } from '../primitives/index.ts';
import type { Tournament } from './tournament.ts';

export const PREP_PHASES = ['build', 'sharpen', 'rehearse', 'taper', 'event'] as const;
export type PrepPhase = (typeof PREP_PHASES)[number];

export const PREP_PHASE_TEXTS: Record<PrepPhase, { label: string; purpose: string }> = {
  build: { label: 'Build', purpose: 'Work on your weakest areas while there’s time.' },
  sharpen: { label: 'Sharpen', purpose: 'Practice the shots this course asks for.' },
  rehearse: { label: 'Rehearse', purpose: 'Play the holes before you play the holes.' },
  taper: { label: 'Taper', purpose: 'Short and light, with nothing new.' },
  event: { label: 'Event day', purpose: 'Warm up, get the pace, and go play.' },
};

const MAX_REHEARSE_DAY_COUNT = 7;
const MAX_SHARPEN_DAY_COUNT = 21;
const REHEARSE_SHARE = 0.3;
/** A shorter preparation has no rest day, and tapers for one day only. */
const MIN_RESTED_LEAD_DAY_COUNT = 5;
/** Rest days, as days to go modulo 7: five sessions a week near the event, and three before that. */
const NEAR_REST_REMAINDERS = [2, 5];
const FAR_REST_REMAINDERS = [0, 2, 4, 5];
const NEAR_DAY_COUNT = 35;

export interface PrepDay {
  date: string;
  phase: PrepPhase;
  /** How many sessions come before this one, which selects its focus. Null on a rest day. */
  sessionIndex: number | null;
  /** The day's plan, once the golfer has saved or started it. */
  savedPlan: PracticePlan | null;
}

export interface PrepSchedule {
  /** From today to the event. Empty once the event has passed. */
  days: PrepDay[];
  completedSessionCount: number;
  /** True when the latest session was missed, so that its work has moved to the next one. */
  isReplanned: boolean;
}

/** Counts back from the event. Late phases get their days first, so a short lead time drops the early ones. */
function getPhase(daysToGo: number, leadDayCount: number): PrepPhase {
  const taperStart = leadDayCount < MIN_RESTED_LEAD_DAY_COUNT ? 1 : 2;
  const rehearseStart =
    taperStart + Math.min(MAX_REHEARSE_DAY_COUNT, Math.ceil((leadDayCount - taperStart) * REHEARSE_SHARE));
  const sharpenStart =
    rehearseStart + Math.min(MAX_SHARPEN_DAY_COUNT, Math.ceil((leadDayCount - rehearseStart) / 2));
  if (daysToGo === 0) return 'event';
  if (daysToGo <= taperStart) return 'taper';
  if (daysToGo <= rehearseStart) return 'rehearse';
  return daysToGo <= sharpenStart ? 'sharpen' : 'build';
}

function isRestDay(daysToGo: number, leadDayCount: number): boolean {
  if (daysToGo >= leadDayCount || leadDayCount < MIN_RESTED_LEAD_DAY_COUNT) return false;
  return (daysToGo > NEAR_DAY_COUNT ? FAR_REST_REMAINDERS : NEAR_REST_REMAINDERS).includes(daysToGo % 7);
}

function findPreviousSessionDate(eventDate: string, daysToGo: number, leadDayCount: number): string | null {
  for (let earlierDaysToGo = daysToGo + 1; earlierDaysToGo <= leadDayCount; earlierDaysToGo += 1) {
    if (!isRestDay(earlierDaysToGo, leadDayCount)) return addCalendarDays(eventDate, -earlierDaysToGo);
  }
  return null;
}

/**
 * Plans backwards from `tournament` to `today`. Only completed `practicePlans` advance the rotation of topics,
 * so a missed session's work moves to the next day, which gives up its rest outside the taper.
 */
export function computePrepSchedule(
  tournament: Pick<Tournament, 'id' | 'date' | 'startedOn'>,
  practicePlans: readonly PracticePlan[],
  today: string,
): PrepSchedule {
  const plans = practicePlans.filter((plan) => plan.sourceId === tournament.id);
  const completedDates = plans.flatMap(({ status, scheduledOn }) => (status === 'done' && scheduledOn) || []);
  const leadDayCount = countCalendarDays(tournament.startedOn, tournament.date);
  const remainingDayCount = countCalendarDays(today, tournament.date);
  const previousDate = findPreviousSessionDate(tournament.date, remainingDayCount, leadDayCount);
  const isReplanned =
    remainingDayCount > 0 && previousDate !== null && completedDates.every((date) => date < previousDate);

  const eventDate = parseISO(tournament.date);
  const days: PrepDay[] = [];
  let sessionCount = completedDates.filter((date) => date < today).length;
  for (let daysToGo = remainingDayCount; daysToGo >= 0; daysToGo -= 1) {
    const date = toCalendarDate(addDays(eventDate, -daysToGo));
    const phase = getPhase(daysToGo, leadDayCount);
    const savedPlan = plans.find((plan) => plan.scheduledOn === date) ?? null;
    const isMakeUpDay = date === today && isReplanned && phase !== 'taper';
    const hasSession = savedPlan !== null || isMakeUpDay || !isRestDay(daysToGo, leadDayCount);
    days.push({ date, phase, savedPlan, sessionIndex: hasSession ? sessionCount : null });
    if (hasSession) sessionCount += 1;
  }
  return { days, completedSessionCount: completedDates.length, isReplanned };
}

/** Returns the first day of `schedule` with a session still to do. */
export function findNextSession(schedule: PrepSchedule): PrepDay | undefined {
  return schedule.days.find((day) => day.sessionIndex !== null && day.savedPlan?.status !== 'done');
}
