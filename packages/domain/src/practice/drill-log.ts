import { z } from 'zod';

import { getItemAt, idSchema, instantSchema } from '../primitives/index.ts';
import { CATEGORIES, MAX_PRACTICE_MINUTES } from '../skills/index.ts';
import { defineDeleteMutation, defineMutation, type DocumentType } from '../sync/index.ts';
import type { VitalityEvent } from '../vitality/index.ts';
import { drillIdSchema } from './practice-plan.ts';

const drillLogSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** The plan may have been deleted since. */
  planId: idSchema,
  drillId: drillIdSchema,
  /** Copied from the drill, so that a catalog change never rewrites Vitality. */
  category: z.enum(CATEGORIES),
  isSkipped: z.boolean(),
  /** Null for a skipped drill and for a recovery item. */
  quality: z.int().min(1).max(5).nullable(),
  /** The count of the drill's measure, where higher is better. Null when the golfer did not count. */
  result: z.int().min(0).max(999).nullable(),
  /** The time that the plan gave the drill. */
  minutes: z.int().min(0).max(MAX_PRACTICE_MINUTES),
  completedAt: instantSchema,
});
export type DrillLog = z.infer<typeof drillLogSchema>;

export const drillLogType: DocumentType<DrillLog> = {
  name: 'drillLog',
  label: 'Drill result',
  schema: drillLogSchema,
};

/** Creates a log, or corrects the log `id` without changing its time. */
export const saveDrillLog = defineMutation({
  name: 'saveDrillLog',
  documentType: drillLogType,
  argsSchema: drillLogSchema
    .omit({ userId: true, completedAt: true })
    .refine(
      (log) => !log.isSkipped || (log.quality === null && log.result === null),
      'A skipped drill has no rating or result.',
    ),
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange: (log, args, { userId, occurredAt }) => ({
    ...args,
    userId,
    completedAt: log?.completedAt ?? occurredAt,
  }),
});

export const deleteDrillLog = defineDeleteMutation('deleteDrillLog', drillLogType);

const QUALITY_LABELS = ['Rough', 'Patchy', 'Okay', 'Solid', 'Dialed in'];

export function getQualityLabel(quality: number): string {
  return getItemAt(QUALITY_LABELS, quality - 1);
}

/** Returns one event, with the log's id, for each rated entry of `logs`. */
export function listDrillVitalityEvents(logs: readonly DrillLog[]): VitalityEvent[] {
  return logs.flatMap(({ id, completedAt, category, quality }) =>
    quality === null ? [] : [{ type: 'drill', id, occurredAt: completedAt, category, quality }],
  );
}
