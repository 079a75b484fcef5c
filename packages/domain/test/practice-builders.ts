import { findDrill } from '../src/drills/index.ts';
import { sumMinutes, type DrillLog, type PracticePlan } from '../src/practice/index.ts';
import type { Limitation } from '../src/profile/index.ts';
import { USER_ID } from './builders.ts';

/** Builds a putting green plan that gives each of `drillIds` its own time. It is valid as `createPracticePlan` arguments. */
export function buildPracticePlan(drillIds: string[], overrides: Partial<PracticePlan> = {}): PracticePlan {
  const items = drillIds.map((drillId) => ({
    drillId,
    minutes: findDrill(drillId)?.minutes ?? 5,
    reason: findDrill(drillId)?.purpose ?? '',
  }));
  return {
    id: crypto.randomUUID(),
    userId: USER_ID,
    title: 'Putting',
    minutes: sumMinutes(items),
    location: 'puttingGreen',
    items,
    source: 'planner',
    sourceId: null,
    ignoresLimitations: false,
    scheduledOn: null,
    status: 'planned',
    createdAt: '2026-05-10T09:00:00.000Z',
    completedAt: null,
    ...overrides,
  };
}

export function buildDrillLog(overrides: Partial<DrillLog> = {}): DrillLog {
  return {
    id: crypto.randomUUID(),
    userId: USER_ID,
    planId: crypto.randomUUID(),
    drillId: 'clock-drill',
    category: 'putting',
    isSkipped: false,
    quality: 3,
    result: null,
    minutes: 6,
    completedAt: '2026-05-10T09:00:00.000Z',
    ...overrides,
  };
}

export function buildLimitation(overrides: Partial<Limitation> = {}): Limitation {
  return {
    id: crypto.randomUUID(),
    userId: USER_ID,
    area: 'back',
    severity: 1,
    startedOn: '2026-05-01',
    endedOn: null,
    ...overrides,
  };
}
