import { findDrill, type Drill } from '@golf/domain/drills';
import {
  applyLimitations,
  drillLogType,
  type DrillLog,
  type PlanItem,
  type PracticePlan,
} from '@golf/domain/practice';
import { useMemo } from 'react';

import { useDocuments } from '../../sync/hooks.ts';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';
import { useProfile } from '../profile/use-profile.ts';

export interface PlanStep {
  item: PlanItem;
  drill: Drill;
  log: DrillLog | undefined;
}

/** Pairs each of `items` with its drill and its entry in `logs`. A drill from a newer release is left out. */
export function listPlanSteps(items: readonly PlanItem[], logs: readonly DrillLog[]): PlanStep[] {
  return items.flatMap((item) => {
    const drill = findDrill(item.drillId);
    return drill ? [{ item, drill, log: logs.find((log) => log.drillId === drill.id) }] : [];
  });
}

interface PlanProgress {
  /** The items with today's injuries applied. It is `plan.items` itself when they change nothing. */
  items: PlanItem[];
  logs: DrillLog[];
  steps: PlanStep[];
}

export function usePlanProgress(plan: PracticePlan): PlanProgress {
  const { level } = useProfile();
  const limitations = useActiveLimitations();
  const allLogs = useDocuments(drillLogType);
  return useMemo(() => {
    const logs = allLogs.filter((log) => log.planId === plan.id);
    const isFixed = plan.ignoresLimitations || plan.status === 'done';
    const items = isFixed
      ? plan.items
      : applyLimitations(
          plan,
          { level, limitations },
          logs.map((log) => log.drillId),
        );
    return { items, logs, steps: listPlanSteps(items, logs) };
  }, [plan, level, limitations, allLogs]);
}
