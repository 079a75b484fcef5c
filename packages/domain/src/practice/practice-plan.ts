import { uniqBy } from 'es-toolkit/array/uniqBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';

import { calendarDateSchema, createTextSchema, idSchema, instantSchema } from '../primitives/index.ts';
import { MAX_PRACTICE_MINUTES, PRACTICE_LOCATIONS } from '../skills/index.ts';
import {
  defineDeleteMutation,
  defineMutation,
  MutationRejection,
  requireDocument,
  type DocumentType,
} from '../sync/index.ts';

export const PLAN_SOURCES = ['chat', 'planner', 'round', 'tournament', 'loop', 'swing'] as const;
export type PlanSource = (typeof PLAN_SOURCES)[number];

export const PLAN_STATUSES = ['planned', 'inProgress', 'done'] as const;

export const MAX_REASON_LENGTH = 400;
const MAX_ITEM_COUNT = 30;

export const drillIdSchema = z.string().regex(/^[a-z0-9-]{1,60}$/);
const minutesSchema = z.int().min(1).max(MAX_PRACTICE_MINUTES);

const planItemSchema = z.object({
  drillId: drillIdSchema,
  minutes: minutesSchema,
  /** Tells the golfer why the drill is in the plan. */
  reason: createTextSchema(MAX_REASON_LENGTH),
});
export type PlanItem = z.infer<typeof planItemSchema>;

/** The content of a plan, before it is saved. */
export const planDraftSchema = z.object({
  title: createTextSchema(80).min(1),
  /** The time available. `items` never add up to more. */
  minutes: minutesSchema,
  location: z.enum(PRACTICE_LOCATIONS),
  /** In practice order, each drill at most once. */
  items: z.array(planItemSchema).min(1).max(MAX_ITEM_COUNT),
});
export type PlanDraft = z.infer<typeof planDraftSchema>;

const practicePlanSchema = planDraftSchema.extend({
  id: idSchema,
  userId: idSchema,
  source: z.enum(PLAN_SOURCES),
  /** Identifies the message, round, tournament, loop step or swing that the plan came from. */
  sourceId: createTextSchema(100).nullable(),
  /** True only when the golfer turned off the Planner's injury switch for this plan. */
  ignoresLimitations: z.boolean(),
  scheduledOn: calendarDateSchema.nullable(),
  status: z.enum(PLAN_STATUSES),
  createdAt: instantSchema,
  completedAt: instantSchema.nullable(),
});
export type PracticePlan = z.infer<typeof practicePlanSchema>;

export const practicePlanType: DocumentType<PracticePlan> = {
  name: 'practicePlan',
  label: 'Practice plan',
  schema: practicePlanSchema,
};

export function sumMinutes(items: readonly { minutes: number }[]): number {
  return sumBy(items, (item) => item.minutes);
}

function requireConsistentItems(plan: PracticePlan): PracticePlan {
  if (sumMinutes(plan.items) > plan.minutes)
    throw new MutationRejection('invalid', 'Those drills take longer than the plan allows.');
  if (uniqBy(plan.items, (item) => item.drillId).length < plan.items.length)
    throw new MutationRejection('invalid', 'A drill can be in a plan only once.');
  return plan;
}

/** Does nothing when the plan `id` exists, so accepting a proposal twice creates one plan. */
export const createPracticePlan = defineMutation({
  name: 'createPracticePlan',
  documentType: practicePlanType,
  argsSchema: practicePlanSchema.omit({ userId: true, status: true, createdAt: true, completedAt: true }),
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange: (plan, args, { userId, occurredAt }) =>
    plan ??
    requireConsistentItems({ ...args, userId, status: 'planned', createdAt: occurredAt, completedAt: null }),
});

export const setPlanItems = defineMutation({
  name: 'setPlanItems',
  documentType: practicePlanType,
  argsSchema: practicePlanSchema.pick({ id: true, items: true }),
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange(document, { items }) {
    const plan = requireDocument(document);
    if (plan.status === 'done') throw new MutationRejection('conflict', 'This plan is already finished.');
    return requireConsistentItems({ ...plan, items });
  },
});

export const schedulePracticePlan = defineMutation({
  name: 'schedulePracticePlan',
  documentType: practicePlanType,
  argsSchema: practicePlanSchema.pick({ id: true, scheduledOn: true }),
  requiresMembership: false,
  getDocumentId: ({ id }) => id,
  applyChange: (plan, { scheduledOn }) => ({ ...requireDocument(plan), scheduledOn }),
});

export const startPracticePlan = defineMutation({
  name: 'startPracticePlan',
  documentType: practicePlanType,
  argsSchema: practicePlanSchema.pick({ id: true }),
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange(document): PracticePlan {
    const plan = requireDocument(document);
    return plan.status === 'planned' ? { ...plan, status: 'inProgress' } : plan;
  },
});

export const finishPracticePlan = defineMutation({
  name: 'finishPracticePlan',
  documentType: practicePlanType,
  argsSchema: practicePlanSchema.pick({ id: true }),
  requiresMembership: false,
  getDocumentId: ({ id }) => id,
  applyChange(document, _args, { occurredAt }): PracticePlan {
    const plan = requireDocument(document);
    return { ...plan, status: 'done', completedAt: plan.completedAt ?? occurredAt };
  },
});

export const deletePracticePlan = defineDeleteMutation('deletePracticePlan', practicePlanType);
