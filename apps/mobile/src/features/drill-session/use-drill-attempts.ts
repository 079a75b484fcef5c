import { drillTimerSchema, INITIAL_TIMER } from '@golf/domain/practice';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';

import { useLocalValue } from '../../sync/hooks.ts';
import type { LocalValue } from '../../sync/local-values.ts';

const drillAttemptSchema = z.object({
  timer: drillTimerSchema,
  result: z.int().nullable(),
  quality: z.int().nullable(),
});
type DrillAttempt = z.infer<typeof drillAttemptSchema>;

/** The drills that are under way, by `planId/drillId`. */
const drillAttemptsValue: LocalValue<Record<string, DrillAttempt>> = {
  key: 'drillAttempts',
  schema: z.record(z.string(), drillAttemptSchema),
  defaultValue: {},
};

const INITIAL_ATTEMPT: DrillAttempt = { timer: INITIAL_TIMER, result: null, quality: null };

interface DrillAttempts {
  getAttempt(drillId: string): DrillAttempt;
  updateAttempt(drillId: string, changes: Partial<DrillAttempt>): void;
  deleteAttempt(drillId: string): void;
}

/** Keeps the timer, count and rating of the unlogged drills of `planId` across restarts. */
export function useDrillAttempts(planId: string): DrillAttempts {
  const [attempts, setAttempts] = useLocalValue(drillAttemptsValue);
  const getKey = (drillId: string): string => `${planId}/${drillId}`;
  const getAttempt = (drillId: string): DrillAttempt => attempts[getKey(drillId)] ?? INITIAL_ATTEMPT;
  return {
    getAttempt,
    updateAttempt: (drillId, changes) =>
      setAttempts({ ...attempts, [getKey(drillId)]: { ...getAttempt(drillId), ...changes } }),
    deleteAttempt: (drillId) => setAttempts(omit(attempts, [getKey(drillId)])),
  };
}
