import { union } from 'es-toolkit/array/union';
import { v5 as createNameBasedId } from 'uuid';
import { z } from 'zod';

import { idSchema } from '../primitives/index.ts';
import type { Level } from '../skills/index.ts';
import { defineMutation, MutationRejection, type DocumentType } from '../sync/index.ts';
import { findMilestone } from './milestones.ts';

export const CHALLENGER_KINDS = ['break100', 'break90', 'break80'] as const;
export type ChallengerKind = (typeof CHALLENGER_KINDS)[number];

export const LOOP_KINDS = ['starter', ...CHALLENGER_KINDS] as const;
export type LoopKind = (typeof LOOP_KINDS)[number];

export const LOOP_TITLES: Record<LoopKind, string> = {
  starter: 'Starter Loop',
  break100: 'Break 100',
  break90: 'Break 90',
  break80: 'Break 80',
};

/** Progress is derived from stage attempts, drill logs and rounds. This holds only the golfer's own choices. */
const loopSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: z.enum(LOOP_KINDS),
  isActive: z.boolean(),
  /** Starter milestones that were completed by a quiz or marked as done. */
  confirmedMilestoneIds: z.array(z.string()),
});
export type Loop = z.infer<typeof loopSchema>;

export const loopType: DocumentType<Loop> = { name: 'loop', label: 'Loop', schema: loopSchema };

/** The id is derived, so that two offline phones write to one document. */
function getLoopId(kind: LoopKind, userId: string): string {
  return createNameBasedId(`loop:${kind}`, userId);
}

function createLoop(kind: LoopKind, userId: string): Loop {
  return { id: getLoopId(kind, userId), userId, kind, isActive: true, confirmedMilestoneIds: [] };
}

export const setLoopActive = defineMutation({
  name: 'setLoopActive',
  documentType: loopType,
  argsSchema: loopSchema.pick({ kind: true, isActive: true }),
  requiresMembership: false,
  getDocumentId: ({ kind }, userId) => getLoopId(kind, userId),
  applyChange: (loop, { kind, isActive }, { userId }) => ({
    ...(loop ?? createLoop(kind, userId)),
    isActive,
  }),
});

export const confirmMilestone = defineMutation({
  name: 'confirmMilestone',
  documentType: loopType,
  argsSchema: z.object({ milestoneId: z.string().max(60) }),
  requiresMembership: true,
  getDocumentId: (_args, userId) => getLoopId('starter', userId),
  applyChange(document, { milestoneId }, { userId }) {
    const milestone = findMilestone(milestoneId);
    if (!milestone) throw new MutationRejection('invalid', 'That milestone isn’t in the Starter Loop.');
    if (milestone.goal.type === 'round')
      throw new MutationRejection('invalid', 'Score nine holes to complete this milestone.');
    const loop = document ?? createLoop('starter', userId);
    return { ...loop, confirmedMilestoneIds: union(loop.confirmedMilestoneIds, [milestoneId]) };
  },
});

/** Returns the golfer's choice for `kind` in `loops`. Without one, only a beginner's Starter Loop is active. */
export function isLoopActive(loops: readonly Loop[], kind: LoopKind, level: Level): boolean {
  return loops.find((loop) => loop.kind === kind)?.isActive ?? (kind === 'starter' && level === 'beginner');
}
