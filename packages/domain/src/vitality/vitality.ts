import { compareStrings, DAY_MS } from '../primitives/index.ts';
import { CATEGORIES, mapCategories, type Category } from '../skills/index.ts';

export const VITALITY_ROUND_CAP = 79;
export const VITALITY_PROTECTION_DAYS = 7;

const ROUND_GAIN_TENTHS = 50;
const ROUND_CAP_TENTHS = VITALITY_ROUND_CAP * 10;
const GAIN_PER_QUALITY_TENTHS = 6;
const MAX_TENTHS = 1000;
const DAILY_DECAY_TENTHS = 5;

export type VitalityEvent = { id: string; occurredAt: string } & (
  { type: 'round' } | { type: 'drill'; category: Category; quality: number }
);

/** One event's effect on one category. `previousTenths` includes the decay up to `timeMs`. */
export interface VitalityStep {
  eventId: string;
  timeMs: number;
  previousTenths: number;
  tenths: number;
}

/** Each category's steps, oldest first. */
export type VitalityHistory = Record<Category, VitalityStep[]>;

export interface VitalityScore {
  /** 0 to 100, in steps of 0.1. */
  value: number;
  lastProtectedAt: string | null;
  /** Whole days of protection left; 0 on the last protected day and while fading. */
  protectedDayCount: number;
  isFading: boolean;
}

export type Vitality = Record<Category, VitalityScore>;

function countElapsedDays(step: VitalityStep, timeMs: number): number {
  return Math.max(0, Math.floor((timeMs - step.timeMs) / DAY_MS));
}

/** Returns the value in tenths at `timeMs`, when `step` is the category's latest event. */
export function computeDecayedTenths(step: VitalityStep | undefined, timeMs: number): number {
  if (!step) return 0;
  const decayDayCount = Math.max(0, countElapsedDays(step, timeMs) - VITALITY_PROTECTION_DAYS);
  return Math.max(0, step.tenths - decayDayCount * DAILY_DECAY_TENTHS);
}

function applyGain(tenths: number, event: VitalityEvent): number {
  if (event.type === 'drill') return Math.min(MAX_TENTHS, tenths + event.quality * GAIN_PER_QUALITY_TENTHS);
  return Math.max(tenths, Math.min(ROUND_CAP_TENTHS, tenths + ROUND_GAIN_TENTHS));
}

/** Replays `events` by time, then id, applying decay before each gain. */
export function computeVitalityHistory(events: readonly VitalityEvent[]): VitalityHistory {
  const history = mapCategories((): VitalityStep[] => []);
  const orderedEvents = [...events].sort(
    (first, second) =>
      compareStrings(first.occurredAt, second.occurredAt) || compareStrings(first.id, second.id),
  );
  for (const event of orderedEvents) {
    const timeMs = Date.parse(event.occurredAt);
    for (const category of event.type === 'round' ? CATEGORIES : [event.category]) {
      const previousTenths = computeDecayedTenths(history[category].at(-1), timeMs);
      history[category].push({
        eventId: event.id,
        timeMs,
        previousTenths,
        tenths: applyGain(previousTenths, event),
      });
    }
  }
  return history;
}

/** Returns every category's score at `now`, from its latest step in `history`. */
export function computeVitality(history: VitalityHistory, now: Date): Vitality {
  return mapCategories((category) => {
    const step = history[category].at(-1);
    if (!step) return { value: 0, lastProtectedAt: null, protectedDayCount: 0, isFading: false };
    const tenths = computeDecayedTenths(step, now.getTime());
    return {
      value: tenths / 10,
      lastProtectedAt: new Date(step.timeMs).toISOString(),
      protectedDayCount: Math.max(0, VITALITY_PROTECTION_DAYS - countElapsedDays(step, now.getTime())),
      isFading: tenths > 0 && tenths < step.tenths,
    };
  });
}

export interface VitalityChange {
  category: Category;
  gain: number;
  /** The value directly after the last of the events. */
  value: number;
}

/** Returns what the events `eventIds` added, for each category that they affected. */
export function computeVitalityChanges(
  history: VitalityHistory,
  eventIds: readonly string[],
): VitalityChange[] {
  return CATEGORIES.flatMap((category) => {
    const steps = history[category].filter((step) => eventIds.includes(step.eventId));
    const lastStep = steps.at(-1);
    if (!lastStep) return [];
    const gainTenths = steps.reduce((total, step) => total + step.tenths - step.previousTenths, 0);
    return [{ category, gain: gainTenths / 10, value: lastStep.tenths / 10 }];
  });
}
