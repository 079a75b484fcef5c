import { parseISO } from 'date-fns/parseISO';
import { partition } from 'es-toolkit/array/partition';
import { range } from 'es-toolkit/math/range';

import type { NotificationContent } from '../notifications/index.ts';
import { sumMinutes, type PracticePlan } from '../practice/index.ts';
import { addCalendarDays, DAY_MS, toCalendarDate } from '../primitives/index.ts';
import { CATEGORIES, CATEGORY_LABELS } from '../skills/index.ts';
import { computeVitality, type VitalityHistory } from '../vitality/index.ts';
import type { ReminderSettings } from './reminder-settings.ts';
import { LOCAL_DAY_COUNT, PUSH_DAY_COUNT, type Reminder } from './reminder.ts';

/** A golfer who has ignored every local reminder gets the daily rule only this often. */
const PUSHED_RULE_INTERVAL_DAYS = 7;

const DAILY_RULE_CONTENT: NotificationContent = {
  title: 'Today’s rule is ready',
  body: 'One situation, three choices. What’s the ruling?',
  path: '/rules/daily',
};

export interface ReminderRequest {
  settings: ReminderSettings;
  /** Without a membership only the daily rule can be acted on. */
  isMember: boolean;
  plans: readonly PracticePlan[];
  vitalityHistory: VitalityHistory;
  hasAnsweredDailyRule: boolean;
  /** Days that get no local reminder, because one was delivered or the server holds one. */
  excludedDates: readonly string[];
  now: Date;
}

export interface ReminderSchedule {
  localReminders: Reminder[];
  pushReminders: Reminder[];
}

/** Returns the local time `minuteOfDay` on `calendarDate`, which follows daylight saving changes. */
export function getReminderTime(calendarDate: string, minuteOfDay: number): Date {
  const time = parseISO(calendarDate);
  time.setHours(0, minuteOfDay);
  return time;
}

function findPracticeContent(plans: readonly PracticePlan[], dueOn: string): NotificationContent | null {
  const plan = plans.find(({ scheduledOn, status }) => scheduledOn === dueOn && status !== 'done');
  if (!plan) return null;
  return {
    title: 'Practice is on for today',
    body: `${plan.title}, ${sumMinutes(plan.items)} min. Your plan is ready.`,
    path: `/plans/${plan.id}`,
  };
}

/** Warns about the categories that lose their first points within a day of `dueTime`. */
function findVitalityContent(history: VitalityHistory, dueTime: Date): NotificationContent | null {
  const vitality = computeVitality(history, dueTime);
  const nextDayVitality = computeVitality(history, new Date(dueTime.getTime() + DAY_MS));
  const categories = CATEGORIES.filter(
    (category) => nextDayVitality[category].isFading && !vitality[category].isFading,
  );
  const [firstCategory] = categories;
  if (!firstCategory) return null;
  const subject =
    categories.length === 1 ? `${CATEGORY_LABELS[firstCategory]} is` : `${categories.length} skills are`;
  return {
    title: `${subject} about to fade`,
    body: 'One drill protects a skill for another week.',
    path: `/planner?category=${firstCategory}`,
  };
}

/** Returns at most one reminder for each day after `request.now`: planned practice, else fading Vitality, else the daily rule. */
export function computeReminderSchedule(request: ReminderRequest): ReminderSchedule {
  const { settings, isMember, plans, vitalityHistory, hasAnsweredDailyRule, excludedDates, now } = request;
  const today = toCalendarDate(now);

  function isRuleDue(dayIndex: number): boolean {
    if (dayIndex === 0) return !hasAnsweredDailyRule;
    return dayIndex < LOCAL_DAY_COUNT || dayIndex % PUSHED_RULE_INTERVAL_DAYS === 0;
  }

  const reminders = range(LOCAL_DAY_COUNT + PUSH_DAY_COUNT).flatMap((dayIndex) => {
    const dueOn = addCalendarDays(today, dayIndex);
    const dueTime = getReminderTime(dueOn, settings.minuteOfDay);
    if (dueTime <= now || (dayIndex < LOCAL_DAY_COUNT && excludedDates.includes(dueOn))) return [];
    const content =
      (isMember && settings.isPracticeEnabled && findPracticeContent(plans, dueOn)) ||
      (isMember && settings.isVitalityEnabled && findVitalityContent(vitalityHistory, dueTime)) ||
      (settings.isDailyRuleEnabled && isRuleDue(dayIndex) && DAILY_RULE_CONTENT);
    return content ? { ...content, dueOn, dueAt: dueTime.toISOString() } : [];
  });
  const firstPushDate = addCalendarDays(today, LOCAL_DAY_COUNT);
  const [localReminders, pushReminders] = partition(reminders, ({ dueOn }) => dueOn < firstPushDate);
  return { localReminders, pushReminders };
}
