import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';

import { compareStrings } from '../primitives/index.ts';
import type { DrillLog } from './drill-log.ts';
import type { PracticePlan } from './practice-plan.ts';

const RECENT_LOG_COUNT = 16;

function sortLogsByTime(logs: readonly DrillLog[]): DrillLog[] {
  return [...logs].sort((first, second) => compareStrings(first.completedAt, second.completedAt));
}

/** Returns the drills of the latest `logs`, most recent first, for `PlanRequest.recentDrillIds`. */
export function listRecentDrillIds(logs: readonly DrillLog[]): string[] {
  return uniq(
    sortLogsByTime(logs)
      .slice(-RECENT_LOG_COUNT)
      .reverse()
      .map((log) => log.drillId),
  );
}

/** Returns the best result for `drillId` in `logs`, or null when none was counted. */
export function findBestResult(logs: readonly DrillLog[], drillId: string): number | null {
  const results = logs.filter((log) => log.drillId === drillId).flatMap((log) => log.result ?? []);
  return results.length > 0 ? Math.max(...results) : null;
}

/** Returns the `logs` that beat every earlier result for their drill, oldest first. A first result is only a baseline. */
export function listPersonalBests(logs: readonly DrillLog[]): DrillLog[] {
  const bestResultsByDrillId = new Map<string, number>();
  const personalBests: DrillLog[] = [];
  for (const log of sortLogsByTime(logs)) {
    if (log.result === null) continue;
    const bestResult = bestResultsByDrillId.get(log.drillId) ?? log.result;
    if (log.result > bestResult) personalBests.push(log);
    bestResultsByDrillId.set(log.drillId, Math.max(bestResult, log.result));
  }
  return personalBests;
}

function getUrgencyRank({ status, scheduledOn }: PracticePlan, today: string): number {
  if (status === 'inProgress') return 0;
  if (scheduledOn === today) return 1;
  if (scheduledOn === null) return 2;
  return scheduledOn > today ? 3 : 4;
}

/** Returns the unfinished `plans` in the order to do them: interrupted, due `today`, undated, upcoming, missed. */
export function listOpenPlans(plans: readonly PracticePlan[], today: string): PracticePlan[] {
  return sortBy(
    plans.filter((plan) => plan.status !== 'done'),
    [
      (plan) => getUrgencyRank(plan, today),
      (plan) => plan.scheduledOn ?? '',
      (plan) => -Date.parse(plan.createdAt),
    ],
  );
}
